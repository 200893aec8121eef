import {createPreamble, setBlockProperty} from '../format/block_edits';
import {isEmptyBlock} from './block_text';
import {replaceBlock} from './edit_document';

/** Sets a page property in the form that the page uses, or removes it when `value` is null. */
export function setPageProperty(document, selection, {key, value}) {
  const hasPreamble = Boolean(document.blocks[0]?.isPreamble);
  const blocks = hasPreamble ? document.blocks : [createPreamble(document), ...document.blocks];
  const preamble = setBlockProperty(blocks[0], key, value, document);
  if (preamble === blocks[0]) {
    return null;
  }
  const source = isEmptyBlock(preamble) ? '' : preamble.source;
  return {document: replaceBlock({...document, blocks}, 0, {...preamble, source}), selection};
}
