import {getEditableText, setBlockProperty} from '../format/block_edits';
import {getBlockFields, getBlockProperty} from '../format/block_fields';
import {isMetadataKind, parseLayout, skipMetadataLines} from '../format/block_layout';
import {scanReferences} from '../format/references';
import {readBlockPrefix} from '../format/syntax';
import {insertBlock} from './append_block';
import {editCaretBlock, getSelectionText} from './block_text';
import {insertLineBreak} from './insert_line_break';
import {isInsideRegion} from './open_regions';
import {outdentBlocks} from './outdent_blocks';
import {findCaretIndex, selectBlock} from './selection';
import {setBlockText} from './set_block_text';
import {findBlockIndex, getSubtreeEnd, hasChildren} from './tree';

const LIST_TYPE_KEY = 'logseq.order-list-type';

function skipReference(text, offset, format) {
  const reference = scanReferences(text, format).find(
    ({start, end}) => start < offset && offset < end,
  );
  return reference?.end ?? offset;
}

/** Returns `{head, tail}`, or null inside a code block. Dates and properties stay in `head`. */
function splitText(text, offset, block) {
  const {lines, kinds} = parseLayout(text, block);
  const linesBefore = text.slice(0, offset).split('\n');
  const lineIndex = linesBefore.length - 1;
  const isOnMetadata = isMetadataKind(kinds[lineIndex]);
  if (!isOnMetadata && isInsideRegion(text, offset, block.format)) {
    return null;
  }
  const column = isOnMetadata ? lines[lineIndex].length : linesBefore[lineIndex].length;
  const metadataEnd = skipMetadataLines(kinds, lineIndex + 1);
  const headLines = lines.slice(0, metadataEnd);
  headLines[lineIndex] = lines[lineIndex].slice(0, column);
  return {
    head: headLines.join('\n'),
    tail: [lines[lineIndex].slice(column), ...lines.slice(metadataEnd)].join('\n').trimStart(),
  };
}

/** Whether a split would turn the rest of plain Markdown or of a preamble into a bullet. */
function isInsidePlainProse(block, {head, tail}) {
  if (block.isPreamble) {
    return tail !== '' || head.trim() === '';
  }
  return !readBlockPrefix(block).hasBullet && tail !== '' && getEditableText(block).includes('\n');
}

function setListType({document, selection}, listType) {
  const editBlock = block => setBlockProperty(block, LIST_TYPE_KEY, listType, document);
  return editCaretBlock(document, selection, editBlock);
}

/** Inserts a sibling of `block` at `index`. It continues a numbered list. */
function insertSibling(document, block, index, text) {
  const result = insertBlock(document, {index, depth: block.depth}, text);
  return setListType(result, getBlockProperty(block, LIST_TYPE_KEY)) ?? result;
}

function insertBelow(document, key, text, zoomBlockKey) {
  const {blocks} = document;
  const index = findBlockIndex(document, key);
  const block = blocks[index];
  const showsChildren = hasChildren(blocks, index) && !getBlockFields(block).isCollapsed;
  const result =
    showsChildren || key === zoomBlockKey
      ? insertBlock(document, {index: index + 1, depth: block.depth + 1}, text)
      : insertSibling(document, block, getSubtreeEnd(blocks, index), text);
  return {document: result.document, selection: selectBlock(result.selection.blockKeys[0])};
}

/**
 * Handles Enter. The text after the caret moves to a new block, and the id, dates and properties
 * stay. At the start of a block, an empty block is inserted above instead, so that the id stays
 * with its text. An empty block is outdented, or leaves its numbered list. Inside a code block or
 * prose that has no bullet, Enter is a line break.
 */
export function splitBlock(document, selection, {zoomBlockKey} = {}) {
  const index = findCaretIndex(document, selection);
  const block = document.blocks[index];
  if (!block) {
    return null;
  }
  const oldText = getSelectionText(block, selection);
  if (oldText === '') {
    return (
      outdentBlocks(document, selection, {zoomBlockKey}) ??
      setListType({document, selection}, null) ??
      insertBelow(document, block.key, '', zoomBlockKey)
    );
  }
  if (selection.end === 0 && !block.isPreamble && block.key !== zoomBlockKey) {
    return {document: insertSibling(document, block, index, '').document, selection};
  }

  const text = oldText.slice(0, selection.start) + oldText.slice(selection.end);
  const parts = splitText(text, skipReference(text, selection.start, block.format), block);
  if (!parts || isInsidePlainProse(block, parts)) {
    return insertLineBreak(document, selection);
  }
  const headDocument = setBlockText(document, selection, {text: parts.head}).document;
  return insertBelow(headDocument, block.key, parts.tail, zoomBlockKey);
}
