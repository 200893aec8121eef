import {deleteBlocks} from '../../src/outline/delete_blocks';
import {createRunners, zoomInto} from '../support/run_command';

const {runMarkdown, runOrg} = createRunners(deleteBlocks);

test('deletes a subtree and moves the caret to the row above', () => {
  expect(runMarkdown('- a\n- b|\n\t- c\n- d\n')).toEqual({text: '- a\n- d\n', caret: 'a|'});
});

test('moves the caret down from the first block', () => {
  expect(runOrg('* a|\nbody\n* b\n')).toEqual({text: '* b\n', caret: 'b|'});
});

test('deletes several selected blocks', () => {
  expect(runMarkdown('- a|\n- b\n\t- c|\n').text).toBe('- b\n');
});

test('deletes the preamble', () => {
  expect(runMarkdown('tags:: a|\n- b\n').text).toBe('- b\n');
});

test('keeps the byte order mark of an emptied file', () => {
  expect(runMarkdown('\uFEFF- a|\n').text).toBe('\uFEFF');
});

test('does not delete the zoomed block', () => {
  expect(runMarkdown('- a|\n', zoomInto('a'))).toBeNull();
});
