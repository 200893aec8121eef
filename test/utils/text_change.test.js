import fc from 'fast-check';
import {applyTextChange, findTextChange} from '../../src/utils/text_change';

const caretAt = offset => ({start: offset, end: offset});

test('locates a repeated character at the caret', () => {
  expect(findTextChange('aa', 'aaa', caretAt(1))).toEqual({start: 1, end: 1, text: 'a'});
});

test('locates a deleted repeated character before the caret', () => {
  expect(findTextChange('aaa', 'aa', caretAt(2))).toEqual({start: 1, end: 2, text: ''});
});

test('reports a replaced selection whole', () => {
  const change = findTextChange('a bed', 'a bad', {start: 2, end: 5});
  expect(change).toEqual({start: 2, end: 5, text: 'bad'});
});

test('finds a change away from an outdated caret', () => {
  expect(findTextChange('ab', 'a\nb', caretAt(2))).toEqual({start: 1, end: 1, text: '\n'});
});

test('the change always produces the new text', () => {
  const texts = fc.string({unit: fc.constantFrom('a', 'b', '\n'), maxLength: 6});
  fc.assert(
    fc.property(texts, texts, fc.nat(6), fc.nat(6), (previousText, text, first, second) => {
      const [start, end] = [first, second].map(n => Math.min(n, previousText.length)).sort();
      const change = findTextChange(previousText, text, {start, end});
      expect(applyTextChange(previousText, change)).toBe(text);
    }),
  );
});
