import fc from 'fast-check';
import {parseReferenceFilters, printReferenceFilters} from '../../src/format/reference_filters';

test('parses required and excluded pages', () => {
  expect(parseReferenceFilters('{"rome" true, "done" false}')).toEqual([
    {title: 'rome', isIncluded: true},
    {title: 'done', isIncluded: false},
  ]);
});

test('a malformed value has no filters', () => {
  expect(parseReferenceFilters('{rome')).toEqual([]);
});

test('printed filters parse back', () => {
  const filterArbitrary = fc.record({title: fc.string({minLength: 1}), isIncluded: fc.boolean()});
  fc.assert(
    fc.property(fc.array(filterArbitrary), filters => {
      expect(parseReferenceFilters(printReferenceFilters(filters))).toEqual(filters);
    }),
  );
});
