import {listAliasKeys} from '../../src/database/aliases';
import {openTestGraph} from '../support/open_test_graph';

const UUID = '65000000-0000-4000-8000-00000000000a';

async function openIndex(files) {
  return (await openTestGraph({files})).graph.index;
}

test.each([
  ['a.md', `- x\n- y\n  id:: ${UUID}\n`],
  ['a.org', `* x\n* y\n:PROPERTIES:\n:ID: ${UUID.toUpperCase()}\n:END:\n`],
])('findBlockById locates a block in %s', async (path, text) => {
  const index = await openIndex({[path]: text});
  expect(await index.findBlockById(UUID)).toMatchObject({path, position: 1, pageTitle: 'a'});
});

test('listBlockSubtree returns a block and its descendants', async () => {
  const index = await openIndex({'a.org': '* a\n** b\n*** c\n** d\n'});
  const blocks = await index.listBlockSubtree({path: 'a.org', position: 1});
  expect(blocks.map(block => block.source)).toEqual(['** b\n', '*** c\n']);
});

test('listAliasKeys includes the declaring page and its other aliases', async () => {
  const index = await openIndex({'Kiln.md': 'alias:: Oven, [[Big furnace]]\n'});
  expect((await index.read(listAliasKeys, 'oven')).sort()).toEqual(['big furnace', 'kiln', 'oven']);
});

test('listNamespacePages includes implied and referenced pages', async () => {
  const index = await openIndex({'trip%2F2025%2Frome.md': '- [[trip/ideas]] [[tripod]]\n'});
  const pages = await index.listNamespacePages('trip');
  expect(pages.map(page => page.title)).toEqual(['trip/2025', 'trip/2025/rome', 'trip/ideas']);
});

test('listJournals returns the journals with content, latest first', async () => {
  const index = await openIndex({
    'journals/2025_03_08.md': '- a\n',
    'pages/2025-03-09.org': '* b\n',
    'journals/2025_03_10.md': '',
  });
  expect((await index.listJournals()).map(({date}) => date)).toEqual(['2025-03-09', '2025-03-08']);
});

test('listReferencingPaths waits for a build in progress', async () => {
  const index = await openIndex({'a.md': '- #kiln\n', 'b.md': '- kiln\n'});
  index.rebuild();
  expect(await index.listReferencingPaths(['kiln'])).toEqual(['a.md']);
});

test('listTemplates returns each template by name', async () => {
  const index = await openIndex({'a.md': '- x\n  template:: Week\n- y\n  template:: day\n'});
  expect((await index.listTemplates()).map(({name}) => name)).toEqual(['day', 'Week']);
});

test('suggestPages includes the number of backlinks', async () => {
  const index = await openIndex({'Café.md': '- a\n', 'b.md': '- [[Café]]\n'});
  expect(await index.suggestPages('caf')).toMatchObject([{title: 'Café', backlinkCount: 1}]);
});

test('suggestBlocks leaves out page properties', async () => {
  const index = await openIndex({'a.md': 'glaze:: ash\n\n- ash pile\n'});
  expect(await index.suggestBlocks('ash')).toMatchObject([{source: '- ash pile\n'}]);
});

test('suggestPropertyKeys leaves out hidden keys', async () => {
  const index = await openIndex({'a.md': '- x\n  color:: red\n  collapsed:: true\n'});
  expect(await index.suggestPropertyKeys('col')).toEqual(['color']);
});

test('suggestPropertyValues offers the items of a list, most used first', async () => {
  const index = await openIndex({'a.md': 'tags:: ash, clay\n', 'b.org': '#+tags: clay\n'});
  expect(await index.suggestPropertyValues('tags', '')).toEqual(['clay', 'ash']);
});

test.each([
  ['a reference as a reference', 'author', '[[Ana]]'],
  ['plain text as text', 'status', 'open'],
  ['a list item with a comma in brackets', 'tags', '[[Food, drink]]'],
])('suggestPropertyValues offers %s', async (_, key, value) => {
  const index = await openIndex({'a.md': `- x\n  ${key}:: ${value}\n`});
  expect(await index.suggestPropertyValues(key, '')).toEqual([value]);
});
