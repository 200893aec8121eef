import {copyBlock} from './copy_block';
import {withBlocks} from './edit_document';
import {insertSubtrees} from './insert_subtrees';
import {getSelectedRanges, getSelectedSubtrees} from './selection';

/** Inserts copies of the selected subtrees, without their ids, below them and selects the copies. */
export function duplicateBlocks(document, selection, {zoomBlockKey} = {}) {
  const lastRange = getSelectedRanges(document, selection).pop();
  if (!lastRange || selection.blockKeys.includes(zoomBlockKey)) {
    return null;
  }
  const copies = getSelectedSubtrees(document, selection).map(block => copyBlock(block, document));
  const point = {index: lastRange.end, depth: lastRange.depth};
  const blockKeys = copies.filter(block => block.depth === 0).map(block => block.key);
  return {
    document: withBlocks(document, insertSubtrees(document.blocks, copies, point, document)),
    selection: {...selection, blockKeys},
  };
}
