import {getEnv, types} from 'mobx-state-tree';

import {parseDocument, printDocument, reparseDocument} from '../../format/document';
import {getFileFormat} from '../../format/file_names';
import {selectBlock} from '../../outline/selection';
import {setBlockText} from '../../outline/set_block_text';

// A revision is `{document, hasFile}`. Without `hasFile`, the document is the initial text of a page
// that has no file, and saving the revision leaves no file.

const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Returns the file text of `revision`, or null when it stands for no file. */
export function printRevision({document, hasFile}) {
  return hasFile ? printDocument(document) : null;
}

/** What an open document holds in memory: its revision, a provisional edit and a draft. */
export const DocumentContent = types
  .model('DocumentContent', {path: types.string, initialText: ''})
  .volatile(self => ({
    revision: {
      document: parseDocument('', getFileFormat(self.path), getEnv(self).getIndentUnit()),
      hasFile: false,
    },
    provisionalDocument: null,
    draft: null,
    editCount: 0,
  }))
  .views(self => ({
    /** The document on screen. Typing does not change it before `commitDraft`. */
    get document() {
      return self.provisionalDocument ?? self.revision.document;
    },

    get isProvisional() {
      return self.provisionalDocument !== null;
    },

    /** Returns the command result of the draft, or null when the draft changes nothing. */
    getDraftResult() {
      if (!self.draft) {
        return null;
      }
      // UTF-8 cannot encode the half of a surrogate pair that some keyboards leave behind.
      const text = self.draft.text.replace(LONE_SURROGATE_PATTERN, '\uFFFD');
      const result = setBlockText(self.document, selectBlock(self.draft.blockKey), {text});
      return result && result.document !== self.document ? result : null;
    },

    /** Returns the revision that a save writes: with the draft, without a mere provisional edit. */
    getPendingRevision() {
      const result = self.getDraftResult();
      return result ? {document: result.document, hasFile: true} : self.revision;
    },

    getPendingText() {
      return printRevision(self.getPendingRevision());
    },
  }))
  .actions(self => ({
    /** Applies an edit. Call `documents.applyEdit` instead, which also records the undo step. */
    setRevision(revision) {
      self.revision = revision;
      self.provisionalDocument = null;
      self.editCount += 1;
    },

    /** Replaces the content with file text, or null for no file. Blocks keep their keys. */
    loadText(text) {
      const {document} = self.getPendingRevision();
      self.revision = {
        document: reparseDocument(document, text ?? self.initialText),
        hasFile: text !== null,
      };
      self.provisionalDocument = null;
      self.draft = null;
    },

    setDraft(blockKey, text) {
      if (self.draft && self.draft.blockKey !== blockKey) {
        self.commitDraft();
      }
      self.draft = {blockKey, text};
      self.editCount += 1;
    },

    /** Applies the draft to `document` as one undo step. Returns the command result, or null. */
    commitDraft() {
      const result = self.getDraftResult();
      if (result) {
        const after = {document: result.document, hasFile: true};
        getEnv(self).undoStack.push({
          changes: [{path: self.path, before: self.revision, after}],
          selectionBefore: selectBlock(self.draft.blockKey),
          selectionAfter: result.selection,
        });
        self.revision = after;
        self.provisionalDocument = null;
      }
      self.draft = null;
      return result;
    },

    /** Shows `document` without saving it. It becomes real with the next edit. */
    showProvisionalEdit(document) {
      self.provisionalDocument = document;
    },

    discardProvisionalEdit() {
      if (self.isProvisional) {
        self.commitDraft();
        self.provisionalDocument = null;
      }
    },
  }));
