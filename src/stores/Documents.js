import once from 'lodash/once';
import {reaction} from 'mobx';
import {getParent, getRoot, types} from 'mobx-state-tree';

import {findLocatedBlock} from '../outline/locator';
import {selectBlock} from '../outline/selection';
import {readUnsavedEdits} from '../storage/unsaved_edits';
import {createKeyedQueue} from '../utils/keyed_queue';
import {createDocumentRegistry} from './document_registry';
import {createFileOperations} from './file_operations';
import {UndoStack} from './models/UndoStack';
import {createUndoableEdits} from './undoable_edits';

const STALE_STEP_MESSAGE = 'The page has changed since, so that step cannot be repeated or undone.';
const SAVE_ERROR_MESSAGE = 'A change could not be saved. Larch keeps it and tries again.';

/** The one write path of a graph: its open documents, undo, and operations on whole files. */
export const Documents = types.model('Documents').extend(self => {
  const queue = createKeyedQueue();
  const undoStack = UndoStack.create();
  const unsavedEditByPath = new Map();
  let isClosed = false;

  const getEnvironment = once(() => {
    const graph = getParent(self);
    const {files, privateFiles, history} = graph;
    const getIndentUnit = () => graph.config.indentUnit;
    return {
      files,
      privateFiles,
      history,
      queue,
      undoStack,
      getIndentUnit,
      listDocuments: registry.listDocuments,
      updateIndex,
      takeUnsavedEdit,
    };
  });
  const registry = createDocumentRegistry(getEnvironment);
  const {applyEdit, undoStep, undo, redo} = createUndoableEdits({
    registry,
    undoStack,
    onStaleStep: () => showNotice(STALE_STEP_MESSAGE),
  });

  function showNotice(message) {
    if (!isClosed) {
      getRoot(self).notices.show({message});
    }
  }

  function updateIndex(path, document, {text, mtime, size}) {
    if (isClosed) {
      return;
    }
    const {index} = getParent(self);
    if (text === null) {
      index.removeFile(path);
    } else {
      index.updateFile(path, document, {mtime, size});
    }
  }

  const loadUnsavedEdits = once(async () => {
    const unsavedEdits = await readUnsavedEdits(getEnvironment().privateFiles);
    unsavedEdits.forEach(unsavedEdit => unsavedEditByPath.set(unsavedEdit.path, unsavedEdit));
    return unsavedEdits;
  });

  async function takeUnsavedEdit(path) {
    await loadUnsavedEdits();
    const unsavedEdit = unsavedEditByPath.get(path);
    unsavedEditByPath.delete(path);
    return unsavedEdit;
  }

  /** Resumes the edits that the previous run of the app could not write. */
  const start = once(async () => {
    const unsavedEdits = await loadUnsavedEdits();
    const paths = unsavedEdits.map(({path}) => path);
    await registry.withDocuments(paths, openDocuments => {
      unsavedEdits.forEach(({moves}, index) => {
        for (const {destinationPath, ...texts} of moves) {
          const destination = openDocuments.find(({path}) => path === destinationPath);
          if (destination) {
            openDocuments[index].waitForDestination({destination, ...texts});
          }
        }
      });
      return Promise.all(openDocuments.map(openDocument => openDocument.flush()));
    });
  });

  /** Runs `callback` on the document of `path`, current with its file, and then saves it. */
  function withDocument(path, callback, options) {
    const runAndSave = async ([openDocument]) => {
      const result = await callback(openDocument);
      await openDocument.flush();
      return result;
    };
    return registry.withDocuments([path], runAndSave, options);
  }

  /** Applies `command` to a located block. Null when the block has changed or it does not apply. */
  function editBlock(locator, command, options) {
    return withDocument(locator.path, openDocument => {
      openDocument.commitDraft();
      const block = findLocatedBlock(openDocument.document, locator);
      if (!block && openDocument.state === 'ready' && !openDocument.hasUnsavedEdits) {
        // The locator came from a stale index row, which would fail in the same way again.
        updateIndex(locator.path, openDocument.revision.document, openDocument.baseFile);
      }
      const result = block && command(openDocument.document, selectBlock(block.key), options);
      if (!result) {
        return null;
      }
      const step = applyEdit([{openDocument, document: result.document}]);
      return {...result, undo: () => withDocument(locator.path, () => undoStep(step))};
    });
  }

  async function runOnAllDocuments(operation) {
    await Promise.all(registry.listDocuments().map(operation));
    await queue.waitUntilIdle();
  }

  return {
    views: {
      get canUndo() {
        return undoStack.undoSteps.length > 0 || registry.documentsWithDraft.size > 0;
      },
      get canRedo() {
        return undoStack.redoSteps.length > 0 && registry.documentsWithDraft.size === 0;
      },
      get blockedDocuments() {
        return [...registry.blockedDocuments];
      },
      get conflictedDocuments() {
        return self.blockedDocuments.filter(({conflict}) => conflict);
      },
      /** Returns the document of `path` without holding it, so a component can call it in render. */
      getDocument: registry.getDocument,
    },
    actions: {
      ...createFileOperations({
        getEnvironment,
        findDocument: registry.findDocument,
        whenStarted: start,
      }),
      afterCreate() {
        // A page shows its own error, but it may be closed or scrolled away from the banner.
        reaction(
          () => self.blockedDocuments.some(({saveError}) => saveError),
          hasSaveError => hasSaveError && showNotice(SAVE_ERROR_MESSAGE),
        );
      },
      start,
      acquire(path, options) {
        const openDocument = registry.acquire(path, options);
        openDocument.whenCurrent();
        return openDocument;
      },
      release: registry.release,
      withDocument,
      applyEdit,
      editBlock,
      undoStep,
      undo,
      redo,
      flushAll: () => runOnAllDocuments(openDocument => openDocument.flush()),
      /** Compares the content of `displayedDocuments`, or of all, and the metadata of the others. */
      checkOutsideChanges(displayedDocuments = registry.listDocuments()) {
        return runOnAllDocuments(openDocument =>
          displayedDocuments.includes(openDocument)
            ? openDocument.checkOutsideChange()
            : openDocument.whenCurrent(),
        );
      },
      async close() {
        await runOnAllDocuments(openDocument => openDocument.close());
        isClosed = true;
      },
    },
  };
});
