import {moveBlocksDown} from '../../src/outline/move_blocks_down';
import {createRunners, zoomInto} from '../support/run_command';

const {runMarkdown, runOrg} = createRunners(moveBlocksDown);

test('swaps subtrees with the next sibling', () => {
  expect(runMarkdown('- a|\n- b\n\t- c\n')).toEqual({text: '- b\n\t- c\n- a\n', caret: 'a|'});
});

test('moves a last child under the next parent', () => {
  expect(runOrg('* a\n** b|\n* c\n** d\n').text).toBe('* a\n* c\n** b\n** d\n');
});

test('does not apply to the last block', () => {
  expect(runMarkdown('- a\n- b|\n')).toBeNull();
});

test('does not leave the zoomed block', () => {
  expect(runMarkdown('- a\n\t- b|\n- c\n', zoomInto('a'))).toBeNull();
});
