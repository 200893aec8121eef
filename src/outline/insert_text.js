import {getSelectionText} from './block_text';
import {findCaretIndex, selectBlock} from './selection';
import {setBlockText} from './set_block_text';

/** Replaces the selected range with `text`. The caret goes to `caretOffset` within `text`. */
export function insertText(document, selection, {text, caretOffset = text.length}) {
  const block = document.blocks[findCaretIndex(document, selection)];
  if (!block) {
    return null;
  }
  const oldText = getSelectionText(block, selection);
  return setBlockText(document, selectBlock(block.key, selection.start + caretOffset), {
    text: oldText.slice(0, selection.start) + text + oldText.slice(selection.end),
  });
}
