import noop from 'lodash/noop';
import {getParent, getRoot} from 'mobx-state-tree';
import {indentBlocks} from '../outline/indent_blocks';
import {hasPreviousBlock, mergeWithPrevious} from '../outline/merge_with_previous';
import {moveBlocks} from '../outline/move_blocks';
import {pairBrackets} from '../outline/pair_brackets';
import {pasteOutline} from '../outline/paste_outline';
import {selectBlock} from '../outline/selection';
import {splitBlock} from '../outline/split_block';
import {toggleCollapse} from '../outline/toggle_collapse';
import {transferBlocks} from '../outline/transfer_blocks';
import {findBlockIndex, getAncestors} from '../outline/tree';
import {applyTextChange} from '../utils/text_change';
import {EditorUndo} from './models/EditorUndo';

// A keyboard can commit a correction and its Enter as one change.
const ENDS_WITH_ENTER_PATTERN = /^[^\r\n]*\n$/;
const MERGE_REFUSED_MESSAGE =
  'Joining these blocks would lose a date, a property or a reference to one of them.';

/** Turns typing and commands into edits of the selected document. */
export const Editor = EditorUndo.named('Editor').actions(self => {
  const getDocuments = () => getParent(self).documents;

  function applyEdit(edits, selections) {
    const step = getDocuments().applyEdit(edits, selections);
    return {undo: () => getDocuments().undoStep(step)};
  }

  function setText(change, caretOffset = change.start + change.text.length) {
    self.text = applyTextChange(self.text, change);
    self.selection = selectBlock(self.blockKey, caretOffset);
    self.openDocument.setDraft(self.blockKey, self.text);
  }

  /** The caret stays, unless re-parsing moved typed lines into blocks of their own. */
  function commitDraft() {
    const {openDocument} = self;
    const result = openDocument.commitDraft();
    if (result && result.selection.blockKeys[0] !== self.blockKey) {
      self.showSelection(openDocument, result.selection, 'text');
    }
  }

  function typeText(change) {
    const previousText = self.text;
    setText(change);
    const pairing = pairBrackets(previousText, self.text, self.selection.end);
    if (pairing) {
      self.replaceText(pairing.start, pairing.end, pairing.text, pairing.caretOffset);
    }
  }

  function pasteLines(change) {
    self.setTextSelection(change.start, change.end);
    if (!self.runCommand(pasteOutline, {text: change.text})) {
      setText(change);
    }
  }

  return {
    /** Applies the `{start, end, text}` change that the user made in the input. */
    applyTypedChange(change) {
      if (change.text === '\t') {
        self.runCommand(indentBlocks);
        self.requestCaret();
      } else if (ENDS_WITH_ENTER_PATTERN.test(change.text)) {
        setText({...change, text: change.text.slice(0, -1)});
        self.pressEnter();
      } else if (change.text.includes('\n')) {
        pasteLines(change);
      } else {
        typeText(change);
      }
    },

    /** Edits the input for the user. The caret goes to `caretOffset`, or else after `text`. */
    replaceText(start, end, text, caretOffset) {
      if (self.mode === 'text') {
        setText({start, end, text}, caretOffset);
        self.requestCaret();
      }
    },

    /** Accepts the completion that is being typed, or else splits the block. */
    pressEnter() {
      if (self.mode === 'text' && !getParent(self).suggestions.acceptCompletion()) {
        self.runCommand(splitBlock);
      }
    },

    /** Joins the block to the one above, or says why that would lose something. */
    mergeWithPrevious() {
      if (self.mode !== 'text' || self.runCommand(mergeWithPrevious)) {
        return;
      }
      const {openDocument, selection, zoomBlockKey} = self;
      if (hasPreviousBlock(openDocument.document, selection, {zoomBlockKey})) {
        getRoot(self).notices.show({message: MERGE_REFUSED_MESSAGE});
      }
    },

    /**
     * Applies `command` to the selection as one undo step. Returns its result with an `undo`
     * function, or null when it does not apply.
     */
    runCommand(command, options) {
      if (self.mode === null) {
        return null;
      }
      commitDraft();
      const {openDocument, selection, zoomBlockKey, mode} = self;
      const result = command(openDocument.document, selection, {zoomBlockKey, ...options});
      if (!result) {
        return null;
      }
      if (result.document === openDocument.document) {
        // Only the caret moved, as onto a trailing blank line, which no file stores.
        self.showSelection(openDocument, result.selection, mode);
        return {...result, undo: noop};
      }
      const edit = applyEdit([{openDocument, document: result.document}], {
        selectionBefore: selection,
        selectionAfter: result.selection,
      });
      self.showSelection(openDocument, result.selection, mode);
      return {...result, ...edit};
    },

    /** Collapses or expands any block. Editing continues unless that hides the selection. */
    toggleCollapse(openDocument, blockKey) {
      if (openDocument === self.openDocument) {
        commitDraft();
        const index = findBlockIndex(openDocument.document, self.anchorKey);
        if (getAncestors(openDocument.document.blocks, index).some(({key}) => key === blockKey)) {
          self.stopEditing();
        }
      }
      const selection = selectBlock(blockKey);
      const result = toggleCollapse(openDocument.document, selection);
      if (result) {
        applyEdit([{openDocument, document: result.document}], {
          selectionBefore: self.selection ?? selection,
          selectionAfter: self.selection ?? selection,
        });
      }
    },

    /**
     * Moves `source.blockKeys` of `source.openDocument` to `position`, `{afterKey, depth}`, in
     * `target`. Returns `{undo}`, or null when the move is refused or changes nothing.
     */
    moveBlocks({openDocument: source, blockKeys}, target, position) {
      const selection = {blockKeys, start: 0, end: 0};
      const result =
        source === target
          ? moveBlocks(source.document, selection, position)
          : transferBlocks(source.document, selection, target.document, position);
      if (!result) {
        return null;
      }
      // The destination is written first, so that a failure between two writes loses nothing.
      const edits =
        source === target
          ? [{openDocument: source, document: result.document}]
          : [
              {openDocument: target, document: result.targetDocument},
              {openDocument: source, document: result.sourceDocument},
            ];
      return applyEdit(edits, {
        selectionBefore: selection,
        selectionAfter: result.selection,
      });
    },

    /** Moves the selection as `moveBlocks` does, and ends editing. */
    moveSelectionTo(target, position) {
      if (self.mode === null) {
        return null;
      }
      const source = {openDocument: self.openDocument, blockKeys: self.selection.blockKeys};
      self.stopEditing();
      return self.moveBlocks(source, target, position);
    },
  };
});
