import {expect, test} from './support/test';

const FORMATS = [
  {name: 'Markdown', extension: 'md', bullet: '- '},
  {name: 'Org', extension: 'org', bullet: '* '},
];

const getButton = (page, name) => page.getByRole('button', {name, exact: true});
const getQueryCard = page => page.getByRole('group', {name: 'Query', exact: true});

async function openNewQuery(page) {
  await getButton(page, 'Add a block').first().click();
  await page.getByLabel('Block text').pressSequentially('/query');
  await page.getByLabel('Suggestions').getByText('Query').click();
}

async function addCondition(page, fieldName) {
  await getButton(page, 'Add a condition').click();
  await page.getByRole('menuitem', {name: fieldName}).click();
}

for (const {name, extension, bullet} of FORMATS) {
  const journalPath = `journals/2025_03_12.${extension}`;
  const pagePath = `pages/Launch.${extension}`;
  const printBlocks = (...texts) => texts.map(text => `${bullet}${text}\n`).join('');
  const TASKS = ['TODO Review #work', 'TODO Shop #home', 'DONE Invoice #work'];

  const openJournal = (preview, ...texts) =>
    preview.open({
      files: {
        'logseq/config.edn': `{:preferred-format "${name}"}`,
        [pagePath]: printBlocks(...TASKS),
        [journalPath]: printBlocks(...texts),
      },
    });

  test.describe(name, () => {
    test('the builder inserts a query that lists exactly the matching blocks', async ({
      page,
      preview,
    }) => {
      await openJournal(preview, 'Plan');
      await openNewQuery(page);
      await addCondition(page, 'Task');
      await getButton(page, 'TODO').click();
      await getButton(page, 'Done').click();
      await addCondition(page, 'Tag');
      await getButton(page, 'work').click();
      await expect(page.getByRole('cell')).toHaveText(['Review #work', 'Launch']);
      await getButton(page, 'Insert').click();

      await expect
        .poll(() => preview.readFile(journalPath))
        .toBe(printBlocks('Plan', '{{query (and (task TODO) #work)}}'));
      await expect(getQueryCard(page).getByRole('listitem')).toHaveText([/^Review #work/]);
    });

    test('a new matching block appears after it is saved', async ({page, preview}) => {
      await openJournal(preview, '{{query (and (task TODO) #work)}}');
      await getButton(page, 'Add a block').first().click();
      await page.getByLabel('Block text').fill('TODO #work Call');
      await expect(getQueryCard(page).getByRole('listitem')).toHaveText([/^#work Call/, /^Review/]);
    });

    test('two taps complete a result, although the first ends its match', async ({
      page,
      preview,
    }) => {
      await openJournal(preview, '{{query (task TODO)}}');
      await getQueryCard(page).getByRole('checkbox').first().click({clickCount: 2, delay: 150});
      await expect
        .poll(() => preview.readFile(pagePath))
        .toBe(printBlocks('DONE Review #work', ...TASKS.slice(1)));
      await expect(getQueryCard(page).getByRole('listitem')).toHaveText([/^Shop/]);
    });

    test('Edit reopens a query as conditions and saves the change', async ({page, preview}) => {
      await openJournal(preview, 'Open: {{query (and (task TODO) #work)}}');
      await getButton(page, 'Edit query').click();
      await getButton(page, 'Tag is').click();
      await page.getByRole('radio', {name: 'Match any'}).click();
      await getButton(page, 'Save').click();
      await expect
        .poll(() => preview.readFile(journalPath))
        .toBe(printBlocks('Open: {{query (not (and (not (task TODO)) #work))}}'));
    });

    test('a nested query is edited as text', async ({page, preview}) => {
      await openJournal(preview, '{{query (and (task TODO) (or #work #home))}}');
      await getButton(page, 'Edit query').click();
      await expect(getButton(page, 'Edit as conditions')).toBeHidden();
      await page.getByLabel('Query text').fill('(and (task DONE) (or “Invoice” #home))');
      await getButton(page, 'Save').click();
      await expect
        .poll(() => preview.readFile(journalPath))
        .toBe(printBlocks('{{query (and (task DONE) (or "Invoice" #home))}}'));
    });

    test('invalid text is reported and left unchanged', async ({page, preview}) => {
      await openJournal(preview, '{{query (and #work}}');
      await expect(getQueryCard(page)).toContainText('Query could not be read');
      expect(preview.readFile(journalPath)).toBe(printBlocks('{{query (and #work}}'));
    });
  });
}

const JOURNAL_PATH = 'journals/2025_03_12.md';
const BOOKS = '- Dune\n  type:: book\n  year:: 1965\n- Emma\n  type:: book\n  year:: 1815\n';

test('the builder writes property and date conditions into a new journal', async ({
  page,
  preview,
}) => {
  await preview.open({files: {'journals/2025_03_10.md': BOOKS}});
  await openNewQuery(page);
  await addCondition(page, 'Property');
  await getButton(page, 'type').click();
  await getButton(page, 'book').click();
  await getButton(page, 'Done').click();
  await addCondition(page, 'Journal date');
  await getButton(page, 'From: 7 days ago').click();
  await page.getByRole('menuitem', {name: 'Date'}).click();
  await page.getByLabel('From date').fill('2025-03-09');
  await getButton(page, 'Done').click();
  await getButton(page, 'Insert').click();
  await expect
    .poll(() => preview.readFile(JOURNAL_PATH))
    .toContain('- {{query (and (property type book) (between [[2025-03-09]] today))}}');
});

test('closing the builder with changes asks first', async ({page, preview}) => {
  await preview.open({files: {[JOURNAL_PATH]: '- {{query #work}}\n'}});
  await getButton(page, 'Edit query').click();
  await getButton(page, 'Tag is').click();
  await getButton(page, 'Close').click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('a table takes its columns and order from the query properties', async ({page, preview}) => {
  const properties = [
    'table:: true',
    'properties:: [:block :year]',
    'sort-by:: year',
    'sort-desc:: false',
  ];
  const query = `- {{query (property type book)}}\n${properties.map(line => `  query-${line}\n`).join('')}`;
  await preview.open({files: {[JOURNAL_PATH]: query, 'pages/Books.md': BOOKS}});
  await expect(page.getByRole('cell')).toHaveText(['Emma', '1815', 'Dune', '1965']);
});

test('the builder turns a list into a table', async ({page, preview}) => {
  await preview.open({files: {[JOURNAL_PATH]: '- {{query "Dune"}}\n', 'pages/Books.md': BOOKS}});
  await getButton(page, 'Edit query').click();
  await getButton(page, 'In the page: Show as list').click();
  await page.getByRole('menuitem', {name: 'Show as table'}).click();
  await getButton(page, 'Save').click();
  await expect(getQueryCard(page).getByRole('cell')).toHaveText(['Dune', 'Books', 'book', '1965']);
});

test('a long result pages in', async ({page, preview}) => {
  await preview.open({
    files: {[JOURNAL_PATH]: '- {{query (task TODO)}}\n', 'pages/a.md': '- TODO x\n'.repeat(25)},
  });
  await getButton(page, 'Show more (15 left)').click();
  await expect(getQueryCard(page).getByRole('listitem')).toHaveCount(25);
});

test('a result opens its page', async ({page, preview}) => {
  await preview.open({
    files: {[JOURNAL_PATH]: '- {{query (property type book)}}\n', 'pages/Books.md': BOOKS},
  });
  await getQueryCard(page).getByRole('link', {name: /Emma/}).click();
  await expect(page.getByRole('heading', {name: 'Books'})).toBeVisible();
});

test('an advanced query is labelled and not evaluated', async ({page, preview}) => {
  const query =
    '- #+BEGIN_QUERY\n  {:query [:find (pull ?b [*]) :where [?b :block/marker]]}\n  #+END_QUERY\n';
  await preview.open({files: {[JOURNAL_PATH]: query}});
  await expect(page.getByText('Advanced query')).toBeVisible();
  await expect(getQueryCard(page)).toBeHidden();
});
