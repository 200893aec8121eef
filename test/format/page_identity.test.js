import {parseConfig} from '../../src/format/config';
import {parseDocument} from '../../src/format/document';
import {getFileFormat} from '../../src/format/file_names';
import {getNamespaceParents} from '../../src/format/namespaces';
import {getPageIdentity, getPageKey} from '../../src/format/page_identity';
import {createPageText} from '../../src/format/page_text';

const CONFIG = parseConfig(
  '{:file/name-format :triple-lowbar :journal/file-name-format "yyyyMMdd"}',
);

const getIdentity = (path, text) =>
  getPageIdentity(path, parseDocument(text, getFileFormat(path)), CONFIG);

test.each([
  ['the file name', 'deep/dir/A___b.md', '# Heading\n', 'A/b'],
  ['a property', 'pages/a.md', '\uFEFFtitle:: B\r\n', 'B'],
  ['front matter', 'pages/a.md', '---\ntitle: B\n---\n', 'B'],
  ['a directive, before a property', 'pages/a.md', 'title:: C\n#+title: B\n', 'B'],
  ['a directive below a headline', 'pages/a.org', '* x\n#+TITLE: B\n', 'B'],
  ['a drawer', 'pages/a.org', ':PROPERTIES:\n:title: B\n:END:\n', 'B'],
  [
    'the file name, not a directive in code',
    'a.org',
    '* x\n#+BEGIN_SRC\n#+title: B\n#+END_SRC',
    'a',
  ],
  ['the file name, not a first bullet', 'pages/a.md', '- title:: B\n', 'a'],
  ['the file name, not a property below line 1', 'pages/a.md', 'x\ntitle:: B\n', 'a'],
  ['the fixed name of the contents page', 'pages/contents.md', 'title:: B\n', 'Contents'],
])('the title comes from %s', (_, path, text, title) => {
  expect(getIdentity(path, text).title).toBe(title);
});

test.each([
  ['pages/2025-03-09.md', '- a', '2025-03-09'],
  ['journals/20250309.md', '- a', '2025-03-09'],
  ['pages/20250309.md', '- a', null],
  ['journals/2025_03_09.md', 'title:: Trip\n', null],
])('%s with %j has the journal date %s', (path, text, journalDate) => {
  expect(getIdentity(path, text).journalDate).toBe(journalDate);
});

test('aliases come from alias, not from aliases', () => {
  const {aliases} = getIdentity('a.md', 'alias:: Bike, [[Cycle, road]], A\naliases:: Car\n');

  expect(aliases).toEqual(['Bike', 'Cycle, road']);
});

test.each([
  ['/Cafe\u0301/', 'café'],
  [' a ', ' a '],
  ['2025_03_09', 'mar 9th, 2025'],
])('the page key of %j is %j', (title, pageKey) => {
  expect(getPageKey(title, CONFIG)).toBe(pageKey);
});

test.each(['https://example.com/a', '../a/b', '2025/03/09'])('%s is in no namespace', title => {
  const config = parseConfig('{:journal/page-title-format "yyyy/MM/dd"}');

  expect(getNamespaceParents(title, config)).toEqual([]);
});

test.each([
  ['a/b', 'pages/a%2Fb.md', ''],
  ['Mar 9th, 2025', 'journals/2025_03_09.md', ''],
  ['Mar 9th, 2025', 'journals/20250309.org', '#+title: Mar 9th, 2025\n\n'],
  ['a', 'pages/a (2).md', 'title:: a\n\n'],
])('a new file for %s at %s starts as %j', (title, path, text) => {
  expect(createPageText(title, path, CONFIG)).toBe(text);
});
