import {getBlockFields} from '../../format/block_fields';

/**
 * Returns a string that is equal for equivalent blocks. It ignores indent characters, line endings
 * and trailing whitespace, because desktop Logseq rewrites those throughout a file on every save.
 */
export function getBlockSignature(block) {
  return `${block.depth} ${getBlockFields(block).content.trimEnd()}`;
}

/** Wraps `blocks` as the items of merge_sequences.js. */
export function createBlockItems(blocks) {
  return blocks.map((block, position) => ({
    block,
    position,
    depth: block.depth,
    signature: getBlockSignature(block),
  }));
}
