import {expect, test} from './support/test';

const FILES = {
  'pages/Kiln.md': '- Reaches cone 10\n',
  'pages/Kiln___Log.md': '- First firing\n',
  'pages/Clay.org': '* Needs a #kiln\r\n* Untouched\r\n',
  'journals/2025_03_12.md': '- Cleaned the [[Kiln]]\n',
};

async function submitNewName(page, newTitle) {
  await page.getByRole('link', {name: 'Kiln', exact: true}).click();
  await page.getByRole('button', {name: 'Page menu'}).click();
  await page.getByRole('menuitem', {name: /Rename/}).click();
  await expect(page.getByText('Links in 2 files')).toBeVisible();
  await page.getByLabel('Page name').fill(newTitle);
  await page.getByRole('button', {name: 'Rename', exact: true}).click();
  await page.getByRole('button', {name: 'Rename all'}).click();
}

test('renaming a page moves its files and rewrites the links to it', async ({page, preview}) => {
  await preview.open({files: FILES});

  await submitNewName(page, 'Wood oven');

  await expect(page.getByRole('heading', {name: 'Wood oven', exact: true}).last()).toBeVisible();
  expect(preview.readFile('pages/Wood oven.md')).toBe('- Reaches cone 10\n');
  expect(preview.readFile('pages/Wood oven%2FLog.md')).toBe('- First firing\n');
  expect(preview.readFile('pages/Clay.org')).toBe('* Needs a #[[Wood oven]]\r\n* Untouched\r\n');
  expect(preview.readFile('journals/2025_03_12.md')).toBe('- Cleaned the [[Wood oven]]\n');
  expect(preview.readFile('pages/Kiln.md')).toBeNull();
});

test('a duplicate name is refused beside the field', async ({page, preview}) => {
  await preview.open({files: FILES});

  await submitNewName(page, 'clay');

  await expect(page.getByText('A page with this name exists')).toBeVisible();
  expect(preview.readFile('pages/Kiln.md')).toBe(FILES['pages/Kiln.md']);
});
