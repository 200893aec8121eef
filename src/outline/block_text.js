import findLastIndex from 'lodash/findLastIndex';
import {getEditableText} from '../format/block_edits';
import {getBlockFields, parseHead} from '../format/block_fields';
import {isMetadataKind, parseLayout} from '../format/block_layout';
import {replaceBlock} from './edit_document';
import {findCaretIndex, selectBlock} from './selection';

/**
 * Returns the text that `selection` has its offsets in. A block stores no trailing blank lines, so
 * a caret past the end of the editable text is on such a line, and the text is padded up to it.
 */
export function getSelectionText(block, selection) {
  return getEditableText(block).padEnd(selection.end, '\n');
}

export function selectBlockEnd(block) {
  return selectBlock(block.key, getEditableText(block).length);
}

/**
 * Returns the offset where typing continues the block: before any final dates and properties, and
 * before the line that closes a final code block or quote.
 */
export function findProseEnd(block) {
  const text = getEditableText(block);
  const {lines, kinds} = parseLayout(text, block);
  const lastIndex = findLastIndex(kinds, kind => !isMetadataKind(kind));
  if (lastIndex === -1) {
    return text.length;
  }
  const isCloser = kinds[lastIndex] === 'region' && kinds[lastIndex - 1] === 'region';
  return lines.slice(0, isCloser ? lastIndex : lastIndex + 1).join('\n').length;
}

export function isEmptyBlock(block) {
  return getBlockFields(block).content.trim() === '';
}

/** Keeps `offset` on the same character across a change of marker, priority or metadata lines. */
function mapOffset(offset, oldText, newText, format) {
  const [firstLine] = oldText.split('\n', 1);
  if (offset > firstLine.length) {
    return Math.max(0, newText.length - Math.max(0, oldText.length - offset));
  }
  const offsetAfterHead = Math.max(0, offset - parseHead(oldText, format).length);
  return Math.min(newText.length, parseHead(newText, format).length + offsetAfterHead);
}

/**
 * Applies `editBlock(block)`, which changes the marker, priority or metadata lines, to the block
 * that holds the caret. Does not apply to the preamble, or when `editBlock` changes nothing.
 */
export function editCaretBlock(document, selection, editBlock) {
  const index = findCaretIndex(document, selection);
  const block = document.blocks[index];
  const editedBlock = block && !block.isPreamble ? editBlock(block) : block;
  if (editedBlock === block) {
    return null;
  }
  const [start, end] = [selection.start, selection.end].map(offset =>
    mapOffset(offset, getEditableText(block), getEditableText(editedBlock), block.format),
  );
  return {
    document: replaceBlock(document, index, editedBlock),
    selection: {...selection, start, end},
  };
}
