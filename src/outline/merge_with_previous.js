import {getEditableText, setBlockProperty} from '../format/block_edits';
import {getBlockFields, getBlockProperty} from '../format/block_fields';
import {isMetadataKind, parseLayout} from '../format/block_layout';
import {formatTimestamp} from '../format/timestamps';
import {isHiddenProperty} from '../format/properties';
import {isEmptyBlock} from './block_text';
import {expandParent, findPreviousVisibleIndex} from './collapse';
import {deleteBlocks} from './delete_blocks';
import {placeBlock, replaceBlock, withBlocks} from './edit_document';
import {findCaretIndex, selectBlock} from './selection';
import {setBlockText} from './set_block_text';
import {appendLogbookEntries, getLogbookEntries} from './tasks/logbook';
import {PLANNING_KINDS, copyPlanningDates} from './tasks/planning_lines';
import {getSubtreeEnd, hasChildren} from './tree';

/** Whether both blocks set an id, a visible property or a date, each to a different value. */
function haveConflictingMetadata(target, block) {
  const isDifferent = (first, second) => Boolean(first && second) && first !== second;
  const getDate = (owner, kind) =>
    getBlockFields(owner)[kind] && formatTimestamp(getBlockFields(owner)[kind]);
  return (
    PLANNING_KINDS.some(kind => isDifferent(getDate(target, kind), getDate(block, kind))) ||
    getBlockFields(block).properties.some(
      ({key, value}) =>
        (key === 'id' || !isHiddenProperty(key)) &&
        isDifferent(getBlockProperty(target, key), value),
    )
  );
}

function copyMetadata(target, block, document) {
  let result = copyPlanningDates(target, block, document);
  for (const {key, value} of getBlockFields(block).properties) {
    if (key !== 'collapsed' && !getBlockProperty(result, key)) {
      result = setBlockProperty(result, key, value, document);
    }
  }
  return appendLogbookEntries(result, getLogbookEntries(block), document);
}

/** Returns `{text, joinOffset}`: the prose of `block` continues the last prose line of `target`. */
function joinTexts(target, block) {
  const {lines, kinds} = parseLayout(getEditableText(target), target);
  const layout = parseLayout(getEditableText(block), block);
  const proseLines = layout.lines.filter((_, index) => !isMetadataKind(layout.kinds[index]));
  const lastProseIndex = kinds.map(isMetadataKind).lastIndexOf(false);
  const startsWithRegion = layout.kinds.find(kind => !isMetadataKind(kind)) === 'region';

  const needsOwnLine =
    kinds[lastProseIndex] !== 'text' || (startsWithRegion && lines[lastProseIndex] !== '');
  if (needsOwnLine) {
    return {text: [...lines, ...proseLines].join('\n'), joinOffset: lines.join('\n').length};
  }
  const joinOffset = lines.slice(0, lastProseIndex + 1).join('\n').length;
  lines[lastProseIndex] += proseLines.shift() ?? '';
  return {text: [...lines, ...proseLines].join('\n'), joinOffset};
}

/** Removes the block at `index`; its children become the last children of `target`. */
function transferChildren(document, index, target) {
  const {blocks} = document;
  const subtreeEnd = getSubtreeEnd(blocks, index);
  const depthChange = target.depth - blocks[index].depth;
  const children = blocks
    .slice(index + 1, subtreeEnd)
    .map(child => placeBlock(child, child.depth + depthChange));
  const result = [...blocks.slice(0, index), ...children, ...blocks.slice(subtreeEnd)];
  if (children.length > 0) {
    expandParent(result, index, document);
  }
  return withBlocks(document, result);
}

function mergeBlocks(document, targetIndex, index) {
  const target = document.blocks[targetIndex];
  const block = document.blocks[index];
  const {text, joinOffset} = joinTexts(target, block);
  const joined = setBlockText(
    transferChildren(document, index, target),
    selectBlock(target.key, joinOffset),
    {text},
  );
  const mergedBlock = copyMetadata(joined.document.blocks[targetIndex], block, document);
  return {...joined, document: replaceBlock(joined.document, targetIndex, mergedBlock)};
}

/** Whether a block, other than the preamble, is displayed above the block that holds the caret. */
export function hasPreviousBlock(document, selection, {zoomBlockKey} = {}) {
  const {blocks} = document;
  const index = findCaretIndex(document, selection);
  return index > 0 && blocks[index].key !== zoomBlockKey && !blocks[index - 1].isPreamble;
}

/**
 * Handles Backspace at the start of a block: joins it to the row above, which also takes its
 * children, id, properties and dates. Does not apply when one of those would be lost, as when both
 * blocks have an id.
 */
export function mergeWithPrevious(document, selection, {zoomBlockKey} = {}) {
  const {blocks} = document;
  const index = findCaretIndex(document, selection);
  if (index === -1 || blocks[index].key === zoomBlockKey) {
    return null;
  }
  const isRemovable = blockIndex =>
    isEmptyBlock(blocks[blockIndex]) && !hasChildren(blocks, blockIndex);
  if (!hasPreviousBlock(document, selection)) {
    const hasOtherBlocks = index + 1 < blocks.length;
    return isRemovable(index) && hasOtherBlocks
      ? deleteBlocks(document, selectBlock(blocks[index].key))
      : null;
  }
  const targetIndex = findPreviousVisibleIndex(blocks, index);
  const target = blocks[targetIndex];
  if (isRemovable(targetIndex)) {
    return {
      document: deleteBlocks(document, selectBlock(target.key)).document,
      selection: selectBlock(blocks[index].key),
    };
  }
  return haveConflictingMetadata(target, blocks[index])
    ? null
    : mergeBlocks(document, targetIndex, index);
}
