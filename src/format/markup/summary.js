import truncate from 'lodash/truncate';
import {findHighlightRanges} from '../../utils/highlight_ranges';
import {getMarkupText} from './block_markup';
import {createTextNode} from './nodes';
import {parseMarkup} from './parse_markup';
import {flattenToInline, getInlineText} from './plain_text';
import {listVisibleProperties} from './property_values';

const MAX_PARSED_LENGTH = 20000;
const MAX_SUMMARY_LENGTH = 400;
/** A summary with a later first match is cut to start about this far before it. */
const MAX_MATCH_OFFSET = 48;
const MATCH_CONTEXT_LENGTH = 24;

/** Returns the nodes whose text lies in [start, end). A node that is cut loses its markup. */
function sliceNodes(nodes, start, end) {
  const slicedNodes = [];
  let offset = 0;
  for (const node of nodes) {
    const text = getInlineText([node]);
    const part = text.slice(Math.max(start - offset, 0), Math.max(end - offset, 0));
    if (part !== '') {
      slicedNodes.push(part === text ? node : createTextNode(part));
    }
    offset += text.length;
  }
  return slicedNodes;
}

function findSummaryStart(text, highlightTerms) {
  const [firstMatch] = highlightTerms?.length ? findHighlightRanges(text, highlightTerms) : [];
  if (!firstMatch || firstMatch.start <= MAX_MATCH_OFFSET) {
    return 0;
  }
  const contextStart = firstMatch.start - MATCH_CONTEXT_LENGTH;
  return contextStart + text.slice(contextStart, firstMatch.start).indexOf(' ') + 1;
}

function joinLines(node) {
  return node.text === undefined ? node : {...node, text: node.text.replace(/\s+/g, ' ')};
}

/** Returns the text to summarize: the block's own, or its properties when it has none. */
export function getSummaryText(block) {
  const formatProperty = ({key, value}) => `${key}: ${value}`;
  return getMarkupText(block) || listVisibleProperties(block).map(formatProperty).join(' · ');
}

/** Returns the start of the block's text without markup, for breadcrumbs and labels. */
export function getBlockLabel(block, maxLength = MAX_SUMMARY_LENGTH) {
  const text = getInlineText(parseSummary(getSummaryText(block), block.format)).trim();
  return truncate(text, {length: maxLength, omission: '…'}) || 'Empty block';
}

/**
 * Parses `displayText` into one short run of inline nodes. With `highlightTerms`, from
 * `splitSearchTerms`, the run starts shortly before the first match.
 */
export function parseSummary(displayText, format, highlightTerms) {
  const flowNodes = parseMarkup(displayText.slice(0, MAX_PARSED_LENGTH), format);
  const nodes = flattenToInline(flowNodes).map(joinLines);
  const text = getInlineText(nodes);
  const start = findSummaryStart(text, highlightTerms);
  const end = start + MAX_SUMMARY_LENGTH;
  return [
    ...(start > 0 ? [createTextNode('…')] : []),
    ...sliceNodes(nodes, start, end),
    ...(end < text.length ? [createTextNode('…')] : []),
  ];
}
