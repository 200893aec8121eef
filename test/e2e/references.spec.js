import {editBlock, expectFile, getInput, TODAY} from './outline_actions';
import {followLink, getVisible, openPage} from './page_actions';
import {expect, test} from './support/test';

const UUID = '65f0a1b2-0000-4000-8000-000000000001';

const FORMATS = [
  {extension: 'md', top: '-', nested: '\t-', id: `  id:: ${UUID}`, filters: 'filters::'},
  {
    extension: 'org',
    top: '*',
    nested: '**',
    id: `:PROPERTIES:\n:id: ${UUID}\n:END:`,
    filters: '#+filters:',
  },
];

for (const {extension, top, nested, id, filters} of FORMATS) {
  test.describe(`in .${extension} files`, () => {
    const ROME = `pages/Rome.${extension}`;
    const TRIPS = `pages/Trips.${extension}`;
    const targetFile = {[TRIPS]: `${top} Pack light\n${id}\n${nested} One bag\n`};

    test('a block reference zooms into its target', async ({page, preview}) => {
      await openPage(page, preview, 'Rome', {...targetFile, [ROME]: `${top} ((${UUID}))\n`});
      await followLink(page, 'Pack light');
      await expect(getVisible(page.getByTestId('block'))).toHaveText(['Pack light', 'One bag']);
    });

    test('a zoomed block lists the references to it', async ({page, preview}) => {
      await openPage(page, preview, 'Rome', {...targetFile, [ROME]: `${top} ((${UUID}))\n`});
      await followLink(page, 'Pack light');
      await expect(page.getByRole('link', {name: 'Open Rome'})).toBeVisible();
    });

    test('a block reference follows an edit of its target', async ({page, preview}) => {
      await openPage(page, preview, 'Rome', {
        [ROME]: `${top} Pack\n${id}\n${top} ((${UUID})) now\n`,
      });
      await page
        .getByTestId('block')
        .filter({hasText: /^Pack$/})
        .click();
      await page.keyboard.type(' less');
      await expect(page.getByRole('link', {name: 'Pack less'})).toBeVisible();
    });

    test('a block embed shows the subtree', async ({page, preview}) => {
      await openPage(page, preview, 'Rome', {
        ...targetFile,
        [ROME]: `${top} {{embed ((${UUID}))}}\n`,
      });
      await expect(page.getByText('One bag')).toBeVisible();
    });

    test('two pages that embed each other end in a notice', async ({page, preview}) => {
      await openPage(page, preview, 'Rome', {
        [ROME]: `${top} {{embed [[Trips]]}}\n`,
        [TRIPS]: `${top} {{embed [[Rome]]}}\n`,
      });
      await expect(page.getByText('This embed contains itself').first()).toBeVisible();
    });

    test('a task is ticked in the linked references', async ({page, preview}) => {
      await openPage(page, preview, 'Rome', {
        [ROME]: `${top} a\n`,
        [TRIPS]: `${top} DOING fly to [[Rome]]\n`,
      });
      await page.getByTestId('reference').getByRole('checkbox').click();
      await expectFile(preview, TRIPS).toBe(`${top} DONE fly to [[Rome]]\n`);
    });

    test('a filter narrows the linked references and is stored in the page', async ({
      page,
      preview,
    }) => {
      await openPage(page, preview, 'Rome', {
        [ROME]: `${top} a\n`,
        [TRIPS]: `${top} #food\n${nested} [[Rome]]\n`,
      });
      await page.getByLabel('Filter linked references').click();
      await page.getByLabel('With food').click();
      await expect(page.getByText('Linked references · 1')).toBeVisible();
      await expectFile(preview, ROME).toBe(`${filters} {"food" true}\n\n${top} a\n`);
    });

    test('removing a stored filter shows the excluded references', async ({page, preview}) => {
      await openPage(page, preview, 'Rome', {
        [ROME]: `${filters} {"trips" false}\n\n${top} a\n`,
        [TRIPS]: `${top} [[Rome]]\n`,
      });
      await expect(page.getByText('Linked references · 1')).toBeVisible();
      await page.getByLabel('Remove filter trips').click();
      await expect(page.getByText('Linked references · 2')).toBeVisible();
    });

    test('Link turns an unlinked reference into a linked one', async ({page, preview}) => {
      await openPage(page, preview, 'Rome', {
        [ROME]: `${top} a\n`,
        [TRIPS]: `${top} rome in May\n`,
      });
      await page.getByLabel('Unlinked references').click();
      await page.getByLabel('Link: rome in May').click();
      await expectFile(preview, TRIPS).toBe(`${top} [[rome]] in May\n`);
      await expect(page.getByText('Linked references · 2')).toBeVisible();
    });
  });
}

test('a tap on the text beside a link edits the block', async ({page, preview}) => {
  await preview.open({files: {[TODAY]: '- **fly** to [[Rome]]\n'}});
  await editBlock(page, 'fly');
  await expect(getInput(page)).toHaveValue('**fly** to [[Rome]]');
});

test('linked references load as the list is scrolled', async ({page, preview}) => {
  const stops = Array.from({length: 60}, (_, index) => `- stop ${index} #Rome\n`).join('');
  await openPage(page, preview, 'Rome', {'pages/Rome.md': '- a\n', 'pages/Trips.md': stops});
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('stop 59')).toBeVisible({timeout: 500});
  }).toPass();
});

test('the linked references collapse under their heading', async ({page, preview}) => {
  await openPage(page, preview, 'Rome', {'pages/Rome.md': '- a\n'});
  await page.getByRole('button', {name: 'Linked references', exact: true}).click();
  await expect(page.getByTestId('reference')).toHaveCount(0);
});

test('a started task stays under the pointer on the TODO page', async ({page, preview}) => {
  await openPage(page, preview, 'TODO', {'pages/a.md': '- TODO one\n- TODO two\n'});
  const checkbox = page.getByTestId('reference').getByRole('checkbox').first();
  await checkbox.click();
  await expect(checkbox).toHaveAttribute('aria-checked', 'mixed');
  await checkbox.click();
  await expectFile(preview, 'pages/a.md').toBe('- DONE one\n- TODO two\n');
});
