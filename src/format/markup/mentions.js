import escapeRegExp from 'lodash/escapeRegExp';
import isEqual from 'lodash/isEqual';
import {listUnicodeForms} from '../../utils/unicode_forms';
import {getBlockFields} from '../block_fields';
import {parseMarkup} from './parse_markup';
import {flattenToInline, getInlineText} from './plain_text';

// Letters and digits of the scripts that put spaces between words.
const WORD_CHARACTER = /[\w\u00c0-\u024f\u0300-\u06ff\u1e00-\u1fff]/;
const MAX_CHECKED_OCCURRENCE_COUNT = 10;
/** Each occurrence costs one parse of the block, so longer blocks are not searched. */
const MAX_SOURCE_LENGTH = 20000;

function isInsideWord(text, offset) {
  return WORD_CHARACTER.test(text[offset - 1] ?? '') && WORD_CHARACTER.test(text[offset] ?? '');
}

function findWholeWords(text, title) {
  return Array.from(text.matchAll(new RegExp(escapeRegExp(title), 'gi')))
    .map(match => ({start: match.index, end: match.index + match[0].length}))
    .filter(({start, end}) => !isInsideWord(text, start) && !isInsideWord(text, end))
    .slice(0, MAX_CHECKED_OCCURRENCE_COUNT);
}

function listDescendants(nodes) {
  return nodes.flatMap(node => [node, ...listDescendants(node.children ?? [])]);
}

function describeDisplay(block) {
  const nodes = flattenToInline(parseMarkup(getBlockFields(block).displayText, block.format));
  const allNodes = listDescendants(nodes);
  return {
    text: getInlineText(nodes),
    urls: allNodes.filter(node => node.type === 'link').map(node => node.url),
    pageLinkCount: allNodes.filter(node => node.type === 'pageLink').length,
  };
}

/**
 * Returns `block` with its first plain-text mention of one of `titles` wrapped in `[[ ]]`, or null.
 * An occurrence is a mention when the block then reads the same and has one more link, which rules
 * out code, URLs, properties and other references.
 */
export function linkFirstMention(block, titles) {
  const {source} = block;
  if (source.length > MAX_SOURCE_LENGTH) {
    return null;
  }
  const occurrences = titles
    .flatMap(listUnicodeForms)
    .flatMap(title => findWholeWords(source, title));
  if (occurrences.length === 0) {
    return null;
  }
  const display = describeDisplay(block);
  const expectedDisplay = {...display, pageLinkCount: display.pageLinkCount + 1};
  for (const {start, end} of occurrences) {
    const linkedSource = `${source.slice(0, start)}[[${source.slice(start, end)}]]${source.slice(end)}`;
    const linkedBlock = {...block, source: linkedSource};
    if (isEqual(describeDisplay(linkedBlock), expectedDisplay)) {
      return linkedBlock;
    }
  }
  return null;
}
