import {getEditableText} from '../format/block_edits';
import {parseDocument} from '../format/document';
import {isEmptyBlock} from './block_text';
import {copyBlock} from './copy_block';
import {insertAtCaret} from './insert_at_caret';
import {insertText} from './insert_text';
import {isInsideRegion} from './open_regions';
import {findCaretIndex} from './selection';

const DASH_BULLET = /^[ \t]*-[ \t]/m;
const OTHER_BULLETS = /^([ \t]*)[*+•◦][ \t]/gm;
const NESTED_HEADLINE = /^\*{2,} |^:PROPERTIES:/m;

function detectFormat(text, documentFormat) {
  const isStarList = /^[ \t]+\* /m.test(text);
  const startsWithHeadline = /^\s*\*+ /.test(text) && documentFormat === 'org' && !isStarList;
  return startsWithHeadline || NESTED_HEADLINE.test(text) ? 'org' : 'markdown';
}

/** Returns the blocks of pasted `text`, or none when it is not an outline. */
function parseOutline(text, documentFormat) {
  const format = detectFormat(text, documentFormat);
  const hasOtherBullets = format === 'markdown' && !DASH_BULLET.test(text);
  const outlineText = hasOtherBullets ? text.replace(OTHER_BULLETS, '$1- ') : text;
  const {blocks} = parseDocument(outlineText, format);
  const filledBlocks = blocks.filter(block => !block.isPreamble || !isEmptyBlock(block));
  return blocks.some(block => !block.isPreamble) ? filledBlocks : [];
}

/**
 * Replaces the selected range with the blocks of a pasted Markdown or Org outline, without their
 * ids. Does not apply to other text, or inside a code block.
 */
export function pasteOutline(document, selection, {text, zoomBlockKey}) {
  const block = document.blocks[findCaretIndex(document, selection)];
  if (!block || isInsideRegion(getEditableText(block), selection.start, block.format)) {
    return null;
  }
  const subtrees = parseOutline(text, document.format).map(pasted => copyBlock(pasted, document));
  if (subtrees.length === 0) {
    return null;
  }
  const cleared = insertText(document, selection, {text: ''});
  return insertAtCaret(cleared.document, cleared.selection, subtrees, {zoomBlockKey});
}
