import {formatAssetLink} from '../../format/asset_links';
import {appendBlock} from '../../outline/append_block';
import {insertText} from '../../outline/insert_text';
import {useApp, useGraph} from '../app_context';
import {useShowSheet} from '../hooks/use_show_sheet';

/** Inserts `link` at the caret, with a space on each side where it would touch other text. */
function insertAtCaret(editor, link) {
  const getSeparator = offset => (/\S/.test(editor.text.charAt(offset)) ? ' ' : '');
  const {start, end} = editor.selection;
  editor.runCommand(insertText, {text: getSeparator(start - 1) + link + getSeparator(end)});
}

/** Adds `link` as the last block of the page `path`. Resolves with false when it is unreadable. */
function appendToPage(documents, path, link) {
  return documents.withDocument(path, openDocument => {
    if (openDocument.state !== 'ready') {
      return false;
    }
    const {document} = appendBlock(openDocument.document, null, {text: link});
    documents.applyEdit([{openDocument, document}]);
    return true;
  });
}

/** Returns a function that lets the user pick a file and links it at the editor's caret. */
export function useInsertMedia() {
  const {documents, editor} = useGraph();
  const {notices} = useApp();
  const showSheet = useShowSheet();
  return async function insertMedia() {
    const {path, document} = editor.openDocument;
    const asset = await showSheet('media');
    if (!asset) {
      return;
    }
    const link = formatAssetLink(asset, document.format);
    // Editing can end while the picker is open, as when a sync tool removes the block.
    if (editor.mode === 'text') {
      insertAtCaret(editor, link);
    } else if (await appendToPage(documents, path, link)) {
      notices.show({message: 'The file was added at the end of the page'});
    } else {
      notices.show({message: `The page could not be opened. The file is at ${asset.path}.`});
    }
  };
}
