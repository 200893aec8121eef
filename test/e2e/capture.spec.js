import {expect, test} from './support/test';

const JOURNAL_PATH = 'journals/2025_03_12.md';
const SHARE_LINK = 'larch://capture?text=two%0Alines';

const getNoteField = page => page.getByRole('textbox', {name: 'Note', exact: true});
const getButton = (page, name) => page.getByRole('button', {name, exact: true});

test('a share on a cold start is added once, after confirmation', async ({page, preview}) => {
  await preview.open({files: {}, link: SHARE_LINK});
  await expect(getNoteField(page)).toHaveValue('two\nlines');
  expect(preview.readFile(JOURNAL_PATH)).toBeNull();

  await getButton(page, 'Add').click();
  await expect(page.getByText('Added to today’s journal')).toBeVisible();
  await preview.restart();

  await expect(getButton(page, 'Quick capture')).toBeVisible();
  expect(preview.readFile(JOURNAL_PATH)).toBe('- two\n  lines\n');
});

test('a share goes to the journal, not to the open page', async ({page, preview}) => {
  await preview.open({files: {[JOURNAL_PATH]: '- [[Kiln]]\n', 'pages/Kiln.md': '- cone 6\n'}});
  await page.getByRole('link', {name: 'Kiln'}).click();
  await expect(page.getByText('cone 6')).toBeVisible();

  await preview.openLink(SHARE_LINK);
  await getButton(page, 'Add').click();

  await expect.poll(() => preview.readFile(JOURNAL_PATH)).toBe('- [[Kiln]]\n- two\n  lines\n');
  expect(preview.readFile('pages/Kiln.md')).toBe('- cone 6\n');
});

test('a share before the first graph waits until one is created', async ({page, preview}) => {
  await preview.open({link: SHARE_LINK});
  await expect(page.getByText('Your note is kept.')).toBeVisible();

  await page.getByRole('textbox', {name: 'Name'}).fill('Notes');
  await getButton(page, 'Create').click();
  await getButton(page, 'Add').click();

  await expect.poll(() => preview.readFile(JOURNAL_PATH)).toBe('- two\n  lines\n');
});

test('a typed note appears in the journal', async ({page, preview}) => {
  await preview.open({files: {}});
  await getButton(page, 'Quick capture').click();
  await getNoteField(page).pressSequentially('buy twine');
  await getButton(page, 'Add').click();

  await expect(getNoteField(page)).toBeHidden();
  await expect(page.getByText('buy twine')).toBeVisible();
});

test('closing asks first, and "Keep editing" keeps the note', async ({page, preview}) => {
  await preview.open({files: {}, link: SHARE_LINK});
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();

  await expect(getNoteField(page)).toHaveValue('two\nlines');
});

test('a discarded note does not return', async ({page, preview}) => {
  await preview.open({files: {}, link: SHARE_LINK});
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Quick capture').click();

  await expect(getNoteField(page)).toHaveValue('');
});

test('an unreadable journal gives an error and keeps the note', async ({page, preview}) => {
  await preview.open({files: {[JOURNAL_PATH]: Uint8Array.of(0x2d, 0x20, 0xff)}, link: SHARE_LINK});
  await getButton(page, 'Add').click();

  await expect(
    page.getByText('Today’s journal could not be opened. Not UTF-8 text.'),
  ).toBeVisible();
  await expect(getNoteField(page)).toHaveValue('two\nlines');
});

for (const name of ['Search', 'Agenda']) {
  test(`the ${name} shortcut opens its tab`, async ({page, preview}) => {
    await preview.open({files: {}, link: `larch://${name.toLowerCase()}`});
    await expect(page.getByRole('heading', {name, exact: true})).toBeVisible();
  });
}
