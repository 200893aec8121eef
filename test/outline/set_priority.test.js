import {setPriority} from '../../src/outline/set_priority';
import {createRunners} from '../support/run_command';

const {runMarkdown, runOrg} = createRunners(setPriority);

test('adds the priority after the marker', () => {
  expect(runMarkdown('- TODO a|\n', {priority: 'A'})).toEqual({
    text: '- TODO [#A] a\n',
    caret: 'TODO [#A] a|',
  });
});

test('replaces the priority', () => {
  expect(runOrg('* [#C] a|\n', {priority: 'A'}).text).toBe('* [#A] a\n');
});

test('removes the priority', () => {
  expect(runMarkdown('- TODO [#C] a|\n', {priority: null}).text).toBe('- TODO a\n');
});
