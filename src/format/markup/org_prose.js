import {findRunEnd, getIndentWidth} from './lines';
import {MAX_NESTING_DEPTH} from './nodes';
import {parseOrgInline} from './org_inline';

const LIST_ITEM = /^\s*(?:[-+]|(\d+)[.)])\s+(?=\S)|^\s+\*\s+(?=\S)/;
const FIXED_WIDTH_PREFIX = /^\s*:(?: |$)/;
const QUOTE_PREFIX = /^\s*>(?: |$)/;
const RULE = /^\s*-{5,}\s*$/;

const isBlank = line => line.trim() === '';

function readPrefixedLines(lines, start, prefix) {
  const end = findRunEnd(lines, start, line => prefix.test(line));
  return {contentLines: lines.slice(start, end).map(line => line.replace(prefix, '')), end};
}

function readListItem(lines, start, depth) {
  const [prefix, number] = LIST_ITEM.exec(lines[start]);
  const indentWidth = getIndentWidth(lines[start]);
  const end = findRunEnd(lines, start + 1, line => getIndentWidth(line) > indentWidth);
  const contentLines = [lines[start].slice(prefix.length), ...lines.slice(start + 1, end)];
  const label = number ? `${number}.` : '•';
  return {node: {type: 'listItem', label, children: parseLines(contentLines, depth + 1)}, end};
}

function readList(lines, start, depth) {
  const children = [];
  let end = start;
  while (end < lines.length && LIST_ITEM.test(lines[end])) {
    const item = readListItem(lines, end, depth);
    children.push(item.node);
    end = item.end;
  }
  return {node: {type: 'list', children}, end};
}

function isParagraphLine(line) {
  const patterns = [LIST_ITEM, FIXED_WIDTH_PREFIX, QUOTE_PREFIX, RULE];
  return !isBlank(line) && !patterns.some(pattern => pattern.test(line));
}

function readFlowNode(lines, start, depth) {
  const line = lines[start];
  const canNest = depth < MAX_NESTING_DEPTH;
  if (RULE.test(line)) {
    return {node: {type: 'rule'}, end: start + 1};
  }
  if (FIXED_WIDTH_PREFIX.test(line)) {
    const {contentLines, end} = readPrefixedLines(lines, start, FIXED_WIDTH_PREFIX);
    return {node: {type: 'codeBlock', language: '', text: contentLines.join('\n')}, end};
  }
  if (canNest && QUOTE_PREFIX.test(line)) {
    const {contentLines, end} = readPrefixedLines(lines, start, QUOTE_PREFIX);
    return {node: {type: 'quote', children: parseLines(contentLines, depth + 1)}, end};
  }
  if (canNest && LIST_ITEM.test(line)) {
    return readList(lines, start, depth);
  }
  const end = findRunEnd(lines, start + 1, isParagraphLine);
  const paragraphLines = lines.slice(start, end).map(paragraphLine => paragraphLine.trim());
  return {node: {type: 'paragraph', children: parseOrgInline(paragraphLines.join('\n'))}, end};
}

function parseLines(lines, depth) {
  const nodes = [];
  let index = findRunEnd(lines, 0, isBlank);
  while (index < lines.length) {
    const {node, end} = readFlowNode(lines, index, depth);
    nodes.push(node);
    index = findRunEnd(lines, end, isBlank);
  }
  return nodes;
}

/** Parses Org paragraphs, lists, quotes, fixed-width lines and rules into flow nodes. */
export function parseOrgProse(text) {
  return parseLines(text.split('\n'), 0);
}
