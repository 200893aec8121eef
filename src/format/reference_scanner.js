import {matchAt, matchSpanAt} from './reference_grammar';
import {DRAWER_OPENER, HTML_OPENER, REGION_OPENERS, createRegionFinder} from './regions';

// The characters at which a span, a literal or an emphasis can start.
const TRIGGERS = {
  markdown: /[[({#`~$\\<:]/g,
  org: /[[({#`~$\\<:=]/g,
};
const TRIGGERS_WITH_EMPHASIS = {
  markdown: /[[({#`~$\\<:*_^=]/g,
  org: /[[({#`~$\\<:=*_^/+]/g,
};

function createHiccupSource(depth) {
  const nested = depth > 0 ? `(?:${createHiccupSource(depth - 1)}[^[\\]]*){0,64}` : '';
  return `\\[[^[\\]]*${nested}\\]`;
}

// Text that hides references: formulas, escapes, URLs, Hiccup and code.
const SHARED_LITERALS = [
  '\\$[^\\s$](?:[^$\\n]*[^\\s$])?\\$',
  '\\\\\\((?:[^\\\\\\n]|\\\\[^()]){0,1000}\\\\\\)',
  '\\\\[^\\w\\s]',
  '://[^\\s[]*',
  `(?=\\[:[a-z])${createHiccupSource(4)}`,
];
// No lazy quantifier: Hermes first scans to the end of the line for each one.
const CODE_SPANS = ['``[^`\\n]+(?:`[^`\\n]+){0,64}``', '`[^`\\n]+`'];
const LITERALS = {
  markdown: new RegExp([...SHARED_LITERALS, ...CODE_SPANS].join('|'), 'y'),
  org: new RegExp(
    [...SHARED_LITERALS, '\\B~[^\\s~][^~\\n]*~', '\\B=[^\\s=][^=\\n]*='].join('|'),
    'y',
  ),
};

function createEmphasisPattern(delimiters) {
  const sources = delimiters.map(delimiter => {
    const character = `\\${delimiter[0]}`;
    const edge = character.repeat(delimiter.length);
    return `${edge}[^\\s${character}](?:[^\\n${character}]*[^\\s${character}])?${edge}`;
  });
  return new RegExp(sources.join('|'), 'y');
}

const EMPHASIS = {
  markdown: createEmphasisPattern(['**', '*', '__', '_', '~~', '^^', '==']),
  org: createEmphasisPattern(['*', '/', '_', '+', '^^']),
};
const WORD_CHARACTER = /\w/;

const LINE_REGION_OPENER = new RegExp(`${REGION_OPENERS.org}|${DRAWER_OPENER}`, 'y');
const INLINE_REGION_OPENER = new RegExp(`\\$\\$|${HTML_OPENER}`, 'y');
const LITERAL_BLOCK_OPENER = /^#\+BEGIN_(?:SRC|EXAMPLE|COMMENT|QUERY|EXPORT)$/i;
// Directives, and in Org also comments and fixed-width lines.
const LINE_LITERALS = {
  markdown: /#\+[^\s:]*(?::[^\n]*)?/y,
  org: /#\+[^\s:]*(?::[^\n]*)?|[#:] [^\n]*/y,
};

function isFirstOnLine(text, offset) {
  let index = offset - 1;
  while (text[index] === ' ' || text[index] === '\t') {
    index -= 1;
  }
  return index < 0 || text[index] === '\n';
}

/** Returns the end of the code, formula, URL or region that starts at `offset`, or -1. */
function findLiteralEnd(text, offset, format, findRegionEnd) {
  const startsLine = isFirstOnLine(text, offset);
  const opener = ((startsLine && matchAt(LINE_REGION_OPENER, text, offset)) ||
    matchAt(INLINE_REGION_OPENER, text, offset))?.[0];
  if (opener && (opener[0] !== '#' || LITERAL_BLOCK_OPENER.test(opener))) {
    return Math.max(findRegionEnd(opener, offset + opener.length), offset + opener.length);
  }
  const literal =
    (startsLine && matchAt(LINE_LITERALS[format], text, offset)) ||
    matchAt(LITERALS[format], text, offset);
  return literal ? offset + literal[0].length : -1;
}

function findEmphasisEnd(text, offset, format) {
  const isInsideWord = '_/+'.includes(text[offset]) && WORD_CHARACTER.test(text[offset - 1] ?? '');
  const match = !isInsideWord && matchAt(EMPHASIS[format], text, offset);
  return match ? offset + match[0].length : -1;
}

/** Returns an offset after which no reference starts, or -1 when `text` can hold none. */
function findLastCandidate(text) {
  return Math.max(
    text.lastIndexOf('#'),
    text.lastIndexOf('[['),
    text.lastIndexOf(']('),
    text.lastIndexOf('(('),
    text.lastIndexOf('{{'),
  );
}

/** Moves a span that was found in a substring to the offsets of the enclosing text. */
export function shiftSpan(span, distance) {
  return {
    ...span,
    start: span.start + distance,
    end: span.end + distance,
    targetStart: span.targetStart + distance,
  };
}

/** Returns the page references inside the title of `span`, as in `[[Hotels in [[Rome]]]]`. */
export function findNestedReferences(span, format) {
  if (span.kind === 'macro' || !span.target.includes('[[')) {
    return [];
  }
  return scanReferences(span.target, format)
    .filter(nested => nested.kind === 'page')
    .map(nested => shiftSpan(nested, span.targetStart));
}

/**
 * Finds the references and macros of `text` outside code, formulas and URLs, in order and without
 * overlap. `target` is the title as written, the UUID, or a macro's whole argument text, and starts
 * at `targetStart`.
 * @returns {{kind: 'page'|'tag'|'block'|'macro', start, end, target, targetStart, label?, name?, args?}[]}
 */
export function scanReferences(text, format) {
  const spans = [];
  const lastCandidate = findLastCandidate(text);
  if (lastCandidate === -1) {
    return spans;
  }
  // Emphasis hides only tags, so it is not looked for in text without one.
  const trigger = (text.includes('#') ? TRIGGERS_WITH_EMPHASIS : TRIGGERS)[format];
  const findRegionEnd = createRegionFinder(text);
  let emphasisEnd = -1;

  trigger.lastIndex = 0;
  while (trigger.lastIndex <= lastCandidate && trigger.test(text)) {
    const offset = trigger.lastIndex - 1;
    const isDirective = text[offset + 1] === '+' && isFirstOnLine(text, offset);
    const isHiddenTag = text[offset] === '#' && (isDirective || offset < emphasisEnd);
    const span = isHiddenTag ? null : matchSpanAt(text, offset, format);
    if (span && span.kind !== 'link') {
      spans.push(span);
    }
    const end = span ? span.end : findLiteralEnd(text, offset, format, findRegionEnd);
    if (end !== -1) {
      trigger.lastIndex = end;
    } else if (offset >= emphasisEnd) {
      emphasisEnd = findEmphasisEnd(text, offset, format);
    }
  }
  return spans;
}

/** Returns the reference or macro that starts exactly at `offset`, or null. Ignores context. */
export function matchReferenceAt(text, offset, format) {
  const span = matchSpanAt(text, offset, format);
  return span?.kind === 'link' ? null : span;
}
