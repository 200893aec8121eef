import {selectBlockEnd} from './block_text';
import {setCollapsed} from './collapse';
import {withBlocks} from './edit_document';
import {findCaretIndex} from './selection';
import {findBlockIndex, findPrecedingIndex, getSubtreeEnd, getTopDepth, hasChildren} from './tree';

function selectVisibleAncestor(document, selection, topDepth) {
  const index = findCaretIndex(document, selection);
  if (index === -1 || document.blocks[index].depth <= topDepth) {
    return selection;
  }
  const ancestor = document.blocks[findPrecedingIndex(document.blocks, index, topDepth)];
  return selectBlockEnd(ancestor);
}

/**
 * Collapses or expands every parent on the page, or below the zoomed block. `selection` may be
 * null; a selection that becomes hidden moves to its visible ancestor.
 */
export function setAllCollapsed(document, selection, {isCollapsed, zoomBlockKey}) {
  const zoomIndex = findBlockIndex(document, zoomBlockKey);
  const end = zoomIndex === -1 ? document.blocks.length : getSubtreeEnd(document.blocks, zoomIndex);
  const blocks = document.blocks.map((block, index) =>
    index > zoomIndex && index < end && hasChildren(document.blocks, index)
      ? setCollapsed(block, isCollapsed, document)
      : block,
  );
  if (blocks.every((block, index) => block === document.blocks[index])) {
    return null;
  }
  return {
    document: withBlocks(document, blocks),
    selection: isCollapsed
      ? selectVisibleAncestor(document, selection, getTopDepth(document, zoomBlockKey))
      : selection,
  };
}
