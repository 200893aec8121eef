import {matchBlocks} from '../../format/document';

/**
 * Returns `{id, position, subtreeEnd, parentId, depth}` for each of `blocks`: the columns that can
 * change while a block's source does not. `getBlockId(position)` is called once per block, in order.
 */
export function placeBlocks(blocks, getBlockId) {
  const ancestors = [];
  return blocks.map((block, position) => {
    while (ancestors.length > 0 && ancestors[ancestors.length - 1].depth >= block.depth) {
      ancestors.pop().subtreeEnd = position;
    }
    const placement = {
      id: getBlockId(position),
      position,
      subtreeEnd: blocks.length,
      parentId: ancestors.length > 0 ? ancestors[ancestors.length - 1].id : null,
      depth: block.depth,
    };
    ancestors.push(placement);
    return placement;
  });
}

function isSamePlacement(first, second) {
  return (
    first.position === second.position &&
    first.subtreeEnd === second.subtreeEnd &&
    first.parentId === second.parentId &&
    first.depth === second.depth
  );
}

/**
 * Compares a page's `storedBlocks` (placements with `source`, in file order) with its current
 * `blocks`. A stored block with the same source keeps its id and the rows extracted from it.
 * Returns the `added` and `moved` placements and the `deletedIds`.
 */
export function diffBlocks(storedBlocks, blocks, createBlockId) {
  const matches = storedBlocks.length === 0 ? [] : matchBlocks(storedBlocks, blocks);
  const isKept = position => matches[position]?.source === blocks[position].source;
  const placements = placeBlocks(blocks, position =>
    isKept(position) ? matches[position].id : createBlockId(),
  );

  const added = [];
  const moved = [];
  const isKeptByStoredPosition = new Array(storedBlocks.length).fill(false);
  placements.forEach((placement, position) => {
    if (!isKept(position)) {
      added.push(placement);
      return;
    }
    isKeptByStoredPosition[matches[position].position] = true;
    if (!isSamePlacement(matches[position], placement)) {
      moved.push(placement);
    }
  });
  const deletedBlocks = storedBlocks.filter(({position}) => !isKeptByStoredPosition[position]);
  return {added, moved, deletedIds: deletedBlocks.map(({id}) => id)};
}
