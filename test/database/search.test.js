import times from 'lodash/times';
import {createPageFiles, searchSources} from '../support/index_helpers';
import {openTestGraph} from '../support/open_test_graph';

const UUID = '6500cafe-0000-4000-8000-000000000001';

async function search(files, text) {
  const {graph} = await openTestGraph({files});
  return graph.index.search(text);
}

async function searchTitles(files, text) {
  return (await search(files, text)).pages.map(page => page.title);
}

describe('pages', () => {
  test.each([
    ['Café plan', 'cafe'],
    ['Глина', 'глина'],
    ['Östra', 'ostra'],
    ['Rust的学习笔记', 'rust 笔记'],
    ['Rust的学习笔记', '笔'],
    ["Ana's", 'ana’s'],
  ])('finds %s by %s', async (title, text) => {
    expect(await searchTitles({[`pages/${title}.md`]: '- a\n'}, text)).toEqual([title]);
  });

  test('ranks the exact title, then prefixes, then other matches', async () => {
    const files = {'A kiln.md': '- a', 'Kiln shelves.md': '- a', 'Kiln.md': '- a'};
    expect(await searchTitles(files, 'kiln')).toEqual(['Kiln', 'Kiln shelves', 'A kiln']);
  });

  test('finds a page by its alias', async () => {
    expect((await search({'Kiln.md': 'alias:: Oven\n'}, 'oven')).pages).toMatchObject([
      {title: 'Kiln', path: 'Kiln.md', alias: 'Oven'},
    ]);
  });

  test('lists a page once when its title and its alias match', async () => {
    expect(await searchTitles({'Kiln.md': 'alias:: Kilns\n'}, 'kiln')).toEqual(['Kiln']);
  });

  test('finds a tag that has no file', async () => {
    expect((await search({'a.md': '- #Glaze\n'}, 'glaze')).pages).toMatchObject([
      {title: 'Glaze', path: null},
    ]);
  });
});

describe('blocks', () => {
  test.each([
    ['every term, in any order', '- red clay\n- red\n', 'clay red', ['- red clay\n']],
    ['a quoted phrase', '- red clay\n- clay red\n', '“red clay”', ['- red clay\n']],
    ['a literal percent sign', '- 50%\n- 500\n', '0%', ['- 50%\n']],
    ['a literal underscore', '- a_b\n- axb\n', 'a_b', ['- a_b\n']],
    ['SQL as text', "- ' OR 1 --\n- b\n", "' or 1 --", ["- ' OR 1 --\n"]],
    ['a visible property', '- a\n  glaze:: ash\n', 'ash', ['- a\n  glaze:: ash\n']],
    ['no hidden property', `- a\n  collapsed:: true\n  id:: ${UUID}\n`, 'true', []],
    ['no digits of a block reference', `- ((${UUID}))\n`, 'cafe', []],
    ['the exact text first', '- old kiln\n- kiln\n', 'kiln', ['- kiln\n', '- old kiln\n']],
  ])('matches %s', async (description, pageText, text, expected) => {
    const {graph} = await openTestGraph({files: {'a.md': pageText}});
    expect(await searchSources(graph, text)).toEqual(expected);
  });

  test('does not match the property drawer of an Org block', async () => {
    const files = {'a.org': '* a\n:PROPERTIES:\n:collapsed: true\n:END:\n'};
    expect((await search(files, 'properties')).blocks).toEqual([]);
  });

  test('gives each block its ancestors', async () => {
    const {blocks} = await search({'a.org': '* one\n** two\n*** clay\n'}, 'clay');
    expect(blocks[0].ancestors.map(block => block.source)).toEqual(['* one\n', '** two\n']);
  });
});

describe('the cap', () => {
  test.each([
    [200, false],
    [201, true],
  ])('with %i matches, isCapped is %s', async (count, isCapped) => {
    const result = await search({'a.md': times(count, () => '- clay\n').join('')}, 'clay');
    expect([result.blocks.length, result.isCapped]).toEqual([200, isCapped]);
  });

  test('an exact match comes first although it is beyond the most recent 200', async () => {
    const {graph, writeFile} = await openTestGraph({files: {'old.md': '- Clay\n'}});
    writeFile('new.md', '- red clay\n'.repeat(250));
    await graph.index.synchronize();
    expect((await searchSources(graph, 'clay'))[0]).toBe('- Clay\n');
  });

  test('leaves room for blocks when many titles match', async () => {
    const {pages, blocks} = await search(
      {...createPageFiles(210), 'a.md': '- p\n'.repeat(210)},
      'p',
    );
    expect([pages.length, blocks.length]).toEqual([50, 150]);
  });
});
