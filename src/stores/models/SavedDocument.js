import isEqual from 'lodash/isEqual';
import last from 'lodash/last';
import noop from 'lodash/noop';
import {flow, getEnv} from 'mobx-state-tree';

import {parseDocument} from '../../format/document';
import {FileError} from '../../storage/file_error';
import {findDocumentProblem, readPageText} from '../../storage/page_reader';
import {compareAndWritePage} from '../../storage/page_writer';
import {deleteUnsavedEdit, writeUnsavedEdit} from '../../storage/unsaved_edits';
import {DocumentContent, printRevision} from './DocumentContent';
import {createEditRun} from './edit_run';

/**
 * Reconciles a document's content with its file. `baseFile` is the `{text, mtime, size}` last read
 * or written; a null text stands for no file. Every action here must run in the file's queue.
 *
 *   file changed   unsaved edits   result
 *   no             yes             write
 *   yes            no              reload
 *   yes            yes             conflict; nothing is written
 */
export const SavedDocument = DocumentContent.named('SavedDocument')
  .volatile(() => ({
    state: 'loading',
    problem: null,
    baseFile: {text: null},
    /**
     * The unsaved texts with which earlier runs ended, oldest first. A run can end between writing
     * the file and removing its record, so the file may derive from one of them instead of the base.
     */
    restoredTexts: [],
    savedEditCount: 0,
    reloadCount: 0,
    saveError: null,
    conflict: null,
    /** The last text of a file that another program deleted or renamed while it was open. */
    removedText: null,
    /**
     * `{destination, beforeText, afterText}` for each move of blocks to a document that is not
     * written yet, with this document's text before and after the move.
     */
    pendingMoves: [],
  }))
  .views(self => ({
    get existsOnDisk() {
      return self.baseFile.text !== null;
    },

    get hasUnsavedEdits() {
      return self.savedEditCount !== self.editCount;
    },

    get destinations() {
      return self.pendingMoves.map(({destination}) => destination);
    },

    /** Returns the record from which the next start can resume the edit that gave `text`. */
    getUnsavedEdit(text = self.getPendingText()) {
      const moves = self.pendingMoves.map(({destination, ...texts}) => ({
        destinationPath: destination.path,
        ...texts,
      }));
      const {path, baseFile, restoredTexts} = self;
      return {path, baseText: baseFile.text, restoredTexts, text, moves};
    },
  }))
  .actions(self => {
    const {path} = self;
    const {files, privateFiles, history, undoStack, updateIndex} = getEnv(self);
    const editRun = createEditRun(history, path);
    let storedEdit = null;

    function markSaved(file, editCount) {
      self.baseFile = file;
      self.restoredTexts = [];
      self.savedEditCount = editCount;
      self.saveError = null;
      self.conflict = null;
    }

    function markUnavailable(problem) {
      markSaved({text: null}, self.editCount);
      self.loadText(null);
      self.state = 'unavailable';
      self.problem = problem;
    }

    function reloadFile(file) {
      self.removedText = file.text === null ? self.baseFile.text : null;
      self.loadText(file.text);
      markSaved(file, self.editCount);
      self.reloadCount += 1;
      editRun.restart();
      if (self.state === 'ready') {
        undoStack.removePath(path);
        updateIndex(path, self.revision.document, file);
      }
      self.state = 'ready';
      self.problem = null;
      const problem = findDocumentProblem(self.document);
      if (problem) {
        markUnavailable(problem);
      }
    }

    function reconcileFile(file) {
      const hasOwnChanges =
        self.hasUnsavedEdits &&
        [...self.restoredTexts, self.getPendingText()].some(text => text !== self.baseFile.text);
      if (file.problem) {
        if (!hasOwnChanges) {
          markUnavailable(file.problem);
        }
      } else if (self.state === 'ready' && file.text === self.baseFile.text) {
        self.baseFile = file;
        self.conflict = null;
      } else if (!hasOwnChanges) {
        reloadFile(file);
      } else if (file.text === self.getPendingText()) {
        markSaved(file, self.editCount);
      } else if (findDocumentProblem(parseDocument(file.text ?? '', self.document.format))) {
        self.saveError = new FileError('tooDeep', path);
      } else if (file.text !== self.conflict?.text) {
        self.conflict = file;
        self.saveError = null;
      }
    }

    const writeRevision = flow(function* (revision, text, editCount) {
      const problem = findDocumentProblem(revision.document);
      if (problem) {
        throw new FileError(problem, path);
      }
      const expectedText = self.baseFile.text;
      yield editRun.storeBaseText(expectedText);
      const {isWritten, file} = yield compareAndWritePage(files, path, {expectedText, text});
      if (isWritten) {
        markSaved(file, editCount);
        self.removedText = null;
        updateIndex(path, revision.document, file);
      } else {
        reconcileFile(file);
      }
    });

    async function storeUnsavedRecord(unsavedEdit) {
      if (!isEqual(unsavedEdit, storedEdit)) {
        await writeUnsavedEdit(privateFiles, unsavedEdit);
        storedEdit = unsavedEdit;
      }
    }

    async function removeUnsavedRecord() {
      if (storedEdit) {
        await deleteUnsavedEdit(privateFiles, path);
        storedEdit = null;
      }
    }

    return {
      storeUnsavedRecord,

      /** Resumes an edit that the previous run of the app could not write. */
      restoreUnsavedEdit(unsavedEdit) {
        self.loadText(unsavedEdit.text);
        self.baseFile = {text: unsavedEdit.baseText};
        const {restoredTexts, text} = unsavedEdit;
        self.restoredTexts =
          last(restoredTexts) === text ? restoredTexts : [...restoredTexts, text];
        self.state = 'ready';
        self.editCount += 1;
        storedEdit = unsavedEdit;
      },

      /** Reads the file and reconciles with it. `isOwnChange` marks a change made by this app. */
      readFile: flow(function* ({isOwnChange = false} = {}) {
        const hadFile = self.existsOnDisk;
        reconcileFile(yield readPageText(files, path));
        if (isOwnChange) {
          self.removedText = null;
        } else if (hadFile && self.removedText !== null) {
          // The page offers the text from memory too, so a failure here loses nothing yet.
          yield history.saveVersion({path, text: self.removedText, reason: 'deleted'}).catch(noop);
        }
      }),

      /** Writes the pending revision unless a conflict or a destination holds it back. */
      writeFile: flow(function* () {
        const {editCount} = self;
        const revision = self.getPendingRevision();
        const text = self.hasUnsavedEdits ? printRevision(revision) : self.baseFile.text;
        const isChanged = text !== self.baseFile.text;
        if (self.conflict) {
          reconcileFile(yield readPageText(files, path));
        } else if (!isChanged) {
          markSaved(self.baseFile, editCount);
        }
        if (self.savedEditCount < editCount && !self.conflict && self.destinations.length === 0) {
          try {
            yield writeRevision(revision, text, editCount);
          } catch (error) {
            self.saveError = error;
          }
        }
        const isSaved = self.savedEditCount >= editCount;
        // After a failure here the edit is still in memory, and the next save repeats this.
        yield (
          isSaved ? removeUnsavedRecord() : storeUnsavedRecord(self.getUnsavedEdit(text))
        ).catch(noop);
        if (isChanged) {
          yield editRun.storeEditedText(text);
        }
      }),

      /** Ends the conflict with `getText({base, mine, theirs})`, once history holds both sides. */
      endConflict: flow(function* (getText) {
        const file = self.conflict;
        if (!file) {
          return;
        }
        yield history.saveVersion({path, text: file.text, reason: 'conflictTheirs'});
        let mine;
        while (mine !== self.getPendingText()) {
          mine = self.getPendingText();
          yield history.saveVersion({path, text: mine, reason: 'conflictMine'});
        }
        const text = getText({base: self.baseFile.text, mine, theirs: file.text});
        reloadFile(file);
        self.removedText = null;
        if (text !== file.text) {
          self.loadText(text);
          self.editCount += 1;
        }
      }),
    };
  });
