import {getSelectionText} from './block_text';
import {insertText} from './insert_text';
import {findCaretIndex} from './selection';

const DELIMITERS = {markdown: ['```', '```'], org: ['#+BEGIN_SRC', '#+END_SRC']};

/** Inserts an empty code block on lines of its own and puts the caret inside it. */
export function insertCodeBlock(document, selection) {
  const block = document.blocks[findCaretIndex(document, selection)];
  if (!block) {
    return null;
  }
  const text = getSelectionText(block, selection);
  const [opener, closer] = DELIMITERS[document.format];
  // Emacs reads no code block on a headline.
  const startsLine =
    selection.start === 0 ? document.format === 'markdown' : text[selection.start - 1] === '\n';
  const endsLine = selection.end === text.length || text[selection.end] === '\n';
  const textBeforeCaret = `${startsLine ? '' : '\n'}${opener}\n`;
  return insertText(document, selection, {
    text: `${textBeforeCaret}\n${closer}${endsLine ? '' : '\n'}`,
    caretOffset: textBeforeCaret.length,
  });
}
