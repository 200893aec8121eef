import {expandParent} from './collapse';
import {placeBlock, withBlocks} from './edit_document';
import {getSelectedRanges} from './selection';
import {findPreviousSiblingIndex} from './tree';

function getIndentableRanges(document, selection, zoomBlockKey) {
  const {blocks} = document;
  return getSelectedRanges(document, selection).filter(
    ({start}) =>
      blocks[start].key !== zoomBlockKey && findPreviousSiblingIndex(blocks, start) !== -1,
  );
}

export function canIndentBlocks(document, selection, {zoomBlockKey} = {}) {
  return getIndentableRanges(document, selection, zoomBlockKey).length > 0;
}

/** Nests the selected subtrees under their previous sibling, which is expanded. */
export function indentBlocks(document, selection, {zoomBlockKey} = {}) {
  const ranges = getIndentableRanges(document, selection, zoomBlockKey);
  if (ranges.length === 0) {
    return null;
  }
  const blocks = [...document.blocks];
  for (const {start, end} of ranges) {
    for (let index = start; index < end; index += 1) {
      blocks[index] = placeBlock(blocks[index], blocks[index].depth + 1);
    }
    expandParent(blocks, start, document);
  }
  return {document: withBlocks(document, blocks), selection};
}
