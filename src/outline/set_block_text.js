import takeWhile from 'lodash/takeWhile';
import {
  closeOpenRegions,
  createBlock,
  getEditableText,
  setEditableText,
} from '../format/block_edits';
import {getBlockFields} from '../format/block_fields';
import {parseDocument} from '../format/document';
import {readBlockPrefix} from '../format/syntax';
import {selectBlockEnd} from './block_text';
import {setCollapsed} from './collapse';
import {placeBlock, replaceBlock, withBlocks} from './edit_document';
import {findCaretIndex} from './selection';
import {getSubtreeEnd} from './tree';

function getTypedContent(parsedBlock, isTypedInPreamble) {
  const {content} = getBlockFields(parsedBlock);
  // A heading without a bullet does not strip the continuation indent that it was parsed with.
  const isIndented = !isTypedInPreamble && !readBlockPrefix(parsedBlock).hasBullet;
  return isIndented ? content.replace(/\n {2}/g, '\n') : content;
}

/** Splits `text` into the block's own text and the blocks that its other lines start. */
function parseTypedText(text, {isPreamble}, document) {
  const source = isPreamble ? text : createBlock({content: text}, document).source;
  const {blocks} = parseDocument(source, document.format);
  const ownBlock = blocks[0]?.isPreamble === isPreamble ? blocks.shift() : null;
  if (blocks.length === 0) {
    return {ownText: text, typedBlocks: []};
  }
  return {
    ownText: ownBlock ? getBlockFields(ownBlock).content : '',
    typedBlocks: blocks.map(block =>
      createBlock({content: getTypedContent(block, isPreamble), depth: block.depth}, document),
    ),
  };
}

/** Typed children go before the block's own children, and typed siblings after them. */
function insertTypedBlocks(document, index, block, typedBlocks) {
  const {blocks} = document;
  const placedBlocks = typedBlocks.map(typed => placeBlock(typed, block.depth + typed.depth));
  const typedChildren = takeWhile(placedBlocks, ({depth}) => depth > block.depth);
  const subtreeEnd = getSubtreeEnd(blocks, index);
  const visibleBlock = typedChildren.length > 0 ? setCollapsed(block, false, document) : block;
  return withBlocks(document, [
    ...blocks.slice(0, index),
    ...(block.source === '' ? [] : [visibleBlock]),
    ...typedChildren,
    ...blocks.slice(index + 1, subtreeEnd),
    ...placedBlocks.slice(typedChildren.length),
    ...blocks.slice(subtreeEnd),
  ]);
}

function clampSelection(selection, typedText, block) {
  const trailingLineCount = typedText.slice(typedText.trimEnd().length).split('\n').length - 1;
  const length = getEditableText(block).length + trailingLineCount;
  return {
    ...selection,
    start: Math.min(selection.start, length),
    end: Math.min(selection.end, length),
  };
}

/**
 * Replaces the editable text of the block that holds the caret; `selection` has its offsets in
 * `text`. Lines that the file would read as blocks become blocks, and the caret then moves to the
 * end of the last one. A newly opened code fence is closed. Unchanged text returns the same
 * document.
 */
export function setBlockText(document, selection, {text}) {
  const index = findCaretIndex(document, selection);
  if (index === -1) {
    return null;
  }
  const oldBlock = document.blocks[index];
  const oldText = getEditableText(oldBlock);
  if (text === oldText) {
    return {document, selection};
  }
  const closedText = closeOpenRegions(text, document.format, oldText);
  const {ownText, typedBlocks} = parseTypedText(closedText, oldBlock, document);
  const block = setEditableText(oldBlock, ownText, document);
  if (typedBlocks.length === 0) {
    return {
      document: replaceBlock(document, index, block),
      selection: clampSelection(selection, closedText, block),
    };
  }
  return {
    document: insertTypedBlocks(document, index, block, typedBlocks),
    selection: selectBlockEnd(typedBlocks[typedBlocks.length - 1]),
  };
}
