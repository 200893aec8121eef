/** LF, CRLF, or the lone CR of classic Mac OS. */
export const LINE_ENDING = /\r\n?|\n/;

export function hasLineEnding(text) {
  const lastCharacter = text[text.length - 1];
  return lastCharacter === '\n' || lastCharacter === '\r';
}

/** Returns the length of `text` without its final line ending. */
export function getLengthBeforeEnding(text) {
  const length = text[text.length - 1] === '\n' ? text.length - 1 : text.length;
  return text[length - 1] === '\r' ? length - 1 : length;
}

/** Returns the first line ending of `text`, or null when it has one line. */
export function detectLineEnding(text) {
  return LINE_ENDING.exec(text)?.[0] ?? null;
}

/** Returns a text of the same length in which every line ends with LF. */
export function replaceLoneCarriageReturns(text) {
  return text.includes('\r') ? text.replace(/\r(?!\n)/g, '\n') : text;
}

/** Splits `text` into its lines, each with its line ending. */
export function splitLinesWithEndings(text) {
  return text.match(/[^\r\n]*(?:\r\n?|\n)|[^\r\n]+/g) ?? [''];
}
