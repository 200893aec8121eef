import {
  LINE_ENDING,
  getLengthBeforeEnding,
  hasLineEnding,
  splitLinesWithEndings,
} from './line_endings';
import {countLeadingCharacters, getSyntax, readBlockPrefix} from './syntax';

// Converts between a block's source and its content: the text without the bullet, the
// continuation indent, carriage returns and the final line ending.

const BARE_HEADING = /^#+(?:[ \t]|$)/;

/** Joins `lines` with LF, less up to `width` indent characters of each line after the first. */
function removeIndents(lines, width) {
  const texts = lines.map((line, index) =>
    index === 0 ? line : line.slice(Math.min(countLeadingCharacters(line, ' \t'), width)),
  );
  return texts.join('\n');
}

export function getBlockContent(block) {
  const {prefix, continuationIndent} = readBlockPrefix(block);
  const text = block.source.slice(prefix.length, getLengthBeforeEnding(block.source));
  if (text.includes('\r')) {
    return removeIndents(text.split(LINE_ENDING), continuationIndent.length);
  }
  const isIndented = continuationIndent !== '' && text.includes('\n');
  return isIndented ? removeIndents(text.split('\n'), continuationIndent.length) : text;
}

/** Returns `{prefix, text, ending}` for each line; their concatenation is the block's source. */
export function splitSourceLines(block) {
  const rawLines = splitLinesWithEndings(block.source);
  const texts = getBlockContent(block).split('\n');
  return rawLines.map((rawLine, index) => {
    const textEnd = getLengthBeforeEnding(rawLine);
    const text = texts[index];
    return {prefix: rawLine.slice(0, textEnd - text.length), text, ending: rawLine.slice(textEnd)};
  });
}

export function joinSourceLines(lines) {
  return lines.map(({prefix, text, ending}) => prefix + text + ending).join('');
}

/** For each of `texts`, finds the line of `oldLines` whose indent and ending it keeps, if any. */
function matchLines(oldLines, texts) {
  if (oldLines.length === texts.length) {
    return oldLines;
  }
  const linesByText = new Map();
  for (const line of oldLines.slice(1).reverse()) {
    const sameText = linesByText.get(line.text) ?? [];
    sameText.push(line);
    linesByText.set(line.text, sameText);
  }
  return texts.map((text, index) => (index === 0 ? oldLines[0] : linesByText.get(text)?.pop()));
}

function getFirstLinePrefix(block, oldLine, text) {
  const {indent, hasBullet} = readBlockPrefix(block);
  if (block.isPreamble || text === oldLine.text || (!hasBullet && BARE_HEADING.test(text))) {
    return oldLine.prefix;
  }
  const prefix = getSyntax(block.format).formatPrefix(indent);
  if (text === '' && block.format === 'markdown') {
    return prefix.trimEnd();
  }
  return hasBullet && oldLine.prefix.length === prefix.length ? oldLine.prefix : prefix;
}

function getContinuationPrefix(oldLine, text, continuationIndent) {
  if (!oldLine) {
    return text === '' ? '' : continuationIndent;
  }
  // A short prefix followed by whitespace would read back as a longer prefix.
  const isReusable =
    text === oldLine.text ||
    oldLine.prefix.length === continuationIndent.length ||
    (oldLine.text !== '' && !/^[ \t]/.test(text));
  return isReusable ? oldLine.prefix : continuationIndent;
}

/** Returns the source of `block` with `content`. Lines that stay keep their indent and ending. */
export function replaceSourceContent(block, content, lineEnding) {
  if (block.isPreamble && content === '') {
    return '';
  }
  const oldLines = splitSourceLines(block);
  const texts = content.split(LINE_ENDING);
  const matches = matchLines(oldLines, texts);
  const firstPrefix = getFirstLinePrefix(block, oldLines[0], texts[0]);
  const {continuationIndent} = readBlockPrefix({...block, source: firstPrefix});
  const lines = texts.map((text, index) => ({
    prefix:
      index === 0 ? firstPrefix : getContinuationPrefix(matches[index], text, continuationIndent),
    text,
    ending: matches[index]?.ending || lineEnding,
  }));
  const lastLine = lines[lines.length - 1];
  const lacksFinalEnding = block.source !== '' && !hasLineEnding(block.source);
  if (lacksFinalEnding && lastLine.prefix + lastLine.text !== '') {
    lastLine.ending = '';
  }
  return joinSourceLines(lines);
}
