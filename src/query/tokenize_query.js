import {matchAt} from '../format/reference_grammar';
import {QueryError} from './query_error';

const SEPARATOR = /[\s,]+/y;
const STRAIGHT_STRING = /"((?:[^"\\]|\\.)*)"/y;
// Phone keyboards replace typed quotes, sometimes only one of a pair.
const SMART_STRING = /["“”„«]([^"“”»]*)["“”»]/y;
const WORD = /[^\s,()[\]"“”„«»]+/y;
const DELIMITERS = '()[]';

/** Returns the offset after the `]]` that closes the `[[` at `start`; references can nest. */
function findReferenceEnd(text, start) {
  const brackets = /\[\[|\]\]/g;
  brackets.lastIndex = start;
  let depth = 0;
  for (let match = brackets.exec(text); match; match = brackets.exec(text)) {
    depth += match[0] === '[[' ? 1 : -1;
    if (depth === 0) {
      return brackets.lastIndex;
    }
  }
  throw new QueryError('A page name is missing its closing ]].');
}

function readReference(text, start, type) {
  const end = findReferenceEnd(text, start);
  return {type, value: text.slice(start + 2, end - 2), end};
}

function readToken(text, start) {
  // In `[[[a]] [[b]]]` the first bracket opens a vector.
  if (text.startsWith('[[', start) && text[start + 2] !== '[') {
    return readReference(text, start, 'reference');
  }
  if (text.startsWith('#[[', start)) {
    return readReference(text, start + 1, 'tag');
  }
  if (DELIMITERS.includes(text[start])) {
    return {type: text[start], end: start + 1};
  }
  const straightString = matchAt(STRAIGHT_STRING, text, start);
  if (straightString) {
    const value = straightString[1].replace(/\\(["\\])/g, '$1');
    return {type: 'string', value, end: start + straightString[0].length};
  }
  const smartString = matchAt(SMART_STRING, text, start);
  if (smartString) {
    const end = start + smartString[0].length;
    return {type: 'string', value: smartString[1], hasSmartQuotes: true, end};
  }
  const word = matchAt(WORD, text, start)?.[0];
  if (!word) {
    throw new QueryError('A quotation mark is missing.');
  }
  const end = start + word.length;
  return word.length > 1 && word.startsWith('#')
    ? {type: 'tag', value: word.slice(1), end}
    : {type: 'word', value: word, end};
}

/**
 * Splits query text into `{type, value, start, end}` tokens. `type` is one of `( ) [ ]`, `word`,
 * `string`, `reference` or `tag`. Throws QueryError for an unclosed string or reference.
 */
export function tokenizeQuery(text) {
  const tokens = [];
  const skipSeparator = offset => offset + (matchAt(SEPARATOR, text, offset)?.[0].length ?? 0);
  let start = skipSeparator(0);
  while (start < text.length) {
    const token = readToken(text, start);
    tokens.push({...token, start});
    start = skipSeparator(token.end);
  }
  return tokens;
}

/** Returns `value` as a string literal of the query language. */
export function quoteString(value) {
  return `"${value.replace(/["\\]/g, '\\$&')}"`;
}

/** Rewrites strings delimited by smart quotes with the straight quotes that Logseq requires. */
export function straightenQuotes(text) {
  return tokenizeQuery(text)
    .filter(token => token.hasSmartQuotes)
    .reduceRight(
      (result, {start, end, value}) =>
        result.slice(0, start) + quoteString(value) + result.slice(end),
      text,
    );
}
