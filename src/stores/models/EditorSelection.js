import {reaction} from 'mobx';
import {addDisposer, types} from 'mobx-state-tree';
import xor from 'lodash/xor';
import {getEditableText} from '../../format/block_edits';
import {appendBlock} from '../../outline/append_block';
import {findProseEnd, getSelectionText} from '../../outline/block_text';
import {getSelectedSubtrees, selectBlock} from '../../outline/selection';
import {findBlock} from '../../outline/tree';

const NO_KEYS = new Set();

/** What the editor is on: the text of one block (`'text'`), or whole blocks (`'blocks'`). */
export const EditorSelection = types
  .model('EditorSelection')
  .volatile(() => ({
    openDocument: null,
    mode: null,
    selection: null,
    /** The input's text, which is ahead of the document while the user types. */
    text: '',
    /** What the focused screen shows: its documents, and the block that it is zoomed to. */
    displayedDocuments: [],
    zoomBlockKey: undefined,
    /** Grows when the app, not the user, places the caret. The input then follows `selection`. */
    caretRequestCount: 0,
  }))
  .views(self => ({
    get blockKey() {
      return self.mode === 'text' ? self.selection.blockKeys[0] : null;
    },

    /** The first selected block in either mode. */
    get anchorKey() {
      return self.selection?.blockKeys[0] ?? null;
    },

    /** The selected blocks and their descendants, in blocks mode. */
    get selectedSubtreeKeys() {
      if (self.mode !== 'blocks') {
        return NO_KEYS;
      }
      const subtrees = getSelectedSubtrees(self.openDocument.document, self.selection);
      return new Set(subtrees.map(({key}) => key));
    },
  }))
  .actions(self => {
    // The empty block of "Add a block": the document that shows it, and the one it replaced when
    // that was provisional too (a journal template).
    let addedBlock = null;

    function removeUntouchedBlock() {
      const {openDocument} = self;
      if (addedBlock?.document === openDocument.document) {
        openDocument.discardProvisionalEdit();
        if (addedBlock.previousDocument) {
          openDocument.showProvisionalEdit(addedBlock.previousDocument);
        }
      }
      addedBlock = null;
    }

    function leaveBlock() {
      if (self.openDocument) {
        self.openDocument.commitDraft();
        removeUntouchedBlock();
        self.flush();
      }
    }

    return {
      afterCreate() {
        const getDocument = () => self.openDocument?.document;
        addDisposer(self, reaction(getDocument, self.followDocument));
      },

      setDisplayedOutline(displayedDocuments, zoomBlockKey) {
        self.displayedDocuments = displayedDocuments;
        self.zoomBlockKey = zoomBlockKey;
      },

      /** Edits the block with `blockKey`, with the caret at `offset` or else after its prose. */
      startEditing(openDocument, blockKey, offset) {
        if (blockKey === self.blockKey) {
          self.requestCaret();
          return;
        }
        leaveBlock();
        const block = findBlock(openDocument.document, blockKey);
        const selection = block && selectBlock(blockKey, offset ?? findProseEnd(block));
        self.showSelection(openDocument, selection, 'text');
      },

      /** Edits a new last block, under `parentKey` if given. Only typing in it writes it. */
      addBlock(openDocument, parentKey) {
        leaveBlock();
        const {document: previousDocument, isProvisional} = openDocument;
        const lastBlock = previousDocument.blocks.at(-1);
        const isLastBlockEmpty =
          lastBlock?.depth === 0 && !lastBlock.isPreamble && getEditableText(lastBlock) === '';
        if (parentKey == null && isLastBlockEmpty) {
          self.showSelection(openDocument, selectBlock(lastBlock.key), 'text');
          return;
        }
        // A parent that was deleted outside the app leaves the whole page on display.
        const {document, selection} =
          appendBlock(previousDocument, null, {parentKey}) ?? appendBlock(previousDocument, null);
        addedBlock = {document, previousDocument: isProvisional ? previousDocument : null};
        openDocument.showProvisionalEdit(document);
        self.showSelection(openDocument, selection, 'text');
      },

      selectBlocks(openDocument, blockKeys) {
        leaveBlock();
        self.showSelection(openDocument, {blockKeys, start: 0, end: 0}, 'blocks');
      },

      /** A block of another document starts a new selection. */
      toggleBlockSelection(openDocument, blockKey) {
        const isExtending = self.mode === 'blocks' && self.openDocument === openDocument;
        const blockKeys = xor(isExtending ? self.selection.blockKeys : [], [blockKey]);
        self.selectBlocks(openDocument, blockKeys);
      },

      stopEditing() {
        leaveBlock();
        self.showSelection(null, null, null);
      },

      /** Saves now. Editing continues. */
      flush() {
        self.openDocument?.flush();
      },

      /** Records the caret or range that the input reports. */
      setTextSelection(start, end) {
        const {length} = self.text;
        const range = {
          start: Math.min(start, end, length),
          end: Math.min(Math.max(start, end), length),
        };
        if (range.start !== self.selection.start || range.end !== self.selection.end) {
          self.selection = {...self.selection, ...range};
        }
      },

      requestCaret() {
        self.caretRequestCount += 1;
      },

      /** Moves to `selection` in `mode`. Editing ends when none of its blocks exists. */
      showSelection(openDocument, selection, mode) {
        const requestedKeys = new Set(selection?.blockKeys);
        const blocks =
          openDocument?.document.blocks.filter(({key}) => requestedKeys.has(key)) ?? [];
        if (blocks.length === 0) {
          Object.assign(self, {openDocument: null, mode: null, selection: null, text: ''});
          return;
        }
        self.openDocument = openDocument;
        self.mode = mode;
        if (mode === 'blocks') {
          self.selection = {blockKeys: blocks.map(({key}) => key), start: 0, end: 0};
          self.text = '';
          return;
        }
        self.text = getSelectionText(blocks[0], selection);
        self.selection = selectBlock(blocks[0].key);
        self.setTextSelection(selection.start, selection.end);
        self.requestCaret();
      },

      /** Follows a change that the editor did not make, such as a reload of the file. */
      followDocument() {
        const {openDocument, selection, mode} = self;
        if (!openDocument || openDocument.draft) {
          return;
        }
        const block = findBlock(openDocument.document, self.blockKey);
        if (!block || getSelectionText(block, selection) !== self.text) {
          const end = block ? Math.min(selection.end, getEditableText(block).length) : 0;
          self.showSelection(openDocument, {...selection, start: end, end}, mode);
        }
      },
    };
  });
