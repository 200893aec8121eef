import {addProperty} from '../../src/outline/add_property';
import {createRunners} from '../support/run_command';

const {runMarkdown, runOrg} = createRunners(addProperty);

test('adds an empty property line', () => {
  expect(runMarkdown('- a|\n', {key: 'room'})).toEqual({
    text: '- a\n  room:: \n',
    caret: 'a\nroom:: |',
  });
});

test('adds an Org drawer', () => {
  expect(runOrg('* a|\n', {key: 'room'})).toEqual({
    text: '* a\n:PROPERTIES:\n:room: \n:END:\n',
    caret: 'a\n:PROPERTIES:\n:room: |\n:END:',
  });
});

test('moves to a property that exists', () => {
  expect(runMarkdown('- a|\n  room:: 4\n', {key: 'room'})).toEqual({
    text: '- a\n  room:: 4\n',
    caret: 'a\nroom:: 4|',
  });
});
