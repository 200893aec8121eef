// A document's blocks are a flat list in file order. A subtree is the half-open index range from a
// block to the next block that is not deeper.

/** Returns the index of the block with `key`, or -1. */
export function findBlockIndex(document, key) {
  return document.blocks.findIndex(block => block.key === key);
}

/** Returns the block with `key`, or null. */
export function findBlock(document, key) {
  return document.blocks[findBlockIndex(document, key)] ?? null;
}

/** Returns the index after the last descendant of the block at `index`. */
export function getSubtreeEnd(blocks, index) {
  const {depth} = blocks[index];
  let end = index + 1;
  while (end < blocks.length && blocks[end].depth > depth) {
    end += 1;
  }
  return end;
}

export function hasChildren(blocks, index) {
  return index + 1 < blocks.length && blocks[index + 1].depth > blocks[index].depth;
}

/** Returns the index of the nearest block before `index` whose depth is at most `depth`, or -1. */
export function findPrecedingIndex(blocks, index, depth) {
  let precedingIndex = index - 1;
  while (precedingIndex >= 0 && blocks[precedingIndex].depth > depth) {
    precedingIndex -= 1;
  }
  return precedingIndex;
}

/** Returns -1 for a top-level block. */
export function findParentIndex(blocks, index) {
  const {depth} = blocks[index];
  return depth === 0 ? -1 : findPrecedingIndex(blocks, index, depth - 1);
}

/** Returns -1 for a first child. The preamble is no block's sibling. */
export function findPreviousSiblingIndex(blocks, index) {
  const {depth} = blocks[index];
  const siblingIndex = findPrecedingIndex(blocks, index, depth);
  const sibling = blocks[siblingIndex];
  return sibling?.depth === depth && !sibling.isPreamble ? siblingIndex : -1;
}

/** Returns the indexes of the ancestors of the block at `index`, outermost first. */
export function getAncestorIndexes(blocks, index) {
  const indexes = [];
  let parentIndex = findParentIndex(blocks, index);
  while (parentIndex !== -1) {
    indexes.unshift(parentIndex);
    parentIndex = findParentIndex(blocks, parentIndex);
  }
  return indexes;
}

/** Returns the ancestor blocks of the block at `index`, outermost first. */
export function getAncestors(blocks, index) {
  return getAncestorIndexes(blocks, index).map(ancestorIndex => blocks[ancestorIndex]);
}

/** Returns the depth of the outermost movable blocks: 0, or that of the zoomed block's children. */
export function getTopDepth(document, zoomBlockKey) {
  const zoomBlock = zoomBlockKey == null ? null : findBlock(document, zoomBlockKey);
  return zoomBlock ? zoomBlock.depth + 1 : 0;
}
