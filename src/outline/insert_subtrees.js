import {expandParent} from './collapse';
import {placeBlock} from './edit_document';

/**
 * Returns a copy of `blocks` with `subtrees` (roots at depth 0) inserted at `index` and `depth`.
 * Their new parent is expanded. Pass the result to `withBlocks`.
 */
export function insertSubtrees(blocks, subtrees, {index, depth}, document) {
  const placedBlocks = subtrees.map(block => placeBlock(block, block.depth + depth));
  const result = blocks.slice(0, index).concat(placedBlocks, blocks.slice(index));
  expandParent(result, index, document);
  return result;
}

/** Returns a copy of `blocks` without the `{start, end}` index ranges, which are in file order. */
export function removeRanges(blocks, ranges) {
  return [...ranges, {start: blocks.length}].flatMap(({start}, rangeIndex) =>
    blocks.slice(ranges[rangeIndex - 1]?.end ?? 0, start),
  );
}

/**
 * Returns the `{index, depth}` at which subtrees follow the block with `afterKey` (null: the start
 * of the page) without adopting its descendants, or null when no block has that key. `depth` is
 * clamped to the levels that exist there.
 */
export function findInsertionPoint(blocks, {afterKey, depth}) {
  if (afterKey === null) {
    return {index: blocks[0]?.isPreamble ? 1 : 0, depth: 0};
  }
  const afterIndex = blocks.findIndex(block => block.key === afterKey);
  if (afterIndex === -1) {
    return null;
  }
  const maximumDepth = blocks[afterIndex].isPreamble ? 0 : blocks[afterIndex].depth + 1;
  const clampedDepth = Math.max(0, Math.min(depth, maximumDepth));
  let index = afterIndex + 1;
  while (blocks[index]?.depth > clampedDepth) {
    index += 1;
  }
  return {index, depth: clampedDepth};
}
