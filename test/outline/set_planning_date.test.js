import {setPlanningDate} from '../../src/outline/set_planning_date';
import {createRunners} from '../support/run_command';

const SET_DEADLINE = {kind: 'deadline', timestamp: {date: '2025-03-14'}};
const CLEAR_DEADLINE = {kind: 'deadline', timestamp: null};
const {runMarkdown, runOrg} = createRunners(setPlanningDate);

test('adds the date after the first line', () => {
  expect(runMarkdown('- a|\n  room:: 4\n', SET_DEADLINE)).toEqual({
    text: '- a\n  DEADLINE: <2025-03-14 Fri>\n  room:: 4\n',
    caret: 'a|\nDEADLINE: <2025-03-14 Fri>\nroom:: 4',
  });
});

test('keeps both Markdown dates adjacent', () => {
  expect(runMarkdown('- a|\n  room:: 4\n  SCHEDULED: <2025-03-12 Wed>\n', SET_DEADLINE).text).toBe(
    '- a\n  room:: 4\n  SCHEDULED: <2025-03-12 Wed>\n  DEADLINE: <2025-03-14 Fri>\n',
  );
});

test('keeps both Org dates on one line', () => {
  expect(runOrg('* a|\nSCHEDULED: <2025-03-12 Wed>\n', SET_DEADLINE).text).toBe(
    '* a\nSCHEDULED: <2025-03-12 Wed> DEADLINE: <2025-03-14 Fri>\n',
  );
});

test('replaces a date and writes the English weekday', () => {
  expect(runOrg('* a|\n  DEADLINE: <2025-03-12 周三>\n', SET_DEADLINE).text).toBe(
    '* a\n  DEADLINE: <2025-03-14 Fri>\n',
  );
});

test('leaves a date inside a code fence', () => {
  expect(runMarkdown('- a|\n  ```\n  DEADLINE: <2025-03-12 Wed>\n  ```\n', SET_DEADLINE).text).toBe(
    '- a\n  DEADLINE: <2025-03-14 Fri>\n  ```\n  DEADLINE: <2025-03-12 Wed>\n  ```\n',
  );
});

test('removes the line of a cleared date', () => {
  expect(runMarkdown('- a|\n  DEADLINE: <2025-03-12 Wed>\n', CLEAR_DEADLINE).text).toBe('- a\n');
});

test('keeps the other date of a shared line', () => {
  expect(
    runOrg('* a|\nDEADLINE: <2025-03-12 Wed> SCHEDULED: <2025-03-10 Mon>\n', CLEAR_DEADLINE).text,
  ).toBe('* a\nSCHEDULED: <2025-03-10 Mon>\n');
});
