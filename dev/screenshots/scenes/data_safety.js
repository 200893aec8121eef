import {editBlock, getInput, TODAY} from '../../../test/e2e/outline_actions';
import {
  failRequests,
  openSampleGraph,
  openSamplePage,
  openSetting,
  pressButton,
  selectFromMenu,
  waitForText,
} from '../actions';
import {defineScene} from '../define_scene';

const NOT_UTF8_BYTES = Uint8Array.of(0x2d, 0x20, 0xe9);

const PROBLEM_FILES = {
  'pages/Latin.md': NOT_UTF8_BYTES,
  'pages/Kiln.md': '- Cone 6\n- Glaze on Friday\n',
  'pages/Kiln.sync-conflict-20250312-101500-ABCDEFG.md': '- Cone 10\n- Glaze on Friday\n',
  'pages/Oven.md': 'title:: Kiln\n',
};

async function openHistory({page, preview}) {
  await openSamplePage({page, preview}, 'Suppliers');
  await editBlock(page, 'Timber');
  await page.keyboard.type(' and boards');
  await pressButton(page, 'Done');
  await selectFromMenu(page, 'Page menu', 'Page history');
  await waitForText(page, 'Before your edits');
}

defineScene('conflict', async ({page, preview}) => {
  await openSampleGraph({page, preview});
  await editBlock(page, 'Oak worktop, if the budget allows');
  preview.writeFile(TODAY, preview.readFile(TODAY).replace('if the budget allows', '40 mm, oiled'));
  await getInput(page).fill('Oak worktop, if the quote allows');
  await preview.resume();
  await waitForText(page, 'This page changed outside the app');
});

defineScene('save-error', async ({page, preview}) => {
  await openSampleGraph({page, preview});
  await failRequests(page, 'graphs/writeAtomic', TODAY);
  await editBlock(page, 'Oak worktop, if the budget allows');
  await page.keyboard.type('!');
  await waitForText(page, 'Could not save this page');
});

defineScene('unreadable-page', async ({page, preview}) => {
  await preview.open({files: {[TODAY]: NOT_UTF8_BYTES}});
  await waitForText(page, 'Not UTF-8 text');
});

defineScene('history', async ({page, preview}) => {
  await openHistory({page, preview});
});

defineScene('history-version', async ({page, preview}) => {
  await openHistory({page, preview});
  await pressButton(page, /^Before your edits/);
});

defineScene('history-empty', async ({page, preview}) => {
  await openSamplePage({page, preview}, 'Roadmap');
  await selectFromMenu(page, 'Page menu', 'Page history');
  await waitForText(page, 'No earlier versions');
});

defineScene('recently-deleted', async ({page, preview}) => {
  await openSamplePage({page, preview}, 'Roadmap');
  await selectFromMenu(page, 'Page menu', 'Delete');
  await pressButton(page, 'Delete');
  await openSetting(page, 'Recently deleted');
});

defineScene('recently-deleted-empty', async ({page, preview}) => {
  await preview.open({files: {}});
  await openSetting(page, 'Recently deleted');
  await waitForText(page, 'Nothing deleted');
});

defineScene('problems', async ({page, preview}) => {
  await preview.open({files: PROBLEM_FILES});
  await openSetting(page, 'Files with problems');
  await waitForText(page, 'Not UTF-8 text');
});

defineScene('problems-compare', async ({page, preview}) => {
  await preview.open({files: PROBLEM_FILES});
  await openSetting(page, 'Files with problems');
  await pressButton(page, /^Compare/);
  await waitForText(page, 'Merge');
});

defineScene('problems-empty', async ({page, preview}) => {
  await preview.open({files: {}});
  await openSetting(page, 'Files with problems');
  await waitForText(page, 'No problems');
});

defineScene('deleted-outside', async ({page, preview}) => {
  await openSamplePage({page, preview}, 'Roadmap');
  preview.deleteFile('pages/Roadmap.md');
  await preview.resume();
  await waitForText(page, 'deleted or renamed outside');
});
