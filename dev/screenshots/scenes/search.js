import {failRequests, openSampleGraph, openTab, pressButton, waitForText} from '../actions';
import {defineScene} from '../define_scene';
import {LONG_FILES} from '../long_content';

async function searchGraph({page, preview}, text, files) {
  await openSampleGraph({page, preview}, files);
  await openTab(page, 'Search');
  await page.getByLabel('Search pages and blocks').fill(text);
}

defineScene('search', async ({page, preview}) => {
  await searchGraph({page, preview}, 'cafe');
  await waitForText(page, 'Blocks ·');
});

defineScene('search-long', async ({page, preview}) => {
  await searchGraph({page, preview}, 'the', LONG_FILES);
  await waitForText(page, 'Blocks ·');
});

defineScene('search-empty', async ({page, preview}) => {
  await searchGraph({page, preview}, '');
});

defineScene('search-recent', async ({page, preview}) => {
  await searchGraph({page, preview}, 'worktop');
  await page.keyboard.press('Enter');
  await pressButton(page, 'Clear');
});

defineScene('search-no-results', async ({page, preview}) => {
  await searchGraph({page, preview}, 'pottery');
  await waitForText(page, 'No results');
});

defineScene('search-error', async ({page, preview}) => {
  await searchGraph({page, preview}, '');
  await failRequests(page, 'databases/execute');
  await page.getByLabel('Search pages and blocks').fill('cafe');
  await waitForText(page, 'could not be read');
});
