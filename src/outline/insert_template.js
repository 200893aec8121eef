import {setBlockContent, setBlockProperty} from '../format/block_edits';
import {getBlockFields, getBlockProperty} from '../format/block_fields';
import {copyBlock} from './copy_block';
import {expandVariables} from './expand_variables';
import {insertAtCaret} from './insert_at_caret';

const INCLUDES_PARENT_KEY = 'template-including-parent';

function instantiateBlock(templateBlock, document, context) {
  const block = ['template', INCLUDES_PARENT_KEY].reduce(
    (copy, key) => setBlockProperty(copy, key, null, document),
    copyBlock(templateBlock, document),
  );
  return setBlockContent(block, expandVariables(getBlockFields(block).content, context), document);
}

/**
 * Inserts a copy of a template, with its variables replaced. `templateBlocks` is the block with the
 * `template` property followed by its descendants, in either format. `now`, `pageTitle` and
 * `config` give the variables' values. With a null `selection`, the copy ends the page.
 */
export function insertTemplate(document, selection, {templateBlocks, zoomBlockKey, ...context}) {
  const includesParent =
    templateBlocks.length > 0 &&
    getBlockProperty(templateBlocks[0], INCLUDES_PARENT_KEY) !== 'false';
  const blocks = includesParent ? templateBlocks : templateBlocks.slice(1);
  if (blocks.length === 0) {
    return null;
  }
  const subtrees = blocks.map(block => ({
    ...instantiateBlock(block, document, context),
    depth: block.depth - blocks[0].depth,
  }));
  return insertAtCaret(document, selection, subtrees, {zoomBlockKey});
}
