import {withBlocks} from './edit_document';
import {findInsertionPoint, insertSubtrees, removeRanges} from './insert_subtrees';
import {getSelectedRanges, getSelectedSubtrees} from './selection';

/**
 * Moves the selected subtrees to follow the block with `afterKey` (null: the start of the page) at
 * `depth`. Does not apply when that block is itself being moved, or when nothing would change.
 */
export function moveBlocks(document, selection, {afterKey, depth}) {
  const ranges = getSelectedRanges(document, selection);
  const remainingBlocks = removeRanges(document.blocks, ranges);
  const point = findInsertionPoint(remainingBlocks, {afterKey, depth});
  if (ranges.length === 0 || point === null) {
    return null;
  }
  if (ranges.length === 1 && point.index === ranges[0].start && point.depth === ranges[0].depth) {
    return null;
  }
  const subtrees = getSelectedSubtrees(document, selection);
  const blocks = insertSubtrees(remainingBlocks, subtrees, point, document);
  return {document: withBlocks(document, blocks), selection};
}
