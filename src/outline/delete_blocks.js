import {selectBlockEnd} from './block_text';
import {findPreviousVisibleIndex} from './collapse';
import {withBlocks} from './edit_document';
import {removeRanges} from './insert_subtrees';
import {getSelectedRanges} from './selection';

function getDeletedRanges(document, selection) {
  const ranges = getSelectedRanges(document, selection);
  const [firstBlock] = document.blocks;
  const includesPreamble = firstBlock?.isPreamble && selection.blockKeys.includes(firstBlock.key);
  return includesPreamble ? [{start: 0, end: 1}, ...ranges] : ranges;
}

/**
 * Deletes the selected blocks with their descendants. The caret moves to the row above, or else to
 * the row below; the resulting selection is null when no block remains.
 */
export function deleteBlocks(document, selection, {zoomBlockKey} = {}) {
  const ranges = getDeletedRanges(document, selection);
  if (ranges.length === 0 || selection.blockKeys.includes(zoomBlockKey)) {
    return null;
  }
  const blocks = removeRanges(document.blocks, ranges);
  const {start} = ranges[0];
  const blockAbove = document.blocks[findPreviousVisibleIndex(document.blocks, start)];
  const caretBlock = blockAbove && !blockAbove.isPreamble ? blockAbove : blocks[start];
  return {
    document: withBlocks(document, blocks),
    selection: caretBlock ? selectBlockEnd(caretBlock) : null,
  };
}
