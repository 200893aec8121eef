import {moveBlocksUp} from '../../src/outline/move_blocks_up';
import {createRunners, zoomInto} from '../support/run_command';

const {runMarkdown, runOrg} = createRunners(moveBlocksUp);

test('swaps subtrees with the previous sibling', () => {
  expect(runMarkdown('- a\n\t- b\n- c|\n\t- d\n')).toEqual({
    text: '- c\n\t- d\n- a\n\t- b\n',
    caret: 'c|',
  });
});

test('swaps Org subtrees with their bodies', () => {
  expect(runOrg('* a\nx\n\n* b|\n').text).toBe('* b\n* a\nx\n\n');
});

test('moves a first child under the previous parent', () => {
  expect(runMarkdown('- a\n- b\n\t- c|\n').text).toBe('- a\n\t- c\n- b\n');
});

test('ends the line of a block that was last', () => {
  expect(runMarkdown('- a\n- b|').text).toBe('- b\n- a\n');
});

test('keeps a heading without a bullet as it is', () => {
  expect(runMarkdown('- a\n# b|\n').text).toBe('# b\n- a\n');
});

test('stays below the preamble', () => {
  expect(runMarkdown('tags:: a\n- b|\n')).toBeNull();
});

test('does not leave the zoomed block', () => {
  expect(runMarkdown('- a\n- b\n\t- c|\n', zoomInto('b'))).toBeNull();
});

test('closes a fence that would absorb the blocks below it', () => {
  expect(runMarkdown('- a\n  ```\n  x\n  ```\n- b|\n  ```\n').text).toBe(
    '- b\n  ```\n  ```\n- a\n  ```\n  x\n  ```\n',
  );
});
