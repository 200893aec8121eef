import {openTestGraph} from '../support/open_test_graph';

const CONFIG_PATH = 'logseq/config.edn';

test('changes only the text of the updated config value', async () => {
  const createText = format => `;; mine\r\n{:preferred-format  "${format}" ; note\r\n :hidden []}`;
  const {graph, readFile} = await openTestGraph({files: {[CONFIG_PATH]: createText('Markdown')}});
  await graph.updateConfig('preferred-format', 'Org');
  expect(readFile(CONFIG_PATH)).toBe(createText('Org'));
});

test('keeps an outside change to the config when updating a value', async () => {
  const {graph, writeFile} = await openTestGraph({files: {[CONFIG_PATH]: '{}'}});
  writeFile(CONFIG_PATH, '{:favorites ["Kiln"]}');
  await graph.updateConfig('preferred-format', 'Org');
  expect(graph.config.favorites).toEqual(['Kiln']);
});

test('keeps every other default when it creates the config file', async () => {
  const {graph} = await openTestGraph();
  const defaultConfig = graph.config;
  await graph.updateConfig('preferred-format', 'Org');
  expect(graph.config).toEqual({...defaultConfig, preferredFormat: 'org'});
});

test('reports an invalid config as a problem', async () => {
  const {graph} = await openTestGraph({files: {[CONFIG_PATH]: '{:hidden ['}});
  expect(graph.configProblem).toEqual({path: CONFIG_PATH, code: 'unreadableConfig'});
});

test('never overwrites an invalid config', async () => {
  const {graph, readFile} = await openTestGraph({files: {[CONFIG_PATH]: '{:hidden ['}});
  await expect(graph.updateConfig('preferred-format', 'Org')).rejects.toThrow();
  expect(readFile(CONFIG_PATH)).toBe('{:hidden [');
});

test('reads an outside change to the config on rescan', async () => {
  const {graph, writeFile} = await openTestGraph();
  writeFile(CONFIG_PATH, '{:preferred-format :org}');
  await graph.rescan();
  expect(graph.config.preferredFormat).toBe('org');
});
