import {expect, test} from './support/test';

async function searchFor(page, text) {
  await page.getByRole('tab', {name: 'Search'}).click();
  await page.getByLabel('Search pages and blocks').fill(text);
}

test('a search without diacritics finds a page and opens it', async ({page, preview}) => {
  await preview.open({files: {'pages/Café plan.md': '- Open at seven\n'}});
  await searchFor(page, 'cafe');
  await page.getByRole('button', {name: 'Café plan', exact: true}).click();
  await expect(page.getByTestId('block').getByText('Open at seven')).toBeVisible();
});

test('a block result opens its page at the block, under a collapsed parent', async ({
  page,
  preview,
}) => {
  const text = `${'- filler\n'.repeat(300)}- Shelf\n  collapsed:: true\n\t- Celadon glaze\n`;
  await preview.open({files: {'pages/Kiln.md': text}});
  await searchFor(page, 'celadon');
  await page.getByText('Kiln › Shelf').click();
  await expect(page.getByTestId('block').getByText('Celadon glaze')).toBeInViewport();
  expect(preview.readFile('pages/Kiln.md')).toBe(text);
});

test('more than 200 matches show a notice', async ({page, preview}) => {
  await preview.open({files: {'pages/Kiln.org': '* clay\n'.repeat(201)}});
  await searchFor(page, 'clay');
  await expect(page.getByText('Showing the first 200 results')).toBeVisible();
});

test('a search without matches says so', async ({page, preview}) => {
  await preview.open({files: {'pages/Kiln.md': '- clay\n'}});
  await searchFor(page, 'porcelain');
  await expect(page.getByRole('heading', {name: 'No results'})).toBeVisible();
});

test('a recent search can be repeated after a restart', async ({page, preview}) => {
  await preview.open({files: {'pages/Kiln.md': '- red clay\n'}});
  await searchFor(page, 'clay');
  await page.keyboard.press('Enter');
  await expect.poll(() => preview.readSettings().recentSearches).toEqual(['clay']);
  await preview.restart();
  await searchFor(page, '');
  await page.getByRole('button', {name: 'clay', exact: true}).click();
  await expect(page.getByText('red clay')).toBeVisible();
});

test('open results follow a file that changed outside', async ({page, preview}) => {
  await preview.open({files: {'pages/Kiln.md': '- red clay\n'}});
  await searchFor(page, 'clay');
  await expect(page.getByText('red clay')).toBeVisible();
  await preview.sendToBackground();
  preview.writeFile('pages/Glaze.md', '- white clay\n');
  await preview.resume();
  await expect(page.getByText('white clay')).toBeVisible();
});

test('a date in another spelling finds its journal', async ({page, preview}) => {
  await preview.open({files: {'journals/2024_03_09.org': '* fired the kiln\n'}});
  await searchFor(page, '2024-03-09');
  await page.getByRole('button', {name: 'Mar 9th, 2024', exact: true}).click();
  await expect(page.getByLabel('Page menu')).toBeVisible();
  await expect(page.getByText('fired the kiln').filter({visible: true})).toBeVisible();
});

test('results shrink while the search is typed', async ({page, preview}) => {
  const text = Array.from({length: 260}, (_, index) => `- note ${index}\n`).join('');
  await preview.open({files: {'pages/Kiln.md': text}});
  await searchFor(page, 'n');
  await expect(page.getByText('Blocks · 199')).toBeVisible();
  await page.keyboard.type('ote 259', {delay: 40});
  await expect(page.getByRole('heading', {name: 'Blocks · 1', exact: true})).toBeVisible();
});
