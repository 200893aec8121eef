import {findBlockIndex} from './tree';

// A locator, `{path, position, source}`, identifies a block outside its open document: `position`
// is its index in `document.blocks` and `source` its raw text at that time.

/** Returns the locator of the block with `key`, or null when the document has no such block. */
export function createLocator(path, document, key) {
  const position = findBlockIndex(document, key);
  return position === -1 ? null : {path, position, source: document.blocks[position].source};
}

/**
 * Returns the block nearest to `locator.position` whose source is `locator.source`, or null when
 * the block has since been edited or deleted. Trailing line endings are ignored, because the last
 * block of a file gains one when a block is appended.
 */
export function findLocatedBlock({blocks}, {position, source}) {
  const trimmedSource = source.trimEnd();
  const isMatch = block =>
    block !== undefined &&
    block.source.startsWith(trimmedSource) &&
    block.source.trimEnd() === trimmedSource;

  const maximumDistance = Math.max(position, blocks.length);
  for (let distance = 0; distance <= maximumDistance; distance += 1) {
    const match = [blocks[position + distance], blocks[position - distance]].find(isMatch);
    if (match) {
      return match;
    }
  }
  return null;
}
