import {matchAt} from '../reference_grammar';
import {REGION_OPENERS, createRegionFinder} from '../regions';
import {parseMarkdownInline, parseMarkdownProse} from './markdown_prose';
import {MAX_NESTING_DEPTH, createTextNode} from './nodes';
import {parseOrgInline} from './org_inline';
import {parseOrgProse} from './org_prose';
import {createRegionNodes} from './region_nodes';
import {parseTable} from './table';

const PARSERS_BY_FORMAT = {
  markdown: {parseInline: parseMarkdownInline, parseProse: parseMarkdownProse},
  org: {parseInline: parseOrgInline, parseProse: parseOrgProse},
};

/** Matches every text that could hold markup in either format. */
const POSSIBLE_MARKUP = /[\n#$&*+/<=[\\^_`{~]|\(\(|^\s*(?:[->:|]|\d+[.)])/;
// Org's openers are the ones that both formats display alike.
const REGION_OPENER = new RegExp(`[ \\t]*(${REGION_OPENERS.org})`, 'y');
const TABLE_START = /[ \t]*\|/y;
const TABLE_END = /\n(?![ \t]*\|)/g;
const FOOTNOTE_DEFINITION = /\[(?:\^([^\s[\]]+)\]:|fn:([^\s[\]]+)\])[ \t]+(.*)/y;
const HTML_OR_HICCUP =
  /<(?:div|iframe|table|video|audio|img|details)[\s>]|(\[:[a-z][\w.#-]*[\s\]])/y;
const BLANK_LINE = /\n[ \t]*\n/g;
const LINE_END = /\n/g;

/** Returns the offset of the next match of the global `pattern`, or the end of `text`. */
function findOffset(pattern, text, offset) {
  return matchAt(pattern, text, offset)?.index ?? text.length;
}

function readRegion(text, offset, findRegionEnd, parseNested) {
  const match = matchAt(REGION_OPENER, text, offset);
  if (!match) {
    return null;
  }
  const opener = match[1];
  const openerEnd = offset + match[0].length;
  const end = findRegionEnd(opener, openerEnd);
  if (end === -1) {
    return null;
  }
  const source = text.slice(openerEnd - opener.length, end);
  return {nodes: createRegionNodes(opener, source, parseNested), end};
}

function readTable(text, offset, parseInline) {
  if (!matchAt(TABLE_START, text, offset)) {
    return null;
  }
  const end = findOffset(TABLE_END, text, offset);
  return {nodes: [parseTable(text.slice(offset, end).split('\n'), parseInline)], end};
}

function readFootnote(text, offset, parseInline) {
  const match = matchAt(FOOTNOTE_DEFINITION, text, offset);
  if (!match) {
    return null;
  }
  const node = {type: 'footnote', label: match[1] ?? match[2], children: parseInline(match[3])};
  return {nodes: [node], end: offset + match[0].length};
}

/** HTML and Hiccup elements are shown as source, up to the next blank line. */
function readEmbeddedSource(text, offset) {
  const match = matchAt(HTML_OR_HICCUP, text, offset);
  if (!match) {
    return null;
  }
  const end = findOffset(BLANK_LINE, text, offset);
  const language = match[1] ? 'Hiccup' : 'HTML';
  return {nodes: [{type: 'codeBlock', language, text: text.slice(offset, end)}], end};
}

/** Reads the constructs that both formats share, and hands the text between them to the format. */
function parseFlow(text, parsers, depth) {
  const {parseInline, parseProse} = parsers;
  const findRegionEnd = createRegionFinder(text);
  const parseNested = nestedText =>
    depth < MAX_NESTING_DEPTH ? parseFlow(nestedText, parsers, depth + 1) : parseProse(nestedText);

  const nodeGroups = [];
  let proseStart = 0;
  let offset = 0;
  while (offset < text.length) {
    const construct =
      readRegion(text, offset, findRegionEnd, parseNested) ??
      readTable(text, offset, parseInline) ??
      readFootnote(text, offset, parseInline) ??
      readEmbeddedSource(text, offset);
    if (construct) {
      nodeGroups.push(parseProse(text.slice(proseStart, offset)), construct.nodes);
      proseStart = construct.end;
    }
    offset = findOffset(LINE_END, text, construct?.end ?? offset) + 1;
  }
  nodeGroups.push(parseProse(text.slice(proseStart)));
  return nodeGroups.flat();
}

/** Parses `text` that has no flow structure, such as a heading or a property value. */
export function parseInlineMarkup(text, format) {
  return POSSIBLE_MARKUP.test(text)
    ? PARSERS_BY_FORMAT[format].parseInline(text)
    : [createTextNode(text)];
}

/** Parses a block's `displayText` into the flow nodes that nodes.js describes. */
export function parseMarkup(displayText, format) {
  if (POSSIBLE_MARKUP.test(displayText)) {
    return parseFlow(displayText, PARSERS_BY_FORMAT[format], 0);
  }
  const text = displayText.trim();
  return text === '' ? [] : [{type: 'paragraph', children: [createTextNode(text)]}];
}
