import groupBy from 'lodash/groupBy';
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
  return (
    unclosedOpeners.some(getRegionCloser) ||
    (unclosedOpeners.length > 0 && parseLayout(text, context).kinds[lines.length - 1] === 'region')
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

/** Returns `{block, closer, lineEnd, isLeak}` for each region that its own block does not close. */
function findOpenRegions(blocks, format) {
  // The boundary pattern matches from the line feed before a line.
  const text = `\n${replaceLoneCarriageReturns(blocks.map(block => block.source).join(''))}`;
  const findRegionEnd = createRegionFinder(text);
  const pattern = getSyntax(format).boundaryPattern;
  const regions = [];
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
    const isLeak = regionEnd > blockStart + block.source.length;
    const isClosed = regionEnd !== -1 && !isLeak;
    if (opener && !isClosed) {
      const lineEnd = text.indexOf('\n', pattern.lastIndex) + 1 - blockStart;
      regions.push({block, closer: getCloser(opener), lineEnd, isLeak});
    }
    pattern.lastIndex = isClosed ? regionEnd : match.index + 1;
  }
  return regions;
}

/**
 * Returns the open regions that leak, in file order. HTML elements nest, so an unclosed one leaks
 * too once a later one of its name no longer uses the end tag.
 */
function findLeaks(blocks, format) {
  const regions = findOpenRegions(blocks.filter(hasRegionDelimiter), format);
  const lastLeakIndexByCloser = new Map();
  regions.forEach(({closer, isLeak}, index) => isLeak && lastLeakIndexByCloser.set(closer, index));
  return regions.filter(
    ({closer, isLeak}, index) =>
      isLeak || (closer.startsWith('</') && index < lastLeakIndexByCloser.get(closer)),
  );
}

function insertClosers(block, leaks, lineEnding) {
  const {continuationIndent} = readBlockPrefix(block);
  const closedParts = leaks.map(
    ({closer, lineEnd}, index) =>
      block.source.slice(leaks[index - 1]?.lineEnd, lineEnd) +
      continuationIndent +
      closer +
      lineEnding,
  );
  return {...block, source: closedParts.join('') + block.source.slice(leaks.at(-1).lineEnd)};
}

/**
 * Returns `blocks` with each leaking region closed on the line after its opener, so that the other
 * lines of that block keep their meaning.
 */
export function closeLeakingRegions(blocks, document) {
  const leaks = findLeaks(blocks, document.format);
  if (leaks.length === 0) {
    return blocks;
  }
  const leaksByKey = groupBy(leaks, ({block}) => block.key);
  const closedBlocks = blocks.map(block =>
    leaksByKey[block.key]
      ? insertClosers(block, leaksByKey[block.key], document.lineEnding)
      : block,
  );
  return closeLeakingRegions(closedBlocks, document);
}
