import {moveBlocks} from '../../src/outline/move_blocks';
import {createRunners, findKey} from '../support/run_command';

const dropAfter = (text, depth) => document => ({afterKey: findKey(document, text), depth});
const {runMarkdown, runOrg} = createRunners(moveBlocks);

test('moves a subtree to the given depth', () => {
  expect(runMarkdown('- a|\n\t- b\n- c\n\t- d\n', dropAfter('d', 2)).text).toBe(
    '- c\n\t- d\n\t\t- a\n\t\t\t- b\n',
  );
});

test('moves an Org subtree to the start of the page', () => {
  expect(runOrg('#+tags: x\n* a\n** b|\n', {afterKey: null, depth: 0}).text).toBe(
    '#+tags: x\n* b\n* a\n',
  );
});

test('does not adopt the children of the block above', () => {
  expect(runMarkdown('- a|\n- b\n\t- c\n', dropAfter('b', 0)).text).toBe('- b\n\t- c\n- a\n');
});

test('clamps the depth to that of a child', () => {
  expect(runMarkdown('- a|\n- b\n', dropAfter('b', 5)).text).toBe('- b\n\t- a\n');
});

test('refuses a drop on its own descendant', () => {
  expect(runMarkdown('- a|\n\t- b\n', dropAfter('b', 2))).toBeNull();
});

test('does not apply to a drop in the same position', () => {
  expect(runMarkdown('- a\n- b|\n', dropAfter('a', 0))).toBeNull();
});
