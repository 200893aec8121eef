/** @jest-environment ./test/support/time_zone_environment.js */
/* global setTimeZone */
import {listSectionKeys} from '../../src/query/agenda_sections';
import {resolveBoundDate} from '../../src/query/date_bounds';
import {formatRelativeDate} from '../../src/utils/date_labels';
import {createTaskFiles, findFirstTask, listAgendaTexts} from '../support/list_agenda';
import {openTestGraph} from '../support/open_test_graph';
import {setCurrentTime} from '../support/set_current_time';

// Each `date` is a day whose length is not 24 hours. Santiago skips midnight itself.
const TRANSITIONS = [
  {zone: 'America/Los_Angeles', date: '2025-03-09', hourCount: 23},
  {zone: 'America/Los_Angeles', date: '2025-11-02', hourCount: 25},
  {zone: 'Europe/Berlin', date: '2025-03-30', hourCount: 23},
  {zone: 'America/Santiago', date: '2025-09-07', hourCount: 23},
  {zone: 'Pacific/Auckland', date: '2025-04-06', hourCount: 25},
  {zone: 'Australia/Lord_Howe', date: '2025-10-05', hourCount: 23.5},
];
const HOUR_MS = 3600000;

describe.each(TRANSITIONS)('$zone around $date', ({zone, date, hourCount}) => {
  const getDate = dayCount =>
    new Date(Date.parse(date) + dayCount * 24 * HOUR_MS).toISOString().slice(0, 10);
  const openTask = (...lines) => openTestGraph({files: createTaskFiles('markdown', lines)});

  beforeEach(() => setTimeZone(zone));

  test('the time zone is in effect', () => {
    expect(new Date(`${getDate(1)}T00:00`) - new Date(`${date}T00:00`)).toBe(hourCount * HOUR_MS);
  });

  test('the agenda has eight consecutive days', () => {
    expect(listSectionKeys(getDate(-2)).slice(1, 9)).toEqual(
      [-2, -1, 0, 1, 2, 3, 4, 5].map(getDate),
    );
  });

  test('relative dates count calendar days', () => {
    const labels = [-2, 0, 1, 2].map(dayCount => formatRelativeDate(getDate(dayCount), getDate(1)));
    expect(labels).toEqual(['3 days ago', 'yesterday', 'today', 'tomorrow']);
  });

  test.each(['00:05', '23:55'])('query offsets count calendar days at %s', time => {
    const now = new Date(`${getDate(1)}T${time}`);
    const dates = ['today', 'yesterday', '-1w'].map(bound => resolveBoundDate(bound, now));
    expect(dates).toEqual([1, 0, -6].map(getDate));
  });

  test.each(['01:05', '23:55'])('a task of the local day is under today at %s', async time => {
    setCurrentTime(`${date}T${time}`);
    const {app, graph} = await openTask('TODO a', `SCHEDULED: <${date}>`);
    expect(await listAgendaTexts(graph, {today: app.clock.today})).toEqual({[date]: ['a']});
  });

  test('a warning period starts on its calendar day', async () => {
    const {graph} = await openTask('TODO a', `DEADLINE: <${getDate(2)} -3d>`);
    expect(await listAgendaTexts(graph, {today: getDate(-2)})).toEqual({[getDate(2)]: ['a']});
    expect(await listAgendaTexts(graph, {today: getDate(-1)})).toEqual({[getDate(-1)]: ['a']});
  });

  test('a daily task completed late in the evening keeps its time on the next day', async () => {
    setCurrentTime(`${getDate(-1)}T23:55`);
    const {graph, readFile} = await openTask('DOING a', `SCHEDULED: <${getDate(-1)} 02:30 .+1d>`);
    await graph.tasks.cycleTask(await findFirstTask(graph, {today: getDate(-1)}));
    expect(readFile('pages/a.md')).toContain(`SCHEDULED: <${date} Sun 02:30 .+1d>`);
  });
});
