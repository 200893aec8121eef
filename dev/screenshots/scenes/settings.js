import fs from 'node:fs';
import range from 'lodash/range';

import {
  openSampleGraph,
  openSetting,
  openTab,
  pressButton,
  stallRequests,
  waitForText,
} from '../actions';
import {defineScene} from '../define_scene';

const LONG_GRAPH_NAME = 'Research notes shared between the laptop and the old phone';

defineScene('first-run', async ({page, preview}) => {
  await preview.open();
  await waitForText(page, 'No graphs yet');
});

defineScene('graph-picker', async ({page, preview}) => {
  preview.writeGraph({}, 'Work');
  preview.writeGraph({}, LONG_GRAPH_NAME);
  await preview.open();
  await waitForText(page, 'Work');
});

defineScene('graph-switcher', async ({page, preview}) => {
  preview.writeGraph({}, LONG_GRAPH_NAME);
  await openSampleGraph({page, preview});
  await pressButton(page, 'Current graph: Notes');
});

defineScene('graph-new', async ({page, preview}) => {
  await preview.open({files: {}});
  await pressButton(page, 'Current graph: Notes');
  await pressButton(page, 'New graph');
  await page.getByRole('textbox', {name: 'Name'}).fill('Work/Home');
  await pressButton(page, 'Create');
});

defineScene('graph-missing', async ({page, preview}) => {
  await openSampleGraph({page, preview});
  fs.rmSync(preview.getPath(''), {recursive: true});
  await preview.resume();
  await waitForText(page, 'folder is gone');
});

defineScene('settings', async ({page, preview}) => {
  await openSampleGraph({page, preview});
  await openTab(page, 'Settings');
});

defineScene('settings-indexing', async ({page, preview}) => {
  const files = Object.fromEntries(range(600).map(index => [`pages/${index}.md`, '- Note\n']));
  await stallRequests(page, 'graphs/read', 'pages/400.md');
  await preview.open({files});
  await openTab(page, 'Settings');
  await waitForText(page, 'of 600');
});

defineScene('settings-journal-file-name', async ({page, preview}) => {
  await preview.open({files: {}});
  await openSetting(page, 'Journal file name');
});

defineScene('settings-about', async ({page, preview}) => {
  await preview.open({files: {}});
  await openSetting(page, 'About Larch');
});
