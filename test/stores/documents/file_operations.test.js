import {printDocument} from '../../../src/format/document';
import {openTestPage, PAGE_PATH, readHistoryTexts} from '../../support/open_test_page';
import {setCurrentTime} from '../../support/set_current_time';

const COPY_PATH = 'pages/Kiln.sync-conflict-20250312-101500-ABCDEFG.md';
const ID_LINE = '  id:: 65f0c0de-0000-4000-8000-000000000001\n';

describe('operations on whole files', () => {
  test('createFile refuses an existing file', async () => {
    const {documents} = await openTestPage('- a\n');
    await expect(documents.createFile(PAGE_PATH, '- b\n')).rejects.toMatchObject({
      code: 'alreadyExists',
    });
  });

  test('deleteFile keeps the unsaved text in Recently deleted', async () => {
    const {graph, documents, addBlock} = await openTestPage('- a\n');
    addBlock('b');
    await documents.deleteFile(PAGE_PATH);
    expect(await graph.history.listDeletedPages()).toMatchObject([{text: '- a\n- b\n'}]);
  });

  test('deleteFile keeps the file when history cannot store it', async () => {
    const {services, documents, readPage} = await openTestPage('- a\n');
    services.privateFiles.failCalls('writeAtomic');
    await expect(documents.deleteFile(PAGE_PATH)).rejects.toThrow();
    expect(readPage()).toBe('- a\n');
  });

  test('undoing a deletion restores the file and empties Recently deleted', async () => {
    const {graph, documents, readPage} = await openTestPage('- a\r\n');
    const {undo} = await documents.deleteFile(PAGE_PATH);
    await undo();
    expect([readPage(), await graph.history.listDeletedPages()]).toEqual(['- a\r\n', []]);
  });

  test('undoing a deletion does not overwrite a new file', async () => {
    const {documents, writePage} = await openTestPage('- a\n');
    const {undo} = await documents.deleteFile(PAGE_PATH);
    writePage('- new\n');
    await expect(undo()).rejects.toMatchObject({code: 'changedOutside'});
  });

  test('rewriteFile updates the open page', async () => {
    const {documents, page} = await openTestPage('- a\n');
    await documents.rewriteFile(PAGE_PATH, text => text.replace('a', 'b'));
    expect(printDocument(page.document)).toBe('- b\n');
  });

  test('rewriteFile refuses a page whose edits cannot be saved', async () => {
    const {documents, addBlock, writePage} = await openTestPage('- a\n');
    addBlock('mine');
    writePage('- theirs\n');
    await expect(documents.rewriteFile(PAGE_PATH, () => '')).rejects.toMatchObject({
      code: 'unsavedEdits',
    });
  });

  test('renameFile carries the history along', async () => {
    const {graph, documents, addBlock} = await openTestPage('- a\n');
    addBlock('b');
    await documents.renameFile(PAGE_PATH, 'pages/Oven.md');
    expect(await readHistoryTexts(graph, 'pages/Oven.md')).toContain('- a\n');
  });

  test('restoreFile stores the text that it replaces', async () => {
    const {graph, documents} = await openTestPage('- now\n');
    await documents.restoreFile(PAGE_PATH, '- earlier\n');
    expect(await readHistoryTexts(graph)).toEqual(['- now\n']);
  });
});

describe('a sync conflict copy', () => {
  const openWithCopy = () =>
    openTestPage(`- page\n${ID_LINE}`, {[COPY_PATH]: `- copy [[Glaze]]\n${ID_LINE}`});

  test('is listed as a problem and not indexed', async () => {
    const {index} = (await openWithCopy()).graph;
    expect(index.problems).toMatchObject([
      {path: COPY_PATH, code: 'conflictCopy', originalPath: PAGE_PATH},
    ]);
    expect(await index.listReferencingPaths(['glaze'])).toEqual([]);
  });

  test('merges into the page without a second id, and stays', async () => {
    const {documents, readPage, readFile} = await openWithCopy();
    await documents.mergeConflictCopy(COPY_PATH, PAGE_PATH);
    expect(readPage()).toBe(`- page\n${ID_LINE}- copy [[Glaze]]\n`);
    expect(readFile(COPY_PATH)).not.toBeNull();
  });
});

describe('page history', () => {
  test('keeps the text before a run of edits and the latest text of the run', async () => {
    const {graph, page, addBlock} = await openTestPage('- a\n');
    addBlock('b');
    await page.flush();
    addBlock('c');
    await page.flush();
    expect(await readHistoryTexts(graph)).toEqual(['- a\n- b\n- c\n', '- a\n']);
  });

  test('starts a new version after five minutes of editing', async () => {
    const {graph, page, addBlock} = await openTestPage('- a\n');
    setCurrentTime('2025-03-12T10:00');
    addBlock('b');
    await page.flush();
    jest.setSystemTime(new Date('2025-03-12T10:06'));
    addBlock('c');
    await page.flush();
    expect(await readHistoryTexts(graph)).toEqual(['- a\n- b\n- c\n', '- a\n- b\n', '- a\n']);
  });

  test('writes nothing into the graph', async () => {
    const {page, addBlock, listWrittenPaths} = await openTestPage('- a\n');
    addBlock('b');
    await page.flush();
    expect(listWrittenPaths()).toEqual([`Notes/${PAGE_PATH}`]);
  });
});
