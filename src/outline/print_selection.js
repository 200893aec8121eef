import {createBlock, getEditableText} from '../format/block_edits';
import {getSelectedSubtrees} from './selection';
import {findBlock} from './tree';

/**
 * Returns the selected blocks as text for the clipboard, without hidden properties: the text alone
 * for one block without children, and otherwise an outline in the document's format.
 */
export function printSelection(document, selection) {
  const blocks = getSelectedSubtrees(document, selection);
  if (blocks.length <= 1) {
    return getEditableText(blocks[0] ?? findBlock(document, selection.blockKeys[0]));
  }
  const clipboardDocument = {...document, lineEnding: '\n'};
  const sources = blocks.map(
    block =>
      createBlock({content: getEditableText(block), depth: block.depth}, clipboardDocument).source,
  );
  return sources.join('').trimEnd();
}
