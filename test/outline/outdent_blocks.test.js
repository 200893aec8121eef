import {outdentBlocks} from '../../src/outline/outdent_blocks';
import {createRunners, zoomInto} from '../support/run_command';

const {runMarkdown, runOrg} = createRunners(outdentBlocks);

test('moves a block out with its children', () => {
  expect(runMarkdown('- a\n\t- b|\n\t\t- c\n')).toEqual({text: '- a\n- b\n\t- c\n', caret: 'b|'});
});

test('removes the stars that exceed the new level', () => {
  expect(runOrg('* a\n*** b|\n').text).toBe('* a\n* b\n');
});

test('adopts the following siblings without changing their lines', () => {
  expect(runMarkdown('- a\n\t- b|\n\t- c\n').text).toBe('- a\n- b\n\t- c\n');
});

test('expands a block that adopts siblings', () => {
  expect(runMarkdown('- a\n\t- b|\n\t  collapsed:: true\n\t\t- c\n\t- d\n').text).toBe(
    '- a\n- b\n\t- c\n\t- d\n',
  );
});

test('does not apply at the top level', () => {
  expect(runMarkdown('- a|\n')).toBeNull();
});

test('does not leave the zoomed block', () => {
  expect(runMarkdown('- a\n\t- b|\n', zoomInto('a'))).toBeNull();
});
