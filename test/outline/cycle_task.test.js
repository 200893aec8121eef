import {cycleTask} from '../../src/outline/cycle_task';
import {createRunners} from '../support/run_command';

const ID = '6f1c2a3e-0b4d-4e5f-8a9b-1c2d3e4f5a6b';
const NOW = new Date(2025, 2, 12, 10, 20);
const OPTIONS = {now: NOW, workflow: 'todo'};
const {runMarkdown, runOrg} = createRunners(cycleTask);

test('starts a TODO', () => {
  expect(runMarkdown('- TODO a|\n', OPTIONS)).toEqual({text: '- DOING a\n', caret: 'DOING a|'});
});

test('completes a task in progress', () => {
  expect(runOrg('* DOING [#A] a|\n', OPTIONS).text).toBe('* DONE [#A] a\n');
});

test('reopens a completed task', () => {
  expect(runMarkdown('- DONE a|\n', OPTIONS).text).toBe('- TODO a\n');
});

test('reopens as LATER in that workflow', () => {
  expect(runMarkdown('- DONE a|\n', {now: NOW, workflow: 'now'}).text).toBe('- LATER a\n');
});

test('moves LATER to NOW', () => {
  expect(runMarkdown('- LATER a|\n', OPTIONS).text).toBe('- NOW a\n');
});

test('treats WAITING as TODO', () => {
  expect(runMarkdown('- WAITING a|\n', OPTIONS).text).toBe('- DOING a\n');
});

test('keeps heading hashes first', () => {
  expect(runMarkdown('- ## TODO a|\n', OPTIONS).text).toBe('- ## DOING a\n');
});

test('keeps a repeating task open and logs its completion', () => {
  expect(runMarkdown('- DOING a|\n  SCHEDULED: <2025-02-24 Mon 07:30 +1w>\n', OPTIONS).text).toBe(
    '- TODO a\n  SCHEDULED: <2025-03-03 Mon 07:30 +1w>\n  :LOGBOOK:\n  * State "DONE" from "DOING" [2025-03-12 Wed 10:20]\n  :END:\n',
  );
});

test('advances only the dates that repeat', () => {
  expect(
    runOrg('* NOW a|\n  DEADLINE: <2025-04-01 Tue> SCHEDULED: <2025-02-24 Mo. .+1w>\n', OPTIONS)
      .text,
  ).toBe(
    '* LATER a\n  DEADLINE: <2025-04-01 Tue> SCHEDULED: <2025-03-19 Wed .+1w>\n:LOGBOOK:\n- State "DONE" from "NOW" [2025-03-12 Wed 10:20]\n:END:\n',
  );
});

test('puts the logbook between the properties and the body', () => {
  expect(
    runMarkdown(`- DOING a|\n  SCHEDULED: <2025-03-12 Wed +1d>\n  id:: ${ID}\n  body\n`, OPTIONS)
      .text,
  ).toBe(
    `- TODO a\n  SCHEDULED: <2025-03-13 Thu +1d>\n  id:: ${ID}\n  :LOGBOOK:\n  * State "DONE" from "DOING" [2025-03-12 Wed 10:20]\n  :END:\n  body\n`,
  );
});

test('closes an open clock', () => {
  expect(
    runMarkdown('- DOING a|\n  :LOGBOOK:\n  CLOCK: [2025-03-12 Wed 10:00:00]\n  :END:\n', OPTIONS)
      .text,
  ).toBe(
    '- DONE a\n  :LOGBOOK:\n  CLOCK: [2025-03-12 Wed 10:00:00]--[2025-03-12 Wed 10:20:00] =>  00:20:00\n  :END:\n',
  );
});

test('closes an Emacs clock in its own form', () => {
  expect(
    runOrg('* DOING a|\n:LOGBOOK:\nCLOCK: [2025-03-12 Wed 09:00]\n:END:\n', OPTIONS).text,
  ).toBe(
    '* DONE a\n:LOGBOOK:\nCLOCK: [2025-03-12 Wed 09:00]--[2025-03-12 Wed 10:20] =>  1:20\n:END:\n',
  );
});

test('does not apply to the preamble', () => {
  expect(runMarkdown('tags:: a|\n', OPTIONS)).toBeNull();
});
