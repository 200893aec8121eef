import debounce from 'lodash/debounce';
import noop from 'lodash/noop';
import partition from 'lodash/partition';
import {reaction, when} from 'mobx';
import {getEnv} from 'mobx-state-tree';

import {mergeTexts} from '../../outline/merge/merge_texts';
import {SavedDocument} from './SavedDocument';

const SAVE_DELAY_MS = 500;
const MAX_SAVE_DELAY_MS = 2000;
const RETRY_DELAY_MS = 3000;

/** The one in-memory copy of a page file. It decides when the file is read and written. */
export const OpenDocument = SavedDocument.named('OpenDocument')
  .views(self => ({
    /** True while edits cannot be written without the user or the device changing something. */
    get isBlocked() {
      return Boolean(self.conflict || self.saveError) || self.isDestinationBlocked;
    },

    get isDestinationBlocked() {
      return self.destinations.some(destination => destination.isBlocked);
    },

    isWaitingFor(openDocument) {
      return self.destinations.some(
        destination => destination === openDocument || destination.isWaitingFor(openDocument),
      );
    },
  }))
  .actions(self => {
    const {files, queue, undoStack, listDocuments, takeUnsavedEdit} = getEnv(self);
    const enqueueTask = task => queue.enqueue(self.path, task);
    const scheduleSave = debounce(() => self.flush(), SAVE_DELAY_MS, {maxWait: MAX_SAVE_DELAY_MS});
    const scheduleRetry = debounce(() => self.flush(), RETRY_DELAY_MS);
    let loadPromise;
    let lastMoveStored = null;
    let isClosed = false;

    async function loadContent() {
      const unsavedEdit = await takeUnsavedEdit(self.path);
      if (unsavedEdit) {
        self.restoreUnsavedEdit(unsavedEdit);
      }
      await self.readFile();
    }

    async function hasSameMetadata() {
      try {
        const metadata = await files.stat(self.path);
        const {mtime, size} = self.baseFile;
        return self.existsOnDisk && metadata?.mtime === mtime && metadata?.size === size;
      } catch {
        return false;
      }
    }

    /** Saves after the latest move is stored and its destinations are tried, also one made meanwhile. */
    async function saveAfterMoves() {
      const awaitedMove = lastMoveStored;
      await awaitedMove;
      await Promise.all(self.destinations.map(destination => destination.flush()));
      const hasRun = await enqueueTask(async () => {
        if (lastMoveStored !== awaitedMove) {
          return false;
        }
        await self.writeFile();
        return true;
      });
      if (!hasRun) {
        await saveAfterMoves();
      }
    }

    /** Merges one run's edits at a time, which is right whichever run's text reached the file. */
    function mergeOwnEdits({base, mine, theirs}) {
      const texts = [base, ...self.restoredTexts, mine];
      const mergeRun = (mergedText, text, index) =>
        mergeTexts({base: texts[index], mine: text, theirs: mergedText}, self.document.format);
      return texts.slice(1).reduce(mergeRun, theirs);
    }

    async function resolveConflict(getText) {
      await enqueueTask(() => self.endConflict(getText));
      await self.flush();
    }

    return {
      afterCreate() {
        loadPromise = enqueueTask(loadContent);
        reaction(
          () => [self.editCount, self.conflict],
          () => scheduleSave(),
        );
      },

      whenLoaded: () => loadPromise,

      whenCurrent: () => (self.state === 'loading' ? loadPromise : self.checkMetadata()),

      /** Saves now, with no timer in the path. Never rejects: see `saveError` and `conflict`. */
      async flush() {
        scheduleSave.cancel();
        scheduleRetry.cancel();
        await saveAfterMoves();
        if (self.saveError && !isClosed) {
          scheduleRetry();
        }
      },

      /** Reads the file, then reloads or reports a conflict if it changed. */
      checkOutsideChange: options => enqueueTask(() => self.readFile(options)),

      /** Like `checkOutsideChange`, but skips the read when mtime and size are unchanged. */
      checkMetadata: () =>
        enqueueTask(async () => {
          if (!(await hasSameMetadata())) {
            await self.readFile();
          }
        }),

      keepMine: () => resolveConflict(({mine}) => mine),
      keepBoth: () => resolveConflict(mergeOwnEdits),

      /** Discards the unsaved edits. Blocks that were moved here return to their pages first. */
      async keepTheirs() {
        await Promise.all(listDocuments().map(source => source.revertMovesTo(self)));
        await resolveConflict(({theirs}) => theirs);
      },

      /**
       * Returns a function that stores the present text for the next start, and never rejects: after
       * a failure, the order of the writes still protects a move.
       */
      captureUnsavedEdit() {
        const unsavedEdit = self.getUnsavedEdit();
        const {reloadCount} = self;
        function storeEdit() {
          // A write that was in progress gives the text a newer base; text from outside does not.
          const {baseText, restoredTexts} =
            self.reloadCount === reloadCount ? self.getUnsavedEdit(unsavedEdit.text) : unsavedEdit;
          return self.storeUnsavedRecord({...unsavedEdit, baseText, restoredTexts});
        }
        return () => enqueueTask(storeEdit).catch(noop);
      },

      /** Holds saves back until the promise `moveStored` resolves. */
      waitForMove(moveStored) {
        lastMoveStored = moveStored;
      },

      /** Adds `move` to `pendingMoves`, which holds writes back until its destination is saved. */
      waitForDestination(move) {
        const {destination} = move;
        if (destination.isWaitingFor(self)) {
          // Blocks moved both ways. One file must go first; the stored moves protect the other.
          destination.setPendingMoves([]);
        }
        self.pendingMoves = [...self.pendingMoves, move];
        when(
          () => !destination.hasUnsavedEdits,
          () => {
            self.setPendingMoves(self.pendingMoves.filter(other => other !== move));
            self.flush();
          },
        );
      },

      setPendingMoves(pendingMoves) {
        self.pendingMoves = pendingMoves;
      },

      /** Takes back the blocks of the pending moves to `destination`, and keeps later edits. */
      async revertMovesTo(destination) {
        const [moves, otherMoves] = partition(
          self.pendingMoves,
          move => move.destination === destination,
        );
        if (moves.length === 0) {
          return;
        }
        const revertMove = (mine, {beforeText, afterText}) =>
          mergeTexts({base: afterText, mine, theirs: beforeText}, self.document.format);
        self.loadText(moves.reduceRight(revertMove, self.getPendingText()));
        self.editCount += 1;
        self.pendingMoves = otherMoves;
        undoStack.removePath(self.path);
        await self.flush();
      },

      /** Saves a last time and stops retrying; what is unwritten resumes with the graph. */
      close() {
        isClosed = true;
        return self.flush();
      },
    };
  });
