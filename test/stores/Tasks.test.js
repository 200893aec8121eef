import {getBlockFields} from '../../src/format/block_fields';
import {createTaskFiles, findFirstTask, listAgendaTexts} from '../support/list_agenda';
import {openTestGraph} from '../support/open_test_graph';
import {setCurrentTime} from '../support/set_current_time';

beforeEach(() => setCurrentTime());

describe.each(['markdown', 'org'])('tasks in %s', format => {
  const printBlocks = (...blocks) => Object.values(createTaskFiles(format, ...blocks))[0];

  async function openTasks(...blocks) {
    const files = createTaskFiles(format, ...blocks);
    const [path] = Object.keys(files);
    const {app, graph, graphFiles, readFile, writeFile} = await openTestGraph({files});
    return {
      app,
      graph,
      graphFiles,
      tasks: graph.tasks,
      task: await findFirstTask(graph, {state: 'all'}),
      readPage: () => readFile(path),
      writePage: text => writeFile(path, text),
    };
  }

  const cycleTimes = (tasks, task, count) =>
    Promise.all(Array.from({length: count}, () => tasks.cycleTask(task)));

  test('two quick taps complete the tapped task and not its duplicate', async () => {
    const {tasks, task, readPage} = await openTasks(['TODO a'], ['TODO a']);
    await cycleTimes(tasks, task, 2);
    expect(readPage()).toBe(printBlocks(['DONE a'], ['TODO a']));
  });

  test.each([
    ['TODO', 3, 'TODO'],
    ['LATER', 3, 'LATER'],
  ])('%s cycled %i times becomes %s', async (marker, count, expectedMarker) => {
    const {tasks, task, readPage} = await openTasks([`${marker} a`]);
    await cycleTimes(tasks, task, count);
    expect(readPage()).toBe(printBlocks([`${expectedMarker} a`]));
  });

  test.each([
    ['now', 'LATER'],
    ['todo', 'TODO'],
  ])('DONE reopens in the %s workflow as %s', async (workflow, expectedMarker) => {
    const files = createTaskFiles(format, ['DONE a']);
    const {graph, readFile} = await openTestGraph({
      files: {...files, 'logseq/config.edn': `{:preferred-workflow :${workflow}}`},
    });
    await graph.tasks.cycleTask(await findFirstTask(graph, {state: 'all'}));
    expect(readFile(Object.keys(files)[0])).toBe(printBlocks([`${expectedMarker} a`]));
  });

  test('a held row shows its new state', async () => {
    const {tasks, task} = await openTasks(['TODO a']);
    await tasks.cycleTask(task);
    expect(getBlockFields(tasks.getCurrentBlock(task)).taskState).toBe('DOING');
  });

  test('starting a task shows no notice', async () => {
    const {app, tasks, task} = await openTasks(['TODO a']);
    await tasks.cycleTask(task);
    expect(app.notices.current).toBeNull();
  });

  test('Undo restores a completed repeating task byte for byte', async () => {
    const block = ['DOING a', 'SCHEDULED: <2025-02-24 lun. +1w>'];
    const {app, tasks, task, readPage} = await openTasks(block);
    await tasks.cycleTask(task);
    await app.notices.current.onAction();
    expect(readPage()).toBe(printBlocks(block));
  });

  test.each([
    ['+1w', '2025-03-03 Mon', 'overdue'],
    ['++1w', '2025-03-17 Mon', '2025-03-17'],
    ['.+1w', '2025-03-19 Wed', '2025-03-19'],
  ])('completing a %s task keeps it open on %s', async (repeater, expectedDate, sectionKey) => {
    const {graph, tasks, task, readPage} = await openTasks([
      'TODO a',
      `SCHEDULED: <2025-02-24 Mon 07:30 ${repeater}>`,
    ]);
    await cycleTimes(tasks, task, 2);
    expect(readPage()).toContain(
      printBlocks(['TODO a', `SCHEDULED: <${expectedDate} 07:30 ${repeater}>`]),
    );
    expect(await listAgendaTexts(graph)).toEqual({[sectionKey]: ['a']});
  });

  test('the notice of a repeating task names its next date', async () => {
    const {app, tasks, task} = await openTasks(['DOING a', 'DEADLINE: <2025-03-12 Wed +1d>']);
    await tasks.cycleTask(task);
    expect(app.notices.current.message).toBe('Task completed. Next: tomorrow');
  });

  test('rescheduling writes an English weekday and keeps the warning period', async () => {
    const {tasks, task, readPage} = await openTasks(['TODO a', 'DEADLINE: <2025-03-12 周三 -2d>']);
    const timestamp = {...getBlockFields(task).deadline, date: '2025-03-13'};
    await tasks.setDate(task, {kind: 'deadline', timestamp});
    expect(readPage()).toBe(printBlocks(['TODO a', 'DEADLINE: <2025-03-13 Thu -2d>']));
  });

  test('a failed save is reported instead of the completion', async () => {
    const {app, graphFiles, tasks, task} = await openTasks(['DOING a']);
    graphFiles.failCalls('writeAtomic', {code: 'noSpace'});
    await tasks.cycleTask(task);
    expect(app.notices.current.message).toMatch('not saved yet');
  });

  test('a task that changed outside the app is reported and left alone', async () => {
    const {app, tasks, task, readPage, writePage} = await openTasks(['TODO a']);
    writePage(printBlocks(['TODO another task']));
    await tasks.cycleTask(task);
    expect(readPage()).toBe(printBlocks(['TODO another task']));
    expect(app.notices.current.message).toMatch('has changed');
  });
});
