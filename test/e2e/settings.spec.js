import {expect, test} from './support/test';

const CONFIG_PATH = 'logseq/config.edn';
const DARK_THEME_TEXT_COLOR = 'rgb(229, 231, 235)';

async function openSettings({page, preview}, files = {}) {
  await preview.open({files});
  await page.getByRole('tab', {name: 'Settings'}).click();
}

test('the dark theme is restored after a restart', async ({page, preview}) => {
  await openSettings({page, preview});
  await page.getByRole('radio', {name: 'Dark'}).click();
  await expect.poll(() => preview.readSettings().theme).toBe('dark');
  await preview.restart();

  await expect(page.getByText('Mar 12th, 2025')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test('the system theme is the default', async ({page, preview}) => {
  await preview.open({files: {}, theme: 'dark'});

  await expect(page.getByText('Mar 12th, 2025')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test('the format of new files changes one config value', async ({page, preview}) => {
  await openSettings({page, preview}, {[CONFIG_PATH]: '{:preferred-format "Markdown" ; mine\n}'});
  await page.getByRole('button', {name: 'Format of new files'}).click();
  await page.getByText('Org', {exact: true}).click();

  await expect.poll(() => preview.readFile(CONFIG_PATH)).toBe('{:preferred-format "Org" ; mine\n}');
});

test('a journal pattern shows an example and is saved', async ({page, preview}) => {
  await openSettings({page, preview});
  await page.getByRole('button', {name: 'Journal file name'}).click();
  await page.getByRole('textbox', {name: 'Pattern'}).fill('yyyyMMdd');
  await expect(page.getByText('Today’s journal: 20250312.md')).toBeVisible();
  await page.getByRole('button', {name: 'Save'}).click();

  await expect
    .poll(() => preview.readFile(CONFIG_PATH))
    .toContain(':journal/file-name-format "yyyyMMdd"');
});

test('a journal pattern without a day cannot be saved', async ({page, preview}) => {
  await openSettings({page, preview});
  await page.getByRole('button', {name: 'Journal file name'}).click();
  await page.getByRole('textbox', {name: 'Pattern'}).fill('yyyy_MM');

  await expect(page.getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('re-indexing finds a page that was added outside', async ({page, preview}) => {
  await openSettings({page, preview}, {'pages/a.md': '- a\n'});
  await expect(page.getByText('1 page · 1 block')).toBeVisible();
  preview.writeFile('pages/b.md', '- b\n- c\n');
  await page.getByRole('button', {name: 'Re-index graph'}).click();

  await expect(page.getByText('2 pages · 3 blocks')).toBeVisible();
});

test('About states that no data is collected', async ({page, preview}) => {
  await openSettings({page, preview});
  await page.getByRole('button', {name: 'About Larch'}).click();

  await expect(page.getByText('No data is collected')).toBeVisible();
});
