import last from 'lodash/last';

import {findBlockIndex} from '../outline/tree';
import {createKeyedQueue} from '../utils/keyed_queue';
import {printRevision} from './models/DocumentContent';
import {invertStep} from './models/UndoStack';

function holdsRevision(openDocument, revision) {
  return (
    openDocument.state === 'ready' &&
    (openDocument.revision === revision ||
      printRevision(openDocument.revision) === printRevision(revision))
  );
}

/** Returns the `{path, selection}` where the caret belongs after `step`. */
function locateSelection({changes, selectionAfter}) {
  const blockKey = selectionAfter?.blockKeys[0];
  const change = changes.find(({after}) => findBlockIndex(after.document, blockKey) !== -1);
  return change
    ? {path: change.path, selection: selectionAfter}
    : {path: changes[0].path, selection: null};
}

/** Creates the functions that apply, undo and redo edits. `onStaleStep` reports a refused undo. */
export function createUndoableEdits({registry, undoStack, onStaleStep}) {
  const queue = createKeyedQueue();

  /**
   * Stores each page's text after a move, destination first and in the order of the moves, before
   * either page is saved. A termination at any point then leaves every block in at least one page,
   * even when blocks moved both ways.
   */
  function saveMove(openDocuments, changes) {
    const [destination, source] = openDocuments;
    const {before, after} = changes[1];
    source.waitForDestination({
      destination,
      beforeText: printRevision(before),
      afterText: printRevision(after),
    });
    const storeFunctions = openDocuments.map(openDocument => openDocument.captureUnsavedEdit());
    const moveStored = queue.enqueue('move', async () => {
      for (const storeEdit of storeFunctions) {
        await storeEdit();
      }
    });
    openDocuments.forEach(openDocument => openDocument.waitForMove(moveStored));
    openDocuments.forEach(openDocument => openDocument.flush());
  }

  function applyChanges(openDocuments, changes) {
    changes.forEach(({after}, index) => openDocuments[index].setRevision(after));
    if (openDocuments.length > 1) {
      saveMove(openDocuments, changes);
    }
  }

  /**
   * Applies `edits`, `[{openDocument, document}]`, as one undo step and returns that step. Two edits
   * are a move: first its destination, then its source, which is written only after the destination.
   */
  function applyEdit(edits, {selectionBefore = null, selectionAfter = null} = {}) {
    const openDocuments = edits.map(edit => edit.openDocument);
    const unready = openDocuments.find(({state}) => state !== 'ready');
    if (unready) {
      throw new Error(`Cannot edit document "${unready.path}" in state "${unready.state}"`);
    }
    const changes = edits.map(({openDocument, document}) => ({
      path: openDocument.path,
      before: openDocument.revision,
      after: {document, hasFile: true},
    }));
    const step = {changes, selectionBefore, selectionAfter};
    applyChanges(openDocuments, changes);
    undoStack.push(step);
    return step;
  }

  /** Applies `step` only to the text that it was made for, so it never reverts another change. */
  function replayStep(step, onApplied, onStale) {
    const paths = step.changes.map(({path}) => path);
    return registry.withDocuments(paths, openDocuments => {
      openDocuments.forEach(openDocument => openDocument.commitDraft());
      if (!step.changes.every(({before}, index) => holdsRevision(openDocuments[index], before))) {
        onStale();
        onStaleStep();
        return null;
      }
      applyChanges(openDocuments, step.changes);
      onApplied();
      return locateSelection(step);
    });
  }

  function undoStep(step) {
    const removeStep = () => undoStack.remove(step);
    return replayStep(invertStep(step), () => undoStack.markUndone(step), removeStep);
  }

  function redoStep(step) {
    const removeStep = () => undoStack.remove(step);
    return replayStep(step, () => undoStack.markRedone(step), removeStep);
  }

  function replayLastStep(getSteps, replay) {
    return queue.enqueue('replay', () => {
      [...registry.documentsWithDraft].forEach(openDocument => openDocument.commitDraft());
      const step = last(getSteps());
      return step ? replay(step) : null;
    });
  }

  return {
    applyEdit,
    undoStep,
    undo: () => replayLastStep(() => undoStack.undoSteps, undoStep),
    redo: () => replayLastStep(() => undoStack.redoSteps, redoStep),
  };
}
