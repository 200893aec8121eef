import {editBlock, expectFile, getInput} from './outline_actions';
import {expect, test} from './support/test';

const FORMATS = [
  {
    name: 'Markdown',
    today: 'journals/2025_03_12.md',
    kiln: 'pages/Kiln.md',
    bullet: '-',
    kilnText: 'alias:: Oven\n\n- Fire at cone six #stoneware\n  room:: cellar\n',
    idPattern: /^ {2}id:: (.{36})$/m,
    blockWithProperty: '- Note\n  room:: cellar\n',
    blockWithCode: '- Note \n  ```\n  x = 1\n  ```\n',
    insertedTemplate: '- Firing on [[Mar 12th, 2025]]\n\t- cone 6\n',
  },
  {
    name: 'Org',
    today: 'journals/2025_03_12.org',
    kiln: 'pages/Kiln.org',
    bullet: '*',
    kilnText:
      '#+alias: Oven\n\n* Fire at cone six #stoneware\n:PROPERTIES:\n:room: cellar\n:END:\n',
    idPattern: /^:id: (.{36})$/m,
    blockWithProperty: '* Note\n:PROPERTIES:\n:room: cellar\n:END:\n',
    blockWithCode: '* Note \n#+BEGIN_SRC\nx = 1\n#+END_SRC\n',
    insertedTemplate: '* Firing on [[Mar 12th, 2025]]\n** cone 6\n',
  },
];

const TEMPLATES = '- Firing on <% today %>\n  template:: Firing log\n\t-\n';

const getSuggestion = (page, name) =>
  page.getByLabel('Suggestions').getByRole('button', {name}).first();

for (const format of FORMATS) {
  const {today, kiln, bullet} = format;

  test.describe(format.name, () => {
    test.beforeEach(async ({page, preview}) => {
      await preview.open({
        files: {
          [today]: `${bullet} Note\n`,
          [kiln]: format.kilnText,
          'pages/Templates.md': TEMPLATES,
        },
      });
      await editBlock(page, 'Note');
    });

    test('a chosen block gains an id, and the reference shows its text', async ({
      page,
      preview,
    }) => {
      await page.keyboard.type(' ((cone');
      await expect(getSuggestion(page, /Fire at cone six/)).toBeVisible();
      expect(preview.readFile(kiln)).toBe(format.kilnText);

      await getSuggestion(page, /Fire at cone six/).click();
      await expectFile(preview, kiln).toMatch(format.idPattern);
      const [, id] = format.idPattern.exec(preview.readFile(kiln));
      await expectFile(preview, today).toBe(`${bullet} Note ((${id}))\n`);

      await page.getByRole('button', {name: 'Done'}).click();
      await expect(page.getByTestId('block')).toContainText('Fire at cone six');
    });

    test('typing continues after a chosen alias', async ({page, preview}) => {
      await page.keyboard.type(' [[ov');
      await getSuggestion(page, /Oven.*Alias of Kiln/).click();
      await page.keyboard.type('!');
      await expectFile(preview, today).toBe(`${bullet} Note [[Oven]]!\n`);
    });

    test('an unknown name is offered as a new page', async ({page}) => {
      await page.keyboard.type(' [[Wheel');
      await getSuggestion(page, 'New page “Wheel”').click();
      await expect(page.getByLabel('Suggestions')).toBeHidden();
      await expect(getInput(page)).toHaveValue('Note [[Wheel]]');
    });

    test('a tag is completed', async ({page}) => {
      await page.keyboard.type(' #sto');
      await getSuggestion(page, /^stoneware/).click();
      await expect(getInput(page)).toHaveValue('Note #stoneware ');
    });

    test('a property key and its value are completed', async ({page, preview}) => {
      await page.getByLabel('Line break').click();
      await page.keyboard.type('/prop');
      await getSuggestion(page, 'Property').click();
      await getSuggestion(page, 'room').click();
      await getSuggestion(page, 'cellar').click();
      await expectFile(preview, today).toBe(format.blockWithProperty);
    });

    test('a slash command links to the journal of tomorrow', async ({page, preview}) => {
      await page.keyboard.type(' /tom');
      await getSuggestion(page, 'Tomorrow').click();
      await expectFile(preview, today).toBe(`${bullet} Note [[Mar 13th, 2025]]\n`);
    });

    test('a slash command starts a code block', async ({page, preview}) => {
      await page.keyboard.type(' /code');
      await getSuggestion(page, 'Code block').click();
      await page.keyboard.type('x = 1');
      await expectFile(preview, today).toBe(format.blockWithCode);
    });

    test('a slash command opens the query builder', async ({page}) => {
      await page.keyboard.type(' /query');
      await getSuggestion(page, 'Query').click();
      await expect(page.getByRole('button', {name: 'Insert'})).toBeVisible();
    });

    test('a template replaces an empty block and takes the caret', async ({page, preview}) => {
      await page.keyboard.press('Enter');
      await page.keyboard.type('/firing');
      await getSuggestion(page, /Firing log/).click();
      await expect(page.getByText('Firing on').first()).toBeVisible();
      await page.keyboard.type('cone 6');
      await expectFile(preview, today).toBe(`${bullet} Note\n${format.insertedTemplate}`);
    });
  });
}
