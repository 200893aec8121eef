import {moveBlocks} from './move_blocks';
import {getSelectedRanges} from './selection';
import {findParentIndex, findPreviousSiblingIndex, getTopDepth} from './tree';

function findDestination(document, selection, zoomBlockKey) {
  const {blocks} = document;
  const [range] = getSelectedRanges(document, selection);
  const topDepth = getTopDepth(document, zoomBlockKey);
  if (!range || range.depth < topDepth) {
    return null;
  }
  const {start, depth} = range;
  const getPositionBefore = index => ({afterKey: blocks[index - 1]?.key ?? null, depth});

  const siblingIndex = findPreviousSiblingIndex(blocks, start);
  if (siblingIndex !== -1) {
    return getPositionBefore(siblingIndex);
  }
  const parentIndex = findParentIndex(blocks, start);
  const hasEarlierParent = depth > topDepth && findPreviousSiblingIndex(blocks, parentIndex) !== -1;
  return hasEarlierParent ? getPositionBefore(parentIndex) : null;
}

export function canMoveBlocksUp(document, selection, {zoomBlockKey} = {}) {
  return findDestination(document, selection, zoomBlockKey) !== null;
}

/**
 * Moves the selected subtrees above their previous sibling. A first child becomes the last child
 * of its parent's previous sibling.
 */
export function moveBlocksUp(document, selection, {zoomBlockKey} = {}) {
  const destination = findDestination(document, selection, zoomBlockKey);
  return destination && moveBlocks(document, selection, destination);
}
