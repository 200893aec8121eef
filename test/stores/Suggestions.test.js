import {openTestEditor} from '../support/open_test_editor';

const ID = '6f1c2a3e-0b4d-4e5f-8a9b-1c2d3e4f5a6b';

/** Types `text` after the block `a` of `pages/Draft.md`, in a graph that also has `files`. */
async function typeInGraph(text, files = {}, draftText = '- a\n') {
  const testEditor = await openTestEditor({'pages/Draft.md': draftText, ...files});
  testEditor.editBlock('a');
  testEditor.typeText(text);
  return {...testEditor, suggestions: testEditor.graph.suggestions};
}

test('tapping into a block that ends with a tag suggests nothing', async () => {
  const {graph, editBlock} = await openTestEditor({'pages/Draft.md': '- a #clay\n'});
  editBlock('a #clay');
  expect(graph.suggestions.completion).toBeNull();
});

test('an unknown name is offered as a new page after the matches', async () => {
  const {suggestions} = await typeInGraph(' [[ki', {'pages/Kiln.md': '- x\n'});
  expect(await suggestions.listPages('ki')).toMatchObject([
    {title: 'Kiln'},
    {title: 'ki', isNew: true},
  ]);
});

test('a saved unfinished reference is not offered as an existing page', async () => {
  const {suggestions, readSavedFile} = await typeInGraph(' [[ki');
  await readSavedFile();
  expect(await suggestions.listPages('ki')).toMatchObject([{title: 'ki', isNew: true}]);
});

test('choosing a page replaces the paired brackets', async () => {
  const {suggestions, editor} = await typeInGraph(' [[ki');
  suggestions.choosePage('Kiln');
  expect(editor.text).toBe('a [[Kiln]]');
});

test.each([
  ['clay', 'a #clay '],
  ['fired clay', 'a #[[fired clay]] '],
])('choosing the tag "%s" writes "%s"', async (title, expected) => {
  const {suggestions, editor} = await typeInGraph(' #cl');
  suggestions.choosePage(title);
  expect(editor.text).toBe(expected);
});

test('the edited block is not offered as a reference', async () => {
  const {suggestions, readSavedFile} = await typeInGraph(' ((glaze');
  await readSavedFile();
  expect(await suggestions.listBlocks('glaze')).toEqual([]);
});

test('choosing a block that has an id does not write its page', async () => {
  const {suggestions, editor, graphFiles} = await typeInGraph(' ((glaze', {
    'pages/Kiln.md': `- glaze\n  id:: ${ID}\n`,
  });
  await suggestions.chooseBlock((await suggestions.listBlocks('glaze'))[0]);
  expect(editor.text).toBe(`a ((${ID}))`);
  expect(graphFiles.listCalledPaths('writeAtomic')).not.toContain('Notes/pages/Kiln.md');
});

test('choosing a block of the edited page adds its id and the reference', async () => {
  const {suggestions, readSavedFile} = await typeInGraph(' ((glaze', {}, '- a\n- glaze\n');
  await suggestions.chooseBlock((await suggestions.listBlocks('glaze'))[0]);
  expect(await readSavedFile()).toMatch(/^- a \(\((.{36})\)\)\n- glaze\n {2}id:: \1\n$/);
});

test('Undo after choosing a block of the edited page removes the reference with the id', async () => {
  const {suggestions, editor, readSavedFile} = await typeInGraph(' ((glaze', {}, '- a\n- glaze\n');
  await suggestions.chooseBlock((await suggestions.listBlocks('glaze'))[0]);
  await editor.undo();
  expect(await readSavedFile()).toBe('- a ((glaze))\n- glaze\n');
});

test('Enter before any suggestion is shown keeps the typed name and the block', async () => {
  const {typeText, readSavedFile} = await typeInGraph(' [[ki');
  typeText('\n b');
  expect(await readSavedFile()).toBe('- a [[ki]] b\n');
});

test('text typed while the id is being saved follows the reference', async () => {
  const {suggestions, editor, typeText} = await typeInGraph(' ((glaze', {
    'pages/Kiln.md': '- glaze\n',
  });
  const choice = suggestions.chooseBlock((await suggestions.listBlocks('glaze'))[0]);
  typeText(' b');
  await choice;
  expect(editor.text).toMatch(/^a \(\(.{36}\)\) b$/);
});

test('choosing a block that changed outside the app writes no reference', async () => {
  const {suggestions, editor, app, writeFile} = await typeInGraph(' ((glaze', {
    'pages/Kiln.md': '- glaze\n',
  });
  const [block] = await suggestions.listBlocks('glaze');
  writeFile('pages/Kiln.md', '- something else\n');
  await suggestions.chooseBlock(block);
  expect(editor.text).toBe('a ((glaze))');
  expect(app.notices.current.message).toBe('That block has changed. Search for it again.');
});

test('a hidden property is not offered as a new key', async () => {
  const {suggestions} = await typeInGraph('');
  expect(await suggestions.listPropertyKeys('id')).toEqual([]);
});
