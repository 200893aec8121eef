import {insertLineBreak} from '../../src/outline/insert_line_break';
import {createRunners} from '../support/run_command';

const {runMarkdown, runOrg} = createRunners(insertLineBreak);

test('starts a continuation line', () => {
  expect(runMarkdown('- a\n\t- b|c\n')).toEqual({text: '- a\n\t- b\n\t  c\n', caret: 'b\n|c'});
});

test('stores no blank line at the end of the block', () => {
  expect(runOrg('* a|\n')).toEqual({text: '* a\n', caret: 'a\n|'});
});
