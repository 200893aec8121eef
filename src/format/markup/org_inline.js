import {matchAt} from '../reference_grammar';
import {createInlineMatcher} from './inline_matcher';
import {appendText} from './nodes';

const SYNTAX_START = /[#$(*+/<=[\\^_`{~]|https?:\/\//g;
const BEFORE_OPENER = /[\s\-([{'"“‘（，。：]/;
const AFTER_CLOSER = /[\s\-.,;:!?'")\]}[\\”’），。：；！？]/;
const WHITESPACE = /\s/;

const NODE_TYPE_BY_MARKER = {
  '*': 'bold',
  '/': 'italic',
  _: 'underline',
  '+': 'strikethrough',
  '~': 'code',
  '=': 'code',
  '`': 'code',
};

function isOpener(text, offset) {
  const nextCharacter = text[offset + 1] ?? ' ';
  return (
    BEFORE_OPENER.test(text[offset - 1] ?? ' ') &&
    !WHITESPACE.test(nextCharacter) &&
    nextCharacter !== text[offset]
  );
}

function isCloser(text, offset) {
  return !WHITESPACE.test(text[offset - 1]) && AFTER_CLOSER.test(text[offset + 1] ?? ' ');
}

function findCloser(text, openerOffset) {
  const marker = text[openerOffset];
  let offset = text.indexOf(marker, openerOffset + 2);
  while (offset !== -1 && !isCloser(text, offset)) {
    offset = text.indexOf(marker, offset + 1);
  }
  return offset;
}

function createEmphasisMatcher(text) {
  // A marker without a closer has none for a later opener either, so it is searched only once.
  const unclosedMarkers = new Set();

  return function matchEmphasisAt(offset) {
    const marker = text[offset];
    const type = NODE_TYPE_BY_MARKER[marker];
    if (!type || unclosedMarkers.has(marker) || !isOpener(text, offset)) {
      return null;
    }
    const closerOffset = findCloser(text, offset);
    if (closerOffset === -1) {
      unclosedMarkers.add(marker);
      return null;
    }
    const content = text.slice(offset + 1, closerOffset);
    const node =
      type === 'code' ? {type, text: content} : {type, children: parseOrgInline(content)};
    return {node, end: closerOffset + 1};
  };
}

/** Parses one run of Org text into inline nodes. */
export function parseOrgInline(text) {
  const matchSharedSyntax = createInlineMatcher(text, 'org', parseOrgInline);
  const matchEmphasis = createEmphasisMatcher(text);
  const nodes = [];
  let textStart = 0;
  let offset = 0;
  while (offset < text.length) {
    offset = matchAt(SYNTAX_START, text, offset)?.index ?? text.length;
    const match = matchSharedSyntax(offset) ?? matchEmphasis(offset);
    if (match) {
      appendText(nodes, text.slice(textStart, offset));
      nodes.push(match.node);
      textStart = match.end;
    }
    offset = match ? match.end : offset + 1;
  }
  appendText(nodes, text.slice(textStart));
  return nodes;
}
