import fc from 'fast-check';

import {parseConfig} from '../../src/format/config';
import {
  decodeFileName,
  encodeFileName,
  findTitleError,
  getFileFormat,
  getPagePath,
} from '../../src/format/file_names';

const TRIPLE_LOWBAR = parseConfig(null);
const LEGACY = parseConfig('{}');

test.each([
  ['a/b.MD', 'markdown'],
  ['a.markdown', 'markdown'],
  ['a.org', 'org'],
  ['a.md.txt', null],
])('the format of %s is %s', (path, format) => {
  expect(getFileFormat(path)).toBe(format);
});

test.each([
  ['a%2Fb', 'a/b', 'a/b'],
  ['a___b', 'a/b', 'a___b'],
  ['v1.2', 'v1.2', 'v1/2'],
  ['v1%2E2', 'v1.2', 'v1.2'],
  ['caf%C3%A9', 'caf%C3%A9', 'café'],
  ['5% a%2Fb', '5% a/b', '5% a%2Fb'],
  ['CON___', 'CON', 'CON___'],
  ['cafe\u0301', 'café', 'café'],
])('the name %s is %s, and %s in a legacy graph', (name, title, legacyTitle) => {
  expect([TRIPLE_LOWBAR, LEGACY].map(config => decodeFileName(name, config))).toEqual([
    title,
    legacyTitle,
  ]);
});

test.each([
  ['Plan: 50% #2?', 'pages/Plan%3A 50%25 %232%3F.md'],
  ['.a/陶器 v1.2', 'pages/%2Ea%2F陶器 v1.2.md'],
  ['a___b', 'pages/a%5F%5F%5Fb.md'],
  ['con', 'pages/co%6E.md'],
])('the page %s is written to %s', (title, path) => {
  expect(getPagePath(title, TRIPLE_LOWBAR)).toBe(path);
});

test('every valid title reads back from its file name', () => {
  const unit = fc.constantFrom(...'a_./%2F:#é陶 \\*', '___');
  fc.assert(
    fc.property(fc.string({unit}), fc.constantFrom(TRIPLE_LOWBAR, LEGACY), (title, config) => {
      fc.pre(findTitleError(title, config) === null);

      expect(decodeFileName(encodeFileName(title, config), config)).toBe(title);
    }),
    {numRuns: 500},
  );
});

test.each([
  [' ', 'Enter a name'],
  ['a//b', 'before and after each'],
  ['a\nb', 'line breaks'],
  ['a\uD83C', 'invisible characters'],
  ['陶'.repeat(81), 'too long'],
  ['a]] b', 'double brackets'],
  ['assets/a', 'read as a file'],
])('the title %j is refused', (title, message) => {
  expect(findTitleError(title, TRIPLE_LOWBAR)).toContain(message);
});
