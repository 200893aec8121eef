import {printDocument} from '../../../src/format/document';
import {appendBlock} from '../../../src/outline/append_block';
import {
  loadDocument,
  openTestPage,
  PAGE_PATH,
  readHistoryTexts,
  restartApp,
} from '../../support/open_test_page';

async function openConflictedPage() {
  const testPage = await openTestPage('- a\n');
  testPage.addBlock('mine');
  testPage.writePage('- a\n- theirs\n');
  await testPage.page.flush();
  return testPage;
}

async function openPageWithEqualMetadata() {
  const testPage = await openTestPage('- a\n');
  const {mtime} = testPage.page.baseFile;
  testPage.graphFiles.setText(`Notes/${PAGE_PATH}`, '- b\n', {mtime});
  return testPage;
}

describe('without unsaved edits', () => {
  test('resuming reloads the page and keeps its keys', async () => {
    const {app, page, writePage} = await openTestPage('- a\n- b\n');
    const [first, second] = page.document.blocks;
    writePage('- a\n- b edited\n');
    await app.resume();
    expect(page.document.blocks).toEqual([first, {...second, source: '- b edited\n'}]);
  });

  test('resuming reads no unchanged page that is not displayed', async () => {
    const {app, graphFiles} = await openTestPage('- a\n');
    await app.resume();
    expect(graphFiles.listCalledPaths('read')).not.toContain(`Notes/${PAGE_PATH}`);
  });

  test('resuming reloads a displayed page whose mtime and size are equal', async () => {
    const {app, graph, page} = await openPageWithEqualMetadata();
    graph.editor.setDisplayedOutline([page]);
    await app.resume();
    expect(printDocument(page.document)).toBe('- b\n');
  });

  test('Rescan reloads any open page whose mtime and size are equal', async () => {
    const {graph, page} = await openPageWithEqualMetadata();
    await graph.rescan();
    expect(printDocument(page.document)).toBe('- b\n');
  });

  test('opening the page again reloads it', async () => {
    const {documents, page, writePage} = await openTestPage('- a\n');
    writePage('- b\n');
    documents.acquire(PAGE_PATH);
    await documents.flushAll();
    expect(printDocument(page.document)).toBe('- b\n');
  });

  test('a block whose draft is saved shows the new text', async () => {
    const {app, page, typeInBlock, writePage} = await openTestPage('- a\n');
    typeInBlock(0, 'ab');
    await page.flush();
    writePage('- abc\n');
    await app.resume();
    expect([printDocument(page.document), page.draft]).toEqual(['- abc\n', null]);
  });

  test('a saved edit that a sync tool overwrites later is in history', async () => {
    const testPage = await openTestPage('- a\n');
    testPage.addBlock('mine');
    const graph = await restartApp(testPage, () => testPage.writePage('- stale\n'));
    expect(await readHistoryTexts(graph)).toContain('- a\n- mine\n');
  });

  test('a page deleted outside is listed as recently deleted', async () => {
    const {app, graph, removePage} = await openTestPage('- a\n');
    removePage();
    await app.resume();
    expect(await graph.history.listDeletedPages()).toMatchObject([
      {path: PAGE_PATH, text: '- a\n'},
    ]);
  });
});

describe('with unsaved edits', () => {
  test('nothing is written before the user chooses', async () => {
    const {documents, page, addBlock, listWrittenPaths} = await openConflictedPage();
    addBlock('more');
    await documents.flushAll();
    expect([documents.conflictedDocuments, listWrittenPaths()]).toEqual([[page], []]);
  });

  test('a change with the same mtime and size is a conflict', async () => {
    const {page, graphFiles, addBlock} = await openTestPage('- a\n');
    graphFiles.setText(`Notes/${PAGE_PATH}`, '- b\n', page.baseFile);
    addBlock('c');
    await page.flush();
    expect(page.conflict.text).toBe('- b\n');
  });

  test('the same edit on both sides is no conflict', async () => {
    const {page, addBlock, writePage} = await openTestPage('- a\n');
    addBlock('b');
    writePage('- a\n- b\n');
    await page.flush();
    expect([page.conflict, page.hasUnsavedEdits]).toEqual([null, false]);
  });

  test('the first write of a new page does not overwrite a file that arrived', async () => {
    const {page, addBlock, writePage, readPage} = await openTestPage(null);
    writePage('- a');
    addBlock('b');
    await page.flush();
    await page.keepBoth();
    expect(readPage().trimEnd()).toBe('- a\n- b');
  });

  describe.each([
    ['keepMine', '- a\n- mine\n'],
    ['keepTheirs', '- a\n- theirs\n'],
    ['keepBoth', '- a\n- theirs\n- mine\n'],
  ])('%s', (choice, expectedText) => {
    test('gives the file and the page the chosen text', async () => {
      const {page, readPage} = await openConflictedPage();
      await page[choice]();
      expect([readPage(), printDocument(page.document)]).toEqual([expectedText, expectedText]);
    });

    test('keeps both versions in history', async () => {
      const {graph, page} = await openConflictedPage();
      await page[choice]();
      expect(await readHistoryTexts(graph)).toEqual(
        expect.arrayContaining(['- a\n- mine\n', '- a\n- theirs\n']),
      );
    });

    test('leaves no conflict after a restart', async () => {
      const testPage = await openConflictedPage();
      await testPage.page[choice]();
      expect((await restartApp(testPage)).documents.conflictedDocuments).toEqual([]);
    });
  });

  test('a choice is refused when history cannot store the other version', async () => {
    const {services, page, readPage} = await openConflictedPage();
    services.privateFiles.failCalls('writeAtomic');
    await expect(page.keepMine()).rejects.toThrow();
    expect(readPage()).toBe('- a\n- theirs\n');
  });

  test('a second outside change before the choice is a new conflict', async () => {
    const {page, writePage} = await openConflictedPage();
    writePage('- third\n');
    await page.keepMine();
    expect(page.conflict.text).toBe('- third\n');
  });

  test('Keep both keeps a block that is added again after its removal reached the file', async () => {
    const testPage = await openTestPage('- a\n');
    testPage.failWrites();
    testPage.typeInBlock(0, 'b');
    const graph = await restartApp(testPage, () => testPage.writePage('- b\n- theirs\n'));
    const page = await loadDocument(graph, PAGE_PATH);
    const {document} = appendBlock(page.document, null, {text: 'a'});
    graph.documents.applyEdit([{openDocument: page, document}]);
    await page.keepBoth();
    expect(printDocument(page.document)).toMatch(/^- a$/m);
  });

  test('a conflict survives a restart', async () => {
    const testPage = await openConflictedPage();
    const {documents} = await restartApp(testPage);
    await documents.conflictedDocuments[0].keepBoth();
    expect(testPage.readPage()).toBe('- a\n- theirs\n- mine\n');
  });

  test('Keep mine recreates a page deleted outside', async () => {
    const {page, addBlock, removePage, readPage} = await openTestPage('- a\n');
    addBlock('b');
    removePage();
    await page.flush();
    expect(readPage()).toBeNull();
    await page.keepMine();
    expect(readPage()).toBe('- a\n- b\n');
  });
});

describe('a file with a problem', () => {
  const path = 'pages/Other.md';
  const deepText = Array.from({length: 201}, (_, depth) => `${'\t'.repeat(depth)}- a\n`).join('');

  test.each([
    ['unreadable', files => files.failCalls('read')],
    ['invalidEncoding', files => files.setInvalidEncoding(`Notes/${path}`)],
    ['tooLarge', files => files.setText(`Notes/${path}`, '- a', {size: 11 * 1024 * 1024})],
    ['tooDeep', files => files.setText(`Notes/${path}`, deepText)],
  ])('is unavailable, not empty, when %s', async (problem, causeProblem) => {
    const {graph, graphFiles} = await openTestPage(null, {[path]: '- a\n'});
    causeProblem(graphFiles);
    const page = await loadDocument(graph, path);
    expect([page.state, page.problem]).toEqual(['unavailable', problem]);
  });

  test('refuses an edit when only an iCloud placeholder exists', async () => {
    const {page, addBlock} = await openTestPage(null, {'pages/.Kiln.md.icloud': ''});
    expect(page.problem).toBe('notDownloaded');
    expect(() => addBlock('a')).toThrow('unavailable');
  });

  test('is not overwritten by edits made before the problem arose', async () => {
    const {page, graphFiles, addBlock, listWrittenPaths} = await openTestPage('- a\n');
    addBlock('b');
    graphFiles.setInvalidEncoding(`Notes/${PAGE_PATH}`);
    await page.flush();
    expect([page.saveError.code, listWrittenPaths()]).toEqual(['invalidEncoding', []]);
  });

  test('opens once it is readable', async () => {
    const {app, page, writePage} = await openTestPage(null, {'pages/.Kiln.md.icloud': ''});
    writePage('- a\n');
    await app.resume();
    expect([page.state, printDocument(page.document)]).toEqual(['ready', '- a\n']);
  });
});
