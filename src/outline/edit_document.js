import xor from 'lodash/xor';
import {getBlockIndent, setBlockIndent} from '../format/block_edits';
import {hasLineEnding} from '../format/line_endings';
import {getSyntax, readBlockPrefix} from '../format/syntax';
import {closeLeakingRegions, hasRegionDelimiter, haveSameDelimiters} from './open_regions';

// Commands arrange blocks by `depth` alone. The functions here make the sources agree, so that the
// printed file parses back to the same tree without the command parsing it.

/** Marks a new or moved block, so that `withBlocks` gives it the indent of its new position. */
export function placeBlock(block, depth) {
  return {...block, depth, isPlaced: true};
}

/** Whether the parser gives `indent` this `depth`, below the indents of the open ancestors. */
function readsAsDepth(indent, depth, openIndents) {
  const isInsideParent = depth === 0 || indent.length > openIndents[depth - 1].length;
  return (
    isInsideParent && (depth === openIndents.length || indent.length <= openIndents[depth].length)
  );
}

function findFollowingSiblingIndent(blocks, index) {
  const {depth} = blocks[index];
  for (let nextIndex = index + 1; blocks[nextIndex]?.depth >= depth; nextIndex += 1) {
    if (blocks[nextIndex].depth === depth && !blocks[nextIndex].isPlaced) {
      return getBlockIndent(blocks[nextIndex]);
    }
  }
  return null;
}

/** Copies a sibling's exact indent, or else adds one unit to the parent's. */
function chooseIndent(blocks, index, openIndents, {format, indentUnit}) {
  const {depth} = blocks[index];
  const {rootIndent, getChildIndent} = getSyntax(format);
  if (depth === 0 && !readBlockPrefix(blocks[index]).hasBullet) {
    return rootIndent;
  }
  const siblingIndent = openIndents[depth] ?? findFollowingSiblingIndent(blocks, index);
  if (siblingIndent !== null && readsAsDepth(siblingIndent, depth, openIndents)) {
    return siblingIndent;
  }
  return depth === 0 ? rootIndent : getChildIndent(openIndents[depth - 1], indentUnit);
}

/** Re-indents the placed blocks, and any other block whose indent no longer gives its depth. */
function alignIndents(blocks, document) {
  const {rootIndent} = getSyntax(document.format);
  const openIndents = [];
  return blocks.map((block, index) => {
    if (block.isPreamble) {
      return block;
    }
    const {depth} = block;
    const oldIndent = getBlockIndent(block);
    const isAligned = !block.isPlaced && readsAsDepth(oldIndent, depth, openIndents);
    const indent = isAligned ? oldIndent : chooseIndent(blocks, index, openIndents, document);
    // The parser keeps the first sibling's width for a level, except that the root indent resets it.
    if (depth === openIndents.length || indent === rootIndent) {
      openIndents[depth] = indent;
    }
    openIndents.length = depth + 1;
    if (isAligned) {
      return block;
    }
    const {key, format, source} = setBlockIndent(block, indent, depth);
    return {key, format, depth, isPreamble: false, source};
  });
}

function endLine(block, lineEnding) {
  return hasLineEnding(block.source) ? block : {...block, source: block.source + lineEnding};
}

/**
 * Returns the `{start, end}` range of `blocks` around everything that differs from `document`. It
 * runs between blocks with the root indent, before which no indent affects the parser.
 */
function findChangedRange(document, blocks) {
  const {rootIndent} = getSyntax(document.format);
  const isRoot = block => block.depth === 0 && getBlockIndent(block) === rootIndent;
  const shift = document.blocks.length - blocks.length;
  let start = 0;
  while (start < blocks.length && blocks[start] === document.blocks[start]) {
    start += 1;
  }
  let end = blocks.length;
  while (end > start && blocks[end - 1] === document.blocks[end - 1 + shift]) {
    end -= 1;
  }
  // The former last block of the file needs a line ending if a block now follows it.
  do {
    start = Math.max(0, start - 1);
  } while (start > 0 && !isRoot(blocks[start]));
  while (end < blocks.length && !isRoot(blocks[end])) {
    end += 1;
  }
  return {start, end};
}

/** Returns `document` with `blocks`, in which the new and moved blocks come from `placeBlock`. */
export function withBlocks(document, blocks) {
  const {start, end} = findChangedRange(document, blocks);
  const lastBlock = blocks[blocks.length - 1];
  const changedBlocks = blocks
    .slice(start, end)
    .map(block => (block === lastBlock ? block : endLine(block, document.lineEnding)));
  const result = blocks
    .slice(0, start)
    .concat(alignIndents(changedBlocks, document), blocks.slice(end));
  // After a distant move most of the range is as it was, and those blocks open no new leak.
  const oldBlocks = document.blocks.slice(start, end + document.blocks.length - blocks.length);
  const mayLeak = xor(changedBlocks, oldBlocks).some(hasRegionDelimiter);
  return {...document, blocks: mayLeak ? closeLeakingRegions(result, document) : result};
}

/** Returns `document` with an edited `block` at `index`. An emptied preamble is removed. */
export function replaceBlock(document, index, block) {
  const oldBlock = document.blocks[index];
  if (block === oldBlock) {
    return document;
  }
  const blocks = [...document.blocks];
  blocks.splice(index, 1, ...(block.source === '' ? [] : [block]));
  return {
    ...document,
    blocks: haveSameDelimiters(oldBlock, block) ? blocks : closeLeakingRegions(blocks, document),
  };
}
