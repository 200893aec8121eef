import {moveBlocks} from './move_blocks';
import {getSelectedRanges} from './selection';
import {getTopDepth} from './tree';

function findDestination(document, selection, zoomBlockKey) {
  const range = getSelectedRanges(document, selection).pop();
  const nextBlock = range && document.blocks[range.end];
  if (!nextBlock || nextBlock.depth < getTopDepth(document, zoomBlockKey)) {
    return null;
  }
  const isSiblingOfBlockOrParent = nextBlock.depth >= range.depth - 1;
  return isSiblingOfBlockOrParent ? {afterKey: nextBlock.key, depth: range.depth} : null;
}

export function canMoveBlocksDown(document, selection, {zoomBlockKey} = {}) {
  return findDestination(document, selection, zoomBlockKey) !== null;
}

/**
 * Moves the selected subtrees below their next sibling. A last child becomes the first child of
 * its parent's next sibling.
 */
export function moveBlocksDown(document, selection, {zoomBlockKey} = {}) {
  const destination = findDestination(document, selection, zoomBlockKey);
  return destination && moveBlocks(document, selection, destination);
}
