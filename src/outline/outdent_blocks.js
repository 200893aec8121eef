import {expandParent} from './collapse';
import {placeBlock, withBlocks} from './edit_document';
import {getSelectedRanges} from './selection';
import {getTopDepth} from './tree';

function getOutdentableRanges(document, selection, zoomBlockKey) {
  const topDepth = getTopDepth(document, zoomBlockKey);
  return getSelectedRanges(document, selection).filter(({depth}) => depth > topDepth);
}

export function canOutdentBlocks(document, selection, {zoomBlockKey} = {}) {
  return getOutdentableRanges(document, selection, zoomBlockKey).length > 0;
}

/**
 * Moves the selected subtrees out by one level. Blocks keep their order, so the following siblings
 * become children of the outdented block, as in Logseq.
 */
export function outdentBlocks(document, selection, {zoomBlockKey} = {}) {
  const ranges = getOutdentableRanges(document, selection, zoomBlockKey);
  if (ranges.length === 0) {
    return null;
  }
  const blocks = [...document.blocks];
  for (const {start, end, depth} of ranges) {
    for (let index = start; index < end; index += 1) {
      blocks[index] = placeBlock(blocks[index], blocks[index].depth - 1);
    }
    if (blocks[end]?.depth === depth) {
      expandParent(blocks, end, document);
    }
  }
  return {document: withBlocks(document, blocks), selection};
}
