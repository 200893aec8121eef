import {getBlockFields} from '../../format/block_fields';
import {getListLabels} from '../../format/markup/list_labels';
import {findBlockIndex, getSubtreeEnd, hasChildren} from '../../outline/tree';

// Rows keep their identity while nothing about them changes, so the list skips their cells.
const rowsByBlock = new WeakMap();

function isMarkedCollapsed(block) {
  // The text search spares parsing the fields of every parent of a long page.
  return /collapsed/i.test(block.source) && getBlockFields(block).isCollapsed;
}

function reuseRow(row) {
  const previousRow = rowsByBlock.get(row.block);
  const isUnchanged =
    previousRow?.openDocument === row.openDocument &&
    previousRow.zoomBlockKey === row.zoomBlockKey &&
    previousRow.depth === row.depth &&
    previousRow.hasChildren === row.hasChildren &&
    previousRow.isCollapsed === row.isCollapsed &&
    previousRow.listLabel === row.listLabel &&
    previousRow.hidesProperties === row.hidesProperties;
  if (isUnchanged) {
    return previousRow;
  }
  rowsByBlock.set(row.block, row);
  return row;
}

function getDisplayedRange(document, zoomBlockKey) {
  const zoomIndex = zoomBlockKey == null ? -1 : findBlockIndex(document, zoomBlockKey);
  return zoomIndex === -1
    ? {start: 0, end: document.blocks.length}
    : {start: zoomIndex, end: getSubtreeEnd(document.blocks, zoomIndex)};
}

function appendBlockRows(rows, section, {expandedKeys, editedBlockKey}) {
  const {openDocument, zoomBlockKey, hidesPageProperties = false} = section;
  const {document} = openDocument;
  const {blocks} = document;
  const {start, end} = getDisplayedRange(document, zoomBlockKey);
  const listLabels = getListLabels(blocks);

  let index = start;
  while (index < end) {
    const block = blocks[index];
    const isParent = hasChildren(blocks, index);
    const isCollapsed =
      isParent &&
      block.key !== zoomBlockKey &&
      !expandedKeys.has(block.key) &&
      isMarkedCollapsed(block);
    const hidesProperties = block.isPreamble && hidesPageProperties;
    if (block.key === editedBlockKey || !isBlankPreamble(block, hidesProperties)) {
      rows.push(
        reuseRow({
          type: 'block',
          key: block.key,
          openDocument,
          zoomBlockKey,
          block,
          depth: block.depth - blocks[start].depth,
          hasChildren: isParent,
          isCollapsed,
          listLabel: listLabels.get(block.key),
          hidesProperties,
        }),
      );
    }
    index = isCollapsed ? getSubtreeEnd(blocks, index) : index + 1;
  }
}

function isBlankPreamble(block, hidesProperties) {
  if (!block.isPreamble) {
    return false;
  }
  const {displayText, content} = getBlockFields(block);
  return (hidesProperties ? displayText : content).trim() === '';
}

/**
 * Flattens `sections` into list rows: for each, a header, its visible blocks and "Add a block".
 * The blocks in `view.expandedKeys` show their children even when the file marks them collapsed.
 */
export function createOutlineRows(sections, view) {
  const rows = [];
  for (const section of sections) {
    const {key, openDocument, zoomBlockKey, header} = section;
    rows.push({type: 'header', key: `header:${key}`, openDocument, header});
    if (openDocument.state === 'ready') {
      const firstBlockIndex = rows.length;
      appendBlockRows(rows, section, view);
      const isSectionEmpty = rows.length === firstBlockIndex;
      rows.push({type: 'add', key: `add:${key}`, openDocument, zoomBlockKey, isSectionEmpty});
    }
  }
  return rows;
}

/** Returns the index of the row of the block with `blockKey`, or -1. */
export function findBlockRowIndex(rows, blockKey) {
  return blockKey == null ? -1 : rows.findIndex(row => row.block?.key === blockKey);
}
