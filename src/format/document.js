import {createTimeSlicer} from '../utils/time_slicer';
import {detectLineEnding, hasLineEnding, replaceLoneCarriageReturns} from './line_endings';
import {createRegionFinder, findFrontMatterEnd} from './regions';
import {getSyntax} from './syntax';

const BYTE_ORDER_MARK = '\uFEFF';
const DEFAULT_INDENT_UNIT = '\t';
const BLOCKS_PER_STEP = 500;

let lastKeyNumber = 0;

/** Returns a key that is unique in this process. */
export function createBlockKey() {
  lastKeyNumber += 1;
  return `b${lastKeyNumber}`;
}

/**
 * Returns the depth of the next block, given its `indent`, and updates `openWidths`, the indent
 * lengths of the open ancestors. A length between two entries joins the wider entry.
 */
export function pushIndent(openWidths, indent, format) {
  const width = indent.length;
  if (indent === getSyntax(format).rootIndent) {
    openWidths.length = 0;
  }
  let depth = openWidths.length;
  while (depth > 0 && openWidths[depth - 1] >= width) {
    depth -= 1;
  }
  if (depth === openWidths.length) {
    openWidths.push(width);
  } else {
    openWidths.length = depth + 1;
  }
  return depth;
}

/**
 * Returns `parseNextBlocks(blockCount)`, which parses about that many more blocks of `fileText`. It
 * returns the document at the end of the text, and null before.
 */
function createDocumentParser(fileText, format, defaultIndentUnit) {
  const byteOrderMark = fileText[0] === BYTE_ORDER_MARK ? BYTE_ORDER_MARK : '';
  const text = byteOrderMark ? fileText.slice(1) : fileText;
  const scannedText = replaceLoneCarriageReturns(text);
  // The pattern matches from a line feed, so line 1 gets one too. The index of a match in
  // `paddedText` is then the offset of its line in `text`.
  const paddedText = `\n${scannedText}`;
  const findRegionEnd = createRegionFinder(paddedText);
  const pattern = getSyntax(format).boundaryPattern;
  const blocks = [];
  const openWidths = [];
  let openBlock = {offset: 0, indent: '', depth: 0, isPreamble: true};
  let indentUnit = null;
  let searchOffset = findFrontMatterEnd(scannedText);

  function closeBlock(endOffset) {
    const {offset, depth, isPreamble} = openBlock;
    if (endOffset > offset) {
      const source = text.slice(offset, endOffset);
      blocks.push({key: createBlockKey(), format, depth, isPreamble, source});
    }
  }

  function startBlock(offset, indent) {
    closeBlock(offset);
    const depth = pushIndent(openWidths, indent, format);
    if (indentUnit === null && depth > 0 && format !== 'org') {
      indentUnit = indent.slice(openBlock.indent.length);
    }
    openBlock = {offset, indent, depth, isPreamble: false};
  }

  return function parseNextBlocks(blockCount) {
    const lastBlockCount = blocks.length + blockCount;
    pattern.lastIndex = searchOffset;
    for (let match = pattern.exec(paddedText); match; match = pattern.exec(paddedText)) {
      if (match[1] !== undefined) {
        const isBareHeading = match[2][0] === '#';
        startBlock(match.index, isBareHeading ? '' : match[1]);
      }
      const opener = match[3] ?? match[4];
      if (opener) {
        const regionEnd = findRegionEnd(opener, pattern.lastIndex);
        pattern.lastIndex = regionEnd === -1 ? match.index + 1 : regionEnd;
      }
      if (blocks.length >= lastBlockCount) {
        searchOffset = pattern.lastIndex;
        return null;
      }
    }
    closeBlock(text.length);
    const lineEnding = detectLineEnding(text) ?? '\n';
    return {format, byteOrderMark, lineEnding, indentUnit: indentUnit ?? defaultIndentUnit, blocks};
  };
}

/**
 * Splits any string into blocks without losing a character.
 * `defaultIndentUnit` applies when the text has no nested block to detect the unit from.
 */
export function parseDocument(fileText, format, defaultIndentUnit = DEFAULT_INDENT_UNIT) {
  return createDocumentParser(fileText, format, defaultIndentUnit)(Infinity);
}

/** Like `parseDocument`, for background work: a long text is parsed in time slices. */
export async function parseDocumentInSlices(fileText, format) {
  const yieldIfDue = createTimeSlicer();
  const parseNextBlocks = createDocumentParser(fileText, format, DEFAULT_INDENT_UNIT);
  let document = parseNextBlocks(BLOCKS_PER_STEP);
  while (document === null) {
    await yieldIfDue();
    document = parseNextBlocks(BLOCKS_PER_STEP);
  }
  return document;
}

/** Concatenates the sources. A former last line gets a line ending once a block follows it. */
export function printDocument({byteOrderMark, lineEnding, blocks}) {
  const lastIndex = blocks.length - 1;
  const sources = blocks.map(({source}, index) =>
    index === lastIndex || source === '' || hasLineEnding(source) ? source : source + lineEnding,
  );
  return byteOrderMark + sources.join('');
}

/** For each of `blocks`, finds the block of `previousBlocks` that it continues, if any. */
function matchBlocks(previousBlocks, blocks) {
  const matches = new Array(blocks.length);
  const shift = previousBlocks.length - blocks.length;
  let start = 0;
  let end = blocks.length;
  while (start < end && previousBlocks[start]?.source === blocks[start].source) {
    matches[start] = previousBlocks[start];
    start += 1;
  }
  while (
    Math.min(end, end + shift) > start &&
    previousBlocks[end + shift - 1].source === blocks[end - 1].source
  ) {
    end -= 1;
    matches[end] = previousBlocks[end + shift];
  }

  const candidates = previousBlocks.slice(start, end + shift);
  const candidatesBySource = new Map();
  for (const candidate of [...candidates].reverse()) {
    const sameSource = candidatesBySource.get(candidate.source) ?? [];
    sameSource.push(candidate);
    candidatesBySource.set(candidate.source, sameSource);
  }
  for (let index = start; index < end; index++) {
    matches[index] = candidatesBySource.get(blocks[index].source)?.pop();
  }

  // A changed block was edited in place when it follows the same block as an unmatched one did.
  const matched = new Set(matches.slice(start, end));
  const candidateIndexes = new Map(candidates.map((candidate, index) => [candidate, index]));
  let nextCandidateIndex = 0;
  for (let index = start; index < end; index++) {
    const candidate = candidates[nextCandidateIndex];
    const isUnmatched = candidate && !matched.has(candidate);
    if (!matches[index] && isUnmatched && candidate.isPreamble === blocks[index].isPreamble) {
      matches[index] = candidate;
      matched.add(candidate);
    }
    if (matches[index]) {
      nextCandidateIndex = candidateIndexes.get(matches[index]) + 1;
    }
  }
  return matches;
}

/**
 * Parses `text` as a new version of `previousDocument`. Unchanged blocks keep their identity, and a
 * block that was edited in place keeps its key.
 */
export function reparseDocument(previousDocument, text) {
  const parsed = parseDocument(text, previousDocument.format, previousDocument.indentUnit);
  const matches = matchBlocks(previousDocument.blocks, parsed.blocks);
  const blocks = parsed.blocks.map((block, index) => {
    const match = matches[index];
    if (!match) {
      return block;
    }
    const isUnchanged =
      match.source === block.source &&
      match.depth === block.depth &&
      match.isPreamble === block.isPreamble;
    return isUnchanged ? match : {...block, key: match.key};
  });
  const lineEnding = detectLineEnding(text) ?? previousDocument.lineEnding;
  return {...parsed, lineEnding, blocks};
}
