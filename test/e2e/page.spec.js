import {editBlock, expectFile, getBlock, getInput, TODAY} from './outline_actions';
import {followLink, getPageTitle, getVisible, openPage, selectMenuItem} from './page_actions';
import {expect, test} from './support/test';

test('a typed link creates its page, which lists the linking page', async ({page, preview}) => {
  await openPage(page, preview, 'X', {'pages/X.md': '- see\n'});
  await editBlock(page, 'see');
  await page.keyboard.insertText(' [[Y]]');
  await page.getByRole('button', {name: 'Done'}).click();
  await followLink(page, 'Y');

  await expectFile(preview, 'pages/Y.md').toBe('');
  await expect(page.getByRole('link', {name: 'Open X'})).toBeVisible();
});

test('a tag without a file gets one at the first edit', async ({page, preview}) => {
  await preview.open({files: {[TODAY]: '- glaze #clay\n'}});
  await followLink(page, '#clay');
  await expect(page.getByText('Linked references · 1')).toBeVisible();
  expect(preview.listFiles()).toEqual([TODAY]);

  await page.getByRole('button', {name: 'Add a block'}).click();
  await page.keyboard.type('stoneware');
  await expectFile(preview, 'pages/clay.md').toMatch(/^- stoneware\n?$/);
  await expect(getInput(page)).toBeFocused();
});

test('a link to a date without a file writes nothing', async ({page, preview}) => {
  await openPage(page, preview, '2025-04-01', {});
  await expect(getPageTitle(page, 'Apr 1st, 2025')).toBeVisible();
  expect(preview.listFiles()).toEqual([TODAY]);
});

test('an alias opens the page that declares it', async ({page, preview}) => {
  await openPage(page, preview, 'Roma', {'pages/Rome.md': 'alias:: Roma\n'});
  await expect(getPageTitle(page, 'Rome')).toBeVisible();
  expect(preview.listFiles()).toEqual([TODAY, 'pages/Rome.md']);
});

test('a namespace page lists its subpages', async ({page, preview}) => {
  await openPage(page, preview, 'Trip', {
    'pages/Trip.md': '- a\n',
    'pages/Trip%2FRome.md': '- b\n',
  });
  await followLink(page, 'Trip/Rome');
  await expect(getPageTitle(page, 'Trip/Rome')).toBeVisible();
});

test('the star adds the page to the favorites', async ({page, preview}) => {
  await openPage(page, preview, 'Rome', {'pages/Rome.md': '- a\n'});
  await page.getByLabel('Add to favorites').click();
  await expectFile(preview, 'logseq/config.edn').toContain(':favorites ["Rome"]');
});

test('Collapse all collapses every parent', async ({page, preview}) => {
  await openPage(page, preview, 'Rome', {'pages/Rome.md': '- a\n\t- b\n'});
  await selectMenuItem(page, 'Collapse all');
  await expectFile(preview, 'pages/Rome.md').toBe('- a\n  collapsed:: true\n\t- b\n');
});

test('Insert query adds a query at the end of the page', async ({page, preview}) => {
  await openPage(page, preview, 'Rome', {'pages/Rome.org': '* a\n'});
  await selectMenuItem(page, 'Insert query');
  await page.getByRole('button', {name: 'Edit as text'}).click();
  await page.getByLabel('Query text').fill('(task TODO)');
  await page.getByRole('button', {name: 'Insert', exact: true}).click();
  await expect(page.getByText('Query added at the end of the page')).toBeVisible();
  await expectFile(preview, 'pages/Rome.org').toBe('* a\n* {{query (task TODO)}}\n');
});

test('the screen follows a rename', async ({page, preview}) => {
  await openPage(page, preview, 'Rome', {'pages/Rome.md': '- forum\n'});
  await selectMenuItem(page, 'Rename');
  await page.getByRole('textbox').fill('Roma');
  await page.getByRole('button', {name: 'Rename', exact: true}).click();
  await expect(getPageTitle(page, 'Roma')).toBeVisible();
  await expect(getBlock(page, 'forum')).toBeVisible();
});

test('deleting the page leaves its screen and does not create it again', async ({
  page,
  preview,
}) => {
  await openPage(page, preview, 'Rome', {'pages/Rome.md': '- a\n'});
  await selectMenuItem(page, 'Delete');
  await page.getByRole('button', {name: 'Delete'}).click();
  await expect(getPageTitle(page, 'Mar 12th, 2025')).toBeVisible();
  expect(preview.listFiles()).toEqual([TODAY]);
});

test('deleting a zoomed page also closes its screen below', async ({page, preview}) => {
  await openPage(page, preview, 'Rome', {'pages/Rome.md': '- a\n'});
  await page.getByRole('button', {name: 'Zoom into block'}).click();
  await expect(page.getByLabel('Breadcrumbs')).toBeVisible();
  await selectMenuItem(page, 'Delete');
  await page.getByRole('button', {name: 'Delete'}).click();
  await expect(getPageTitle(page, 'Mar 12th, 2025')).toBeVisible();
});

test('Close all pages returns to the tabs after a chain of links', async ({page, preview}) => {
  await openPage(page, preview, 'A', {'pages/A.md': '- [[B]]\n', 'pages/B.md': '- [[C]]\n'});
  await followLink(page, 'B');
  await followLink(page, 'C');
  await expect(getPageTitle(page, 'C')).toBeVisible();
  await selectMenuItem(page, 'Close all pages');
  await expect(getPageTitle(page, 'Mar 12th, 2025')).toBeVisible();
});

test('the icon beside the title edits the icon property', async ({page, preview}) => {
  await openPage(page, preview, 'Rome', {'pages/Rome.org': '#+icon: 🏛\n* a\n'});
  await page.getByLabel('Edit page icon').click();
  await page.getByLabel('Value').fill('🍕');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByLabel('Edit page icon')).toHaveText('🍕');
});

const ZOOM_FILES = {
  'pages/Rome.md': '- Food\n\t- Pasta\n\t\t- Carbonara\n- Sights\n',
  'pages/Rome.org': '* Food\n** Pasta\n*** Carbonara\n* Sights\n',
};

for (const [path, text] of Object.entries(ZOOM_FILES)) {
  test(`a bullet zooms in and a breadcrumb zooms out, in ${path}`, async ({page, preview}) => {
    await openPage(page, preview, 'Rome', {[path]: text});
    await page.getByRole('button', {name: 'Zoom into block'}).nth(1).click();
    await expect(getVisible(page.getByTestId('block'))).toHaveText(['Pasta', 'Carbonara']);

    await followLink(page, 'Food');
    await expect(getVisible(page.getByTestId('block'))).toHaveText(['Food', 'Pasta', 'Carbonara']);
  });
}

const PROPERTY_FORMS = [
  {
    name: 'Markdown properties',
    path: 'pages/Rome.md',
    print: lines => `${lines.map(line => line.replace(':', '::')).join('\n')}\n\n- a\n`,
  },
  {
    name: 'front matter',
    path: 'pages/Rome.md',
    print: lines => `---\n${lines.join('\n')}\n---\n- a\n`,
  },
  {
    name: 'Org directives',
    path: 'pages/Rome.org',
    print: lines => `#+${lines.join('\n#+')}\n\n* a\n`,
  },
];

for (const {name, path, print} of PROPERTY_FORMS) {
  test.describe(`the properties card over ${name}`, () => {
    test.beforeEach(({page, preview}) =>
      openPage(page, preview, 'Rome', {[path]: print(['status: planned', 'tags: trip'])}),
    );

    test('adds a property', async ({page, preview}) => {
      await selectMenuItem(page, 'Add property');
      await page.getByLabel('Name').fill('budget');
      await page.getByLabel('Value').fill('900');
      await page.getByRole('button', {name: 'Save'}).click();
      await expectFile(preview, path).toBe(print(['status: planned', 'tags: trip', 'budget: 900']));
    });

    test('changes a value', async ({page, preview}) => {
      await page.getByLabel('Edit property status').click();
      await page.getByLabel('Value').fill('booked');
      await page.getByRole('button', {name: 'Save'}).click();
      await expectFile(preview, path).toBe(print(['status: booked', 'tags: trip']));
    });

    test('removes a property', async ({page, preview}) => {
      await page.getByLabel('Edit property status').click();
      await page.getByRole('button', {name: 'Remove property'}).click();
      await expectFile(preview, path).toBe(print(['tags: trip']));
    });

    test('Undo restores a removed property on its line', async ({page, preview}) => {
      await page.getByLabel('Edit property status').click();
      await page.getByRole('button', {name: 'Remove property'}).click();
      await expectFile(preview, path).toBe(print(['tags: trip']));
      await page.getByRole('button', {name: 'Undo'}).click();
      await expectFile(preview, path).toBe(print(['status: planned', 'tags: trip']));
    });
  });
}

test('a duplicate property name is refused beside the field', async ({page, preview}) => {
  await openPage(page, preview, 'Rome', {'pages/Rome.md': 'status:: planned\n'});
  await selectMenuItem(page, 'Add property');
  await page.getByLabel('Name').fill('Status');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByText('This page already has that property')).toBeVisible();
});
