import {editBlock, expectFile, getInput, swipeBlock, TODAY} from './outline_actions';
import {expect, test} from './support/test';

const TODAY_IN_ORG = 'journals/2025_03_12.org';

const pressButton = (page, name) => page.getByRole('button', {name, exact: true}).click();

async function chooseInBlockMenu(page, name) {
  await pressButton(page, 'Block menu');
  await pressButton(page, name);
}

for (const {path, text, indented, scheduled} of [
  {
    path: TODAY,
    text: '- A\n- B\n',
    indented: '- A\n\t- TODO [#A] B **c**\n',
    scheduled: '- A\n- B!\n  SCHEDULED: <2025-03-13 Thu>\n',
  },
  {
    path: TODAY_IN_ORG,
    text: '* A\n* B\n',
    indented: '* A\n** TODO [#A] B *c*\n',
    scheduled: '* A\n* B!\nSCHEDULED: <2025-03-13 Thu>\n',
  },
]) {
  test.describe(path, () => {
    test.beforeEach(async ({page, preview}) => {
      await preview.open({
        files: {[path]: text, 'logseq/config.edn': '{:preferred-workflow :todo}'},
      });
      await editBlock(page, 'B');
    });

    test('typing continues between toolbar commands', async ({page, preview}) => {
      await pressButton(page, 'Indent');
      await pressButton(page, 'Task');
      await pressButton(page, 'Priority');
      await page.keyboard.type(' ');
      await pressButton(page, 'Bold');
      await page.keyboard.type('c');
      await expectFile(preview, path).toBe(indented);
    });

    test('the caret returns after the date sheet', async ({page, preview}) => {
      await pressButton(page, 'Schedule');
      await page.getByRole('button', {name: /Tomorrow/}).click();
      await expect(getInput(page)).toHaveValue(/SCHEDULED/);
      await expect(getInput(page)).toBeFocused();
      await page.keyboard.type('!');
      await expectFile(preview, path).toBe(scheduled);
    });

    test('the snackbar restores a deleted block', async ({page, preview}) => {
      await chooseInBlockMenu(page, 'Delete');
      await expectFile(preview, path).not.toContain('B');
      await page.getByRole('button', {name: 'Undo', exact: true}).last().click();
      await expectFile(preview, path).toBe(text);
    });
  });
}

test('the block menu zooms into the block', async ({page, preview}) => {
  await preview.open({files: {[TODAY]: '- A\n- B\n\t- C\n'}});
  await editBlock(page, 'B');
  await chooseInBlockMenu(page, 'Zoom in');
  await expect(page.getByTestId('block').filter({visible: true})).toHaveText(['B', 'C']);
});

test.describe('Move to page', () => {
  const JOURNAL_TEXT = '- A\n- TODO B\n  room:: 4\n\t- C\n';

  test.beforeEach(async ({page, preview}) => {
    await preview.open({files: {[TODAY]: JOURNAL_TEXT, 'pages/Kiln.org': '* Shelf'}});
    await swipeBlock(page, 'B');
    await pressButton(page, 'Move to page');
  });

  test('translates the subtree for an Org page', async ({page, preview}) => {
    await page.getByRole('button', {name: 'Kiln'}).click();
    await expectFile(preview, 'pages/Kiln.org').toBe(
      '* Shelf\n* TODO B\n:PROPERTIES:\n:room: 4\n:END:\n** C\n',
    );
    await expectFile(preview, TODAY).toBe('- A\n');
  });

  test('creates a page for a new name', async ({page, preview}) => {
    await page.getByLabel('Find or create a page').fill('Wheel');
    await pressButton(page, 'New page “Wheel”');
    await expectFile(preview, 'pages/Wheel.md').toBe('- TODO B\n  room:: 4\n\t- C\n');
  });

  test('Undo restores both files', async ({page, preview}) => {
    await page.getByRole('button', {name: 'Kiln'}).click();
    await expect(page.getByText('Moved 2 blocks to Kiln')).toBeVisible();
    await expectFile(preview, TODAY).toBe('- A\n');
    await pressButton(page, 'Undo');
    await expectFile(preview, TODAY).toBe(JOURNAL_TEXT);
    await expectFile(preview, 'pages/Kiln.org').toBe('* Shelf');
  });
});
