import {formatAssetLink} from '../../format/asset_links';
import {insertText} from '../../outline/insert_text';
import {useGraph} from '../app_context';
import {useShowSheet} from '../hooks/use_show_sheet';

/** Returns a function that lets the user pick a file and links it at the editor's caret. */
export function useInsertMedia() {
  const {editor} = useGraph();
  const showSheet = useShowSheet();
  return async function insertMedia() {
    const asset = await showSheet('media');
    if (asset && editor.openDocument) {
      editor.runCommand(insertText, {
        text: formatAssetLink(asset, editor.openDocument.document.format),
      });
    }
  };
}
