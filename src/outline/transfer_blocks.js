import {convertBlock} from './copy_block';
import {withBlocks} from './edit_document';
import {findInsertionPoint, insertSubtrees, removeRanges} from './insert_subtrees';
import {getSelectedRanges, getSelectedSubtrees} from './selection';

/**
 * Moves the selected subtrees to another document, translating between Markdown and Org. Blocks
 * keep their keys and ids. `afterKey` and `depth` are as for `moveBlocks`; without `afterKey`, the
 * subtrees go to the end of the page. Returns null when there is nothing to move.
 */
export function transferBlocks(sourceDocument, selection, targetDocument, destination = {}) {
  const {afterKey = targetDocument.blocks.at(-1)?.key ?? null, depth = 0} = destination;
  const ranges = getSelectedRanges(sourceDocument, selection);
  const point = findInsertionPoint(targetDocument.blocks, {afterKey, depth});
  if (ranges.length === 0 || point === null) {
    return null;
  }
  const subtrees = getSelectedSubtrees(sourceDocument, selection).map(block =>
    convertBlock(block, targetDocument),
  );
  const targetBlocks = insertSubtrees(targetDocument.blocks, subtrees, point, targetDocument);
  return {
    sourceDocument: withBlocks(sourceDocument, removeRanges(sourceDocument.blocks, ranges)),
    targetDocument: withBlocks(targetDocument, targetBlocks),
    selection,
  };
}
