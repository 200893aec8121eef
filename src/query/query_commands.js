import {getEditableText, setBlockProperty} from '../format/block_edits';
import {getBlockFields} from '../format/block_fields';
import {scanReferences} from '../format/references';
import {appendBlock, insertBlock} from '../outline/append_block';
import {replaceBlock} from '../outline/edit_document';
import {findInsertionPoint} from '../outline/insert_subtrees';
import {selectBlock} from '../outline/selection';
import {setBlockText} from '../outline/set_block_text';
import {findBlock, findBlockIndex} from '../outline/tree';
import {printQueryMacro} from './print_query';
import {straightenQuotes} from './tokenize_query';
import {readViewOptions} from './view_options';

const MACRO_DELIMITERS = /^\{\{\s*query|\}\}$/gi;

// A macro is one line, and desktop Logseq reads only straight quotes.
function createMacroText(queryText) {
  return printQueryMacro(straightenQuotes(queryText.trim().replace(/\s*\n\s*/g, ' ')));
}

/** Sets `query-table` on the selected block of a command's result, unless it already agrees. */
function setTableView({document, selection}, isTable) {
  const index = findBlockIndex(document, selection.blockKeys[0]);
  const block = document.blocks[index];
  if (readViewOptions(getBlockFields(block).properties).isTable === isTable) {
    return {document, selection};
  }
  const newBlock = setBlockProperty(block, 'query-table', isTable ? 'true' : null, document);
  return {document: replaceBlock(document, index, newBlock), selection};
}

function insertMacroBlock(document, block, text) {
  if (!block) {
    return appendBlock(document, null, {text});
  }
  if (!block.isPreamble && getEditableText(block).trim() === '') {
    return setBlockText(document, selectBlock(block.key), {text});
  }
  const point = findInsertionPoint(document.blocks, {afterKey: block.key, depth: block.depth});
  return insertBlock(document, point, text);
}

/**
 * Adds a query to `document`: into `block` when that is blank, as its next sibling otherwise, and
 * at the end of the page when `block` is null.
 */
export function insertQuery(document, block, {queryText, isTable = false}) {
  return setTableView(insertMacroBlock(document, block, createMacroText(queryText)), isTable);
}

/** Command that replaces the selected block's query `previousText`, and no other text. */
export function replaceQuery(document, selection, {previousText, queryText, isTable}) {
  const block = findBlock(document, selection.blockKeys[0]);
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
  const macroText =
    queryText === previousText ? text.slice(macro.start, macro.end) : createMacroText(queryText);
  const newText = text.slice(0, macro.start) + macroText + text.slice(macro.end);
  return setTableView(setBlockText(document, selection, {text: newText}), isTable);
}
