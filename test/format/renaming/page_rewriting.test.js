import fc from 'fast-check';

import {parseConfig} from '../../../src/format/config';
import {parseDocument} from '../../../src/format/document';
import {getBlockReferences} from '../../../src/format/references';
import {createRewriter} from '../../../src/format/renaming/page_rewriting';
import {anyTextArbitrary, formatArbitrary} from '../support/arbitrary_text';

const CONFIG = parseConfig(null);

function rewritePage(text, format, {oldTitle = 'Old', newTitle = 'New name'} = {}) {
  const page = {
    oldTitle,
    newTitle,
    oldPath: `pages/${oldTitle}.md`,
    newPath: `pages/${newTitle}.md`,
  };
  return createRewriter([page], CONFIG).rewritePage(text, format);
}

describe('in Markdown', () => {
  test.each([
    ['- [[OLD]] #old, #[[Old]]', '- [[New name]] #[[New name]], #[[New name]]'],
    ['- [Old]([[Old]]) {{embed [[old]] }}', '- [Old]([[New name]]) {{embed [[New name]] }}'],
    ['- [Old](../pages/Old.md)', '- [New name](../pages/New name.md)'],
    ['- [Old](../pages/other.md)', '- [New name](../pages/other.md)'],
    ['- [[About [[Old]]]]', '- [[About [[New name]]]]'],
    ['tags::  a,Old , #old\r\n', 'tags::  a,New name , #[[New name]]\r\n'],
    ['---\ntitle: old\n---\n', '---\ntitle: New name\n---\n'],
    ['- a\n  old:: Old [[Old]]\n  b #old', '- a\n  old:: Old [[New name]]\n  b #[[New name]]'],
    ['filters:: {"old" true}\n', 'filters:: {"new name" true}\n'],
    [
      '- {{query (and #old (not [[Old]]) "old")}}',
      '- {{query (and [[New name]] (not [[New name]]) "old")}}',
    ],
    [
      '- {{query (or (page "Old") (page-tags a old))}}',
      '- {{query (or (page [[New name]]) (page-tags a [[New name]]))}}',
    ],
    [
      '- {{query (or (property tags old) (property old old))}}',
      '- {{query (or (property tags [[New name]]) (property old old))}}',
    ],
  ])('%j becomes %j', (text, expectedText) => {
    expect(rewritePage(text, 'markdown')).toBe(expectedText);
  });

  test.each([
    '- Old [[Older]] #older https://example.com/#old',
    '- `[[Old]]`\n  ```\n  #old\n  ```',
    '- TODO ```\n  [[Old]]\n  ```',
    '- a\n  k:: "[[Old]]"\n- title:: Old',
  ])('%j stays', text => {
    expect(rewritePage(text, 'markdown')).toBe(text);
  });
});

describe('in Org', () => {
  test.each([
    ['* [[Old][Old]]', '* [[New name][Old]]'],
    ['* [[file:../pages/Old.org][Old]]', '* [[file:../pages/New name.org][New name]]'],
    ['#+TITLE: Old\n#+alias: a, old\n', '#+TITLE: New name\n#+alias: a, New name\n'],
    ['* a\n:PROPERTIES:\n:tags: old\n:END:\n', '* a\n:PROPERTIES:\n:tags: New name\n:END:\n'],
    ['* a  :old:b:\n', '* a  #[[New name]] :b:\n'],
  ])('%j becomes %j', (text, expectedText) => {
    expect(rewritePage(text, 'org')).toBe(expectedText);
  });

  test('a one-word title stays a headline tag', () => {
    expect(rewritePage('* a :b:old:', 'org', {newTitle: 'new'})).toBe('* a :b:new:');
  });
});

test('CJK tags are rewritten as whole words', () => {
  const text = '#+tags: 陶器\n* #陶器 #[[陶器]] [[陶器][pots]] #陶器店 ~#陶器~';

  expect(rewritePage(text, 'org', {oldTitle: '陶器', newTitle: 'Fired clay'})).toBe(
    '#+tags: Fired clay\n* #[[Fired clay]] #[[Fired clay]] [[Fired clay][pots]] #陶器店 ~#陶器~',
  );
});

test.each(['One', 'a, b', 'C#', 'v1.', 'f(x)', '$& $1', '"q"', "Ana's"])(
  'every reference form reads back as the new title %s',
  newTitle => {
    const text = rewritePage('- #old.\n- [[Old]]\n- a\n  tags:: old', 'markdown', {newTitle});
    const titles = parseDocument(text, 'markdown').blocks.map(
      block => getBlockReferences(block, CONFIG)[0].title,
    );

    expect(titles).toEqual([newTitle, newTitle, newTitle]);
  },
);

test('a rename changes no byte outside the old title', () => {
  fc.assert(
    fc.property(anyTextArbitrary, formatArbitrary, (text, format) => {
      const newText = rewritePage(text, format, {oldTitle: 'a', newTitle: 'Renamed'});

      expect(newText.replace(/Renamed/g, 'a').toLowerCase()).toBe(text.toLowerCase());
    }),
    {numRuns: 1000},
  );
});
