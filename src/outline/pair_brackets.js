const CLOSERS = {'[[': ']]', '((': '))', '{{': '}}', '【【': ']]'};

// Chinese input methods type the second form where the keyboard shows `[`, and some pair it.
const FULL_WIDTH_OPENER = '【【';
const FULL_WIDTH_CLOSERS = /^】{0,2}/;

function pairOpener(text, caretOffset) {
  const opener = text.slice(Math.max(0, caretOffset - 2), caretOffset);
  const closer = CLOSERS[opener];
  if (!closer) {
    return null;
  }
  if (opener === FULL_WIDTH_OPENER) {
    const end = caretOffset + FULL_WIDTH_CLOSERS.exec(text.slice(caretOffset))[0].length;
    return {start: caretOffset - 2, end, text: '[[]]', caretOffset};
  }
  const isThirdBracket = text[caretOffset - 3] === opener[0];
  const precedesWord = /[^\s.,;:!?)\]}*]/.test(text.charAt(caretOffset));
  if (isThirdBracket || precedesWord || countUnclosed(text, opener[0], closer[0]) <= 0) {
    return null;
  }
  return {start: caretOffset, end: caretOffset, text: closer, caretOffset};
}

function countUnclosed(text, openingBracket, closingBracket) {
  return text.split(openingBracket).length - text.split(closingBracket).length;
}

function skipCloser(text, caretOffset) {
  const bracket = text[caretOffset - 1];
  const opener = Object.keys(CLOSERS).find(candidate => CLOSERS[candidate][0] === bracket);
  if (!opener || text[caretOffset] !== bracket || countUnclosed(text, opener[0], bracket) >= 0) {
    return null;
  }
  return {start: caretOffset, end: caretOffset + 1, text: '', caretOffset};
}

function deleteCloser(previousText, caretOffset) {
  const closer = CLOSERS[previousText.slice(Math.max(0, caretOffset - 1), caretOffset + 1)];
  if (!closer || !previousText.startsWith(closer, caretOffset + 1)) {
    return null;
  }
  return {start: caretOffset, end: caretOffset + closer.length, text: '', caretOffset};
}

/**
 * Returns the edit `{start, end, text, caretOffset}` that completes the user's change from
 * `previousText` to `text`, or null. `caretOffset` is the caret in `text`. A typed `[[`, `((` or
 * `{{` gains its closer, a typed closer replaces the one after the caret, and deleting from an
 * empty pair deletes its closer. Single brackets are never paired, so prose and composition stay
 * as typed.
 */
export function pairBrackets(previousText, text, caretOffset) {
  const insertedLength = text.length - previousText.length;
  if (insertedLength === -1) {
    return deleteCloser(previousText, caretOffset);
  }
  if (insertedLength === 1) {
    return pairOpener(text, caretOffset) ?? skipCloser(text, caretOffset);
  }
  return insertedLength === 2 ? pairOpener(text, caretOffset) : null;
}
