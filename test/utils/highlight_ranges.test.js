import fc from 'fast-check';
import {splitHighlightedText} from '../../src/utils/highlight_ranges';
import {splitSearchTerms} from '../../src/utils/search_text';

function markMatches(text, searchText) {
  return splitHighlightedText(text, splitSearchTerms(searchText))
    .map(segment => (segment.isHighlighted ? `<${segment.text}>` : segment.text))
    .join('');
}

test.each([
  ['Красная Глина', 'глина', 'Красная <Глина>'],
  ['Till Östra', 'ostra', 'Till <Östra>'],
  ['Cafe\u0301 plan', 'cafe', '<Cafe\u0301> plan'],
  ['Straße 5', 'strasse 5', '<Straße> <5>'],
  ['😀 kiln', 'kiln', '😀 <kiln>'],
  ['Rust的学习笔记', 'rust 笔记', '<Rust>的学习<笔记>'],
  ['한국어', '한구', '<한국>어'],
  ['abcd', 'abc bcd', '<abcd>'],
])('highlights %s for %s', (text, searchText, expected) => {
  expect(markMatches(text, searchText)).toBe(expected);
});

test('the segments of any text join to that text', () => {
  const text = fc.string({unit: fc.constantFrom('a', 'É', 'ß', '\u0301', '😀', ' ', 'ﬁ', 's')});
  fc.assert(
    fc.property(text, text, (source, searchText) => {
      expect(markMatches(source, searchText).replace(/[<>]/g, '')).toBe(source);
    }),
  );
});
