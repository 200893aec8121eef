import {deleteBlocks} from '../../../src/outline/delete_blocks';
import {selectBlock} from '../../../src/outline/selection';
import {setBlockText} from '../../../src/outline/set_block_text';
import {transferBlocks} from '../../../src/outline/transfer_blocks';
import {loadDocument, openTestPage, PAGE_PATH, restartApp} from '../../support/open_test_page';

const OTHER_PATH = 'pages/Other.org';

function moveFirstBlock(documents, source, destination) {
  const selection = selectBlock(source.document.blocks[0].key);
  const result = transferBlocks(source.document, selection, destination.document, {
    afterKey: null,
    depth: 0,
  });
  documents.applyEdit([
    {openDocument: destination, document: result.targetDocument},
    {openDocument: source, document: result.sourceDocument},
  ]);
}

async function openTwoPages(text = '- a\n- b\n', otherText = '* x\n') {
  const testPage = await openTestPage(text, {[OTHER_PATH]: otherText});
  const other = await loadDocument(testPage.graph, OTHER_PATH);
  return {...testPage, other, readBoth: () => [PAGE_PATH, OTHER_PATH].map(testPage.readFile)};
}

async function undoAndSave(documents) {
  await documents.undo();
  await documents.flushAll();
}

describe('undo', () => {
  test('reverts the typing in a block as one step', async () => {
    const {documents, page, typeInBlock, readPage} = await openTestPage('- a\n');
    typeInBlock(0, 'ab');
    await page.flush();
    typeInBlock(0, 'abc');
    await undoAndSave(documents);
    expect([readPage(), documents.canUndo]).toEqual(['- a\n', false]);
  });

  test('restores both files byte for byte after a deletion and a move', async () => {
    const originals = ['\uFEFF- a\r\n  - child\r\n\r\n- b\r\n- c', '* x\n\n\n* y'];
    const {documents, page, other, readBoth} = await openTwoPages(...originals);
    const {document} = deleteBlocks(page.document, selectBlock(page.document.blocks[0].key));
    documents.applyEdit([{openDocument: page, document}]);
    moveFirstBlock(documents, page, other);
    await documents.flushAll();
    await undoAndSave(documents);
    await undoAndSave(documents);
    expect(readBoth()).toEqual(originals);
  });

  test('removes a file that the edit created', async () => {
    const {documents, page, addBlock, readPage} = await openTestPage(null);
    addBlock('a');
    await page.flush();
    await undoAndSave(documents);
    expect(readPage()).toBeNull();
  });

  test('reaches a page that is no longer open', async () => {
    const {documents, readFile} = await openTestPage(null, {[OTHER_PATH]: '* x\n'});
    const locator = {path: OTHER_PATH, position: 0, source: '* x\n'};
    const {undo} = await documents.editBlock(locator, setBlockText, {text: 'y'});
    await undo();
    expect(readFile(OTHER_PATH)).toBe('* x\n');
  });

  test('never reverts an outside change', async () => {
    const {documents, page, addBlock, writePage, readPage} = await openTestPage('- a\n');
    addBlock('b');
    await page.flush();
    writePage('- a\n- b\n- outside\n');
    await undoAndSave(documents);
    expect([readPage(), documents.canUndo]).toEqual(['- a\n- b\n- outside\n', false]);
  });

  test('twice without waiting reverts two steps', async () => {
    const {documents, page, addBlock} = await openTestPage('- a\n');
    addBlock('b');
    addBlock('c');
    await Promise.all([documents.undo(), documents.undo()]);
    expect(page.getPendingText()).toBe('- a\n');
  });

  test('returns the block to put the caret in', async () => {
    const {documents, page, typeInBlock} = await openTestPage('- a\n');
    typeInBlock(0, 'ab');
    expect(await documents.undo()).toMatchObject({
      path: PAGE_PATH,
      selection: {blockKeys: [page.document.blocks[0].key]},
    });
  });
});

describe('redo', () => {
  test('repeats the undone edit', async () => {
    const {documents, page, addBlock} = await openTestPage('- a\n');
    addBlock('b');
    await documents.undo();
    await documents.redo();
    expect(page.getPendingText()).toBe('- a\n- b\n');
  });

  test('is unavailable after a new edit', async () => {
    const {documents, addBlock} = await openTestPage('- a\n');
    addBlock('b');
    await documents.undo();
    addBlock('c');
    expect(documents.canRedo).toBe(false);
  });
});

describe('a move across pages', () => {
  test('writes the destination first', async () => {
    const {documents, page, other, listWrittenPaths} = await openTwoPages();
    moveFirstBlock(documents, page, other);
    await documents.flushAll();
    expect(listWrittenPaths()).toEqual([`Notes/${OTHER_PATH}`, `Notes/${PAGE_PATH}`]);
  });

  test('leaves the source unwritten while the destination fails, across a restart', async () => {
    const testPages = await openTwoPages();
    testPages.failWrites(OTHER_PATH);
    moveFirstBlock(testPages.documents, testPages.page, testPages.other);
    await restartApp(testPages);
    expect(testPages.readBoth()).toEqual(['- a\n- b\n', '* x\n']);
  });

  test('writes the source once the destination succeeds', async () => {
    const {documents, page, other, failWrites, readBoth} = await openTwoPages();
    const allowWrites = failWrites(OTHER_PATH);
    moveFirstBlock(documents, page, other);
    await documents.flushAll();
    allowWrites();
    await documents.flushAll();
    expect(readBoth()).toEqual(['- b\n', '* a\n* x\n']);
  });

  test('in both directions is completed after a failed write and a restart', async () => {
    const testPages = await openTwoPages('- a\n', '* x\n');
    const {documents, page, other} = testPages;
    const allowWrites = testPages.failWrites(OTHER_PATH);
    moveFirstBlock(documents, other, page);
    moveFirstBlock(documents, page, other);
    moveFirstBlock(documents, page, other);
    await restartApp(testPages, allowWrites);
    expect(testPages.readBoth()).toEqual(['', '* a\n* x\n']);
  });

  test('in both directions before a save does not deadlock', async () => {
    const {documents, page, other} = await openTwoPages();
    moveFirstBlock(documents, page, other);
    moveFirstBlock(documents, other, page);
    await documents.flushAll();
    expect([page.hasUnsavedEdits, other.hasUnsavedEdits]).toEqual([false, false]);
  });
});

describe('Reload on the destination of a move', () => {
  async function moveIntoConflict() {
    const testPages = await openTwoPages();
    testPages.writeFile(OTHER_PATH, '* y\n');
    moveFirstBlock(testPages.documents, testPages.page, testPages.other);
    await testPages.documents.flushAll();
    return testPages;
  }

  test('returns the blocks to their page', async () => {
    const {documents, other, readBoth} = await moveIntoConflict();
    await other.keepTheirs();
    await documents.flushAll();
    expect(readBoth()).toEqual(['- a\n- b\n', '* y\n']);
  });

  test('keeps later edits of that page', async () => {
    const {documents, other, readBoth, typeInBlock} = await moveIntoConflict();
    typeInBlock(0, 'b edited');
    await other.keepTheirs();
    await documents.flushAll();
    expect(readBoth()).toEqual(['- a\n- b edited\n', '* y\n']);
  });

  test('returns the blocks after a restart', async () => {
    const testPages = await moveIntoConflict();
    const {documents} = await restartApp(testPages);
    await documents.conflictedDocuments[0].keepTheirs();
    await documents.flushAll();
    expect(testPages.readBoth()).toEqual(['- a\n- b\n', '* y\n']);
  });
});
