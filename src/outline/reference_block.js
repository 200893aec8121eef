import {ensureBlockId} from './ensure_block_id';
import {insertText} from './insert_text';
import {findLocatedBlock} from './locator';
import {selectBlock} from './selection';

/**
 * Replaces the selected range with a reference to the block at `locator` in the same document, and
 * gives that block the UUID `id`. Does not apply when that block has changed.
 */
export function referenceBlock(document, selection, {locator, id}) {
  const target = findLocatedBlock(document, locator);
  const result = target && ensureBlockId(document, selectBlock(target.key), {id});
  return result && insertText(result.document, selection, {text: `((${id}))`});
}
