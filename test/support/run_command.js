import {getEditableText} from '../../src/format/block_edits';
import {parseDocument, printDocument} from '../../src/format/document';
import {getSelectionText} from '../../src/outline/block_text';
import {findBlock} from '../../src/outline/tree';

const CARET = '|';

/**
 * Parses file text in which `|` marks the caret. Two marks in one block select a range of its text,
 * and marks in several blocks select those blocks.
 */
export function parseMarkedText(markedText, format) {
  const document = parseDocument(markedText.replaceAll(CARET, ''), format);
  const markedTexts = parseDocument(markedText, format).blocks.map(getEditableText);
  const blockKeys = document.blocks
    .filter((_, index) => markedTexts[index].includes(CARET))
    .map(block => block.key);
  const text = markedTexts.find(candidate => candidate.includes(CARET)) ?? CARET;
  const start = text.indexOf(CARET);
  const end = Math.max(start, text.lastIndexOf(CARET) - 1);
  return {document, selection: {blockKeys, start, end}};
}

function markCaret({document, selection}) {
  const block = findBlock(document, selection?.blockKeys[0]);
  if (!block) {
    return null;
  }
  const {start, end} = selection;
  const text = getSelectionText(block, selection);
  const range = start === end ? CARET : CARET + text.slice(start, end) + CARET;
  return text.slice(0, start) + range + text.slice(end);
}

/**
 * Returns `runCommand(markedText, options)` for `format`. It gives `{text, caret}`: the file text,
 * and the input's text with the caret marked; or null when the command does not apply. `options`
 * may be a function of the document.
 */
function createRunner(command, format) {
  return (markedText, options) => {
    const {document, selection} = parseMarkedText(markedText, format);
    const commandOptions = typeof options === 'function' ? options(document) : options;
    const result = command(document, selection, commandOptions);
    return result && {text: printDocument(result.document), caret: markCaret(result)};
  };
}

export function createRunners(command) {
  return {runMarkdown: createRunner(command, 'markdown'), runOrg: createRunner(command, 'org')};
}

export function findKey(document, text) {
  return document.blocks.find(block => getEditableText(block) === text).key;
}

/** Returns command options that zoom into the block with `text`. */
export const zoomInto = text => document => ({zoomBlockKey: findKey(document, text)});
