import {indentBlocks} from '../../src/outline/indent_blocks';
import {createRunners} from '../support/run_command';

const {runMarkdown, runOrg} = createRunners(indentBlocks);

test('nests a block with its children', () => {
  expect(runMarkdown('- a\n- b|\n\t- c\n')).toEqual({text: '- a\n\t- b\n\t\t- c\n', caret: 'b|'});
});

test('adds a star in Org and leaves the body', () => {
  expect(runOrg('* a\n* b|\nbody\n** c\n').text).toBe('* a\n** b\nbody\n*** c\n');
});

test('uses the indent unit of the file', () => {
  expect(runMarkdown('- a\n    - b\n    - c|\n').text).toBe('- a\n    - b\n        - c\n');
});

test('copies the exact indent of the new sibling', () => {
  expect(runMarkdown('- a\n\t- b\n- c\n   - d\n- e|\n').text).toBe(
    '- a\n\t- b\n- c\n   - d\n   - e\n',
  );
});

test('nests under a block whose indent is uneven', () => {
  expect(runMarkdown('- a\n    - b\n  - c\n    - d|\n').text).toBe(
    '- a\n    - b\n  - c\n        - d\n',
  );
});

test('indents continuation lines and leaves blank ones', () => {
  expect(runMarkdown('- a\n- b|\n  x\n\n  y\n').text).toBe('- a\n\t- b\n\t  x\n\n\t  y\n');
});

test('gives a bullet to a heading that is nested', () => {
  expect(runMarkdown('# a\n# b|\ntext\n').text).toBe('# a\n\t- # b\n\t  text\n');
});

test('keeps the order of several selected siblings', () => {
  expect(runMarkdown('- a\n- b|\n- c|\n- d|\n').text).toBe('- a\n\t- b\n\t- c\n\t- d\n');
});

test('expands the new parent', () => {
  expect(runMarkdown('- a\n  collapsed:: true\n\t- b\n- c|\n').text).toBe('- a\n\t- b\n\t- c\n');
});

test('keeps a missing final newline', () => {
  expect(runMarkdown('- a\n- b|').text).toBe('- a\n\t- b');
});

test('does not apply to a first child', () => {
  expect(runMarkdown('- a\n\t- b|\n')).toBeNull();
});

test('does not nest under the preamble', () => {
  expect(runMarkdown('tags:: a\n- b|\n')).toBeNull();
});
