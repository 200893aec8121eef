import {toggleCollapse} from '../../src/outline/toggle_collapse';
import {createRunners} from '../support/run_command';

const {runMarkdown, runOrg} = createRunners(toggleCollapse);

test('adds the collapsed property', () => {
  expect(runMarkdown('- a|\n\t- b\n').text).toBe('- a\n  collapsed:: true\n\t- b\n');
});

test('adds an Org drawer', () => {
  expect(runOrg('* a|\n** b\n').text).toBe('* a\n:PROPERTIES:\n:collapsed: true\n:END:\n** b\n');
});

test('removes the property when expanding', () => {
  expect(runMarkdown('- a|\n  collapsed:: true\n\t- b\n').text).toBe('- a\n\t- b\n');
});

test('does not apply without children', () => {
  expect(runMarkdown('- a|\n')).toBeNull();
});
