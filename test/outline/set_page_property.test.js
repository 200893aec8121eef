import {setPageProperty} from '../../src/outline/set_page_property';
import {createRunners} from '../support/run_command';

const {runMarkdown, runOrg} = createRunners(setPageProperty);

test('adds a preamble', () => {
  expect(runMarkdown('- a\n', {key: 'tags', value: 'clay'}).text).toBe('tags:: clay\n\n- a\n');
});

test('writes an Org directive', () => {
  expect(runOrg('* a\n', {key: 'tags', value: 'clay'}).text).toBe('#+tags: clay\n\n* a\n');
});

test('edits front matter in its own form', () => {
  expect(runMarkdown('---\ntags: x\n---\n- a\n', {key: 'tags', value: 'clay'}).text).toBe(
    '---\ntags: clay\n---\n- a\n',
  );
});

test('removes an emptied preamble', () => {
  expect(runMarkdown('tags:: x\n\n- a\n', {key: 'tags', value: null}).text).toBe('- a\n');
});
