import {createTaskFiles, listAgendaTexts, loadAgenda} from '../support/list_agenda';
import {openTestGraph} from '../support/open_test_graph';

const TODAY = '2025-03-12';

describe.each(['markdown', 'org'])('agenda of %s tasks', format => {
  async function listTexts(blocks, options) {
    const {graph} = await openTestGraph({files: createTaskFiles(format, ...blocks)});
    return listAgendaTexts(graph, options);
  }

  test('groups tasks into overdue, today and the next 7 days', async () => {
    const blocks = [
      ['TODO late', 'DEADLINE: <2025-03-11 Tue>'],
      ['NOW today', 'SCHEDULED: <2025-03-12 Wed>'],
      ['WAITING day seven', 'SCHEDULED: <2025-03-19 Wed>'],
      ['TODO day eight', 'SCHEDULED: <2025-03-20 Thu>'],
    ];
    expect(await listTexts(blocks)).toEqual({
      overdue: ['late'],
      [TODAY]: ['today'],
      '2025-03-19': ['day seven'],
    });
  });

  test('lists a task with two dates once, under the earlier', async () => {
    const block = ['TODO both', 'SCHEDULED: <2025-03-15 Sat>', 'DEADLINE: <2025-03-13 Thu>'];
    expect(await listTexts([block])).toEqual({'2025-03-13': ['both']});
  });

  test('omits a dated block that is not a task', async () => {
    expect(await listTexts([['note', 'SCHEDULED: <2025-03-12 Wed>']])).toEqual({});
  });

  test('never lists a closed task as overdue', async () => {
    const blocks = ['DONE a', 'CANCELLED b'].map(line => [line, 'DEADLINE: <2025-03-11 Tue>']);
    expect(await listTexts(blocks, {state: 'all'})).toEqual({past: ['a', 'b']});
  });

  test.each(['<2025-03-12 周三>', '<2025-03-12 mer.>', '<2025-03-12>'])(
    'lists %s under today',
    async timestamp => {
      expect(await listTexts([['TODO a', `SCHEDULED: ${timestamp}`]])).toEqual({[TODAY]: ['a']});
    },
  );

  test.each([
    ['2025-03-09', {}],
    ['2025-03-10', {'2025-03-10': ['a']}],
    ['2025-03-20', {'2025-03-20': ['a']}],
    ['2025-03-24', {'2025-03-24': ['a']}],
    ['2025-03-25', {overdue: ['a']}],
  ])('applies a 14-day deadline warning on %s', async (today, expectedTexts) => {
    expect(await listTexts([['TODO a', 'DEADLINE: <2025-03-24 Mon -14d>']], {today})).toEqual(
      expectedTexts,
    );
  });

  test('ends a deadline warning when the task is done', async () => {
    expect(
      await listTexts([['DONE a', 'DEADLINE: <2025-03-24 Mon -14d>']], {state: 'all'}),
    ).toEqual({});
  });

  test('orders a day by time, then by priority', async () => {
    const blocks = [
      ['TODO plain', 'SCHEDULED: <2025-03-12 Wed>'],
      ['TODO [#A] urgent', 'SCHEDULED: <2025-03-12 Wed>'],
      ['TODO afternoon', 'SCHEDULED: <2025-03-12 Wed 14:00>'],
      ['TODO morning', 'DEADLINE: <2025-03-12 Wed 9:00>'],
    ];
    expect(await listTexts(blocks)).toEqual({[TODAY]: ['morning', 'afternoon', 'urgent', 'plain']});
  });

  test('lists open undated tasks with those in progress first', async () => {
    const blocks = [['TODO [#A] a'], ['DONE b'], ['DOING c']];
    expect(await listTexts(blocks)).toEqual({undated: ['c', 'a']});
  });

  test('filters by state and priority together', async () => {
    const blocks = [['TODO [#A] a'], ['NOW [#A] b'], ['DOING [#B] c']];
    expect(await listTexts(blocks, {state: 'inProgress', priority: 'A'})).toEqual({undated: ['b']});
  });

  test.each([0, 2])('counts every task of a section limited to %i', async limit => {
    const {graph} = await openTestGraph({
      files: createTaskFiles(format, ...Array(5).fill(['TODO a'])),
    });
    const [{tasks, taskCount}] = await loadAgenda(graph, {limit});
    expect([tasks.length, taskCount]).toEqual([limit, 5]);
  });
});
