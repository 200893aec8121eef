import fc from 'fast-check';

import {
  closeOpenRegions,
  createBlock,
  createPreamble,
  getEditableText,
  setBlockContent,
  setBlockIndent,
  setBlockProperty,
  setEditableText,
} from '../../src/format/block_edits';
import {getBlockFields} from '../../src/format/block_fields';
import {parseDocument, printDocument} from '../../src/format/document';
import {isHiddenProperty} from '../../src/format/properties';
import {anyTextArbitrary, formatArbitrary, pageArbitrary} from './support/arbitrary_text';

/** Returns `text` after `editBlock(block, page)` is applied to the block at `index`. */
function editPage(text, format, index, editBlock) {
  const page = parseDocument(text, format);
  const target = page.blocks[index % page.blocks.length];
  const blocks = page.blocks.map(block => (block === target ? editBlock(block, page) : block));
  return printDocument({...page, blocks});
}

const setText = (text, format, newText, index = 0) =>
  editPage(text, format, index, (block, page) => setEditableText(block, newText, page));

const setProperty = (text, format, key, value, index = 0) =>
  editPage(text, format, index, (block, page) => setBlockProperty(block, key, value, page));

const splitLines = text => text.split(/(?<=\n)/);

describe('getEditableText', () => {
  test.each([
    ['markdown', '- a\n  k:: v\n  id:: 1\n  :LOGBOOK:\n  x\n  :END:\n  b\n\n', 'a\nk:: v\nb'],
    ['org', '* a\n:PROPERTIES:\n:id: 1\n:END:\nb\n', 'a\nb'],
    ['org', '* a\n:PROPERTIES:\n:id: 1\n:k: v\n:END:\n', 'a\n:PROPERTIES:\n:k: v\n:END:'],
  ])('omits the hidden lines of the %s block %j', (format, source, expectedText) => {
    expect(getEditableText({format, source, isPreamble: false})).toBe(expectedText);
  });
});

describe('setEditableText', () => {
  test.each([
    [
      'keeps hidden lines and blank lines',
      '- a\n  id:: 1\n  b\n\n',
      'A\nb\nc',
      '- A\n  id:: 1\n  b\n  c\n\n',
    ],
    [
      'keeps the indent of other lines',
      '- a\nb\n     c\n',
      'a\nnew\nb\n   c',
      '- a\n  new\nb\n     c\n',
    ],
    ['keeps the ending of each line', '- a\n  b\r\n', 'a\nB', '- a\n  B\r\n'],
    ['follows lone carriage returns', '- a\r  id:: 1\r', 'a\nb', '- a\r  id:: 1\r  b\r'],
    ['adds no final newline', '- a', 'a\nb', '- a\n  b'],
    [
      'joins a new property to the hidden run',
      '- a\n  id:: 1\n  b\n',
      'a\nb\nk:: v',
      '- a\n  b\n  k:: v\n  id:: 1\n',
    ],
    [
      'moves a hidden line out of a new fence',
      '- a\n  id:: 1\n',
      '```\nx\n```',
      '- id:: 1\n  ```\n  x\n  ```\n',
    ],
    [
      'moves a hidden first line below a new task',
      '- id:: 1\n  > q\n',
      'TODO a',
      '- TODO a\n  id:: 1\n',
    ],
    [
      'adds no bullet to prose',
      '# Kiln\n\nProse.\n\n* one\n',
      '# Kiln\n\nNew.\n\n* one',
      '# Kiln\n\nNew.\n\n* one\n',
    ],
    ['adds no bullet to a preamble', 'Prose.\n\n- a\n', 'New.', 'New.\n\n- a\n'],
    ['adds a bullet to a heading that stops being one', '# a\n', 'a', '- a\n'],
  ])('%s', (_, text, newText, expectedText) => {
    expect(setText(text, 'markdown', newText)).toBe(expectedText);
  });

  test('keeps a hidden Org property when the visible drawer is deleted', () => {
    expect(setText('* a\n:PROPERTIES:\n:k: v\n:id: 1\n:END:\n', 'org', 'a')).toBe(
      '* a\n:PROPERTIES:\n:id: 1\n:END:\n',
    );
  });

  test('leaves a fence in a sibling byte-identical', () => {
    const fence = '- p\n\t- ```\n\t  - x\n\t  k:: v\n\t  ```\n';
    const text = ['b', 'c', 'd'].reduce(
      (result, newText) => setText(result, 'markdown', newText, 2),
      `${fence}\t- a\n`,
    );

    expect(text).toBe(`${fence}\t- d\n`);
  });

  test('returns the same block for its own text, whatever the source', () => {
    fc.assert(
      fc.property(anyTextArbitrary, formatArbitrary, (text, format) => {
        const page = parseDocument(text, format);
        for (const block of page.blocks) {
          expect(setEditableText(block, getEditableText(block), page)).toBe(block);
        }
      }),
      {numRuns: 500},
    );
  });

  test('changes one line of the file when one line of a block changes', () => {
    fc.assert(
      fc.property(pageArbitrary, fc.nat(), ({format, text}, index) => {
        const newText = editPage(text, format, index, (block, page) =>
          setEditableText(block, `new ${getEditableText(block)}`, page),
        );

        const [oldLines, newLines] = [text, newText].map(splitLines);
        expect(newLines).toHaveLength(oldLines.length);
        expect(newLines.filter((line, lineIndex) => line !== oldLines[lineIndex])).toHaveLength(1);
      }),
      {numRuns: 500},
    );
  });

  test('keeps the hidden properties for any new text without an open region', () => {
    const lines = [
      'a',
      '',
      'TODO b',
      '> quote',
      'k:: v',
      '```\nx\n```',
      ':PROPERTIES:\n:k: v\n:END:',
    ];
    const linesArbitrary = fc.array(fc.constantFrom(...lines), {maxLength: 4});
    const listHidden = block =>
      getBlockFields(block).properties.filter(({key}) => isHiddenProperty(key));
    fc.assert(
      fc.property(pageArbitrary, linesArbitrary, ({format, text}, newLines) => {
        const page = parseDocument(text, format);
        const block = page.blocks[page.blocks.length - 1];

        const newBlock = setEditableText(block, newLines.join('\n'), page);

        expect(listHidden(newBlock)).toEqual(listHidden(block));
      }),
      {numRuns: 1000},
    );
  });
});

test('setBlockContent writes content that reads back unchanged', () => {
  const linesArbitrary = fc.array(fc.constantFrom('a', ' b', '\tc', '', 'more'), {minLength: 1});
  fc.assert(
    fc.property(pageArbitrary, linesArbitrary, ({format, text}, lines) => {
      const page = parseDocument(text, format);

      const block = setBlockContent(page.blocks[page.blocks.length - 1], lines.join('\n'), page);

      expect(getBlockFields(block).content).toBe(lines.join('\n'));
    }),
    {numRuns: 500},
  );
});

describe('setBlockProperty', () => {
  test.each([
    ['after line 1', 'markdown', '- a\n  b\n', '- a\n  k:: v\n  b\n'],
    ['at the end of the run', 'markdown', '- a\n  b\n  x:: 1\n', '- a\n  b\n  x:: 1\n  k:: v\n'],
    ['above a quote', 'markdown', '- > a\n', '- k:: v\n  > a\n'],
    ['in place', 'markdown', '- a\n  K::  old\n', '- a\n  K::  v\n'],
    ['below a heading without a bullet', 'markdown', '# a\r\n', '# a\r\nk:: v\r\n'],
    ['in front matter', 'markdown', '---\nx: 1\n---\n', '---\nx: 1\nk: v\n---\n'],
    ['above the prose of a preamble', 'markdown', 'Prose.\n', 'k:: v\n\nProse.\n'],
    ['as a directive', 'org', '#+title: a\n\n', '#+title: a\n#+k: v\n\n'],
    [
      'in a new drawer after the dates',
      'org',
      '* a\nDEADLINE: <2025-03-09 Sun>\nb\n',
      '* a\nDEADLINE: <2025-03-09 Sun>\n:PROPERTIES:\n:k: v\n:END:\nb\n',
    ],
    [
      'with the indent of its drawer',
      'org',
      '* a\n  :PROPERTIES:\n  :x: 1\n  :END:\n',
      '* a\n  :PROPERTIES:\n  :x: 1\n  :k: v\n  :END:\n',
    ],
  ])('writes %s', (_, format, text, expectedText) => {
    expect(setProperty(text, format, 'k', 'v')).toBe(expectedText);
  });

  test('writes a value with line breaks on one line', () => {
    expect(setProperty('- a\n', 'markdown', 'k', 'x\n- y')).toBe('- a\n  k:: x - y\n');
  });

  test.each([
    ['markdown', 'k:: v\n\n'],
    ['org', '#+k: v\n\n'],
  ])('fills a new %s preamble', (format, expectedSource) => {
    const page = parseDocument('', format);

    expect(setBlockProperty(createPreamble(page), 'k', 'v', page).source).toBe(expectedSource);
  });

  test('removing a property that was just added restores the file', () => {
    fc.assert(
      fc.property(pageArbitrary, ({format, text}) => {
        const index = parseDocument(text, format).blocks.length - 1;
        const textWithProperty = setProperty(text, format, 'new', 'v', index);

        expect(setProperty(textWithProperty, format, 'new', null, index)).toBe(text);
      }),
      {numRuns: 500},
    );
  });
});

describe('setBlockIndent', () => {
  test.each([
    ['markdown', '- a\r\n  b\r\n\r\n', '\t', '\t- a\r\n\t  b\r\n\r\n'],
    ['markdown', '# a\nb\n', '  ', '  - # a\n    b\n'],
    ['org', '* a\n  b\n', '**', '** a\n  b\n'],
  ])('nests the %s block %j', (format, text, indent, expectedText) => {
    expect(editPage(text, format, 0, block => setBlockIndent(block, indent, 1))).toBe(expectedText);
  });
});

test.each([
  ['markdown', '- x\r\n  - y\r\n', '  - a\r\n    b\r\n'],
  ['org', '* x\n', '** a\nb\n'],
])('createBlock follows the style of a %s page', (format, text, expectedSource) => {
  const block = createBlock({content: 'a\nb', depth: 1}, parseDocument(text, format));

  expect(block.source).toBe(expectedSource);
});

test.each([
  ['```js\nx', '```js\nx\n```'],
  ['#+BEGIN_QUOTE\nx', '#+BEGIN_QUOTE\nx\n#+END_QUOTE'],
  ['```\n#+BEGIN_SRC\n$$', '```\n#+BEGIN_SRC\n$$\n```'],
  ['```\nx\n```', '```\nx\n```'],
])('closeOpenRegions turns %j into %j', (content, expectedContent) => {
  expect(closeOpenRegions(content, 'markdown')).toBe(expectedContent);
});
