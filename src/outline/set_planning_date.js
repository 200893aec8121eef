import {editCaretBlock} from './block_text';
import {findCaretIndex} from './selection';
import {setPlanningTimestamp} from './tasks/planning_lines';

/**
 * Sets the `kind` date, `'scheduled'` or `'deadline'`, or removes it when `timestamp` is null.
 * Setting the date that the block already has returns the same document.
 */
export function setPlanningDate(document, selection, {kind, timestamp}) {
  const block = document.blocks[findCaretIndex(document, selection)];
  if (!block || block.isPreamble) {
    return null;
  }
  const editBlock = () => setPlanningTimestamp(block, kind, timestamp, document);
  return editCaretBlock(document, selection, editBlock) ?? {document, selection};
}
