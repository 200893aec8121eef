import {insertText} from '../../src/outline/insert_text';
import {createRunners} from '../support/run_command';

const {runMarkdown, runOrg} = createRunners(insertText);

test('replaces the selected range', () => {
  expect(runMarkdown('- a|b|c\n', {text: 'xy'})).toEqual({text: '- axyc\n', caret: 'axy|c'});
});

test('inserts in an Org body', () => {
  expect(runOrg('* a\nb|\n', {text: 'c'})).toEqual({text: '* a\nbc\n', caret: 'a\nbc|'});
});
