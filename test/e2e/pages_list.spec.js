import {expect, test} from './support/test';

const FILES = {
  'pages/Kiln.md': '- Fire on Friday\n',
  'pages/Ash.md': '- From the [[Kiln]]\n- Also #kiln\n',
  'pages/Café plan.org': '* Seats\n',
};

async function openPagesTab({page, preview}, files = FILES) {
  await preview.open({files});
  await page.getByRole('tab', {name: 'Pages'}).click();
}

function getPageRow(page, title) {
  return page.getByRole('button', {name: new RegExp(`^${title}, Edited`)});
}

/** The list recycles rows, so their order in the DOM is not their order on the screen. */
function listShownTitles(page) {
  return getPageRow(page, '.+').evaluateAll(rows =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map(row => row.ariaLabel.split(', Edited')[0]),
  );
}

async function selectMenuItem(page, menuLabel, itemName) {
  await page.getByRole('button', {name: menuLabel}).click();
  await page.getByRole('menuitem', {name: itemName}).click();
}

async function submitNewPage(page, title) {
  await page.getByRole('button', {name: 'New page'}).click();
  await page.getByLabel('Name', {exact: true}).fill(title);
  await page.getByRole('button', {name: 'Create', exact: true}).click();
}

async function deleteKiln(page) {
  await selectMenuItem(page, 'Actions for Kiln', 'Delete');
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
}

test('a row has its page’s backlink count', async ({page, preview}) => {
  await openPagesTab({page, preview});
  await expect(getPageRow(page, 'Kiln')).toHaveAccessibleName(/2 backlinks$/);
});

test('pages can be sorted by title', async ({page, preview}) => {
  await openPagesTab({page, preview});
  await selectMenuItem(page, 'Sort pages', 'Title');
  await expect.poll(() => listShownTitles(page)).toEqual(['Ash', 'Café plan', 'Kiln']);
});

test('pages can be filtered by name', async ({page, preview}) => {
  await openPagesTab({page, preview});
  await page.getByLabel('Filter by name').fill('cafe');
  await expect.poll(() => listShownTitles(page)).toEqual(['Café plan']);
});

test('a favorite is listed in its own section', async ({page, preview}) => {
  await openPagesTab({page, preview});
  await selectMenuItem(page, 'Actions for Kiln', 'Add to favorites');
  await expect(page.getByRole('heading', {name: 'Favorites'})).toBeVisible();
  expect(preview.readFile('logseq/config.edn')).toContain(':favorites ["Kiln"]');
});

test('a new page opens, has a file and is listed on return', async ({page, preview}) => {
  await openPagesTab({page, preview});
  await submitNewPage(page, 'Plan: 50% #2?');
  await page.getByRole('button', {name: 'Back'}).click();
  await expect.poll(() => listShownTitles(page)).toContain('Plan: 50% #2?');
  expect(preview.readFile('pages/Plan%3A 50%25 %232%3F.md')).toBe('');
});

test('a duplicate name is refused', async ({page, preview}) => {
  await openPagesTab({page, preview});
  await submitNewPage(page, 'KILN');
  await expect(page.getByText('A page with this name exists')).toBeVisible();
});

test('deleting a page removes its file and keeps the references', async ({page, preview}) => {
  await openPagesTab({page, preview});
  await deleteKiln(page);
  await expect(getPageRow(page, 'Kiln')).toHaveCount(0);
  expect(preview.readFile('pages/Kiln.md')).toBe(null);
  expect(preview.readFile('pages/Ash.md')).toBe(FILES['pages/Ash.md']);
});

test('Undo restores a deleted page', async ({page, preview}) => {
  await openPagesTab({page, preview});
  await deleteKiln(page);
  await page.getByRole('button', {name: 'Undo'}).click();
  await expect(getPageRow(page, 'Kiln')).toBeVisible();
  await expect.poll(() => preview.readFile('pages/Kiln.md')).toBe(FILES['pages/Kiln.md']);
});

test('a left swipe offers Delete, which asks first', async ({page, preview}) => {
  await openPagesTab({page, preview}, {'pages/Kiln.md': '- a\n'});
  const {x, y} = await getPageRow(page, 'Kiln').boundingBox();
  await page.mouse.move(x + 280, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 30, {steps: 10});
  await page.mouse.up();
  await page.getByRole('button', {name: 'Delete'}).click();
  await expect(page.getByText('Delete “Kiln”?')).toBeVisible();
  expect(preview.readFile('pages/Kiln.md')).toBe('- a\n');
});

test('a graph without pages offers to create one', async ({page, preview}) => {
  await openPagesTab({page, preview}, {'journals/2025_03_11.md': '- a\n'});
  await page.getByRole('button', {name: 'Create a page'}).click();
  await expect(page.getByLabel('Name', {exact: true})).toBeFocused();
});
