import {expect, test} from './support/test';

const FORMATS = [
  {path: 'pages/Travel.md', bullet: '- ', indent: '  '},
  {path: 'pages/Travel.org', bullet: '* ', indent: ''},
];

const getTask = (page, text) => page.getByRole('checkbox', {name: new RegExp(`^${text}`)});
const getButton = (page, name) => page.getByRole('button', {name, exact: true});

async function openAgenda({page, preview}, files, options) {
  await preview.open({files, ...options});
  await page.getByRole('tab', {name: 'Agenda'}).click();
}

async function selectMenuItem(page, menuName, itemName) {
  await page.getByRole('button', {name: menuName}).last().click();
  await page.getByRole('menuitem', {name: itemName}).click();
}

async function openRescheduleSheet(page, text) {
  const {x, y, width, height} = await getTask(page, text).boundingBox();
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 180, y + height / 2, {steps: 10});
  await page.mouse.up();
  await getButton(page, 'Reschedule').click();
}

for (const {path, bullet, indent} of FORMATS) {
  const printTask = (...lines) => `${bullet}${lines.join(`\n${indent}`)}\n`;
  const OVERDUE_DATE = 'DEADLINE: <2025-03-11 Tue>';

  test.describe(path, () => {
    test('two taps complete an overdue task, which then leaves Overdue', async ({
      page,
      preview,
    }) => {
      await openAgenda({page, preview}, {[path]: printTask('TODO Renew passport', OVERDUE_DATE)});
      await expect(getButton(page, 'Overdue, 1 task')).toBeVisible();
      await getTask(page, 'Renew passport').dblclick();
      await expect
        .poll(() => preview.readFile(path))
        .toBe(printTask('DONE Renew passport', OVERDUE_DATE));
      await expect(getButton(page, 'Overdue, 1 task')).toBeHidden();
    });

    test('Undo reopens a completed task', async ({page, preview}) => {
      const text = printTask('DOING Renew passport', OVERDUE_DATE);
      await openAgenda({page, preview}, {[path]: text});
      await getTask(page, 'Renew passport').click();
      await expect.poll(() => preview.readFile(path)).toContain('DONE Renew passport');
      await getButton(page, 'Undo').click();
      await expect.poll(() => preview.readFile(path)).toBe(text);
      await expect(getTask(page, 'Renew passport')).toHaveAttribute('aria-checked', 'mixed');
    });

    test('a swipe reschedules a deadline and keeps its warning period', async ({page, preview}) => {
      await openAgenda(
        {page, preview},
        {[path]: printTask('TODO Pay', 'DEADLINE: <2025-03-11 mar. -2d>')},
      );
      await openRescheduleSheet(page, 'Pay');
      await getButton(page, 'Next week').click();
      await expect
        .poll(() => preview.readFile(path))
        .toBe(printTask('TODO Pay', 'DEADLINE: <2025-03-19 Wed -2d>'));
      await expect(getButton(page, 'Wednesday, Mar 19, 1 task')).toBeVisible();
    });

    test('the date sheet sets a date, a time and a repeater', async ({page, preview}) => {
      await openAgenda(
        {page, preview},
        {[path]: printTask('TODO Water', 'SCHEDULED: <2025-03-12 Wed>')},
      );
      await openRescheduleSheet(page, 'Water');
      await page.getByLabel('Date', {exact: true}).fill('2025-03-14');
      await getButton(page, 'Add time').click();
      await page.getByLabel('Time', {exact: true}).fill('07:30');
      await selectMenuItem(page, 'Repeat: Never', 'Weekly');
      await selectMenuItem(page, 'Every: 1 week', /^2 weeks/);
      await selectMenuItem(page, 'If late', 'Count from completion');
      await getButton(page, 'Save').click();
      await expect
        .poll(() => preview.readFile(path))
        .toBe(printTask('TODO Water', 'SCHEDULED: <2025-03-14 Fri 07:30 .+2w>'));
    });

    test('a long press opens the block, where a tap on its date can clear it', async ({
      page,
      preview,
    }) => {
      await openAgenda({page, preview}, {[path]: printTask('TODO Renew passport', OVERDUE_DATE)});
      await getTask(page, 'Renew passport').click({delay: 700});
      await getButton(page, 'Due yesterday').click();
      await getButton(page, 'Clear date').click();
      await expect.poll(() => preview.readFile(path)).toBe(printTask('TODO Renew passport'));
    });
  });
}

test('a started task stays under the pointer before it moves up', async ({page, preview}) => {
  await openAgenda({page, preview}, {'pages/a.md': '- TODO First\n- TODO Second\n'});
  await getButton(page, 'No date, 2 tasks').click();
  const box = await getTask(page, 'Second').boundingBox();
  await getTask(page, 'Second').click();
  await expect(getTask(page, 'Second')).toHaveAttribute('aria-checked', 'mixed');
  expect(await getTask(page, 'Second').boundingBox()).toEqual(box);
  await expect(page.getByRole('checkbox').first()).toContainText('Second');
});

test('the priority filter hides other tasks', async ({page, preview}) => {
  const date = '\n  SCHEDULED: <2025-03-12 Wed>\n';
  await openAgenda(
    {page, preview},
    {'pages/a.md': `- TODO [#A] Urgent${date}- TODO Routine${date}`},
  );
  await selectMenuItem(page, 'Priority: Any priority', 'Priority A');
  await expect(page.getByRole('checkbox')).toHaveText([/Urgent/]);
});

test('a filter without matches offers to reset it', async ({page, preview}) => {
  await openAgenda(
    {page, preview},
    {'pages/a.md': '- TODO Routine\n  SCHEDULED: <2025-03-12 Wed>\n'},
  );
  await selectMenuItem(page, 'State: Open', 'Done');
  await getButton(page, 'Reset filters').click();
  await expect(getTask(page, 'Routine')).toBeVisible();
});

test('a task becomes overdue at midnight', async ({page, preview}) => {
  const files = {'pages/a.md': '- TODO Call\n  SCHEDULED: <2025-03-12 Wed>\n'};
  await openAgenda({page, preview}, files, {now: new Date('2025-03-12T23:50')});
  await expect(getButton(page, 'Today, 1 task')).toBeVisible();
  await page.clock.fastForward('15:00');
  await expect(getButton(page, 'Overdue, 1 task')).toBeVisible();
});
