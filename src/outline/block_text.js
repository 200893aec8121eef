import {getEditableText} from '../format/block_edits';
import {getBlockFields, parseHead} from '../format/block_fields';
import {replaceBlock} from './edit_document';
import {findCaretIndex, selectBlock} from './selection';

const METADATA_KINDS = ['planning', 'property', 'delimiter'];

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

/** Whether a line `kind` of `parseLayout` is a date or property line. */
export function isMetadataKind(kind) {
  return METADATA_KINDS.includes(kind);
}

/** Returns the index of the first line from `lineIndex` on that is not a date or property line. */
export function skipMetadataLines(kinds, lineIndex) {
  let index = lineIndex;
  while (isMetadataKind(kinds[index])) {
    index += 1;
  }
  return index;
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
