import {parseDocument} from '../../../src/format/document';
import {linkFirstMention} from '../../../src/format/markup/mentions';

function linkMention(text, titles, format = 'markdown') {
  return linkFirstMention(parseDocument(text, format).blocks[0], titles)?.source ?? null;
}

test.each([
  ['keeps the spelling', '- to ROME, and Rome\r\n', '- to [[ROME]], and Rome\r\n'],
  ['skips part of a word', '- Romeo in Rome', '- Romeo in [[Rome]]'],
  ['skips code', '- `Rome` or **Rome**', '- `Rome` or **[[Rome]]**'],
  [
    'skips another reference',
    '- [[Old Rome]] #Rome-trip Rome',
    '- [[Old Rome]] #Rome-trip [[Rome]]',
  ],
])('linking %s', (_, text, expected) => {
  expect(linkMention(text, ['Rome'])).toBe(expected);
});

test.each([
  ['a URL', '- https://a.org/Rome'],
  ['a link', '- [Rome](https://a.org/Rome)'],
  ['a property', '- a\n  city:: Rome'],
  ['a fence', '- ```\n  Rome\n  ```'],
  ['a macro', '- {{query "Rome"}}'],
])('a title inside %s is no mention', (_, text) => {
  expect(linkMention(text, ['Rome'])).toBeNull();
});

test('a title needs no spaces around it in Chinese', () => {
  expect(linkMention('* 我的陶器店\n', ['陶器'], 'org')).toBe('* 我的[[陶器]]店\n');
});

test('a title is no regular expression', () => {
  expect(linkMention('- learn C++ (soon)', ['C++ (soon)'])).toBe('- learn [[C++ (soon)]]');
});

test('a mention in NFD matches a title in NFC', () => {
  expect(linkMention('- the cafe\u0301', ['Caf\u00e9'])).toBe('- the [[cafe\u0301]]');
});
