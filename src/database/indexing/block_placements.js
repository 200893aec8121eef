import {forEachInSlices} from '../../utils/time_slicer';

// A placement is `{id, source, position, subtreeEnd, parentId, depth}`. The last four columns can
// change while a block's source does not.

/**
 * Returns `placeBlock(block, position, id)`, to call for each of a page's `blockCount` blocks in
 * order. A placement's `subtreeEnd` is final only after the last call.
 */
export function createBlockPlacer(blockCount) {
  const ancestors = [];
  return function placeBlock({depth, source}, position, id) {
    while (ancestors.length > 0 && ancestors[ancestors.length - 1].depth >= depth) {
      ancestors.pop().subtreeEnd = position;
    }
    const parentId = ancestors.length > 0 ? ancestors[ancestors.length - 1].id : null;
    const placement = {id, source, position, subtreeEnd: blockCount, parentId, depth};
    ancestors.push(placement);
    return placement;
  };
}

function isSamePlacement(first, second) {
  return (
    first.position === second.position &&
    first.subtreeEnd === second.subtreeEnd &&
    first.parentId === second.parentId &&
    first.depth === second.depth
  );
}

/** Returns a Map from each source to its stored blocks, last first. */
async function groupBySource(storedBlocks, yieldIfDue) {
  const blocksBySource = new Map();
  const addBlock = block => {
    const sameBlocks = blocksBySource.get(block.source) ?? [];
    sameBlocks.push(block);
    blocksBySource.set(block.source, sameBlocks);
  };
  await forEachInSlices([...storedBlocks].reverse(), addBlock, yieldIfDue);
  return blocksBySource;
}

/**
 * Compares a page's `storedBlocks` (placements in file order) with its current
 * `blocks`. A stored block with the same source keeps its id and the rows extracted from it.
 * Resolves with all `placements`, the `added` and `moved` ones, and the `deletedIds`.
 */
export async function diffBlocks(storedBlocks, blocks, {createBlockId, yieldIfDue}) {
  const unmatchedBySource = await groupBySource(storedBlocks, yieldIfDue);
  const placeBlock = createBlockPlacer(blocks.length);
  const placements = [];
  const added = [];
  const keptPlacementById = new Map();
  const matchBlock = (block, position) => {
    const storedBlock = unmatchedBySource.get(block.source)?.pop();
    const placement = placeBlock(block, position, storedBlock ? storedBlock.id : createBlockId());
    placements.push(placement);
    if (storedBlock) {
      keptPlacementById.set(placement.id, placement);
    } else {
      added.push(placement);
    }
  };
  await forEachInSlices(blocks, matchBlock, yieldIfDue);

  const moved = [];
  const deletedIds = [];
  const classifyBlock = storedBlock => {
    const placement = keptPlacementById.get(storedBlock.id);
    if (!placement) {
      deletedIds.push(storedBlock.id);
    } else if (!isSamePlacement(storedBlock, placement)) {
      moved.push(placement);
    }
  };
  await forEachInSlices(storedBlocks, classifyBlock, yieldIfDue);
  return {placements, added, moved, deletedIds};
}
