import {TODAY} from '../../../test/e2e/outline_actions';
import {openSamplePage, pressButton, selectFromMenu, waitForText} from '../actions';
import {defineScene} from '../define_scene';

const TASK_QUERY = '(and (task TODO) #work (not (priority C)))';
const TABLE_QUERY = `- {{query (property type book)}}
  query-table:: true
`;

async function openBuilder({page, preview}, queryText) {
  preview.writeSampleGraph();
  await preview.open({files: {[TODAY]: `- {{query ${queryText}}}\n`}});
  await pressButton(page, 'Edit query');
}

defineScene('query-states', async ({page, preview}) => {
  preview.writeSampleGraph();
  const text = `${TABLE_QUERY}- {{query #pottery}}\n- {{query (and #work}}\n`;
  await preview.open({files: {[TODAY]: text}});
  await waitForText(page, 'On habits');
});

defineScene('query-builder', async ({page, preview}) => {
  await openBuilder({page, preview}, TASK_QUERY);
  await waitForText(page, 'Review the contract');
});

defineScene('query-builder-empty', async ({page, preview}) => {
  await openSamplePage({page, preview}, 'Roadmap');
  await selectFromMenu(page, 'Page menu', 'Insert query');
});

defineScene('query-builder-text', async ({page, preview}) => {
  await openBuilder({page, preview}, '(and (task TODO) (or #work #home))');
});

for (const fieldName of ['Task', 'Tag', 'Property', 'Journal date']) {
  defineScene(
    `query-condition-${fieldName.toLowerCase().replace(' ', '-')}`,
    async ({page, preview}) => {
      await openBuilder({page, preview}, TASK_QUERY);
      await selectFromMenu(page, 'Add a condition', fieldName);
    },
  );
}
