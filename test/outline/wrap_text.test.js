import {wrapText} from '../../src/outline/wrap_text';
import {createRunners} from '../support/run_command';

const {runMarkdown, runOrg} = createRunners(wrapText);

test('wraps the selected text', () => {
  expect(runMarkdown('- a |b| c\n', {style: 'bold'})).toEqual({
    text: '- a **b** c\n',
    caret: 'a **|b|** c',
  });
});

test('uses the Org delimiter', () => {
  expect(runOrg('* |a|\n', {style: 'italic'}).text).toBe('* /a/\n');
});

test('leaves selected spaces outside', () => {
  expect(runMarkdown('- |a |b\n', {style: 'bold'}).text).toBe('- **a** b\n');
});

test('unwraps wrapped text', () => {
  expect(runMarkdown('- **|a|**\n', {style: 'bold'})).toEqual({text: '- a\n', caret: '|a|'});
});

test('adds italics to bold text', () => {
  expect(runMarkdown('- **|a|**\n', {style: 'italic'}).text).toBe('- ***a***\n');
});

test('inserts an empty pair at the caret', () => {
  expect(runMarkdown('- a |\n', {style: 'bold'})).toEqual({text: '- a ****\n', caret: 'a **|**'});
});

test('moves past the closing delimiter', () => {
  expect(runMarkdown('- **a|**\n', {style: 'bold'})).toEqual({text: '- **a**\n', caret: '**a**|'});
});
