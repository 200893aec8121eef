import throttle from 'lodash/throttle';
import {getParent, getRoot, types} from 'mobx-state-tree';
import pLimit from 'p-limit';

import {listRenamedPages} from '../format/renaming/renamed_pages';
import {deleteRenamePlan, readRenamePlan, writeRenamePlan} from '../storage/rename_plan';
import {findRenameScope, listMentioningPaths, planRename} from './rename_planning';
import {runRenameSteps} from './rename_steps';

const PROGRESS_INTERVAL_MILLISECONDS = 100;

/** Renames a page across the graph. The plan is stored first, so any rename can be completed. */
export const Renaming = types
  .model('Renaming')
  .volatile(() => ({
    /** `{oldTitle, newTitle, oldPath, newPath}` of each page of the unfinished rename, or null. */
    pendingPages: null,
    /** `{completedCount, totalCount}` of files while a rename runs, otherwise null. */
    progress: null,
    /** `{path, code}` of each file that the latest attempt could not change. */
    failures: [],
  }))
  .actions(self => ({
    setState(state) {
      Object.assign(self, state);
    },
  }))
  .actions(self => {
    const runExclusively = pLimit(1);
    const getGraph = () => getParent(self);
    let isClosed = false;

    async function synchronizeIndex() {
      const {documents, index} = getGraph();
      await documents.flushAll();
      await index.synchronize();
    }

    /** Resolves with whether the pending rename is now complete. */
    async function runPendingRename() {
      const onProgress = throttle(
        progress => self.setState({progress}),
        PROGRESS_INTERVAL_MILLISECONDS,
      );
      self.setState({progress: {completedCount: 0, totalCount: 0}});
      try {
        const isCanceled = () => isClosed;
        const failures = await runRenameSteps(getGraph(), self.pendingPages, {
          onProgress,
          isCanceled,
        });
        self.setState({failures});
        if (failures.length === 0 && !isClosed) {
          await discardPlan();
        }
      } catch (error) {
        self.setState({failures: [{path: error.path ?? null, code: error.code}]});
      }
      onProgress.cancel();
      self.setState({progress: null});
      return self.pendingPages === null;
    }

    async function discardPlan() {
      await deleteRenamePlan(getGraph().privateFiles);
      self.setState({pendingPages: null, failures: []});
    }

    function finishRename() {
      return runExclusively(async () => {
        if (!self.pendingPages) {
          return true;
        }
        self.setState({failures: []});
        await synchronizeIndex();
        return !isClosed && runPendingRename();
      });
    }

    async function finishRenameWithNotice() {
      const [{oldTitle, newTitle}] = self.pendingPages;
      if (await finishRename()) {
        getRoot(self).notices.show({message: `Finished renaming “${oldTitle}” to “${newTitle}”`});
      } else {
        showUnfinishedNotice();
      }
    }

    function showUnfinishedNotice() {
      if (!isClosed) {
        getRoot(self).notices.show({
          message: `Some files still use the old name “${self.pendingPages[0].oldTitle}”`,
          actionLabel: 'Retry',
          onAction: () => !isClosed && self.pendingPages && finishRenameWithNotice(),
        });
      }
    }

    return {
      /** Completes a rename that the previous run of the app left unfinished. */
      async start() {
        await runExclusively(async () => {
          // A plan that cannot be read now stays for the next start.
          const pendingPages = await readRenamePlan(getGraph().privateFiles).catch(() => null);
          if (pendingPages && !isClosed) {
            self.setState({pendingPages});
          }
        });
        if (!isClosed && self.pendingPages) {
          await finishRenameWithNotice();
        }
      },

      /** Starts no further file; the plan stays for the next start. */
      close() {
        isClosed = true;
      },

      /** Resolves with `{page, relatedPages, fileCount}`: what renaming `title` would change. */
      async describeRename(title) {
        const graph = getGraph();
        const scope = await findRenameScope(graph, title);
        // The files that mention the pages are the same for any new title.
        const pages = listRenamedPages(scope.page, scope.relatedPages, `${title}2`, graph.config);
        return {...scope, fileCount: (await listMentioningPaths(graph, pages)).length};
      },

      /**
       * Resolves with `{error}`, a message for the user, when nothing was changed, and otherwise with
       * `{pages, isComplete}`. Rejects, also without a change, when the plan cannot be stored.
       */
      renamePage(title, newTitle) {
        return runExclusively(async () => {
          if (self.pendingPages) {
            return {error: `Finish renaming “${self.pendingPages[0].oldTitle}” first`};
          }
          await synchronizeIndex();
          const {pages, error} = await planRename(getGraph(), title, newTitle);
          if (error) {
            return {error};
          }
          await writeRenamePlan(getGraph().privateFiles, pages);
          self.setState({pendingPages: pages});
          return {pages, isComplete: await runPendingRename()};
        });
      },

      /** Tries the unfinished rename again. Resolves with whether it is now complete. */
      finishRename,

      showUnfinishedNotice,

      /** Gives up the unfinished rename; the files keep the names and references they have now. */
      abandonRename: () => runExclusively(discardPlan),
    };
  });
