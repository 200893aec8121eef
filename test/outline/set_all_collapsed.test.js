import {setAllCollapsed} from '../../src/outline/set_all_collapsed';
import {createRunners} from '../support/run_command';

const {runMarkdown, runOrg} = createRunners(setAllCollapsed);

test('collapses every parent and keeps the caret visible', () => {
  expect(runMarkdown('- a\n\t- b\n\t\t- c|\n', {isCollapsed: true})).toEqual({
    text: '- a\n  collapsed:: true\n\t- b\n\t  collapsed:: true\n\t\t- c\n',
    caret: 'a|',
  });
});

test('expands every parent', () => {
  expect(
    runOrg('* a|\n:PROPERTIES:\n:collapsed: true\n:END:\n** b\n', {isCollapsed: false}).text,
  ).toBe('* a\n** b\n');
});

test('does not apply when nothing changes', () => {
  expect(runMarkdown('- a|\n\t- b\n', {isCollapsed: false})).toBeNull();
});
