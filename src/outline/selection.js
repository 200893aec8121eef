import {findBlockIndex, getSubtreeEnd} from './tree';

// A selection is `{blockKeys, start, end}`; `start` and `end` are offsets in the editable text of
// the first block.

/** Returns a selection with the caret at `offset` in the block with `key`. */
export function selectBlock(key, offset = 0) {
  return {blockKeys: [key], start: offset, end: offset};
}

/** Returns the index of the block that holds the caret, or -1. */
export function findCaretIndex(document, selection) {
  return findBlockIndex(document, selection?.blockKeys[0]);
}

/**
 * Returns the selected subtrees as `{start, end, depth}` index ranges in file order. Adjacent
 * siblings share one range. The preamble is not part of the tree and is left out.
 */
export function getSelectedRanges({blocks}, selection) {
  const selectedKeys = new Set(selection.blockKeys);
  const ranges = [];
  let index = 0;
  while (index < blocks.length) {
    const {key, depth, isPreamble} = blocks[index];
    if (isPreamble || !selectedKeys.has(key)) {
      index += 1;
      continue;
    }
    const end = getSubtreeEnd(blocks, index);
    const previousRange = ranges[ranges.length - 1];
    if (previousRange?.end === index && previousRange.depth === depth) {
      previousRange.end = end;
    } else {
      ranges.push({start: index, end, depth});
    }
    index = end;
  }
  return ranges;
}

/** Returns the selected blocks and their descendants, with each selected root at depth 0. */
export function getSelectedSubtrees(document, selection) {
  return getSelectedRanges(document, selection).flatMap(({start, end, depth}) =>
    document.blocks.slice(start, end).map(block => ({...block, depth: block.depth - depth})),
  );
}
