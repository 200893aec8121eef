import {openTestGraph} from '../support/open_test_graph';

const UUID = '65f0a1b2-0000-4000-8000-000000000001';
const ROME = {title: 'Rome', pageKey: 'rome'};

const getFirstLine = block => block.source.trim().split('\n')[0];
const listRootLines = ({entries}) => entries.map(({blocks}) => getFirstLine(blocks[0]));

async function listLinked(files, {pageKey = 'rome', filters = [], limit = 20} = {}) {
  const {graph} = await openTestGraph({files});
  return graph.references.listLinked(pageKey, {filters, limit});
}

describe('linked references', () => {
  test('are ordered by latest journal, then by page', async () => {
    const result = await listLinked({
      'pages/b.org': '* b :rome:\n',
      'pages/a.md': '- a1 [[Rome]]\n- a2 #rome\n',
      'journals/2025_03_01.md': '- early [[Rome]]\n',
      'journals/2025_03_09.md': '- late [[Rome]]\n',
    });
    expect(listRootLines(result)).toEqual([
      '- late [[Rome]]',
      '- early [[Rome]]',
      '- a1 [[Rome]]',
      '- a2 #rome',
      '* b :rome:',
    ]);
  });

  test('exclude the blocks of the page itself', async () => {
    const result = await listLinked({'pages/Rome.md': '- [[Rome]]\n'});
    expect(result.totalCount).toBe(0);
  });

  test('count a block that references the page and its alias once', async () => {
    const result = await listLinked({
      'pages/Rome.md': 'alias:: Roma\n',
      'pages/a.md': '- [[Roma]]\n- [[Roma]] [[Rome]]\n',
    });
    expect(result.totalCount).toBe(2);
  });

  test('carry ancestors and descendants', async () => {
    const {entries} = await listLinked({
      'pages/a.md': '- top\n\t- [[Rome]]\n\t\t- child\n\t- next\n',
    });
    expect(
      [entries[0].ancestors, entries[0].blocks].map(blocks => blocks.map(getFirstLine)),
    ).toEqual([['- top'], ['- [[Rome]]', '- child']]);
  });

  test('show a nested reference only under its parent, and count both', async () => {
    const result = await listLinked({'pages/a.md': '- [[Rome]]\n\t- again [[Rome]]\n'});
    expect([listRootLines(result), result.totalCount]).toEqual([['- [[Rome]]'], 2]);
  });

  test('bound the descendants of one block', async () => {
    const {entries} = await listLinked({'pages/a.md': `- [[Rome]]\n${'\t- x\n'.repeat(99)}`});
    expect([entries[0].blocks.length, entries[0].omittedCount]).toEqual([12, 88]);
  });

  test('load only `limit` blocks and count all', async () => {
    const result = await listLinked({'pages/a.md': '- #rome\n'.repeat(50)}, {limit: 5});
    expect([result.entries.length, result.totalCount, result.hasMore]).toEqual([5, 50, true]);
  });
});

test('the references to a block include links and embeds in both formats', async () => {
  const {graph} = await openTestGraph({
    files: {
      'pages/a.md': `- target\n  id:: ${UUID.toUpperCase()}\n- {{embed ((${UUID}))}}\n`,
      'pages/b.org': `* [[id:${UUID}][label]]\n* other\n`,
    },
  });
  const result = await graph.references.listForBlock(UUID.toUpperCase(), {limit: 20});
  expect(listRootLines(result)).toEqual([`- {{embed ((${UUID}))}}`, `* [[id:${UUID}][label]]`]);
});

describe('filters', () => {
  const files = {
    'pages/Trips.md': '- [[Food]]\n\t- pizza [[Rome]]\n\t- DONE gelato [[Rome]]\n',
    'pages/Work.md': '- fair [[Rome]]\n',
  };

  test.each([
    [
      'require a reference of an ancestor',
      {food: true},
      ['- pizza [[Rome]]', '- DONE gelato [[Rome]]'],
    ],
    ['exclude the containing page', {trips: false}, ['- fair [[Rome]]']],
    ['combine', {food: true, done: false}, ['- pizza [[Rome]]']],
  ])('%s', async (_, isIncludedByTitle, expected) => {
    const filters = Object.entries(isIncludedByTitle).map(([title, isIncluded]) => ({
      title,
      isIncluded,
    }));
    expect(listRootLines(await listLinked(files, {filters}))).toEqual(expected);
  });

  test('are offered for each inherited reference, most frequent first', async () => {
    const {graph} = await openTestGraph({files});
    const options = await graph.references.listFilterOptions('rome');
    expect(options.map(({title, count}) => `${title} ${count}`)).toEqual([
      'Food 2',
      'Trips 2',
      'DONE 1',
      'Work 1',
    ]);
  });
});

describe('unlinked references', () => {
  test('are the whole-word mentions of the title or an alias in blocks without a link', async () => {
    const {graph} = await openTestGraph({
      files: {
        'pages/Rome.md': 'alias:: Roma\n\n- Rome itself\n',
        'pages/a.md': '- in rome\n- Romeo\n- `Rome`\n- Rome [[Rome]]\n- viva Roma!\n',
      },
    });
    const result = await graph.references.listUnlinked(ROME, {limit: 20});
    expect(listRootLines(result)).toEqual(['- in rome', '- viva Roma!']);
  });

  test('take wildcard characters in a title literally', async () => {
    const {graph} = await openTestGraph({files: {'pages/a.md': '- why? yes\n- whyx\n'}});
    const result = await graph.references.listUnlinked(
      {title: 'Why?', pageKey: 'why?'},
      {limit: 20},
    );
    expect(listRootLines(result)).toEqual(['- why? yes']);
  });

  test.each([
    ['pages/a.md', '- a\r\n    - in rome \r\n- b', '- a\r\n    - in [[rome]] \r\n- b'],
    ['pages/a.org', '* a\nin Rome\n\n* b\n', '* a\nin [[Rome]]\n\n* b\n'],
  ])('linking one in %s adds only the brackets', async (path, text, expected) => {
    const {graph, readFile} = await openTestGraph({files: {[path]: text}});
    const {entries, titles} = await graph.references.listUnlinked(ROME, {limit: 20});
    await graph.references.linkMention(entries[0].blocks[0], titles);
    expect(readFile(path)).toBe(expected);
  });

  test('linking a block that changed outside the app writes nothing', async () => {
    const {graph, readFile, writeFile} = await openTestGraph({
      files: {'pages/a.md': '- in Rome\n'},
    });
    const {entries, titles} = await graph.references.listUnlinked(ROME, {limit: 20});
    writeFile('pages/a.md', '- left Rome\n');
    await graph.references.linkMention(entries[0].blocks[0], titles);
    expect(readFile('pages/a.md')).toBe('- left Rome\n');
  });
});

describe('embeds', () => {
  const files = {'pages/Rome.md': `alias:: Roma\n\n- a\n  id:: ${UUID}\n\t- b\n- c\n`};

  async function loadEmbed(kind, target, rowLimit) {
    const {graph} = await openTestGraph({files});
    return graph.references.loadEmbed({kind, target}, rowLimit);
  }

  test('a block embed is its subtree', async () => {
    const {blocks} = await loadEmbed('block', UUID, 10);
    expect(blocks.map(getFirstLine)).toEqual(['- a', '- b']);
  });

  test('a page embed follows an alias and stops at the row limit', async () => {
    const {blocks, omittedCount} = await loadEmbed('page', 'roma', 3);
    expect([blocks.length, omittedCount]).toEqual([3, 1]);
  });

  test('a page without a file has no excerpt', async () => {
    expect(await loadEmbed('page', 'Paris', 3)).toBeNull();
  });
});
