import {getBlockFields} from '../format/block_fields';
import {setCollapsed} from './collapse';
import {replaceBlock} from './edit_document';
import {findCaretIndex} from './selection';
import {hasChildren} from './tree';

/** Collapses or expands the first selected block. Does not apply to a block without children. */
export function toggleCollapse(document, selection) {
  const index = findCaretIndex(document, selection);
  if (index === -1 || !hasChildren(document.blocks, index)) {
    return null;
  }
  const block = document.blocks[index];
  const toggledBlock = setCollapsed(block, !getBlockFields(block).isCollapsed, document);
  return {document: replaceBlock(document, index, toggledBlock), selection};
}
