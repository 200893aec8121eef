import {addBlockProperties} from '../format/block_edits';
import {getBlockFields} from '../format/block_fields';
import {replaceBlock} from './edit_document';
import {findCaretIndex} from './selection';

/**
 * Gives the first selected block the UUID `id`. A block that has one returns the same document. An
 * id that is no UUID, such as an Org `:CUSTOM_ID:`, stays on its own line.
 */
export function ensureBlockId(document, selection, {id}) {
  const index = findCaretIndex(document, selection);
  const block = document.blocks[index];
  if (!block || block.isPreamble) {
    return null;
  }
  const identifiedBlock = addBlockProperties(block, [{key: 'id', value: id}], document);
  return {
    document: getBlockFields(block).id ? document : replaceBlock(document, index, identifiedBlock),
    selection,
  };
}
