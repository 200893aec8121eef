import {
  openSampleGraph,
  openTab,
  pressButton,
  stallRequests,
  swipeLeft,
  waitForText,
} from '../actions';
import {defineScene, defineTransientScene} from '../define_scene';
import {LONG_FILES} from '../long_content';

async function openPages({page, preview}, files) {
  await openSampleGraph({page, preview}, files);
  await openTab(page, 'Pages');
  await waitForText(page, 'Favorites');
}

defineScene('pages', async ({page, preview}) => {
  await openPages({page, preview});
});

defineScene('pages-long', async ({page, preview}) => {
  await openPages({page, preview}, LONG_FILES);
  await page.getByLabel('Filter by name').fill('ro');
});

defineScene('pages-empty', async ({page, preview}) => {
  await preview.open({files: {}});
  await openTab(page, 'Pages');
  await waitForText(page, 'Create a page');
});

defineScene('pages-no-match', async ({page, preview}) => {
  await openPages({page, preview});
  await page.getByLabel('Filter by name').fill('Pottery');
});

defineScene('pages-indexing', async ({page, preview}) => {
  await stallRequests(page, 'graphs/read', 'Suppliers');
  preview.writeSampleGraph();
  await preview.open();
  await openTab(page, 'Pages');
  await waitForText(page, 'Indexing');
});

defineTransientScene('pages-swipe', async ({page, preview}) => {
  await openPages({page, preview});
  await swipeLeft(page, page.getByRole('button', {name: /^Café plan, Edited/}).first());
});

defineScene('pages-new', async ({page, preview}) => {
  await openPages({page, preview});
  await pressButton(page, 'New page');
  await page.getByLabel('Name', {exact: true}).fill('Travel');
  await pressButton(page, 'Create');
  await waitForText(page, 'A page with this name exists');
});

defineTransientScene('pages-sort-menu', async ({page, preview}) => {
  await openPages({page, preview});
  await pressButton(page, 'Sort pages');
});
