import MarkdownIt from 'markdown-it';
import identity from 'lodash/identity';
import once from 'lodash/once';
import {matchAt} from '../reference_grammar';
import {createInlineMatcher} from './inline_matcher';
import {MAX_NESTING_DEPTH, appendText} from './nodes';

const SYNTAX_START = /[\n!#$&(*<=[\\\]^_`{~]|https?:\/\//g;
const LINK_NODE_TYPES = new Set(['link', 'pageLink', 'blockLink', 'tag']);

const NODE_TYPE_BY_TOKEN_TYPE = {
  paragraph_open: 'paragraph',
  blockquote_open: 'quote',
  bullet_list_open: 'list',
  ordered_list_open: 'list',
  strong_open: 'bold',
  em_open: 'italic',
  s_open: 'strikethrough',
};

const matcherByState = new WeakMap();

/** Replaces markdown-it's text rule, which does not stop at `((` or at the start of a URL. */
function consumeText(state, isSilent) {
  const syntaxStart = matchAt(SYNTAX_START, state.src, state.pos)?.index ?? Infinity;
  const end = Math.min(syntaxStart, state.posMax);
  if (end === state.pos) {
    return false;
  }
  if (!isSilent) {
    state.pending += state.src.slice(state.pos, end);
  }
  state.pos = end;
  return true;
}

function consumeOutlinerSyntax(state, isSilent) {
  if (!matcherByState.has(state)) {
    matcherByState.set(state, createInlineMatcher(state.src, 'markdown', parseMarkdownInline));
  }
  const match = matcherByState.get(state)(state.pos);
  if (!match || match.end > state.posMax) {
    return false;
  }
  // Silent mode scans the label of a Markdown link, and a label holds no second link.
  if ((isSilent || state.linkLevel > 0) && LINK_NODE_TYPES.has(match.node.type)) {
    return false;
  }
  if (!isSilent) {
    state.push('node', '', 0).meta = match.node;
  }
  state.pos = match.end;
  return true;
}

const getParser = once(() => {
  const parser = new MarkdownIt().disable(['code', 'lheading', 'reference', 'table', 'image']);
  // URLs stay as written. The component that opens one checks its scheme.
  parser.validateLink = () => true;
  parser.normalizeLink = identity;
  parser.inline.ruler.at('text', consumeText);
  parser.inline.ruler.after('text', 'outliner_syntax', consumeOutlinerSyntax);
  return parser;
});

function createContainerNode(token) {
  switch (token.type) {
    case 'heading_open':
      return {type: 'heading', level: token.markup.length, children: []};
    case 'list_item_open':
      return {type: 'listItem', label: token.info ? `${token.info}.` : '•', children: []};
    case 'link_open':
      return {type: 'link', url: token.attrGet('href'), children: []};
    default:
      return {type: NODE_TYPE_BY_TOKEN_TYPE[token.type], children: []};
  }
}

function appendLeafToken(nodes, token) {
  switch (token.type) {
    case 'inline':
      convertTokens(token.children, MAX_NESTING_DEPTH).forEach(node => nodes.push(node));
      break;
    case 'node':
      nodes.push(token.meta);
      break;
    case 'code_inline':
      nodes.push({type: 'code', text: token.content});
      break;
    case 'fence':
      nodes.push({type: 'codeBlock', language: token.info.trim(), text: token.content.trimEnd()});
      break;
    case 'hr':
      nodes.push({type: 'rule'});
      break;
    case 'softbreak':
    case 'hardbreak':
      appendText(nodes, '\n');
      break;
    default:
      appendText(nodes, token.content);
  }
}

/** Converts a flat token list into nodes. Containers deeper than `maxDepth` join their parent. */
function convertTokens(tokens, maxDepth) {
  const rootNodes = [];
  const openLists = [rootNodes];
  for (const token of tokens) {
    const nodes = openLists[openLists.length - 1];
    if (token.nesting === 0) {
      appendLeafToken(nodes, token);
    } else if (token.nesting < 0) {
      openLists.pop();
    } else if (openLists.length > maxDepth) {
      openLists.push(nodes);
    } else {
      const node = createContainerNode(token);
      nodes.push(node);
      openLists.push(node.children);
    }
  }
  return rootNodes;
}

/** Parses one run of Markdown text into inline nodes. */
export function parseMarkdownInline(text) {
  return convertTokens(getParser().parseInline(text, {}), MAX_NESTING_DEPTH);
}

/** Parses Markdown paragraphs, headings, quotes, lists and rules into flow nodes. */
export function parseMarkdownProse(text) {
  const parser = getParser();
  const tokens = parser.parse(text, {});
  // markdown-it drops the text inside containers that reach its nesting limit.
  if (tokens.some(token => token.level >= 2 * MAX_NESTING_DEPTH)) {
    return [{type: 'paragraph', children: parseMarkdownInline(text)}];
  }
  return convertTokens(tokens, Infinity);
}
