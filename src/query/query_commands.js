import {getEditableText} from '../format/block_edits';
import {scanReferences} from '../format/references';
import {appendBlock, insertBlock} from '../outline/append_block';
import {findInsertionPoint} from '../outline/insert_subtrees';
import {selectBlock} from '../outline/selection';
import {setBlockText} from '../outline/set_block_text';
import {findBlockIndex} from '../outline/tree';
import {printQueryMacro} from './print_query';
import {straightenQuotes} from './tokenize_query';

const MACRO_DELIMITERS = /^\{\{\s*query|\}\}$/gi;

// A macro is one line, and desktop Logseq reads only straight quotes.
function createMacroText(queryText) {
  return printQueryMacro(straightenQuotes(queryText.trim().replace(/\s*\n\s*/g, ' ')));
}

/**
 * Adds a query to `document`: into `block` when that is blank, as its next sibling otherwise, and
 * at the end of the page when `block` is null.
 */
export function insertQuery(document, block, queryText) {
  const text = createMacroText(queryText);
  if (!block) {
    return appendBlock(document, null, {text});
  }
  if (!block.isPreamble && getEditableText(block).trim() === '') {
    return setBlockText(document, selectBlock(block.key), {text});
  }
  const point = findInsertionPoint(document.blocks, {afterKey: block.key, depth: block.depth});
  return insertBlock(document, point, text);
}

/** Command that replaces the selected block's query `previousText`, and no other text. */
export function replaceQuery(document, selection, {previousText, queryText}) {
  const block = document.blocks[findBlockIndex(document, selection.blockKeys[0])];
  const text = getEditableText(block);
  const macro = scanReferences(text, block.format).find(
    ({kind, name, start, end}) =>
      kind === 'macro' &&
      name === 'query' &&
      text.slice(start, end).replace(MACRO_DELIMITERS, '').trim() === previousText,
  );
  if (!macro) {
    return null;
  }
  const newText = text.slice(0, macro.start) + createMacroText(queryText) + text.slice(macro.end);
  return setBlockText(document, selection, {text: newText});
}
