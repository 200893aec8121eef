import {pasteOutline} from '../../src/outline/paste_outline';
import {createRunners} from '../support/run_command';

const ID = '6f1c2a3e-0b4d-4e5f-8a9b-1c2d3e4f5a6b';
const {runMarkdown, runOrg} = createRunners(pasteOutline);

test('replaces an empty block and uses the indent of the file', () => {
  expect(runMarkdown('- a\n\t- |\n', {text: '- x\n  - y'})).toEqual({
    text: '- a\n\t- x\n\t\t- y\n',
    caret: 'y|',
  });
});

test('goes below a block with text', () => {
  expect(runMarkdown('- a|\n\t- b\n', {text: '- x\r\n- y\r\n'}).text).toBe(
    '- a\n\t- b\n- x\n- y\n',
  );
});

test('reads a list with other bullets', () => {
  expect(runMarkdown('- |\n', {text: '* x\n  * y'}).text).toBe('- x\n\t- y\n');
});

test('translates Markdown for an Org page', () => {
  expect(runOrg('* |\n', {text: '- x\n  room:: 4\n\t- y'}).text).toBe(
    '* x\n:PROPERTIES:\n:room: 4\n:END:\n** y\n',
  );
});

test('reads an Org outline', () => {
  expect(runOrg('* |\n', {text: '* x\n- item\n* y'}).text).toBe('* x\n- item\n* y\n');
});

test('makes a block of the text before the first bullet', () => {
  expect(runMarkdown('- |\n', {text: 'List:\n- x'}).text).toBe('- List:\n- x\n');
});

test('drops pasted ids', () => {
  expect(runMarkdown('- |\n', {text: `- x\n  id:: ${ID}`}).text).toBe('- x\n');
});

test('does not apply to prose', () => {
  expect(runMarkdown('- |\n', {text: 'two\nlines'})).toBeNull();
});

test('does not apply inside a code fence', () => {
  expect(runMarkdown('- ```\n  |\n  ```\n', {text: '- x\n- y'})).toBeNull();
});
