import {getBlockIndent, setBlockIndent, setBlockProperty} from '../../format/block_edits';
import {getBlockFields} from '../../format/block_fields';
import {parseDocument, printDocument} from '../../format/document';
import {hasLineEnding, LINE_ENDING, splitLinesWithEndings} from '../../format/line_endings';
import {getSyntax} from '../../format/syntax';
import {createBlockItems, getBlockSignature} from './block_items';
import {mergeSequences, uniteSequences} from './merge_sequences';

function mergeItems(documents, getItems) {
  const [base, mine, theirs] = [documents.base, documents.mine, documents.theirs].map(
    document => document && getItems(document),
  );
  return base ? mergeSequences({base, mine, theirs}) : uniteSequences(theirs, mine);
}

function getPreambleLineItems({blocks}) {
  const lines = blocks[0]?.isPreamble ? splitLinesWithEndings(blocks[0].source) : [];
  return lines.map(line => ({line, depth: 0, signature: line.trimEnd()}));
}

function getOutlineItems({blocks}) {
  return createBlockItems(blocks.filter(block => !block.isPreamble));
}

/** A page has one preamble, so its lines are merged instead of repeating it. */
function mergePreambles(documents) {
  const {lineEnding} = documents.theirs;
  const lines = mergeItems(documents, getPreambleLineItems).map(({line}) =>
    hasLineEnding(line) ? line : line + lineEnding,
  );
  return {source: lines.join('')};
}

/**
 * Gives the blocks that are not from the file its line ending, and removes an id that a block from
 * the file also has. A block that an earlier merge added in that form is not added again.
 */
function adoptBlocks(blocks, theirBlocks, theirs) {
  const keptBlocks = blocks.filter(block => theirBlocks.has(block));
  const keptIds = new Set(keptBlocks.flatMap(block => getBlockFields(block).id ?? []));
  const keptSignatures = new Set(keptBlocks.map(getBlockSignature));
  return blocks.flatMap(block => {
    if (theirBlocks.has(block)) {
      return block;
    }
    const adopted = {...block, source: block.source.split(LINE_ENDING).join(theirs.lineEnding)};
    if (!keptIds.has(getBlockFields(block).id)) {
      return adopted;
    }
    const withoutId = setBlockProperty(adopted, 'id', null, theirs);
    return keptSignatures.has(getBlockSignature(withoutId)) ? [] : withoutId;
  });
}

/** Indents each block to its depth. A block from the file keeps an indent that already gives it. */
function indentBlocks(blocks, theirBlocks, {format, indentUnit}) {
  const {rootIndent, getChildIndent} = getSyntax(format);
  const openIndents = [];
  return blocks.map(block => {
    const depth = Math.min(block.depth, openIndents.length);
    const parentIndent = openIndents[depth - 1];
    const siblingIndent = openIndents[depth];
    const ownIndent = getBlockIndent(block);
    const keepsIndent =
      theirBlocks.has(block) &&
      ownIndent.length > (parentIndent?.length ?? -1) &&
      ownIndent.length <= (siblingIndent?.length ?? Infinity);
    const defaultIndent = depth === 0 ? rootIndent : getChildIndent(parentIndent, indentUnit);
    const indent = keepsIndent ? ownIndent : (siblingIndent ?? defaultIndent);
    openIndents.length = depth;
    openIndents.push(indent === rootIndent ? indent : (siblingIndent ?? indent));
    return setBlockIndent(block, indent, depth);
  });
}

/**
 * Merges the file texts `mine` and `theirs` by block, in the layout of `theirs`. A block edited on
 * both sides appears twice, with its id on their version. Without a `base`, nothing counts as
 * deleted. A null side, which stands for no file, yields the other side.
 */
export function mergeTexts({base = null, mine, theirs}, format) {
  if (mine === null || theirs === null) {
    return mine ?? theirs;
  }
  const documents = {
    base: base === null ? null : parseDocument(base, format),
    mine: parseDocument(mine, format),
    theirs: parseDocument(theirs, format),
  };
  const theirBlocks = new Set(documents.theirs.blocks);
  const mergedBlocks = mergeItems(documents, getOutlineItems).map(({block}) => block);
  const adoptedBlocks = adoptBlocks(mergedBlocks, theirBlocks, documents.theirs);
  const blocks = indentBlocks(adoptedBlocks, theirBlocks, documents.theirs);
  return printDocument({...documents.theirs, blocks: [mergePreambles(documents), ...blocks]});
}
