import {expect} from './support/test';

export const TODAY = 'journals/2025_03_12.md';
export const YESTERDAY = 'journals/2025_03_11.md';

const LONG_PRESS_DURATION_MS = 600;

export const getInput = page => page.getByLabel('Block text');

export const getBlock = (page, text) =>
  page.getByTestId('block').filter({has: page.getByText(text, {exact: true}), visible: true});

export const expectFile = (preview, path) => expect.poll(() => preview.readFile(path));

export async function editBlock(page, text) {
  await getBlock(page, text).click();
  await expect(getInput(page)).toBeFocused();
}

async function pressOnBlock(page, text) {
  await getBlock(page, text).hover();
  const {x, y, width, height} = await getBlock(page, text).boundingBox();
  const point = {x: x + width / 2, y: y + height / 2};
  await page.mouse.move(point.x, point.y);
  await page.mouse.down();
  return point;
}

/** Holds a long press on the block `text`, and returns the pointer's position. */
export async function liftBlock(page, text) {
  const point = await pressOnBlock(page, text);
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  return point;
}

/** Drags the block `text` to the gap below the block `below`, `offsetX` points sideways. */
export async function dragBlock(page, text, {below, offsetX = 0}) {
  const {x} = await liftBlock(page, text);
  const {y, height} = await getBlock(page, below).boundingBox();
  await page.mouse.move(x + offsetX, y + height - 4, {steps: 8});
  await page.mouse.up();
}

export async function swipeBlock(page, text) {
  const {x, y} = await pressOnBlock(page, text);
  await page.mouse.move(x - 80, y, {steps: 3});
  await page.mouse.up();
}
