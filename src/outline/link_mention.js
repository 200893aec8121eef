import {linkFirstMention} from '../format/markup/mentions';
import {withBlocks} from './edit_document';
import {findBlock} from './tree';

/** Turns the selected block's first plain-text mention of one of `titles` into a page reference. */
export function linkMention(document, selection, {titles}) {
  const block = findBlock(document, selection.blockKeys[0]);
  const linkedBlock = block && linkFirstMention(block, titles);
  if (!linkedBlock) {
    return null;
  }
  const blocks = document.blocks.map(other => (other === block ? linkedBlock : other));
  return {document: withBlocks(document, blocks), selection};
}
