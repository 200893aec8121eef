import {getEditableText, setEditableText} from '../format/block_edits';
import {parseLayout} from '../format/block_layout';
import {REGION_OPENERS, createRegionFinder, getRegionCloser} from '../format/regions';

// An unclosed region is plain text until a closer appears anywhere later in the file. It then
// "leaks": it absorbs every block up to that closer.

const DELIMITER_PATTERNS = {
  markdown: new RegExp(`${REGION_OPENERS.markdown}|#\\+END_|\\\\end\\{|-->|</|:END:`, 'i'),
  org: new RegExp(`${REGION_OPENERS.org}|#\\+END_|\\\\end\\{`, 'i'),
};

export function hasRegionDelimiter({source, format}) {
  return DELIMITER_PATTERNS[format].test(source);
}

function listUnclosedOpeners(text, format) {
  return parseLayout(`${text}\n`, {format, isPreamble: false}).unclosedOpeners;
}

/** Whether `offset` in a block's `text` is inside a code fence, formula or similar region. */
export function isInsideRegion(text, offset, format) {
  const findRegionEnd = createRegionFinder(text);
  return listUnclosedOpeners(text.slice(0, offset), format).some(
    opener => getRegionCloser(opener) !== null || findRegionEnd(opener, offset - 1) !== -1,
  );
}

function getCloser(opener) {
  if (opener === '<!--') {
    return '-->';
  }
  if (opener.startsWith('<')) {
    return `</${/[\w-]+/.exec(opener)[0]}>`;
  }
  if (opener.startsWith(':')) {
    return ':END:';
  }
  return getRegionCloser(opener) ?? opener.replace('begin', 'end');
}

/** Returns the `{index, opener}` of the first region that a later block closes, or null. */
function findLeak(blocks) {
  const findRegionEnd = createRegionFinder(blocks.map(block => block.source).join(''));
  let blockEnd = 0;
  for (const [index, block] of blocks.entries()) {
    blockEnd += block.source.length;
    const openers = hasRegionDelimiter(block)
      ? listUnclosedOpeners(getEditableText(block), block.format)
      : [];
    const opener = openers.find(
      candidate =>
        DELIMITER_PATTERNS[block.format].test(`${candidate}\n`) &&
        findRegionEnd(candidate, blockEnd - 1) !== -1,
    );
    if (opener) {
      return {index, opener};
    }
  }
  return null;
}

/** Returns `blocks` with a closer appended to each block whose region would absorb later blocks. */
export function closeLeakingRegions(blocks, document) {
  const leak = findLeak(blocks);
  if (!leak) {
    return blocks;
  }
  const block = blocks[leak.index];
  const text = `${getEditableText(block)}\n${getCloser(leak.opener)}`;
  const closedBlocks = [...blocks];
  closedBlocks[leak.index] = setEditableText(block, text, document);
  return closeLeakingRegions(closedBlocks, document);
}
