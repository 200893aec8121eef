import {createPreamble, setBlockProperty} from '../../format/block_edits';
import {getBlockFields} from '../../format/block_fields';
import {parseDocument, printDocument} from '../../format/document';
import {hasLineEnding, LINE_ENDING, splitLinesWithEndings} from '../../format/line_endings';
import {placeBlock, withBlocks} from '../edit_document';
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

/** A page has one preamble, so its lines are merged. Returns it in an array, or no block. */
function mergePreambles(documents) {
  const {lineEnding} = documents.theirs;
  const items = mergeItems(documents, getPreambleLineItems);
  const lines = items.map(({line}, index) =>
    hasLineEnding(line) || index === items.length - 1 ? line : line + lineEnding,
  );
  return lines.length === 0 ? [] : [{...createPreamble(documents.theirs), source: lines.join('')}];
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

/** Places the blocks that are not from the file, and outdents those whose parent is gone. */
function placeBlocks(blocks, theirBlocks) {
  let maximumDepth = 0;
  return blocks.map(block => {
    const depth = Math.min(block.depth, maximumDepth);
    maximumDepth = depth + 1;
    return theirBlocks.has(block) && depth === block.depth ? block : placeBlock(block, depth);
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
  const blocks = [...mergePreambles(documents), ...placeBlocks(adoptedBlocks, theirBlocks)];
  return printDocument(withBlocks(documents.theirs, blocks));
}
