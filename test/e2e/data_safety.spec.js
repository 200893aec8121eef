import fs from 'node:fs';

import {expect, test} from './support/test';

const TODAY_PATH = 'journals/2025_03_12.md';
const COPY_PATH = 'pages/Kiln.sync-conflict-20250312-101500-ABCDEFG.md';
const CONFLICT_TITLE = 'This page changed outside the app';

const getButton = (page, name) => page.getByRole('button', {name, exact: typeof name === 'string'});

async function startEditing(page, blockText) {
  await page.getByTestId('block').filter({hasText: blockText}).last().click();
  return page.getByLabel('Block text');
}

async function openSetting(page, name) {
  await page.getByLabel('Settings', {exact: true}).click();
  await page.getByText(name).click();
}

async function openKilnMenuItem(page, name) {
  await getButton(page, 'Page menu').click();
  await page.getByRole('menuitem', {name}).click();
}

async function openKiln(page) {
  await page.getByLabel('Pages', {exact: true}).click();
  await page.getByText('Kiln', {exact: true}).click();
}

async function causeConflict({page, preview}) {
  await preview.open({files: {[TODAY_PATH]: '- Oak worktop\n'}});
  const input = await startEditing(page, 'Oak worktop');
  preview.writeFile(TODAY_PATH, '- Oak worktop, 40 mm\n');
  await input.fill('Oak worktop, if the budget allows');
  await preview.resume();
  await expect(page.getByText(CONFLICT_TITLE)).toBeVisible();
}

/** Makes writes to today's journal fail, by putting a file where its directory belongs. */
async function causeSaveError({page, preview}) {
  await preview.open({files: {}});
  preview.allowProblem(/Failed to load resource/);
  await getButton(page, 'Add a block').click();
  fs.rmdirSync(preview.getPath('journals'));
  preview.writeFile('journals', '');
  await page.getByLabel('Block text').fill('glaze');
  await expect(page.getByText('Could not save this page')).toBeVisible();
}

test('Reload shows the text that was written outside', async ({page, preview}) => {
  await causeConflict({page, preview});
  await getButton(page, 'Reload').click();
  await expect(page.getByTestId('block')).toHaveText(['Oak worktop, 40 mm']);
  await expect(page.getByText(CONFLICT_TITLE)).toBeHidden();
  expect(preview.readFile(TODAY_PATH)).toBe('- Oak worktop, 40 mm\n');
});

test('a conflict is asked again after a restart, and Keep both merges it', async ({
  page,
  preview,
}) => {
  await causeConflict({page, preview});
  await page.waitForTimeout(1000);
  await preview.restart();
  await getButton(page, 'Keep both').click();
  await expect
    .poll(() => preview.readFile(TODAY_PATH))
    .toBe('- Oak worktop, if the budget allows\n- Oak worktop, 40 mm\n');
});

test('a block being edited without unsaved text shows an outside change', async ({
  page,
  preview,
}) => {
  await preview.open({files: {[TODAY_PATH]: '- Oak\n'}});
  const input = await startEditing(page, 'Oak');
  preview.writeFile(TODAY_PATH, '- Oak, oiled\n');
  await preview.resume();
  await expect(input).toHaveValue('Oak, oiled');
});

test('a failed save is shown, and succeeds once its cause is gone', async ({page, preview}) => {
  await causeSaveError({page, preview});
  preview.deleteFile('journals');
  await expect(page.getByText('Could not save this page')).toBeHidden({timeout: 10000});
  expect(preview.readFile(TODAY_PATH).trimEnd()).toBe('- glaze');
});

test('an earlier version is restored from page history', async ({page, preview}) => {
  await preview.open({files: {'pages/Kiln.md': '- Cone 6\n'}});
  await openKiln(page);
  await (await startEditing(page, 'Cone 6')).fill('Cone 10');
  await getButton(page, 'Done').click();
  await openKilnMenuItem(page, 'Page history');
  await getButton(page, /^Before your edits/).click();
  await expect(page.getByText('Cone 6')).toBeVisible();
  await getButton(page, 'Restore').click();
  await expect(getButton(page, /^Before a restore/)).toBeVisible();
  expect(preview.readFile('pages/Kiln.md')).toBe('- Cone 6\n');
});

test('a deleted page is restored from Recently deleted', async ({page, preview}) => {
  await preview.open({files: {'pages/Kiln.md': '- Cone 6\r\n'}});
  await openKiln(page);
  await openKilnMenuItem(page, 'Delete');
  await getButton(page, 'Delete').click();
  await openSetting(page, 'Recently deleted');
  await getButton(page, /^Kiln, Today/).click();
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Nothing deleted')).toBeVisible();
  expect(preview.readFile('pages/Kiln.md')).toBe('- Cone 6\r\n');
});

test('Files with problems names each file and its cause', async ({page, preview}) => {
  preview.allowProblem(/Failed to load resource/);
  await preview.open({
    files: {
      'logseq/config.edn': '{:unclosed',
      'pages/Latin.md': new Uint8Array([0x2d, 0x20, 0xe9]),
      'pages/Kiln.md': '- a\n',
      'pages/Oven.md': 'title:: Kiln\n\n- b\n',
    },
  });
  await openSetting(page, 'Files with problems');
  for (const text of [
    'Settings could not be read',
    'Not UTF-8 text',
    'pages/Latin.md',
    'Same title as another page',
  ]) {
    await expect(page.getByText(text, {exact: true})).toBeVisible();
  }
});

test('a sync conflict copy is merged, and deleted only on request', async ({page, preview}) => {
  await preview.open({files: {'pages/Kiln.md': '- a\n- page\n', [COPY_PATH]: '- a\n- copy\n'}});
  await openSetting(page, 'Files with problems');
  await getButton(page, /^Compare/).click();
  await getButton(page, 'Merge').click();
  await expect(page.getByText('The page has everything')).toBeVisible();
  expect(preview.readFile('pages/Kiln.md')).toBe('- a\n- page\n- copy\n');
  expect(preview.readFile(COPY_PATH)).not.toBeNull();
  await getButton(page, 'Delete copy').click();
  await expect(page.getByText('No problems')).toBeVisible();
});
