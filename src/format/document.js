import {detectLineEnding, hasLineEnding, replaceLoneCarriageReturns} from './line_endings';
import {createRegionFinder, findFrontMatterEnd} from './regions';
import {getSyntax} from './syntax';

const BYTE_ORDER_MARK = '\uFEFF';
const DEFAULT_INDENT_UNIT = '\t';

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

/** Returns `{offset, indent, depth}` for each line of `text` that starts a block. */
function findBlockStarts(text, syntax) {
  // The pattern matches from a line feed, so line 1 gets one too. The index of a match in
  // `paddedText` is then the offset of its line in `text`.
  const paddedText = `\n${text}`;
  const findRegionEnd = createRegionFinder(paddedText);
  const pattern = syntax.boundaryPattern;
  const starts = [];
  const openWidths = [];

  pattern.lastIndex = findFrontMatterEnd(text);
  for (let match = pattern.exec(paddedText); match; match = pattern.exec(paddedText)) {
    if (match[1] !== undefined) {
      const isBareHeading = match[2][0] === '#';
      const indent = isBareHeading ? '' : match[1];
      const depth = pushIndent(openWidths, indent, syntax.format);
      starts.push({offset: match.index, indent, depth});
    }
    const opener = match[3] ?? match[4];
    if (opener) {
      const regionEnd = findRegionEnd(opener, pattern.lastIndex);
      pattern.lastIndex = regionEnd === -1 ? match.index + 1 : regionEnd;
    }
  }
  return starts;
}

function detectIndentUnit(starts, format) {
  const childIndex = format === 'org' ? -1 : starts.findIndex(start => start.depth > 0);
  if (childIndex === -1) {
    return null;
  }
  return starts[childIndex].indent.slice(starts[childIndex - 1].indent.length);
}

/**
 * Splits any string into blocks without losing a character.
 * `defaultIndentUnit` applies when the text has no nested block to detect the unit from.
 */
export function parseDocument(fileText, format, defaultIndentUnit = DEFAULT_INDENT_UNIT) {
  const byteOrderMark = fileText[0] === BYTE_ORDER_MARK ? BYTE_ORDER_MARK : '';
  const text = byteOrderMark ? fileText.slice(1) : fileText;
  const starts = findBlockStarts(replaceLoneCarriageReturns(text), getSyntax(format));

  const blocks = [];
  const preamble = text.slice(0, starts[0]?.offset);
  if (preamble !== '') {
    blocks.push({key: createBlockKey(), format, depth: 0, isPreamble: true, source: preamble});
  }
  starts.forEach((start, index) => {
    const source = text.slice(start.offset, starts[index + 1]?.offset);
    blocks.push({key: createBlockKey(), format, depth: start.depth, isPreamble: false, source});
  });

  return {
    format,
    byteOrderMark,
    lineEnding: detectLineEnding(text) ?? '\n',
    indentUnit: detectIndentUnit(starts, format) ?? defaultIndentUnit,
    blocks,
  };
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
export function matchBlocks(previousBlocks, blocks) {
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
