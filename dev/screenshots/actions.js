import {getVisible} from '../../test/e2e/page_actions';
import {expect} from '../../test/e2e/support/test';

export const pressButton = (page, name) =>
  getVisible(page.getByRole('button', {name, exact: true}))
    .last()
    .click();

export const waitForText = (page, text) =>
  expect(getVisible(page.getByText(text)).first()).toBeVisible();

export const openTab = (page, name) => page.getByRole('tab', {name}).click();

export async function selectFromMenu(page, menuName, itemName) {
  await pressButton(page, menuName);
  await page.getByRole('menuitem', {name: itemName}).click();
}

/** Starts on the sample graph, with `files` added to it, and waits until it is indexed. */
export async function openSampleGraph({page, preview}, files = {}) {
  preview.writeSampleGraph();
  await preview.open({files});
  await waitForText(page, 'small steps, taken daily');
}

export async function openSamplePage({page, preview}, title, files) {
  await openSampleGraph({page, preview}, files);
  await openTab(page, 'Pages');
  await page.getByLabel('Filter by name').fill(title);
  await page
    .getByRole('button', {name: `${title}, Edited`})
    .first()
    .click();
  await expect(page.getByLabel('Page menu')).toBeVisible();
}

export async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await page.getByText(name).click();
}

/** Scrolls the screen until `text` is at its top, or to its end. */
export async function scrollToText(page, text) {
  await getVisible(page.getByText(text))
    .first()
    .evaluate(element => element.scrollIntoView());
}

export async function swipeLeft(page, row) {
  await row.hover();
  const {x, y, width, height} = await row.boundingBox();
  await page.mouse.move(x + width - 60, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 210, y + height / 2, {steps: 10});
  await page.mouse.up();
}

/** Calls `handleRoute` for each backend request to `endpoint` whose arguments contain `text`. */
function interceptRequests(page, endpoint, text, handleRoute) {
  return page.route(`**/api/${endpoint}`, route =>
    route.request().postData().includes(text) ? handleRoute(route) : route.fallback(),
  );
}

export const stallRequests = (page, endpoint, text = '') =>
  interceptRequests(page, endpoint, text, () => {});

export const failRequests = (page, endpoint, text = '') =>
  interceptRequests(page, endpoint, text, route =>
    route.fulfill({json: {error: {message: 'Simulated failure', code: 'noSpace', path: text}}}),
  );
