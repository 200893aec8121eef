import {toggleTask} from '../../src/outline/toggle_task';
import {createRunners} from '../support/run_command';

const NOW = new Date(2025, 2, 12, 10, 20);
const OPTIONS = {now: NOW, workflow: 'todo'};
const {runMarkdown, runOrg} = createRunners(toggleTask);

test('adds a marker and a space to an empty block', () => {
  expect(runMarkdown('- |\n', OPTIONS)).toEqual({text: '- TODO \n', caret: 'TODO |'});
});

test('keeps the caret on its character', () => {
  expect(runOrg('* a|b\n', OPTIONS)).toEqual({text: '* TODO ab\n', caret: 'TODO a|b'});
});

test('removes the marker', () => {
  expect(runMarkdown('- DONE [#B] a|\n', OPTIONS)).toEqual({text: '- [#B] a\n', caret: '[#B] a|'});
});

test('leaves a property on its own line', () => {
  expect(runMarkdown('- room:: 4|\n', OPTIONS).text).toBe('- TODO \n  room:: 4\n');
});
