import {mergeWithPrevious} from '../../src/outline/merge_with_previous';
import {createRunners} from '../support/run_command';

const ID = '6f1c2a3e-0b4d-4e5f-8a9b-1c2d3e4f5a6b';
const {runMarkdown, runOrg} = createRunners(mergeWithPrevious);

test('joins the block to the previous one', () => {
  expect(runMarkdown('- a\n- |b\n')).toEqual({text: '- ab\n', caret: 'a|b'});
});

test('joins Org headlines', () => {
  expect(runOrg('* a\n** |b\n')).toEqual({text: '* ab\n', caret: 'a|b'});
});

test('removes an empty block', () => {
  expect(runMarkdown('- a\n- |\n')).toEqual({text: '- a\n', caret: 'a|'});
});

test('joins to the deepest visible row', () => {
  expect(runMarkdown('- a\n\t- b\n- |c\n').text).toBe('- a\n\t- bc\n');
});

test('skips the hidden children of a collapsed block', () => {
  expect(runMarkdown('- a\n  collapsed:: true\n\t- b\n- |c\n').text).toBe(
    '- ac\n  collapsed:: true\n\t- b\n',
  );
});

test('gives the children to the merged block', () => {
  expect(runMarkdown('- a\n\t- |b\n\t\t- c\n\t- d\n').text).toBe('- ab\n\t- c\n\t- d\n');
});

test('carries the id to the merged block', () => {
  expect(runMarkdown(`- a\n- |b\n  id:: ${ID}\n`)).toEqual({
    text: `- ab\n  id:: ${ID}\n`,
    caret: 'a|b',
  });
});

test('carries an Org id to the merged block', () => {
  expect(runOrg(`* a\n* |b\n:PROPERTIES:\n:id: ${ID}\n:END:\n`).text).toBe(
    `* ab\n:PROPERTIES:\n:id: ${ID}\n:END:\n`,
  );
});

test('does not apply when both blocks have an id', () => {
  expect(
    runMarkdown(`- a\n  id:: 00000000-0000-4000-8000-000000000001\n- |b\n  id:: ${ID}\n`),
  ).toBeNull();
});

test('does not apply when a property value would be lost', () => {
  expect(runMarkdown('- a\n  room:: 1\n- |b\n  room:: 2\n')).toBeNull();
});

test('joins above the date line of the previous block', () => {
  expect(runMarkdown('- TODO a\n  DEADLINE: <2025-03-12 Wed>\n- |b\n').text).toBe(
    '- TODO ab\n  DEADLINE: <2025-03-12 Wed>\n',
  );
});

test('carries the logbook', () => {
  expect(
    runMarkdown('- a\n- |b\n  :LOGBOOK:\n  CLOCK: [2025-03-09 Sun 10:00:00]\n  :END:\n').text,
  ).toBe('- ab\n  :LOGBOOK:\n  CLOCK: [2025-03-09 Sun 10:00:00]\n  :END:\n');
});

test('keeps text off the closing line of a code fence', () => {
  expect(runMarkdown('- ```\n  a\n  ```\n- |b\n').text).toBe('- ```\n  a\n  ```\n  b\n');
});

test('removes an empty previous block instead of rewriting this one', () => {
  expect(runMarkdown(`-\n- |b\n  id:: ${ID}\n`)).toEqual({
    text: `- b\n  id:: ${ID}\n`,
    caret: '|b',
  });
});

test('does not merge into the page properties', () => {
  expect(runMarkdown('tags:: a\n\n- |b\n')).toBeNull();
});

test('does not apply to the only block', () => {
  expect(runMarkdown('- |\n')).toBeNull();
});

test('keeps the CLOSED date of the joined block', () => {
  expect(runOrg('* a\n* |b\nCLOSED: [2025-03-09 Sun 10:00]\n').text).toBe(
    '* ab\nCLOSED: [2025-03-09 Sun 10:00]\n',
  );
});
