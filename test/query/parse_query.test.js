import fc from 'fast-check';

import {parseConfig} from '../../src/format/config';
import {parseQuery} from '../../src/query/parse_query';
import {QueryError} from '../../src/query/query_error';
import {straightenQuotes} from '../../src/query/tokenize_query';

const config = parseConfig(null);
const parseFilter = text => parseQuery(text, config).filter;
const nestQuery = depth => `${'(not '.repeat(depth)}#a${')'.repeat(depth)}`;

describe('parseQuery', () => {
  test.each([
    ['[[Rome]]', {type: 'reference', title: 'Rome', isTag: false}],
    ['[[Hotels in [[Rome]]]]', {type: 'reference', title: 'Hotels in [[Rome]]', isTag: false}],
    ['#rome', {type: 'reference', title: 'rome', isTag: true}],
    ['#[[road trip]]', {type: 'reference', title: 'road trip', isTag: true}],
    ['"a \\"b\\" (c"', {type: 'text', text: 'a "b" (c'}],
    ['“smart”', {type: 'text', text: 'smart'}],
    ['"mixed”', {type: 'text', text: 'mixed'}],
    ['"a “b” c"', {type: 'text', text: 'a “b” c'}],
    ['kiln', {type: 'search', text: 'kiln'}],
    ['(TASK todo :Doing)', {type: 'task', markers: ['TODO', 'DOING']}],
    ['(todo [now later])', {type: 'task', markers: ['NOW', 'LATER']}],
    ['(priority [a, b])', {type: 'priority', priorities: ['A', 'B']}],
    ['(property :Due_Date)', {type: 'property', key: 'due-date', value: null}],
    ['(property type [[Book]])', {type: 'property', key: 'type', value: 'Book'}],
    ['(property type #Book)', {type: 'property', key: 'type', value: 'Book'}],
    ['(between -7d Today)', {type: 'journalRange', bounds: ['-7d', 'today']}],
    [
      '(between [[Dec 5th, 2020]] [[2020-12-07]] )',
      {type: 'journalRange', bounds: ['2020-12-05', '2020-12-07']},
    ],
    [
      '(between created_at -2h now)',
      {type: 'timestampRange', key: 'created-at', bounds: ['-2h', 'now']},
    ],
    ['(page "term/alias")', {type: 'page', title: 'term/alias'}],
    ['(page-property type book)', {type: 'pageProperty', key: 'type', value: 'book'}],
    ['(page-tags [[[road trip]] food])', {type: 'pageTags', titles: ['road trip', 'food']}],
    ['(all-page-tags)', {type: 'allPageTags'}],
    ['(namespace [[trip]])', {type: 'namespace', title: 'trip'}],
  ])('parses %s', (text, expectedFilter) => {
    expect(parseFilter(text)).toEqual(expectedFilter);
  });

  test('negates the conjunction of several operands of not', () => {
    expect(parseFilter('(not #a #b)')).toEqual(parseFilter('(not (and #a #b))'));
  });

  test('separates sort-by and sample from the filter', () => {
    expect(parseQuery('(and #a (sort-by price asc) (sample 5))', config)).toEqual({
      filter: parseFilter('(and #a)'),
      sortBy: {key: 'price', isDescending: false},
      sampleSize: 5,
    });
  });

  test('sorts in descending order by default', () => {
    expect(parseQuery('(and #a (sort-by price))', config).sortBy.isDescending).toBe(true);
  });

  test.each([
    '',
    '()',
    '(and #a',
    '(and #a))',
    '(task [todo)',
    '[[Rome',
    '"open',
    '(and word)',
    '(and)',
    '(task)',
    '(unknown a)',
    '(constructor a)',
    '(task TODO) (priority A)',
    '(property a b c)',
    '(between 1w today)',
    '(between -2h today)',
    '(between [[Rome]] today)',
    '(or #a (sample 2))',
    '(and #a (sample many))',
    '(and #a (sort-by price up))',
  ])('rejects %j', text => {
    expect(() => parseQuery(text, config)).toThrow(QueryError);
  });

  test('accepts 50 levels of nesting', () => {
    expect(parseFilter(nestQuery(50)).type).toBe('not');
  });

  test.each([51, 20000])('rejects %i levels of nesting', depth => {
    expect(() => parseFilter(nestQuery(depth))).toThrow('more than 50 levels');
  });

  test('throws no error other than QueryError', () => {
    const fragment = fc.constantFrom(
      ...['(', ')', '[', ']', '[[', ']]', '"', '”', '#', ':', ' ', '\\', 'a', '-1d', '5'],
      ...['(and ', '(not ', '(task ', '(between ', '(property ', '(sort-by ', '(sample '],
    );
    const isParsedOrRejected = fragments => {
      try {
        return parseFilter(fragments.join('')).type !== undefined;
      } catch (error) {
        return error instanceof QueryError;
      }
    };
    fc.assert(fc.property(fc.array(fragment), isParsedOrRejected), {numRuns: 2000});
  });
});

describe('straightenQuotes', () => {
  test('replaces smart delimiters and keeps smart quotes inside a string', () => {
    expect(straightenQuotes('(and “a” "b “c”" „d“)')).toBe('(and "a" "b “c”" "d")');
  });
});
