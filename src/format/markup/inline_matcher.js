import {matchAt} from '../reference_grammar';
import {scanReferences} from '../references';
import {matchAsset, matchBareUrl, matchOrgLink} from './link_syntax';
import {createTextNode} from './nodes';

const HIGHLIGHT = /(==|\^\^)([^\s=^](?:.*?\S)??)\1/y;
const HTML_ELEMENT = /<(b|strong|i|em|u|ins|s|del|mark|code|kbd)>([^<]+)<\/\1>/y;
const HTML_LINE_BREAK = /<br ?\/?>/y;
const MATH =
  /\$\$([^$]+)\$\$|\$([^\s$](?:[^$\n]*[^\s$])?)\$(?!\d)|\\\(((?:[^\\\n]|\\[^()\n])+)\\\)/y;
const NESTED_BRACKETS = /\[\[|\]\]/g;
const FOOTNOTE_LINK = /\[(?:\^|fn:)([^\s[\]]+)\]/y;

/** A highlight closes within this many characters, so that unclosed ones cost linear time. */
const MAX_HIGHLIGHT_LENGTH = 2000;

const NODE_TYPE_BY_HTML_TAG = {
  b: 'bold',
  strong: 'bold',
  i: 'italic',
  em: 'italic',
  u: 'underline',
  ins: 'underline',
  s: 'strikethrough',
  del: 'strikethrough',
  mark: 'highlight',
  code: 'code',
  kbd: 'code',
};

function matchPattern(pattern, text, offset, createNode) {
  const match = matchAt(pattern, text, offset);
  return match && {node: createNode(match), end: offset + match[0].length};
}

function matchHighlight(text, offset, parseInline) {
  const match = matchAt(HIGHLIGHT, text.slice(offset, offset + MAX_HIGHLIGHT_LENGTH), 0);
  return (
    match && {
      node: {type: 'highlight', children: parseInline(match[2])},
      end: offset + match[0].length,
    }
  );
}

function createHtmlNode([, tagName, text], parseInline) {
  const type = NODE_TYPE_BY_HTML_TAG[tagName];
  return type === 'code' ? {type, text} : {type, children: parseInline(text)};
}

function createMathNode([, displayText, dollarText, parenthesisText]) {
  return {type: 'math', text: displayText ?? dollarText ?? parenthesisText};
}

function createReferenceNode(reference, text, parseInline) {
  const {kind, target, label} = reference;
  switch (kind) {
    case 'page':
      return {
        type: 'pageLink',
        title: target,
        children: label
          ? parseInline(label)
          : [createTextNode(target.replace(NESTED_BRACKETS, ''))],
      };
    case 'tag':
      return {type: 'tag', title: target};
    case 'block':
      return {type: 'blockLink', id: target, children: label ? parseInline(label) : []};
    default:
      return {
        type: 'macro',
        name: reference.name,
        args: reference.args,
        argumentText: target,
        text: text.slice(reference.start, reference.end),
      };
  }
}

/**
 * Returns `matchNodeAt(offset) -> {node, end} | null` for the inline syntax of `text` that is not
 * emphasis or code: references, macros, assets, URLs, math, highlights and footnote links.
 * `parseInline(text)` parses the content of a match.
 */
export function createInlineMatcher(text, format, parseInline) {
  const referenceByStart = new Map(
    scanReferences(text, format).map(reference => [reference.start, reference]),
  );

  return function matchNodeAt(offset) {
    const reference = referenceByStart.get(offset);
    if (reference) {
      return {node: createReferenceNode(reference, text, parseInline), end: reference.end};
    }
    switch (text[offset]) {
      case '!':
        return format === 'markdown' ? matchAsset(text, offset) : null;
      case '[':
        return (
          matchPattern(FOOTNOTE_LINK, text, offset, ([, label]) => ({
            type: 'footnoteLink',
            label,
          })) ??
          (format === 'org' ? matchOrgLink(text, offset, parseInline) : matchAsset(text, offset))
        );
      case '=':
      case '^':
        return text[offset + 1] === text[offset] ? matchHighlight(text, offset, parseInline) : null;
      case '$':
      case '\\':
        return matchPattern(MATH, text, offset, createMathNode);
      case '<':
        return (
          matchPattern(HTML_ELEMENT, text, offset, match => createHtmlNode(match, parseInline)) ??
          matchPattern(HTML_LINE_BREAK, text, offset, () => createTextNode('\n'))
        );
      case 'h':
        return matchBareUrl(text, offset);
      default:
        return null;
    }
  };
}
