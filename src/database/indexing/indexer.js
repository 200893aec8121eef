import noop from 'lodash/noop';
import pullAll from 'lodash/pullAll';
import pLimit from 'p-limit';
import {splitPagePath} from '../../format/file_names';
import {getPathKey} from '../../storage/graph_paths';
import {deleteStaleTemporaryFiles, scanGraph} from '../../storage/graph_scanner';
import {readListedPage} from '../../storage/page_reader';
import {forEachInSlices} from '../../utils/time_slicer';
import {findChangedFiles, takeBatch} from './changed_files';
import {writeChanges} from './write_changes';

const MAX_CONCURRENT_READS = 32;

/**
 * Returns the file name of `path` without its extension, escapes and ASCII punctuation. The names
 * that different versions of Logseq give the file of one title then compare equal.
 */
function getStemKey(path) {
  return getPathKey(splitPagePath(path).name).replace(/%[0-7][\da-f]|[ -/:-@[-`{-~]/g, '');
}

/**
 * Keeps one open index database in step with a graph's files, for one `config`.
 *
 * All writes go through one queue. When its turn comes, a batch of a synchronization drops the files
 * that the app has saved since the scan began, so it never replaces a newer save.
 */
export class Indexer {
  #files;
  #config;
  #databasePromise;
  #enqueueWrite = pLimit(1);
  #limitReads = pLimit(MAX_CONCURRENT_READS);
  #lastUpdate = Promise.resolve();
  #pendingChangeByPath = new Map();
  #updatedPaths = new Set();
  #urgentStemKeys = new Set();
  // The blocks that the latest transaction wrote, so that repeated saves of a page do not select them.
  #latestPlacementsByPageId = new Map();
  #isClosed = false;

  constructor({files, config, databasePromise}) {
    this.#files = files;
    this.#config = config;
    this.#databasePromise = databasePromise;
    // Each operation reports a failure to open.
    databasePromise.catch(noop);
  }

  /** Runs `queryFunction(database)` once the updates requested so far are written. */
  async read(queryFunction) {
    await this.#lastUpdate.catch(noop);
    return queryFunction(await this.#databasePromise);
  }

  /**
   * Writes a change that the app itself made to a file, ahead of any further batch. Changes that
   * arrive while the queue is busy share one transaction, and get the same promise.
   */
  update(change) {
    if (this.#pendingChangeByPath.size === 0) {
      this.#lastUpdate = this.#enqueueWrite(() => this.#writePendingChanges());
    }
    this.#pendingChangeByPath.set(change.path, change);
    this.#updatedPaths.add(change.path);
    return this.#lastUpdate;
  }

  /** Holds back every write until `promise` settles. */
  holdWrites(promise) {
    this.#enqueueWrite(() => promise.catch(noop));
  }

  /** Moves the files that are named like `path` to the front of the synchronization. */
  prioritize(path) {
    this.#urgentStemKeys.add(getStemKey(path));
  }

  /**
   * Indexes each file that differs from its stored mtime or size. Calls and awaits
   * `onBatch({completedCount, totalCount, isUrgent})` between batches. Resolves with
   * `{changedCount, unreadableDirectories}`. Calls must not overlap.
   */
  async synchronize(onBatch) {
    this.#updatedPaths.clear();
    const scan = await scanGraph(this.#files, this.#config);
    const entries = await this.read(database => findChangedFiles(database, scan));
    await deleteStaleTemporaryFiles(this.#files, scan.temporaryFiles);

    const totalCount = entries.length;
    let previousWrite = null;
    while (entries.length > 0) {
      const isUrgent = this.#urgentStemKeys.size > 0;
      // The next files are read while SQLite writes the previous ones.
      const [changes] = await Promise.all([this.#readNextBatch(entries, isUrgent), previousWrite]);
      const progress = {completedCount: totalCount - entries.length, totalCount, isUrgent};
      previousWrite = this.#enqueueWrite(() =>
        this.#write(changes.filter(({path}) => !this.#updatedPaths.has(path))),
      ).then(() => progress.completedCount < totalCount && onBatch(progress));
    }
    await previousWrite;
    return {changedCount: totalCount, unreadableDirectories: scan.unreadableDirectories};
  }

  /** Closes the database after the queued writes. A synchronization in progress rejects. */
  async close() {
    this.#isClosed = true;
    await this.#enqueueWrite(() => this.#databasePromise.then(database => database.close()));
  }

  async #readNextBatch(entries, isUrgent) {
    return this.#readChanges(
      isUrgent ? await this.#takeUrgentEntries(entries) : takeBatch(entries),
    );
  }

  async #takeUrgentEntries(entries) {
    const stemKeys = this.#urgentStemKeys;
    this.#urgentStemKeys = new Set();
    const urgentEntries = [];
    await forEachInSlices(entries, entry => {
      if (stemKeys.has(getStemKey(entry.path))) {
        urgentEntries.push(entry);
      }
    });
    pullAll(entries, urgentEntries);
    return urgentEntries;
  }

  async #readChange(entry) {
    if (entry.isRemoved || entry.problem) {
      return entry;
    }
    const page = await readListedPage(this.#files, entry);
    return page
      ? {...entry, document: page.document, problem: page.problem}
      : {...entry, isRemoved: true};
  }

  async #readChanges(entries) {
    if (this.#isClosed) {
      throw new Error('The index is closed');
    }
    return this.#limitReads.map(entries, entry => this.#readChange(entry));
  }

  #writePendingChanges() {
    const changes = [...this.#pendingChangeByPath.values()];
    this.#pendingChangeByPath.clear();
    return this.#write(changes);
  }

  async #write(changes) {
    const database = await this.#databasePromise;
    const {promotedEntries, placementsByPageId} = await writeChanges(database, changes, {
      config: this.#config,
      knownPlacementsByPageId: this.#latestPlacementsByPageId,
    });
    this.#latestPlacementsByPageId = placementsByPageId;
    if (promotedEntries.length > 0) {
      await this.#write(await this.#readChanges(promotedEntries));
    }
  }
}
