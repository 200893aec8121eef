import {insertText} from './insert_text';

/** Starts a new line within the block. */
export function insertLineBreak(document, selection) {
  return insertText(document, selection, {text: '\n'});
}
