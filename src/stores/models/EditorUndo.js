import {getParent, getRoot} from 'mobx-state-tree';
import findLast from 'lodash/findLast';
import {getEditableText} from '../../format/block_edits';
import {selectBlock} from '../../outline/selection';
import {findBlock, findBlockIndex} from '../../outline/tree';
import {findTextChange} from '../../utils/text_change';
import {EditorSelection} from './EditorSelection';

/** Undo and redo as the editor shows them: the caret returns, and the keyboard stays up. */
export const EditorUndo = EditorSelection.named('EditorUndo').actions(self => {
  const followOutsideChange = self.followDocument;
  let pendingReplayCount = 0;

  function editPrecedingBlock(previousDocument) {
    const {openDocument, blockKey} = self;
    const precedingBlocks = previousDocument.blocks.slice(
      0,
      findBlockIndex(previousDocument, blockKey),
    );
    const block = findLast(
      precedingBlocks,
      ({key, isPreamble}) => !isPreamble && findBlock(openDocument.document, key),
    );
    if (block) {
      self.startEditing(openDocument, block.key);
    } else {
      self.addBlock(openDocument);
    }
  }

  /** A step of typing records no caret, so the caret goes to where the text changed. */
  function locateCaret(openDocument, selection, previousText) {
    const block = findBlock(openDocument.document, selection.blockKeys[0]);
    const text = block ? getEditableText(block) : previousText;
    if (selection.end > 0 || text === previousText) {
      return selection;
    }
    const change = findTextChange(previousText, text, selectBlock(null, previousText.length));
    return selectBlock(block.key, change.start + change.text.length);
  }

  async function replayStep(replay, otherPageMessage) {
    const {mode, blockKey, text, openDocument: editedDocument} = self;
    pendingReplayCount += 1;
    const result = await replay().finally(() => (pendingReplayCount -= 1));
    if (!result || mode === null) {
      return;
    }
    const openDocument = [editedDocument, ...self.displayedDocuments].find(
      ({path}) => path === result.path,
    );
    if (!openDocument) {
      getRoot(self).notices.show({message: otherPageMessage});
    } else if (result.selection) {
      const isSameBlock = result.selection.blockKeys[0] === blockKey;
      const selection = isSameBlock
        ? locateCaret(openDocument, result.selection, text)
        : result.selection;
      self.restoreSelection(openDocument, selection, mode);
    }
  }

  return {
    undo: () => replayStep(getParent(self).documents.undo, 'Undid a change on another page'),
    redo: () => replayStep(getParent(self).documents.redo, 'Redid a change on another page'),

    restoreSelection(openDocument, selection, mode) {
      self.stopEditing();
      self.showSelection(openDocument, selection, mode);
    },

    /** A step can remove the edited block before its own selection is known. */
    followDocument(document, previousDocument) {
      if (pendingReplayCount > 0 && self.mode === 'text' && !findBlock(document, self.blockKey)) {
        editPrecedingBlock(previousDocument);
      } else {
        followOutsideChange();
      }
    },
  };
});
