import {reaction} from 'mobx';
import {getEnv, getParent} from 'mobx-state-tree';
import pLimit from 'p-limit';
import {readIndexSummary} from '../../database/index_summary';
import {Indexer} from '../../database/indexing/indexer';
import {
  getIndexSignature,
  isCorruptionError,
  openIndexDatabase,
} from '../../database/indexing/open_database';
import {isPagePath} from '../../storage/graph_paths';
import {createPageEntry} from '../../storage/graph_scanner';
import {IndexState} from './IndexState';

// Today's journal is read and drawn before the first scan competes with it.
const START_DELAY_MILLISECONDS = 300;
const BUILD_REVISION_MILLISECONDS = 1000;
const MAX_AUTOMATIC_REBUILD_COUNT = 3;

/** The lifecycle of a graph's index: opening, synchronizing, rebuilding and closing it. */
export const IndexSynchronization = IndexState.named('IndexSynchronization').actions(self => {
  const runExclusively = pLimit(1);
  let indexer = null;
  let queuedSynchronization = null;
  let latestUpdate = null;
  let startTimer = null;
  let stopWatchingConfig = null;
  let automaticRebuildCount = 0;
  let publishTime = 0;
  let hasOpeningFailed = false;
  let isClosed = false;

  function openIndexer({isRebuild}) {
    const {name, files, config} = getParent(self);
    const {databases} = getEnv(self).services;
    const databasePromise = Promise.allSettled([indexer?.close()]).then(() =>
      openIndexDatabase(databases, {name: `index/${name}`, config, isRebuild}),
    );
    const openedIndexer = new Indexer({files, config, databasePromise});
    indexer = openedIndexer;
    hasOpeningFailed = false;
    databasePromise.catch(() => {
      hasOpeningFailed ||= indexer === openedIndexer;
    });
  }

  function reopenIndexer({isRebuild}) {
    openIndexer({isRebuild});
    self.setState({isComplete: false, progress: null, error: null});
    return synchronizeIndex();
  }

  /** Runs `operation(indexer)`, and runs it again if the database is replaced or found corrupt. */
  async function runOperation(operation) {
    if (isClosed) {
      throw new Error('The index is closed');
    }
    if (!indexer) {
      openIndexer({isRebuild: false});
    }
    const usedIndexer = indexer;
    try {
      return await operation(usedIndexer);
    } catch (error) {
      if (usedIndexer === indexer) {
        const canRebuild = !isClosed && automaticRebuildCount < MAX_AUTOMATIC_REBUILD_COUNT;
        if (!canRebuild || !isCorruptionError(error)) {
          throw error;
        }
        automaticRebuildCount += 1;
        reopenIndexer({isRebuild: true});
      }
      return runOperation(operation);
    }
  }

  function setStateIfOpen(state) {
    if (!isClosed) {
      self.setState(state);
    }
  }

  async function publishChanges(usedIndexer, state) {
    const {problems, ...counts} = await usedIndexer.read(readIndexSummary);
    publishTime = Date.now();
    if (usedIndexer !== indexer) {
      throw new Error('The index was replaced');
    }
    setStateIfOpen({...counts, ...state, fileProblems: problems, revision: self.revision + 1});
  }

  async function synchronizeIndexer(usedIndexer) {
    const {changedCount, unreadableDirectories} = await usedIndexer.synchronize(
      async ({isUrgent, ...progress}) => {
        setStateIfOpen({isComplete: false, progress});
        if (isUrgent || Date.now() - publishTime >= BUILD_REVISION_MILLISECONDS) {
          await publishChanges(usedIndexer);
        }
      },
    );
    setStateIfOpen({unreadableDirectories});
    if (changedCount > 0 || !self.isComplete) {
      // An update that failed meanwhile has left its file out.
      await publishChanges(usedIndexer, {isComplete: self.error === null, progress: null});
    }
  }

  function reportFailure(error) {
    setStateIfOpen({error, isComplete: false, progress: null});
  }

  function synchronizeIndex() {
    clearTimeout(startTimer);
    setStateIfOpen({isSynchronizing: true});
    queuedSynchronization ??= runExclusively(async () => {
      queuedSynchronization = null;
      setStateIfOpen({error: null});
      if (hasOpeningFailed && !isClosed) {
        openIndexer({isRebuild: false});
      }
      await runOperation(synchronizeIndexer).catch(reportFailure);
      setStateIfOpen({isSynchronizing: queuedSynchronization !== null});
    });
    return queuedSynchronization;
  }

  function applyChange(change) {
    return runOperation(usedIndexer => {
      const write = usedIndexer.update(change);
      if (write !== latestUpdate?.write) {
        latestUpdate = {write, publication: write.then(() => publishChanges(usedIndexer))};
      }
      return latestUpdate.publication;
    }).catch(reportFailure);
  }

  return {
    start() {
      startTimer = setTimeout(synchronizeIndex, START_DELAY_MILLISECONDS);
      stopWatchingConfig = reaction(
        () => getIndexSignature(getParent(self).config),
        () => reopenIndexer({isRebuild: false}),
      );
    },

    async close() {
      clearTimeout(startTimer);
      stopWatchingConfig?.();
      // This releases the callers that wait for a synchronization.
      self.setState({error: new Error('The index is closed'), isSynchronizing: false});
      isClosed = true;
      await Promise.allSettled([indexer?.close()]);
    },

    /** Indexes what changed on disk before this call. Never rejects: a failure sets `error`. */
    synchronize: synchronizeIndex,

    /** Discards the database and indexes every file again. Never rejects. */
    rebuild() {
      automaticRebuildCount = 0;
      return reopenIndexer({isRebuild: true});
    },

    /** Indexes a `document` that the app has just written or read. Never rejects. */
    async updateFile(path, document, metadata) {
      if (isPagePath(path, getParent(self).config)) {
        await applyChange({...createPageEntry(path, metadata), document});
      }
    },

    removeFile(path) {
      return applyChange({path, isRemoved: true});
    },

    /**
     * Resolves with the result of the async function `changeFiles`, whose updates are written in one
     * transaction after it. `changeFiles` must not wait for the index.
     */
    batchUpdates(changeFiles) {
      const result = Promise.resolve().then(changeFiles);
      indexer?.holdWrites(result);
      return result;
    },

    /** Has a synchronization in progress index the files named like `path` next. */
    prioritizeFile(path) {
      if (!self.isComplete) {
        indexer?.prioritize(path);
      }
    },

    /** Resolves with `queryFunction(database, ...args)`, which sees every save made so far. */
    read(queryFunction, ...args) {
      return runOperation(usedIndexer =>
        usedIndexer.read(database => queryFunction(database, ...args)),
      );
    },
  };
});
