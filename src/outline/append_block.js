import {createBlock} from '../format/block_edits';
import {withBlocks} from './edit_document';
import {insertSubtrees} from './insert_subtrees';
import {selectBlock} from './selection';
import {setBlockText} from './set_block_text';
import {findBlockIndex, getSubtreeEnd} from './tree';

/** Inserts a block with `text` at `point`, `{index, depth}`, and puts the caret at its end. */
export function insertBlock(document, point, text) {
  const block = createBlock({}, document);
  const blocks = insertSubtrees(document.blocks, [block], point, document);
  return setBlockText(withBlocks(document, blocks), selectBlock(block.key, text.length), {text});
}

/** Adds a block at the end of the page, or as the last child of `parentKey`. Ignores `selection`. */
export function appendBlock(document, selection, {text = '', parentKey} = {}) {
  const {blocks} = document;
  if (parentKey == null) {
    return insertBlock(document, {index: blocks.length, depth: 0}, text);
  }
  const parentIndex = findBlockIndex(document, parentKey);
  if (parentIndex === -1 || blocks[parentIndex].isPreamble) {
    return null;
  }
  const point = {index: getSubtreeEnd(blocks, parentIndex), depth: blocks[parentIndex].depth + 1};
  return insertBlock(document, point, text);
}
