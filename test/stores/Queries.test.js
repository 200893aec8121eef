import {getBlockFields} from '../../src/format/block_fields';
import {nestResults} from '../../src/query/nest_results';
import {QueryError} from '../../src/query/query_error';
import {readViewOptions} from '../../src/query/view_options';
import {openTestGraph} from '../support/open_test_graph';
import {setCurrentTime} from '../support/set_current_time';

const getText = block => getBlockFields(block).displayText.trim();

async function openQueries(files) {
  const testGraph = await openTestGraph({files});
  const runQuery = (queryText, options) =>
    testGraph.graph.queries.runQuery(queryText, {
      locator: {path: 'pages/a.md'},
      limit: 100,
      ...options,
    });
  const listTexts = async (...args) => (await runQuery(...args)).items.map(getText);
  return {...testGraph, queries: testGraph.graph.queries, runQuery, listTexts};
}

beforeEach(() => setCurrentTime());

describe('runQuery', () => {
  const PRICES = {'pages/a.md': '- ten #x\n  price:: 10\n- none #x\n- nine #x\n  price:: 9.5\n'};

  test('sorts numbers by value and puts blocks without the property last', async () => {
    const {listTexts} = await openQueries(PRICES);
    expect(await listTexts('(and #x (sort-by price asc))')).toEqual([
      'nine #x',
      'ten #x',
      'none #x',
    ]);
  });

  test.each(['"caf\u00e9"', '(property place caf\u00e9)'])(
    '%s matches a file in NFD',
    async text => {
      const {listTexts} = await openQueries({
        'pages/a.md': '- lunch\n  place:: cafe\u0301\n- other\n',
      });
      expect(await listTexts(text)).toEqual(['lunch']);
    },
  );

  test('lets the query-sort-by property override sort-by', async () => {
    const {listTexts} = await openQueries(PRICES);
    const {sortBy} = readViewOptions([{key: 'query-sort-by', value: 'price'}]);
    expect(await listTexts('(and #x (sort-by price asc))', {sortBy})).toEqual([
      'ten #x',
      'nine #x',
      'none #x',
    ]);
  });

  test('lists journals first, newest first', async () => {
    const {listTexts} = await openQueries({
      'pages/a.md': '- TODO page\n',
      'journals/2025_03_01.md': '- TODO old\n',
      'journals/2025_03_10.org': '* TODO new\n',
    });
    expect(await listTexts('(task todo)')).toEqual(['new', 'old', 'page']);
  });

  test('counts the results past the limit', async () => {
    const {runQuery} = await openQueries({'pages/a.md': '- TODO x\n'.repeat(30)});
    const {items, totalCount} = await runQuery('(task todo)', {limit: 10});
    expect([items.length, totalCount]).toEqual([10, 30]);
  });

  test('keeps a sample the same after one of its tasks is ticked', async () => {
    const {graph, runQuery} = await openQueries({'pages/a.md': '- TODO x\n'.repeat(30)});
    const listSample = async () => (await runQuery('(and "x" (sample 4))')).items;
    const sample = await listSample();
    await graph.tasks.cycleTask(sample[0]);
    const positions = (await listSample()).map(block => block.position);
    expect(positions).toEqual([0, 1, 2, 3].map(index => sample[index].position));
  });

  test('excludes the block that holds the query', async () => {
    const source = '- {{query "kiln"}}\n';
    const {listTexts} = await openQueries({'pages/a.md': `${source}- kiln\n`});
    const locator = {path: 'pages/a.md', position: 0, source};
    expect(await listTexts('"kiln"', {locator})).toEqual(['kiln']);
  });

  test('runs a bare word as a search that ignores case and accents', async () => {
    const {listTexts} = await openQueries({'pages/a.md': '- Café\n- tea\n'});
    expect(await listTexts('cafe')).toEqual(['Café']);
  });

  test('expands date variables', async () => {
    const {listTexts} = await openQueries({
      'journals/2025_03_12.md': '- a\n',
      'journals/2025_03_01.md': '- b\n',
    });
    expect(await listTexts('(between <% 7 days ago %> <% today %>)')).toEqual(['a']);
  });

  test('expands the current page variable', async () => {
    const {listTexts} = await openQueries({
      'pages/a.md': '- here\n',
      'pages/b.md': '- elsewhere\n',
    });
    expect(await listTexts('(page <% current page %>)')).toEqual(['here']);
  });

  test('excludes the end of a timestamp range', async () => {
    const createBlock = (text, time) => `- ${text}\n  created-at:: ${new Date(time).getTime()}\n`;
    const {listTexts} = await openQueries({
      'pages/a.md':
        createBlock('start', '2025-03-11T00:00') + createBlock('end', '2025-03-12T00:00'),
    });
    expect(await listTexts('(between created-at yesterday today)')).toEqual(['start']);
  });

  test('lists namespace children that have no file', async () => {
    const {runQuery} = await openQueries({'pages/a.md': '- [[trip/Rome/day 1]]\n'});
    expect(await runQuery('(namespace trip)')).toMatchObject({
      kind: 'pages',
      items: [{title: 'trip/Rome'}],
    });
  });

  test('treats SQL in a value as text', async () => {
    const {listTexts} = await openQueries({'pages/a.md': "- x') OR 1 --\n- other\n"});
    expect(await listTexts('"x\') OR 1 --"')).toEqual(["x') OR 1 --"]);
  });

  test.each([
    ['50 levels of nesting', `${'(not (or '.repeat(25)}#x${'))'.repeat(25)}`],
    ['the most conditions that parse', `(not (or ${'#x '.repeat(494)}))`],
  ])('evaluates %s', async (name, queryText) => {
    const {listTexts} = await openQueries({'pages/a.md': '- a #x\n- b\n'});
    expect(await listTexts(queryText)).toEqual(['b']);
  });

  test('rejects invalid text with QueryError', async () => {
    const {runQuery} = await openQueries({});
    await expect(runQuery('(and #x')).rejects.toThrow(QueryError);
  });

  test('nests a result under its matching parent only', async () => {
    const {runQuery} = await openQueries({
      'pages/a.md': '- TODO a\n\t- b\n\t\t- TODO c\n\t- TODO d\n',
    });
    const rows = nestResults((await runQuery('(task todo)')).items);
    expect(rows.map(({item, level}) => `${level}${getText(item)}`)).toEqual(['0a', '1d', '0c']);
  });
});

describe('insertQuery', () => {
  test.each([
    [
      'after a block and its children',
      'a.md',
      '- a\n\t- b\n- c\n',
      '- a\n',
      '- a\n\t- b\n- {{query #x}}\n- c\n',
    ],
    [
      'after an Org block',
      'a.org',
      '* a\n** b\n* c\n',
      '* a\n',
      '* a\n** b\n* {{query #x}}\n* c\n',
    ],
    ['into a blank block', 'a.md', '-\n- c\n', '-\n', '- {{query #x}}\n- c\n'],
    ['at the end without a block', 'a.md', '- a\n- c\n', undefined, '- a\n- c\n- {{query #x}}\n'],
    ['at the end when the block is gone', 'a.md', '- a\n', '- gone\n', '- a\n- {{query #x}}\n'],
  ])('inserts %s', async (name, fileName, text, source, expectedText) => {
    const path = `pages/${fileName}`;
    const {queries, readFile} = await openQueries({[path]: text});
    await queries.insertQuery({path, position: 0, source}, {queryText: '#x'});
    expect(readFile(path)).toBe(expectedText);
  });

  test('marks a table in the drawer of an Org block', async () => {
    const {queries, readFile} = await openQueries({'pages/a.org': '* a\n'});
    await queries.insertQuery({path: 'pages/a.org'}, {queryText: '#x', isTable: true});
    expect(readFile('pages/a.org')).toBe(
      '* a\n* {{query #x}}\n:PROPERTIES:\n:query-table: true\n:END:\n',
    );
  });

  test('writes typed text as one line with straight quotes', async () => {
    const {queries, readFile} = await openQueries({'pages/a.md': '- a\n'});
    await queries.insertQuery({path: 'pages/a.md'}, {queryText: '(and “kiln”\n  #x) '});
    expect(readFile('pages/a.md')).toBe('- a\n- {{query (and "kiln" #x)}}\n');
  });
});

describe('replaceQuery', () => {
  const source = '- See {{query #a}} and {{query  #b }} too\r\n  query-table:: true\r\n';
  const locator = {path: 'pages/a.md', position: 0, source};

  test('changes only the edited macro', async () => {
    const {queries, readFile} = await openQueries({'pages/a.md': source});
    await queries.replaceQuery(locator, {previousText: '#b', queryText: '#c', isTable: true});
    expect(readFile('pages/a.md')).toBe(source.replace('{{query  #b }}', '{{query #c}}'));
  });

  test('changes only the property when the view changes', async () => {
    const {queries, readFile} = await openQueries({'pages/a.md': source});
    await queries.replaceQuery(locator, {previousText: '#b', queryText: '#b', isTable: false});
    expect(readFile('pages/a.md')).toBe(source.replace('  query-table:: true\r\n', ''));
  });

  test('reports a query that is no longer in the block', async () => {
    const {queries} = await openQueries({'pages/a.md': source});
    expect(
      await queries.replaceQuery(locator, {previousText: '#gone', queryText: '#c', isTable: true}),
    ).toBe(false);
  });
});

test('listMostReferencedTitles omits markers, priorities and property keys', async () => {
  const {queries} = await openQueries({
    'pages/a.md': '- TODO [#A] #home #work\n  size:: 2\n- #work\n',
  });
  expect(await queries.listMostReferencedTitles()).toEqual(['work', 'home']);
});
