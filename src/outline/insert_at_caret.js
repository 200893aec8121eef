import {getEditableText} from '../format/block_edits';
import {getBlockFields} from '../format/block_fields';
import {isEmptyBlock, selectBlockEnd} from './block_text';
import {withBlocks} from './edit_document';
import {insertSubtrees, removeRanges} from './insert_subtrees';
import {findCaretIndex} from './selection';
import {getAncestors, getSubtreeEnd, hasChildren} from './tree';

/** Returns the first visible block that waits for text, or else the last visible block. */
function chooseCaretBlock(subtrees) {
  const hasCollapsedBlock = subtrees.some(block => getBlockFields(block).isCollapsed);
  const isVisible = (_, index) =>
    !getAncestors(subtrees, index).some(ancestor => getBlockFields(ancestor).isCollapsed);
  const visibleBlocks = hasCollapsedBlock ? subtrees.filter(isVisible) : subtrees;
  return visibleBlocks.find(block => getEditableText(block) === '') ?? visibleBlocks.at(-1);
}

/**
 * Inserts `subtrees` (roots at depth 0) below the block that holds the caret, or in its position
 * when it is empty. Without a selection they go to the end of the page.
 */
export function insertAtCaret(document, selection, subtrees, {zoomBlockKey}) {
  const {blocks} = document;
  const index = findCaretIndex(document, selection);
  const block = blocks[index];
  const caretBlock = chooseCaretBlock(subtrees);
  const insertAtPoint = (targetBlocks, point) => ({
    document: withBlocks(document, insertSubtrees(targetBlocks, subtrees, point, document)),
    selection: selectBlockEnd(caretBlock),
  });

  if (!block) {
    return insertAtPoint(blocks, {index: blocks.length, depth: 0});
  }
  if (block.key === zoomBlockKey) {
    return insertAtPoint(blocks, {index: index + 1, depth: block.depth + 1});
  }
  if (isEmptyBlock(block) && !hasChildren(blocks, index)) {
    const otherBlocks = removeRanges(blocks, [{start: index, end: index + 1}]);
    return insertAtPoint(otherBlocks, {index, depth: block.depth});
  }
  return insertAtPoint(blocks, {index: getSubtreeEnd(blocks, index), depth: block.depth});
}
