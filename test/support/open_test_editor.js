import {getEditableText} from '../../src/format/block_edits';
import {openTestGraph} from './open_test_graph';

/** Opens `files` in the real stores, with helpers that address blocks by their text. */
export async function openTestEditor(files) {
  const testGraph = await openTestGraph({files});
  const {editor, documents} = testGraph.graph;

  async function openPage(path) {
    const openDocument = documents.acquire(path);
    await openDocument.whenLoaded();
    return openDocument;
  }

  const pages = await Promise.all(Object.keys(files).map(openPage));
  const [page] = pages;
  editor.setDisplayedOutline(pages);
  const findKey = text => page.document.blocks.find(block => getEditableText(block) === text).key;

  return {
    ...testGraph,
    editor,
    page,
    pages,
    findKey,
    editBlock: (text, offset) => editor.startEditing(page, findKey(text), offset),

    /** Types `text` at the caret, one character at a time. */
    typeText(text) {
      for (const character of text) {
        const {start, end} = editor.selection;
        editor.applyTypedChange({start, end, text: character});
      }
    },

    async readSavedFile(path = page.path) {
      await documents.flushAll();
      return testGraph.readFile(path);
    },
  };
}
