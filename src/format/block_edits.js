import {getBlockFields} from './block_fields';
import {parseLayout} from './block_layout';
import {joinSourceLines, replaceSourceContent, splitSourceLines} from './block_lines';
import {createBlockKey} from './document';
import {extractEditableText, replaceEditableText} from './editable_text';
import {addContentProperties, setContentProperty} from './property_edits';
import {getRegionCloser} from './regions';
import {getSyntax, readBlockPrefix} from './syntax';

// Each edit returns a block with the same key in which only the changed lines differ, or the same
// block when nothing changes. None of them checks whether the new lines start other blocks.

/** Returns the content without hidden properties, logbook and trailing blank lines. */
export function getEditableText(block) {
  return extractEditableText(getBlockFields(block).content, block);
}

/** Replaces every line of the content. An emptied preamble gets the source `''`. */
export function setBlockContent(block, content, {lineEnding}) {
  if (content === getBlockFields(block).content) {
    return block;
  }
  return {...block, source: replaceSourceContent(block, content, lineEnding)};
}

/** Replaces the editable text and keeps the hidden lines. */
export function setEditableText(block, text, pageDocument) {
  const content = replaceEditableText(getBlockFields(block).content, text, block);
  return setBlockContent(block, content, pageDocument);
}

/** Sets a property in the form that the block already uses, or removes it when `value` is null. */
export function setBlockProperty(block, key, value, pageDocument) {
  const content = setContentProperty(getBlockFields(block).content, key, value, block);
  return setBlockContent(block, content, pageDocument);
}

/** Adds a line for each `{key, value}` of `entries`, and keeps earlier lines of the same key. */
export function addBlockProperties(block, entries, pageDocument) {
  const content = addContentProperties(getBlockFields(block).content, entries, block);
  return setBlockContent(block, content, pageDocument);
}

/** The first open region would extend to the last line, and so contain the later openers. */
function findMissingCloser(content, format) {
  const {unclosedOpeners} = parseLayout(content, {format, isPreamble: false});
  return unclosedOpeners.map(getRegionCloser).find(Boolean);
}

/**
 * Closes a code fence, `#+BEGIN` block or formula that could absorb later blocks, unless it was
 * already open in `previousContent`.
 */
export function closeOpenRegions(content, format, previousContent = '') {
  const closer = findMissingCloser(content, format);
  const isNewlyOpen = closer && closer !== findMissingCloser(previousContent, format);
  return isNewlyOpen ? `${content.trimEnd()}\n${closer}` : content;
}

/** Returns the whitespace before a Markdown bullet, or the stars of an Org headline. */
export function getBlockIndent(block) {
  return readBlockPrefix(block).indent;
}

/** Returns the indent of a block at `depth` in a document that is evenly indented. */
function getDefaultIndent(depth, {format, indentUnit}) {
  return format === 'org' ? '*'.repeat(depth + 1) : indentUnit.repeat(depth);
}

/** Re-indents every line. A heading without a bullet gets one when it is nested. */
export function setBlockIndent(block, indent, depth) {
  const oldPrefix = readBlockPrefix(block);
  if (indent === oldPrefix.indent) {
    return depth === block.depth ? block : {...block, depth};
  }
  const syntax = getSyntax(block.format);
  const continuationIndent = syntax.formatContinuationIndent(indent);
  const firstPrefix = oldPrefix.hasBullet
    ? indent + oldPrefix.prefix.slice(oldPrefix.indent.length)
    : syntax.formatPrefix(indent);
  const lines = splitSourceLines(block).map((line, index) => {
    if (index === 0) {
      return {...line, prefix: firstPrefix};
    }
    return line.prefix + line.text === '' ? line : {...line, prefix: continuationIndent};
  });
  return {...block, depth, source: joinSourceLines(lines)};
}

/** Creates a block. `indent` is as `getBlockIndent` returns it, and defaults to that of `depth`. */
export function createBlock({content = '', depth = 0, indent}, pageDocument) {
  const {format, lineEnding} = pageDocument;
  const prefix = getSyntax(format).formatPrefix(indent ?? getDefaultIndent(depth, pageDocument));
  const source = (format === 'org' ? prefix : prefix.trimEnd()) + lineEnding;
  const block = {key: createBlockKey(), format, depth, isPreamble: false, source};
  return setBlockContent(block, content, pageDocument);
}

/** Creates an empty preamble, to be filled by `setBlockProperty` or `setBlockContent`. */
export function createPreamble({format}) {
  return {key: createBlockKey(), format, depth: 0, isPreamble: true, source: ''};
}
