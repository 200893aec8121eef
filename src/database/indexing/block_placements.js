/**
 * Returns `{id, position, subtreeEnd, parentId, depth}` for each of `blocks`: the columns that can
 * change while a block's source does not. `getBlockId(block)` is called once per block, in order.
 */
export function placeBlocks(blocks, getBlockId) {
  const ancestors = [];
  return blocks.map((block, position) => {
    while (ancestors.length > 0 && ancestors[ancestors.length - 1].depth >= block.depth) {
      ancestors.pop().subtreeEnd = position;
    }
    const placement = {
      id: getBlockId(block),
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
  const unmatchedBySource = new Map();
  for (let index = storedBlocks.length - 1; index >= 0; index--) {
    const storedBlock = storedBlocks[index];
    const sameSourceBlocks = unmatchedBySource.get(storedBlock.source) ?? [];
    sameSourceBlocks.push(storedBlock);
    unmatchedBySource.set(storedBlock.source, sameSourceBlocks);
  }

  const matchById = new Map();
  const placements = placeBlocks(blocks, block => {
    const match = unmatchedBySource.get(block.source)?.pop();
    if (!match) {
      return createBlockId();
    }
    matchById.set(match.id, match);
    return match.id;
  });

  return {
    added: placements.filter(({id}) => !matchById.has(id)),
    moved: placements.filter(placement => {
      const match = matchById.get(placement.id);
      return match && !isSamePlacement(match, placement);
    }),
    deletedIds: storedBlocks.filter(({id}) => !matchById.has(id)).map(({id}) => id),
  };
}
