import fs from 'node:fs';
import path from 'node:path';

import {editBlock, liftBlock, swipeBlock} from '../../../test/e2e/outline_actions';
import {openSampleGraph, pressButton, waitForText} from '../actions';
import {defineScene, defineTransientScene} from '../define_scene';

async function startEditing({page, preview}, typedText = '') {
  await openSampleGraph({page, preview});
  await editBlock(page, 'Oak worktop, if the budget allows');
  await page.keyboard.type(typedText);
}

defineScene('editor', async ({page, preview}) => {
  await startEditing({page, preview});
});

defineScene('editor-page-suggestions', async ({page, preview}) => {
  await startEditing({page, preview}, ', as for [[ca');
  await waitForText(page, 'New page “ca”');
});

defineScene('editor-block-suggestions', async ({page, preview}) => {
  await startEditing({page, preview}, ' ((caf');
  await waitForText(page, 'Best custard tarts');
});

defineScene('editor-commands', async ({page, preview}) => {
  await startEditing({page, preview}, ' /');
});

defineScene('editor-block-menu', async ({page, preview}) => {
  await startEditing({page, preview});
  await pressButton(page, 'Block menu');
  await waitForText(page, 'Copy text');
});

defineScene('editor-move-to-page', async ({page, preview}) => {
  await startEditing({page, preview});
  await pressButton(page, 'Block menu');
  await pressButton(page, 'Move to page');
  await waitForText(page, 'Suppliers');
});

defineScene('editor-media-sheet', async ({page, preview}) => {
  await startEditing({page, preview});
  await pressButton(page, 'Insert media');
  await waitForText(page, 'Photo library');
});

defineScene('editor-large-file', async ({page, preview}) => {
  await startEditing({page, preview});
  const filePath = path.join(preview.documentsDirectory, 'Site visit.mp4');
  fs.writeFileSync(filePath, '');
  fs.truncateSync(filePath, 150 * 1024 * 1024);
  await pressButton(page, 'Insert media');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Import a file/);
  await (await fileChooser).setFiles(filePath);
  await waitForText(page, 'Add this large file?');
});

defineScene('editor-date-sheet', async ({page, preview}) => {
  await startEditing({page, preview});
  await pressButton(page, 'Schedule');
  await waitForText(page, 'Next week');
});

defineScene('editor-selection', async ({page, preview}) => {
  await openSampleGraph({page, preview});
  await swipeBlock(page, 'Oak worktop, if the budget allows');
});

defineTransientScene('editor-drag', async ({page, preview}) => {
  await openSampleGraph({page, preview});
  const {x, y} = await liftBlock(page, 'Oak worktop, if the budget allows');
  await page.mouse.move(x, y + 110, {steps: 8});
});

defineTransientScene('editor-snackbar', async ({page, preview}) => {
  await startEditing({page, preview});
  await pressButton(page, 'Block menu');
  await pressButton(page, 'Delete');
  await page.getByRole('button', {name: 'Undo'}).nth(1).waitFor();
});
