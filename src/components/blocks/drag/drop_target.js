import clamp from 'lodash/clamp';
import {findBlockIndex, getSubtreeEnd} from '../../../outline/tree';
import {INDENT} from '../row_geometry';

const isMovableBlock = row => row?.type === 'block' && !row.block.isPreamble;

/** Returns the index of the row that a drop in the gap before `rows[gapIndex]` would follow. */
function findPrecedingRowIndex(rows, gapIndex) {
  let index = clamp(gapIndex - 1, 0, rows.length - 1);
  while (rows[index].type === 'add' || rows[index].type === 'trailing') {
    index -= 1;
  }
  const precedesFixedRow = rows[index].type === 'header' && isFixedFirstRow(rows[index + 1]);
  return precedesFixedRow ? index + 1 : index;
}

/** Nothing goes before a page's preamble or before the zoomed block. */
function isFixedFirstRow(row) {
  return row?.type === 'block' && (row.block.isPreamble || row.block.key === row.zoomBlockKey);
}

/** Returns whether a long press on `row` can start a drag. */
export function isDraggableRow(row) {
  return row?.type === 'block' && !isFixedFirstRow(row);
}

/**
 * Returns where the rows of `draggedKeys` would land in the gap before `rows[gapIndex]`, after the
 * pointer moved `offsetX` from `draggedRow`: `{gapIndex, depth, previousRow}`, with `depth` as
 * displayed. Returns null inside a dragged subtree and in a page that cannot be edited.
 */
export function findDropTarget(rows, {gapIndex, offsetX, draggedRow, draggedKeys}) {
  const isDragged = row => draggedKeys.has(row?.block?.key);
  const precedingIndex = findPrecedingRowIndex(rows, gapIndex);
  const isInsideSubtree = isDragged(rows[precedingIndex]) && isDragged(rows[precedingIndex + 1]);
  if (isInsideSubtree || rows[precedingIndex].openDocument.state !== 'ready') {
    return null;
  }

  let previousIndex = precedingIndex;
  while (isDragged(rows[previousIndex])) {
    previousIndex -= 1;
  }
  let nextIndex = precedingIndex + 1;
  while (isDragged(rows[nextIndex])) {
    nextIndex += 1;
  }
  const previousRow = rows[previousIndex];
  const nextRow = rows[nextIndex];

  // A shallower drop would adopt the next row, and a deeper one would have no parent.
  const topDepth = draggedRow.zoomBlockKey == null ? 0 : 1;
  const minimumDepth = isMovableBlock(nextRow) ? nextRow.depth : topDepth;
  const maximumDepth = isMovableBlock(previousRow) ? previousRow.depth + 1 : 0;
  const depth = clamp(draggedRow.depth + Math.round(offsetX / INDENT), minimumDepth, maximumDepth);
  return {gapIndex: precedingIndex + 1, depth, previousRow};
}

/** Returns the `{afterKey, depth}` of `target` in its document, where no block is hidden. */
export function getDropPosition({previousRow, depth}) {
  const {openDocument, block, isCollapsed} = previousRow;
  if (!block) {
    return {afterKey: null, depth};
  }
  const {document} = openDocument;
  const index = findBlockIndex(document, block.key);
  const lastIndex = isCollapsed ? getSubtreeEnd(document.blocks, index) - 1 : index;
  return {afterKey: document.blocks[lastIndex].key, depth: depth + block.depth - previousRow.depth};
}
