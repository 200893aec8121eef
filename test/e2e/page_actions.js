import {TODAY} from './outline_actions';
import {expect} from './support/test';

/** The screens below the top one stay in the DOM, hidden. */
export const getVisible = locator => locator.filter({visible: true});

export const getPageTitle = (page, title) => page.getByRole('heading', {name: title, exact: true});

export const followLink = (page, name) => page.getByRole('link', {name, exact: true}).click();

/** Starts on `files` and a journal that links to `title`, and follows that link. */
export async function openPage(page, preview, title, files) {
  await preview.open({files: {[TODAY]: `- [[${title}]]\n`, ...files}});
  await followLink(page, title);
  await expect(page.getByLabel('Page menu')).toBeVisible();
}

export async function selectMenuItem(page, name) {
  await getVisible(page.getByLabel('Page menu')).click();
  await page.getByRole('menuitem', {name}).click();
}
