import {appendBlock} from '../../src/outline/append_block';
import {createRunners, findKey} from '../support/run_command';

const {runMarkdown, runOrg} = createRunners(appendBlock);

test('writes the first block of an empty file', () => {
  expect(runMarkdown('', {text: 'hello'})).toEqual({text: '- hello\n', caret: 'hello|'});
});

test('keeps the original bytes as a prefix', () => {
  expect(runOrg('* A\nx\n\n\n* B\ny\n', {text: 'C'}).text).toBe('* A\nx\n\n\n* B\ny\n* C\n');
});

test('keeps several lines in one block', () => {
  expect(runMarkdown('- a', {text: 'two\nlines'}).text).toBe('- a\n- two\n  lines\n');
});

test('adds a last child', () => {
  expect(
    runMarkdown('- a\n  - b\n- c\n', document => ({text: 'd', parentKey: findKey(document, 'a')}))
      .text,
  ).toBe('- a\n  - b\n  - d\n- c\n');
});
