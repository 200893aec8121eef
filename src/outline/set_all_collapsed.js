import {getBlockFields} from '../format/block_fields';
import {selectBlockEnd} from './block_text';
import {setCollapsed} from './collapse';
import {findCaretIndex} from './selection';
import {findBlockIndex, findPrecedingIndex, getSubtreeEnd, getTopDepth, hasChildren} from './tree';

/** Returns a predicate on `(block, index)` for the parents that the command changes. */
function createChangeFilter(document, {isCollapsed, zoomBlockKey}) {
  const {blocks} = document;
  const zoomIndex = findBlockIndex(document, zoomBlockKey);
  const end = zoomIndex === -1 ? blocks.length : getSubtreeEnd(blocks, zoomIndex);
  return (block, index) =>
    index > zoomIndex &&
    index < end &&
    hasChildren(blocks, index) &&
    getBlockFields(block).isCollapsed !== isCollapsed;
}

function selectVisibleAncestor(document, selection, topDepth) {
  const {blocks} = document;
  const index = findCaretIndex(document, selection);
  return index === -1 || blocks[index].depth <= topDepth
    ? selection
    : selectBlockEnd(blocks[findPrecedingIndex(blocks, index, topDepth)]);
}

export function canSetAllCollapsed(document, selection, options) {
  return document.blocks.some(createChangeFilter(document, options));
}

/**
 * Collapses or expands every parent on the page, or below the zoomed block. `selection` may be
 * null; a selection that becomes hidden moves to its visible ancestor.
 */
export function setAllCollapsed(document, selection, {isCollapsed, zoomBlockKey}) {
  const isChanged = createChangeFilter(document, {isCollapsed, zoomBlockKey});
  if (!document.blocks.some(isChanged)) {
    return null;
  }
  // No block moves and no region changes, so the alignment of `withBlocks` is not needed.
  const blocks = document.blocks.map((block, index) =>
    isChanged(block, index) ? setCollapsed(block, isCollapsed, document) : block,
  );
  return {
    document: {...document, blocks},
    selection: isCollapsed
      ? selectVisibleAncestor(document, selection, getTopDepth(document, zoomBlockKey))
      : selection,
  };
}
