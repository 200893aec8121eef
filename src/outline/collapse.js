import {setBlockProperty} from '../format/block_edits';
import {getBlockFields} from '../format/block_fields';
import {findParentIndex, getAncestorIndexes} from './tree';

/** Returns `block` with or without its `collapsed` property; the same block when unchanged. */
export function setCollapsed(block, isCollapsed, document) {
  if (getBlockFields(block).isCollapsed === isCollapsed) {
    return block;
  }
  return setBlockProperty(block, 'collapsed', isCollapsed ? 'true' : null, document);
}

/** Expands the parent of the block at `index`. Mutates `blocks`, the caller's working copy. */
export function expandParent(blocks, index, document) {
  const parentIndex = findParentIndex(blocks, index);
  if (parentIndex !== -1) {
    blocks[parentIndex] = setCollapsed(blocks[parentIndex], false, document);
  }
}

/** Returns the index of the row displayed above the block at `index`, or -1. */
export function findPreviousVisibleIndex(blocks, index) {
  if (index === 0) {
    return -1;
  }
  const collapsedIndex = getAncestorIndexes(blocks, index - 1).find(
    ancestorIndex =>
      blocks[ancestorIndex].depth >= blocks[index].depth &&
      getBlockFields(blocks[ancestorIndex]).isCollapsed,
  );
  return collapsedIndex ?? index - 1;
}
