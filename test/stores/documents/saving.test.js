import {printDocument} from '../../../src/format/document';
import {appendBlock} from '../../../src/outline/append_block';
import {createLocator} from '../../../src/outline/locator';
import {setBlockText} from '../../../src/outline/set_block_text';
import {
  loadDocument,
  openTestPage,
  PAGE_PATH,
  restartApp,
  stopTimers,
} from '../../support/open_test_page';

afterEach(() => jest.useRealTimers());

describe('timing', () => {
  test('saves 500 ms after the last keystroke', async () => {
    const {typeInBlock, readPage} = await openTestPage('- a\n');
    stopTimers();
    typeInBlock(0, 'ab');
    await jest.advanceTimersByTimeAsync(499);
    expect(readPage()).toBe('- a\n');
    await jest.advanceTimersByTimeAsync(1);
    expect(readPage()).toBe('- ab\n');
  });

  test('is at most 2 s behind continuous typing', async () => {
    const {typeInBlock, readPage} = await openTestPage('- a\n');
    stopTimers();
    for (let count = 1; count <= 20; count++) {
      typeInBlock(0, `count ${count}`);
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(readPage()).toBe('- count 20\n');
  });

  test('saves the block being typed on backgrounding, while timers are stopped', async () => {
    const {app, typeInBlock, readPage} = await openTestPage('- a\n');
    stopTimers();
    typeInBlock(0, 'glaze #clay');
    await app.suspend();
    expect(readPage()).toBe('- glaze #clay\n');
  });

  test('saves text typed during a write with the next write', async () => {
    const {page, graphFiles, typeInBlock, readPage} = await openTestPage('- a\n');
    typeInBlock(0, 'ab');
    const stopIntercepting = graphFiles.intercept(() => typeInBlock(0, 'abc'));
    await page.flush();
    stopIntercepting();
    await page.flush();
    expect(readPage()).toBe('- abc\n');
  });
});

describe('content', () => {
  test('a draft does not change the document on screen', async () => {
    const {page, typeInBlock} = await openTestPage('- a\n');
    const {document} = page;
    typeInBlock(0, 'ab');
    await page.flush();
    expect(page.document).toBe(document);
  });

  test('a draft that restores the text writes nothing', async () => {
    const {page, typeInBlock, listWrittenPaths} = await openTestPage('- a\n');
    typeInBlock(0, 'ab');
    typeInBlock(0, 'a');
    await page.flush();
    expect(listWrittenPaths()).toEqual([]);
  });

  test('a draft survives an edit to another block', async () => {
    const {page, typeInBlock, addBlock, readPage} = await openTestPage('- a\n');
    typeInBlock(0, 'ab');
    addBlock('c');
    await page.flush();
    expect(readPage()).toBe('- ab\n- c\n');
  });

  test('half of a surrogate pair is saved as a replacement character', async () => {
    const {page, typeInBlock, readPage} = await openTestPage('- a\n');
    typeInBlock(0, '🙂\uD83D');
    await page.flush();
    expect(readPage()).toBe('- 🙂\uFFFD\n');
  });

  test('a shorter text leaves no stale bytes', async () => {
    const {documents, readFile} = await openTestPage(null, {'pages/a.org': '* a\n* long tail\n'});
    await documents.rewriteFile('pages/a.org', () => '* a\n');
    expect(readFile('pages/a.org')).toBe('* a\n');
  });

  test('the index has the text after the write', async () => {
    const {graph, page, typeInBlock} = await openTestPage('- a\n');
    typeInBlock(0, '[[Glaze]]');
    await page.flush();
    expect(await graph.index.listReferencingPaths(['glaze'])).toEqual([PAGE_PATH]);
  });

  test('editBlock finds a block that an outside change shifted', async () => {
    const {documents, page, writePage, readPage} = await openTestPage('- a\n');
    const locator = createLocator(PAGE_PATH, page.document, page.document.blocks[0].key);
    writePage('- new\n- a\n');
    await documents.editBlock(locator, setBlockText, {text: 'b'});
    expect(readPage()).toBe('- new\n- b\n');
  });

  test('editBlock refuses a block that changed', async () => {
    const {documents} = await openTestPage('- a\n');
    const locator = {path: PAGE_PATH, position: 0, source: '- old\n'};
    expect(await documents.editBlock(locator, setBlockText, {text: 'b'})).toBeNull();
  });
});

describe('a page without a file', () => {
  const showTemplate = page =>
    page.showProvisionalEdit(appendBlock(page.document, null, {text: 'Plan'}).document);

  test('gets its directory and its initial text with the first edit', async () => {
    const {documents, readFile} = await openTestPage(null);
    await documents.withDocument(
      'pages/b.md',
      openDocument => {
        const {document} = appendBlock(openDocument.document, null, {text: 'a'});
        documents.applyEdit([{openDocument, document}]);
      },
      {initialText: 'title:: B?\n\n'},
    );
    expect(readFile('pages/b.md')).toMatch(/^title:: B\?\n\n- a\n?$/);
  });

  test('a provisional edit is not written', async () => {
    const {page, listWrittenPaths} = await openTestPage(null);
    showTemplate(page);
    await page.flush();
    expect(listWrittenPaths()).toEqual([]);
  });

  test('a provisional edit is written with the first real edit', async () => {
    const {page, addBlock, readPage} = await openTestPage(null);
    showTemplate(page);
    addBlock('a');
    await page.flush();
    expect(readPage()).toMatch(/^- Plan\n- a\n?$/);
  });

  test('a file that arrives replaces a provisional edit without a conflict', async () => {
    const {app, page, writePage} = await openTestPage(null);
    showTemplate(page);
    writePage('- buy twine');
    await app.resume();
    expect(printDocument(page.document)).toBe('- buy twine');
  });
});

describe('a failed write', () => {
  test('reports its cause', async () => {
    const {page, addBlock, failWrites} = await openTestPage('- a\n');
    failWrites();
    addBlock('b');
    await page.flush();
    expect(page.saveError.code).toBe('noSpace');
  });

  test('is retried', async () => {
    const {page, addBlock, failWrites, readPage} = await openTestPage('- a\n');
    stopTimers();
    const allowWrites = failWrites();
    addBlock('b');
    await page.flush();
    allowWrites();
    await jest.advanceTimersByTimeAsync(3000);
    expect([readPage(), page.saveError]).toEqual(['- a\n- b\n', null]);
  });

  test('keeps the edit after the page is closed', async () => {
    const {graph, documents, page, addBlock, failWrites} = await openTestPage('- a\n');
    failWrites();
    addBlock('b');
    documents.release(page);
    await documents.flushAll();
    expect((await loadDocument(graph, PAGE_PATH)).getPendingText()).toBe('- a\n- b\n');
  });

  test('is completed after a restart', async () => {
    const testPage = await openTestPage('- a\n');
    const allowWrites = testPage.failWrites();
    testPage.addBlock('b');
    await restartApp(testPage, allowWrites);
    expect(testPage.readPage()).toBe('- a\n- b\n');
  });

  test('does not recreate a graph that was deleted', async () => {
    const {page, graphFiles, addBlock} = await openTestPage(null);
    graphFiles.remove('Notes');
    addBlock('a');
    await page.flush();
    expect([page.saveError.code, await graphFiles.stat('Notes')]).toEqual(['graphNotFound', null]);
  });

  test('of a page that is not open is reported in a notice', async () => {
    const {app, documents, failWrites} = await openTestPage(null, {'pages/b.md': '- b\n'});
    failWrites('pages/b.md');
    const locator = {path: 'pages/b.md', position: 0, source: '- b\n'};
    await documents.editBlock(locator, setBlockText, {text: 'c'});
    expect(app.notices.current.message).toContain('could not be saved');
  });

  test('of history does not block the save', async () => {
    const {services, page, addBlock, readPage} = await openTestPage('- a\n');
    services.privateFiles.failCalls('writeAtomic');
    addBlock('b');
    await page.flush();
    expect(readPage()).toBe('- a\n- b\n');
  });

  test('results from an edit that would exceed the size limit', async () => {
    const {page, typeInBlock} = await openTestPage('- a\n');
    typeInBlock(0, '陶'.repeat(4 * 1024 * 1024));
    await page.flush();
    expect(page.saveError.code).toBe('tooLarge');
  });
});
