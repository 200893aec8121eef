import {getSyntax} from '../format/syntax';
import {getSelectionText} from './block_text';
import {findCaretIndex} from './selection';
import {setBlockText} from './set_block_text';

function countLeading(characters, character) {
  const index = characters.findIndex(other => other !== character);
  return index === -1 ? characters.length : index;
}

/** Markdown's `*` is half of `**`, so two asterisks on each side are not italics; three are. */
function isWrapped(before, after, delimiter) {
  const count = Math.min(
    countLeading([...before.slice(-3)].reverse(), delimiter[0]),
    countLeading([...after.slice(0, 3)], delimiter[0]),
  );
  return delimiter.length === 1 ? count % 2 === 1 : count >= delimiter.length;
}

/**
 * Toggles the emphasis `style`, such as `'bold'` or `'italic'`, around the selected text. Without
 * selected text it inserts an empty pair, or moves the caret past the delimiter that follows it.
 */
export function wrapText(document, selection, {style}) {
  const block = document.blocks[findCaretIndex(document, selection)];
  if (!block) {
    return null;
  }
  const delimiter = getSyntax(document.format).emphasis[style];
  const text = getSelectionText(block, selection);
  // A delimiter next to a space is not emphasis, so surrounding spaces stay outside.
  const selectedText = text.slice(selection.start, selection.end);
  const start = selection.end - selectedText.trimStart().length;
  const inside = selectedText.trim();
  const before = text.slice(0, start);
  const after = text.slice(start + inside.length);
  const replaceText = (newBefore, newAfter) =>
    setBlockText(
      document,
      {...selection, start: newBefore.length, end: newBefore.length + inside.length},
      {text: newBefore + inside + newAfter},
    );

  if (isWrapped(before, after, delimiter)) {
    return replaceText(before.slice(0, -delimiter.length), after.slice(delimiter.length));
  }
  const endsEmphasis = inside === '' && /[^\s*/]$/.test(before) && after.startsWith(delimiter);
  return endsEmphasis
    ? replaceText(before + delimiter, after.slice(delimiter.length))
    : replaceText(before + delimiter, delimiter + after);
}
