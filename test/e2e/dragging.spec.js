import {
  dragBlock,
  editBlock,
  expectFile,
  getBlock,
  liftBlock,
  swipeBlock,
  TODAY,
  YESTERDAY,
} from './outline_actions';
import {expect, test} from './support/test';

test('a drag moves a block with its children', async ({page, preview}) => {
  await preview.open({files: {[TODAY]: '- one\n\t- child\n- two\n- three\n'}});
  await dragBlock(page, 'one', {below: 'two'});
  await expectFile(preview, TODAY).toBe('- two\n- one\n\t- child\n- three\n');
});

test('dragging to the right nests the block, in Org', async ({page, preview}) => {
  const path = 'journals/2025_03_12.org';
  await preview.open({files: {[path]: '* one\n* two\n* three\n'}});
  await dragBlock(page, 'three', {below: 'one', offsetX: 30});
  await expectFile(preview, path).toBe('* one\n** three\n* two\n');
});

test('a block can be dragged again after a refused drop on its descendant', async ({
  page,
  preview,
}) => {
  await preview.open({files: {[TODAY]: '- one\n\t- child\n\t- last\n- two\n'}});
  await dragBlock(page, 'one', {below: 'child', offsetX: 50});
  await dragBlock(page, 'one', {below: 'two'});
  await expectFile(preview, TODAY).toBe('- two\n- one\n\t- child\n\t- last\n');
});

test('a sideways drag changes only the depth, and the block can then be edited', async ({
  page,
  preview,
}) => {
  await preview.open({files: {[TODAY]: '- one\n- two\n'}});
  await dragBlock(page, 'two', {below: 'one', offsetX: 30});
  await editBlock(page, 'two');
  await page.keyboard.type('!');
  await expectFile(preview, TODAY).toBe('- one\n\t- two!\n');
});

test('a drag to another day rewrites both files', async ({page, preview}) => {
  await preview.open({files: {[TODAY]: '- one\n\t- child\n- two\n', [YESTERDAY]: '- old\n'}});
  await dragBlock(page, 'one', {below: 'old'});
  await expectFile(preview, YESTERDAY).toBe('- old\n- one\n\t- child\n');
  await expectFile(preview, TODAY).toBe('- two\n');
});

test('Undo after a drag from Markdown to Org restores both files', async ({page, preview}) => {
  const orgPath = 'journals/2025_03_11.org';
  await preview.open({files: {[TODAY]: '- one\r\n  - child\r\n- two', [orgPath]: '* old'}});
  await dragBlock(page, 'one', {below: 'old'});
  await expectFile(preview, orgPath).toContain('* one\n** child');
  await page.getByRole('button', {name: 'Undo'}).click();
  await expectFile(preview, orgPath).toBe('* old');
  await expectFile(preview, TODAY).toBe('- one\r\n  - child\r\n- two');
});

test('holding a block at the bottom edge scrolls to later rows', async ({page, preview}) => {
  const text = Array.from({length: 40}, (_, index) => `- row ${index}\n`).join('');
  await preview.open({files: {[TODAY]: text}});
  const {x} = await liftBlock(page, 'row 0');
  const {y, height} = await page.getByTestId('outline').boundingBox();
  await page.mouse.move(x, y + height - 10, {steps: 8});
  await expect(page.getByLabel('Add a block')).toBeInViewport({timeout: 15000});
  await page.mouse.up();
  await expectFile(preview, TODAY).toMatch(/^- row 1\n[^]*- row 3\d\n- row 0\n/);
});

test('swiped and tapped blocks are indented together', async ({page, preview}) => {
  await preview.open({files: {[TODAY]: '- one\n- two\n- three\n- four\n'}});
  await swipeBlock(page, 'two');
  await getBlock(page, 'three').click();
  await page.getByRole('button', {name: 'Indent', exact: true}).click();
  await expectFile(preview, TODAY).toBe('- one\n\t- two\n\t- three\n- four\n');
});
