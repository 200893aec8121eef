import {parseLayout} from '../format/block_layout';
import {LINE_ENDING, replaceLoneCarriageReturns} from '../format/line_endings';
import {REGION_OPENERS, createRegionFinder, getRegionCloser} from '../format/regions';
import {getSyntax, readBlockPrefix} from '../format/syntax';

// An unclosed region is plain text until a closer appears anywhere later in the file. It then
// "leaks": it absorbs every block up to that closer.

const DELIMITER_PATTERNS = {
  markdown: new RegExp(`${REGION_OPENERS.markdown}|#\\+END_|\\\\end\\{|-->|</|:END:`, 'i'),
  org: new RegExp(`${REGION_OPENERS.org}|#\\+END_|\\\\end\\{`, 'i'),
};

export function hasRegionDelimiter({source, format}) {
  return DELIMITER_PATTERNS[format].test(replaceLoneCarriageReturns(source));
}

function getDelimiterLines({source, format}) {
  const lines = source.split(LINE_ENDING);
  return lines.filter(line => hasRegionDelimiter({source: `${line}\n`, format})).join('\n');
}

/** Whether an edit left every line that opens or closes a region as it was. */
export function haveSameDelimiters(oldBlock, block) {
  return getDelimiterLines(oldBlock) === getDelimiterLines(block);
}

/** Whether `offset` in a block's `text` is inside a code fence, formula or similar region. */
export function isInsideRegion(text, offset, format) {
  const context = {format, isPreamble: false};
  const {lines, unclosedOpeners} = parseLayout(text.slice(0, offset), context);
  return unclosedOpeners.some(
    opener =>
      getRegionCloser(opener) || parseLayout(text, context).kinds[lines.length - 1] === 'region',
  );
}

function getCloser(opener) {
  if (opener === '<!--') {
    return '-->';
  }
  if (opener.startsWith('<')) {
    return `</${/\w+/.exec(opener)[0]}>`;
  }
  if (opener.startsWith(':')) {
    return ':END:';
  }
  return getRegionCloser(opener) ?? opener.replace('begin', 'end');
}

/** Returns `{block, opener, openerEnd}` for the first region that a later block closes, or null. */
function findLeak(blocks, format) {
  // The boundary pattern matches from the line feed before a line.
  const text = `\n${replaceLoneCarriageReturns(blocks.map(block => block.source).join(''))}`;
  const findRegionEnd = createRegionFinder(text);
  const pattern = getSyntax(format).boundaryPattern;
  let blockIndex = 0;
  let blockStart = 1;
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    while (match.index + 1 >= blockStart + blocks[blockIndex].source.length) {
      blockStart += blocks[blockIndex].source.length;
      blockIndex += 1;
    }
    const block = blocks[blockIndex];
    const opener = match[3] ?? match[4];
    const regionEnd = opener ? findRegionEnd(opener, pattern.lastIndex) : -1;
    if (regionEnd > blockStart + block.source.length) {
      return {block, opener, openerEnd: pattern.lastIndex - blockStart};
    }
    pattern.lastIndex = regionEnd === -1 ? match.index + 1 : regionEnd;
  }
  return null;
}

/**
 * Returns `blocks` with each leaking region closed on the line after its opener, so that the other
 * lines of that block keep their meaning.
 */
export function closeLeakingRegions(blocks, document) {
  const leak = findLeak(blocks.filter(hasRegionDelimiter), document.format);
  if (!leak) {
    return blocks;
  }
  const {block, opener, openerEnd} = leak;
  const lineEnd = replaceLoneCarriageReturns(block.source).indexOf('\n', openerEnd) + 1;
  const closerLine =
    readBlockPrefix(block).continuationIndent + getCloser(opener) + document.lineEnding;
  const source = block.source.slice(0, lineEnd) + closerLine + block.source.slice(lineEnd);
  const closedBlocks = blocks.map(other => (other === block ? {...block, source} : other));
  return closeLeakingRegions(closedBlocks, document);
}
