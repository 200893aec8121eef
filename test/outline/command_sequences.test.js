import fc from 'fast-check';
import {getEditableText} from '../../src/format/block_edits';
import {getBlockFields} from '../../src/format/block_fields';
import {parseDocument, printDocument} from '../../src/format/document';
import {appendBlock} from '../../src/outline/append_block';
import {cycleTask} from '../../src/outline/cycle_task';
import {deleteBlocks} from '../../src/outline/delete_blocks';
import {duplicateBlocks} from '../../src/outline/duplicate_blocks';
import {indentBlocks} from '../../src/outline/indent_blocks';
import {insertText} from '../../src/outline/insert_text';
import {mergeWithPrevious} from '../../src/outline/merge_with_previous';
import {moveBlocks} from '../../src/outline/move_blocks';
import {moveBlocksDown} from '../../src/outline/move_blocks_down';
import {moveBlocksUp} from '../../src/outline/move_blocks_up';
import {outdentBlocks} from '../../src/outline/outdent_blocks';
import {pasteOutline} from '../../src/outline/paste_outline';
import {getSelectedSubtrees, selectBlock} from '../../src/outline/selection';
import {setAllCollapsed} from '../../src/outline/set_all_collapsed';
import {setPlanningDate} from '../../src/outline/set_planning_date';
import {splitBlock} from '../../src/outline/split_block';
import {toggleCollapse} from '../../src/outline/toggle_collapse';
import {toggleTask} from '../../src/outline/toggle_task';
import {transferBlocks} from '../../src/outline/transfer_blocks';
import {createFileArbitrary} from '../support/outline_arbitraries';

const MOVING_COMMANDS = [indentBlocks, outdentBlocks, moveBlocksUp, moveBlocksDown, moveBlocks];
const SINGLE_BLOCK_COMMANDS = [toggleCollapse, cycleTask, toggleTask, setPlanningDate];
const PRESERVING_COMMANDS = [
  ...MOVING_COMMANDS,
  ...SINGLE_BLOCK_COMMANDS,
  splitBlock,
  mergeWithPrevious,
  duplicateBlocks,
  setAllCollapsed,
  appendBlock,
];
const ALL_COMMANDS = [...PRESERVING_COMMANDS, deleteBlocks, insertText, pasteOutline];
const TYPED_TEXTS = ['x', '\n- x\n  - y', '\n* x\n** y', '\n# x', '\n```', '\n$$', '\n:END:'];

const createStepsArbitrary = (commands, texts = ['x']) =>
  fc.array(
    fc.record({
      commandName: fc.constantFrom(...commands.map(command => command.name)),
      blockIndexes: fc.array(fc.nat(), {minLength: 1, maxLength: 3}),
      targetIndex: fc.nat(),
      offset: fc.nat(),
      depth: fc.nat(3),
      text: fc.constantFrom(...texts),
      isCollapsed: fc.boolean(),
    }),
    {minLength: 1, maxLength: 12},
  );

/** Calls `check(previousDocument, document, selection)` after each step that applies. */
function applySteps(initialDocument, steps, check) {
  let document = initialDocument;
  for (const {commandName, blockIndexes, targetIndex, offset, ...options} of steps) {
    const {blocks} = document;
    if (blocks.length === 0) {
      return;
    }
    const selectedBlocks = blockIndexes.map(index => blocks[index % blocks.length]);
    const caretOffset = offset % (getEditableText(selectedBlocks[0]).length + 1);
    const selection = {
      ...selectBlock(null, caretOffset),
      blockKeys: selectedBlocks.map(block => block.key),
    };
    const command = ALL_COMMANDS.find(({name}) => name === commandName);
    const result = command(document, selection, {
      ...options,
      afterKey: blocks[targetIndex % blocks.length].key,
      now: new Date(2025, 2, 12, 10, 20),
      kind: 'deadline',
      timestamp: {date: '2025-03-14'},
    });
    if (result) {
      check(document, result.document, selection);
      document = result.document;
    }
  }
}

const describeTree = ({blocks}) =>
  blocks.map(({depth, isPreamble, source}) => ({depth, isPreamble, source}));
const parsePrintedText = document => parseDocument(printDocument(document), document.format);
const listIds = ({blocks}) => blocks.flatMap(block => getBlockFields(block).id ?? []).sort();
const listTexts = ({blocks}) => blocks.map(getEditableText).sort();
const countWords = document => printDocument(document).split('§').length - 1;

describe.each(['markdown', 'org'])('random commands in %s', format => {
  function assertAfterEachStep(file, steps, check) {
    fc.assert(
      fc.property(file, steps, (text, stepList) =>
        applySteps(parseDocument(text, format), stepList, check),
      ),
    );
  }

  const file = createFileArbitrary(format);
  const irregularFile = createFileArbitrary(format, {isIrregular: true});

  test('the file parses back to the same tree', () => {
    assertAfterEachStep(
      irregularFile,
      createStepsArbitrary(ALL_COMMANDS, TYPED_TEXTS),
      (_, after) => expect(describeTree(parsePrintedText(after))).toEqual(describeTree(after)),
    );
  });

  test('block keys stay unique', () => {
    assertAfterEachStep(file, createStepsArbitrary(ALL_COMMANDS, TYPED_TEXTS), (_, {blocks}) =>
      expect(new Set(blocks.map(block => block.key)).size).toBe(blocks.length),
    );
  });

  test('no id is lost or duplicated', () => {
    assertAfterEachStep(irregularFile, createStepsArbitrary(PRESERVING_COMMANDS), (before, after) =>
      expect(listIds(after)).toEqual(listIds(before)),
    );
  });

  test('no word is lost', () => {
    assertAfterEachStep(irregularFile, createStepsArbitrary(PRESERVING_COMMANDS), (before, after) =>
      expect(countWords(after)).toBeGreaterThanOrEqual(countWords(before)),
    );
  });

  test('moving changes the text of no block', () => {
    assertAfterEachStep(file, createStepsArbitrary(MOVING_COMMANDS), (before, after) =>
      expect(listTexts(after)).toEqual(listTexts(before)),
    );
  });

  test('moving and deleting leave the lines of other blocks identical', () => {
    const steps = createStepsArbitrary([...MOVING_COMMANDS, deleteBlocks]);
    assertAfterEachStep(file, steps, (before, after, selection) => {
      const selectedKeys = getSelectedSubtrees(before, selection).map(block => block.key);
      // A collapsed block that receives children is expanded.
      const listOtherSources = ({blocks}) =>
        blocks
          .filter(({key}) => !selectedKeys.includes(key) && !selection.blockKeys.includes(key))
          .filter(
            ({key}) => !getBlockFields(before.blocks.find(old => old.key === key)).isCollapsed,
          )
          .map(block => block.source.trimEnd());
      expect(listOtherSources(after)).toEqual(listOtherSources(before));
    });
  });

  test('editing one block leaves the others identical', () => {
    const steps = createStepsArbitrary(SINGLE_BLOCK_COMMANDS);
    assertAfterEachStep(file, steps, (before, after, selection) => {
      const listOthers = ({blocks}) => blocks.filter(({key}) => key !== selection.blockKeys[0]);
      expect(listOthers(after)).toEqual(listOthers(before));
    });
  });

  describe.each(['markdown', 'org'])('moving every block to a %s page', targetFormat => {
    function assertAfterTransfer(check) {
      const targetFile = createFileArbitrary(targetFormat, {isIrregular: true});
      fc.assert(
        fc.property(irregularFile, targetFile, (sourceText, targetText) => {
          const source = parseDocument(sourceText, format);
          const target = parseDocument(targetText, targetFormat);
          const selection = {blockKeys: source.blocks.map(block => block.key), start: 0, end: 0};
          const result = transferBlocks(source, selection, target);
          fc.pre(result !== null);
          check(source, target, result);
        }),
      );
    }

    test('the target parses back to the same tree', () => {
      assertAfterTransfer((source, target, {targetDocument}) =>
        expect(describeTree(parsePrintedText(targetDocument))).toEqual(
          describeTree(targetDocument),
        ),
      );
    });

    test('no word is lost', () => {
      assertAfterTransfer((source, target, {sourceDocument, targetDocument}) =>
        expect(countWords(sourceDocument) + countWords(targetDocument)).toBe(
          countWords(source) + countWords(target),
        ),
      );
    });

    test('no id is lost', () => {
      assertAfterTransfer((source, target, {targetDocument}) =>
        expect(listIds(targetDocument)).toEqual([...listIds(source), ...listIds(target)].sort()),
      );
    });
  });
});
