import {
  openSampleGraph,
  openSamplePage,
  pressButton,
  scrollToText,
  selectFromMenu,
  waitForText,
} from '../actions';
import {defineScene, defineTransientScene} from '../define_scene';
import {LONG_FILES, LONG_TITLE} from '../long_content';

const SAMPLE_TITLES_BY_SCENE = {
  page: 'Kitchen remodel',
  'page-code': 'Launch',
  'page-org': 'Sourdough',
  'page-headings': 'Café plan',
  'page-quotes': 'Reading list',
  'page-embed': 'Lisbon',
};

for (const [sceneName, title] of Object.entries(SAMPLE_TITLES_BY_SCENE)) {
  defineScene(sceneName, ({page, preview}) => openSamplePage({page, preview}, title));
}

defineScene('page-long', async ({page, preview}) => {
  await openSamplePage({page, preview}, LONG_TITLE, LONG_FILES);
});

defineScene('page-without-file', async ({page, preview}) => {
  await openSampleGraph({page, preview});
  await page.getByRole('link', {name: '#work'}).first().click();
  await waitForText(page, 'Linked references');
});

defineScene('page-zoomed', async ({page, preview}) => {
  await openSamplePage({page, preview}, 'Suppliers');
  await page.getByRole('button', {name: 'Zoom into block'}).nth(1).click();
});

defineTransientScene('page-references', async ({page, preview}) => {
  await openSamplePage({page, preview}, 'Kitchen remodel');
  await pressButton(page, /^Unlinked references/);
  await waitForText(page, 'longer than a weekend');
  await scrollToText(page, 'Linked references ·');
});

defineScene('page-reference-filter', async ({page, preview}) => {
  await openSamplePage({page, preview}, 'Kitchen remodel');
  await pressButton(page, 'Filter linked references');
  await waitForText(page, 'Without');
});

defineScene('page-property-sheet', async ({page, preview}) => {
  await openSamplePage({page, preview}, 'Kitchen remodel');
  await pressButton(page, 'Edit property status');
  await waitForText(page, 'Remove property');
});

defineTransientScene('page-menu', async ({page, preview}) => {
  await openSamplePage({page, preview}, 'Roadmap');
  await pressButton(page, 'Page menu');
});

defineScene('page-rename', async ({page, preview}) => {
  await openSamplePage({page, preview}, 'Lisbon');
  await selectFromMenu(page, 'Page menu', 'Rename');
  await page.getByLabel('Page name').fill('Lisboa');
});

defineScene('page-delete', async ({page, preview}) => {
  await openSamplePage({page, preview}, 'Roadmap');
  await selectFromMenu(page, 'Page menu', 'Delete');
});

defineScene('page-rename-confirmation', async ({page, preview}) => {
  await openSamplePage({page, preview}, 'Lisbon');
  await selectFromMenu(page, 'Page menu', 'Rename');
  await waitForText(page, 'Also renamed');
  await page.getByLabel('Page name').fill('Lisboa');
  await pressButton(page, 'Rename');
  await waitForText(page, 'Rename all');
});
