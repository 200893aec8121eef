import {splitBlock} from '../../src/outline/split_block';
import {createRunners, zoomInto} from '../support/run_command';

const ID = '6f1c2a3e-0b4d-4e5f-8a9b-1c2d3e4f5a6b';
const {runMarkdown, runOrg} = createRunners(splitBlock);

test('moves the text after the caret to a new sibling', () => {
  expect(runMarkdown('- ab|cd\n')).toEqual({text: '- ab\n- cd\n', caret: '|cd'});
});

test('splits an Org headline', () => {
  expect(runOrg('* a\n** b|c\n')).toEqual({text: '* a\n** b\n** c\n', caret: '|c'});
});

test('adds an empty block at the end of the text', () => {
  expect(runMarkdown('- a|\n- b\n')).toEqual({text: '- a\n-\n- b\n', caret: '|'});
});

test('deletes the selected range', () => {
  expect(runMarkdown('- a|bc|d\n')).toEqual({text: '- a\n- d\n', caret: '|d'});
});

test('adds a first child below an expanded parent', () => {
  expect(runMarkdown('- a|\n    - b\n').text).toBe('- a\n    -\n    - b\n');
});

test('adds a sibling after the children of a collapsed parent', () => {
  expect(runMarkdown('- a|\n  collapsed:: true\n\t- b\n').text).toBe(
    '- a\n  collapsed:: true\n\t- b\n-\n',
  );
});

test('keeps the id on the first half', () => {
  expect(runMarkdown(`- a|b\n  id:: ${ID}\n`).text).toBe(`- a\n  id:: ${ID}\n- b\n`);
});

test('keeps the id with its text when the caret is at the start', () => {
  expect(runMarkdown(`- |a\n  id:: ${ID}\n`)).toEqual({
    text: `-\n- a\n  id:: ${ID}\n`,
    caret: '|a',
  });
});

test('keeps dates and properties on the first half', () => {
  expect(runMarkdown('- TODO a|b\n  SCHEDULED: <2025-03-12 Wed>\n  room:: 4\n  body\n').text).toBe(
    '- TODO a\n  SCHEDULED: <2025-03-12 Wed>\n  room:: 4\n- b\n  body\n',
  );
});

test('never splits an Org drawer', () => {
  expect(runOrg(`* a\n:PROPERTIES:\n:room: 4|\n:id: ${ID}\n:END:\n`)).toEqual({
    text: `* a\n:PROPERTIES:\n:room: 4\n:id: ${ID}\n:END:\n* \n`,
    caret: '|',
  });
});

test('splits after a reference that holds the caret', () => {
  expect(runMarkdown('- [[Kiln|]] b\n').text).toBe('- [[Kiln]]\n- b\n');
});

test('outdents an empty nested block', () => {
  expect(runMarkdown('- a\n\t- |\n')).toEqual({text: '- a\n- \n', caret: '|'});
});

test('outdents an empty nested headline', () => {
  expect(runOrg('* a\n** |\n')).toEqual({text: '* a\n* \n', caret: '|'});
});

test('breaks the line inside a code fence', () => {
  expect(runMarkdown('- ```js\n  a|b\n  ```\n')).toEqual({
    text: '- ```js\n  a\n  b\n  ```\n',
    caret: '```js\na\n|b\n```',
  });
});

test('splits after the end of a code fence', () => {
  expect(runMarkdown('- ```\n  a\n  ```|\n').text).toBe('- ```\n  a\n  ```\n-\n');
});

test('continues a numbered list', () => {
  expect(runMarkdown('- a|\n  logseq.order-list-type:: number\n')).toEqual({
    text: '- a\n  logseq.order-list-type:: number\n-\n  logseq.order-list-type:: number\n',
    caret: '|',
  });
});

test('ends a numbered list at an empty item', () => {
  expect(runMarkdown('- |\n  logseq.order-list-type:: number\n').text).toBe('- \n');
});

test('adds the first block below the page properties', () => {
  expect(runMarkdown('tags:: a|\n\n- b\n').text).toBe('tags:: a\n\n-\n- b\n');
});

test('breaks the line in the prose of a preamble', () => {
  expect(runMarkdown('Pro|se.\n').text).toBe('Pro\nse.\n');
});

test('adds a child to the zoomed block', () => {
  expect(runMarkdown('- a|\n- b\n', zoomInto('a')).text).toBe('- a\n\t-\n- b\n');
});

test('ends the last line of a file without a final newline', () => {
  expect(runMarkdown('- a|').text).toBe('- a\n-\n');
});

test('writes the line ending of the file', () => {
  expect(runMarkdown('- a|b\r\n- c\r\n').text).toBe('- a\r\n- b\r\n- c\r\n');
});

test('breaks the line in plain Markdown below a heading', () => {
  expect(runMarkdown('# Kiln\n\nOne.|\n\nTwo.\n').text).toBe('# Kiln\n\nOne.\n\n\nTwo.\n');
});
