import fc from 'fast-check';

import {createBlock} from '../../src/format/block_edits';
import {
  parseDocument,
  parseDocumentInSlices,
  printDocument,
  reparseDocument,
} from '../../src/format/document';
import {anyTextArbitrary, formatArbitrary} from './support/arbitrary_text';

const parseBlocks = (text, format = 'markdown') => parseDocument(text, format).blocks;
const parseSources = (text, format) => parseBlocks(text, format).map(block => block.source);
const parseDepths = (text, format) => parseBlocks(text, format).map(block => block.depth);

test('printing a parsed document returns the same text for any string', () => {
  fc.assert(
    fc.property(anyTextArbitrary, formatArbitrary, (text, format) => {
      expect(printDocument(parseDocument(text, format))).toBe(text);
    }),
    {numRuns: 1000},
  );
});

test('long texts that are parsed in slices at the same time equal their plain parses', async () => {
  const omitKeys = ({blocks, ...rest}) => ({
    ...rest,
    blocks: blocks.map(block => ({...block, key: null})),
  });
  const texts = ['- a\n  - ```\n    - code\n    ```\n'.repeat(900), 'x\n\t- b\n'.repeat(1200)];
  const documents = await Promise.all(texts.map(text => parseDocumentInSlices(text, 'markdown')));
  expect(documents.map(omitKeys)).toEqual(
    texts.map(text => omitKeys(parseDocument(text, 'markdown'))),
  );
});

describe('Markdown block boundaries', () => {
  test.each([
    ['bullets', ['- a\n', '- b']],
    ['an empty bullet', ['-\n', '-\r\n', '-']],
    ['dashes without a space', ['- a\n-x\n---\n']],
    ['a bullet after a bullet', ['- - x\n']],
    ['other list markers', ['- a\n* x\n+ y\n1. z\n']],
    ['a heading without a bullet', ['- a\n', '  ## b\n#tag\n']],
    ['blank and unindented lines', ['- a\n\nprose\n\n', '- b\n']],
    ['a preamble', ['tags:: a\n\n', '- b\n']],
    ['front matter with a list', ['---\ntags:\n- a\n---\n', '- b\n']],
    ['a quote', ['- > a\n', '  - b\n']],
    ['a fence', ['- a\n  ```\n  - x\n  # y\n  ```\n', '- b\n']],
    ['a fence after a marker', ['- TODO ```\n  - x\n  ```\n', '- b\n']],
    ['a fence that the other kind closes', ['- ~~~\n  - x\n  ```\n', '- b\n']],
    ['an unclosed fence', ['- ```\n', '- b\n']],
    ['a fence that pairs with one in a later block', ['- ```\n- b\n  ```\n']],
    ['a named block', ['- #+begin_note\n  #+END_SRC\n  - x\n  #+END_NOTE\n', '- b\n']],
    ['a formula', ['- $$\n  - x\n  $$\n', '- $$y$$\n', '- b $$\n']],
    ['a LaTeX environment', ['- \\begin{align}\n  - x\n  \\end{align}\n', '- b\n']],
    ['a drawer', ['- a\n  :LOGBOOK:\n  - x\n  :END:\n', '- b\n']],
    ['an HTML element', ['- <div class="a">\n  - x\n  </div>\n', '- b\n']],
    ['a self-closing HTML element', ['- <div />\n', '- b </div>\n']],
    ['an HTML comment', ['- <!--\n- x\n-->\n', '- b\n']],
    ['an unclosed element before a closed one', ['- <b>x\n', '- <b>y</b>\n']],
    ['angle brackets that are no element', ['- <T>\n', '- </T>\n']],
    ['lone carriage returns', ['- a\r  ```\r  - x\r  ```\r', '- b\r']],
    ['a Unicode line separator', ['- a\u2028- b\n']],
  ])('with %s', (_, sources) => {
    expect(parseSources(sources.join(''))).toEqual(sources);
  });
});

describe('Org block boundaries', () => {
  test.each([
    ['headlines', ['* a\n', '**\n', '** b']],
    ['body text', ['* a\n- x\n * y\n*bold*\n']],
    ['directives', ['#+title: a\n\n', '* b\n']],
    ['a source block', ['* a\n#+BEGIN_SRC\n* x\n#+END_SRC\n', '* b\n']],
    ['an unclosed source block', ['* a\n#+BEGIN_SRC\n', '* b\n']],
    ['a drawer without its end', ['* a\n:PROPERTIES:\n', '* b\n:PROPERTIES:\n:END:\n']],
  ])('with %s', (_, sources) => {
    expect(parseSources(sources.join(''), 'org')).toEqual(sources);
  });
});

describe('depth', () => {
  test.each([
    ['tabs', '- a\n\t- b\n\t\t- c\n- d', [0, 1, 2, 0]],
    ['a jump of several indents', '- a\n\t\t\t- b', [0, 1]],
    ['a width between two open widths', '- a\n    - b\n  - c\n    - d', [0, 1, 1, 1]],
    ['two spaces after one tab', '- a\n\t- b\n  - c', [0, 1, 2]],
    ['an indented heading', '- a\n\t- b\n\t# c\n\t- d\n- e', [0, 1, 0, 1, 0]],
    ['an indented first block', '\t- a\n- b\n\t- c', [0, 0, 1]],
  ])('in Markdown with %s', (_, text, depths) => {
    expect(parseDepths(text)).toEqual(depths);
  });

  test('in Org follows the star counts, from the top level', () => {
    expect(parseDepths('** a\n* b\n*** c\n** d', 'org')).toEqual([0, 0, 1, 1]);
  });
});

test('a byte order mark does not hide the first bullet', () => {
  expect(parseDocument('\uFEFF- a', 'markdown')).toMatchObject({
    byteOrderMark: '\uFEFF',
    blocks: [{isPreamble: false, source: '- a'}],
  });
});

test('the indent unit and the line ending come from the text', () => {
  expect(parseDocument('- a\r\n    - b\r\n', 'markdown')).toMatchObject({
    indentUnit: '    ',
    lineEnding: '\r\n',
  });
});

test.each([
  ['* A\nx\n\n\n* B\ny\n', '* A\nx\n\n\n* B\ny\n* C\n'],
  ['* A\r\n* B', '* A\r\n* B\r\n* C\r\n'],
])('appending a block to %j keeps those bytes as a prefix', (text, expectedText) => {
  const page = parseDocument(text, 'org');
  const blocks = [...page.blocks, createBlock({content: 'C'}, page)];

  expect(printDocument({...page, blocks})).toBe(expectedText);
});

describe('reparseDocument', () => {
  const previous = parseDocument('- a\n- b\n- c\n', 'markdown');
  const [a, b, c] = previous.blocks;

  test('keeps the identity of unchanged blocks, also when they move', () => {
    const {blocks} = reparseDocument(previous, '- c\n- a\n- b\n');

    expect(blocks.map(block => previous.blocks.indexOf(block))).toEqual([2, 0, 1]);
  });

  test('keeps the key of a block that was edited in place', () => {
    const {blocks} = reparseDocument(previous, '- new\n- a\n- edited\n- c\n');

    expect(blocks.slice(1).map(block => block.key)).toEqual([a.key, b.key, c.key]);
  });

  test('gives the blocks of a fresh parse, with unique keys', () => {
    const omitKeys = ({blocks}) => blocks.map(block => ({...block, key: null}));
    fc.assert(
      fc.property(anyTextArbitrary, anyTextArbitrary, formatArbitrary, (first, second, format) => {
        const text = second + first;
        const page = reparseDocument(parseDocument(first + second, format), text);

        expect(omitKeys(page)).toEqual(omitKeys(parseDocument(text, format)));
        expect(new Set(page.blocks.map(block => block.key)).size).toBe(page.blocks.length);
      }),
    );
  });
});
