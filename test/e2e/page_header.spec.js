import {getPageTitle, openPage} from './page_actions';
import {expect, test} from './support/test';

test('the header shows the title of a page that is scrolled down', async ({page, preview}) => {
  await openPage(page, preview, 'Rome', {'pages/Rome.md': '- forum\n'.repeat(60)});
  await getPageTitle(page, 'Rome').hover();

  await page.mouse.wheel(0, 300);

  await expect(getPageTitle(page, 'Rome').last()).not.toBeInViewport();
  await expect(getPageTitle(page, 'Rome').first()).toBeInViewport();
});
