import {types} from 'mobx-state-tree';

const MAX_STEP_COUNT = 200;

/**
 * The undo and redo steps of a graph. A step is
 * `{changes: [{path, before, after}], selectionBefore, selectionAfter}`, over revisions.
 */
export const UndoStack = types
  .model('UndoStack')
  .volatile(() => ({undoSteps: [], redoSteps: []}))
  .actions(self => {
    function removeSteps(shouldRemove) {
      self.undoSteps = self.undoSteps.filter(step => !shouldRemove(step));
      self.redoSteps = self.redoSteps.filter(step => !shouldRemove(step));
    }

    return {
      push(step) {
        self.undoSteps = [...self.undoSteps, step].slice(-MAX_STEP_COUNT);
        self.redoSteps = [];
      },

      remove(step) {
        removeSteps(candidate => candidate === step);
      },

      markUndone(step) {
        self.remove(step);
        self.redoSteps = [...self.redoSteps, step];
      },

      markRedone(step) {
        self.remove(step);
        self.undoSteps = [...self.undoSteps, step];
      },

      /** Removes the steps that involve `path`, after its file changed by other means. */
      removePath(path) {
        removeSteps(step => step.changes.some(change => change.path === path));
      },
    };
  });

/** Returns the step that reverts `step`. Its order is reversed, so a destination is still first. */
export function invertStep({changes, selectionBefore, selectionAfter}) {
  return {
    changes: changes
      .map(({path, before, after}) => ({path, before: after, after: before}))
      .reverse(),
    selectionBefore: selectionAfter,
    selectionAfter: selectionBefore,
  };
}
