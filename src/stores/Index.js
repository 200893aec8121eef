import {reaction, when} from 'mobx';
import {addDisposer, getParent} from 'mobx-state-tree';
import {findBlockById, listBlockSubtree, listTemplates} from '../database/indexed_blocks';
import {
  listExistingPageKeys,
  listJournals,
  listNamespacePages,
  listReferencingPaths,
} from '../database/page_lookup';
import {searchGraph} from '../database/search';
import {
  suggestBlocks,
  suggestPages,
  suggestPropertyKeys,
  suggestPropertyValues,
} from '../database/suggestions';
import {getPageKey} from '../format/page_identity';
import {IndexSynchronization} from './models/IndexSynchronization';
import {createPageExistenceCache} from './page_existence_cache';

/** A graph's index and its general queries. The functions in src/database document the results. */
export const Index = IndexSynchronization.named('Index').extend(self => {
  const existenceCache = createPageExistenceCache(filterExistingTitles);

  async function filterExistingTitles(titles) {
    if (!self.isComplete) {
      return titles;
    }
    const {config} = getParent(self);
    const pageKeys = titles.map(title => getPageKey(title, config));
    const existingKeys = new Set(await self.read(listExistingPageKeys, pageKeys));
    return titles.filter((title, index) => existingKeys.has(pageKeys[index]));
  }

  return {
    views: {
      /** Whether a page that the index lacks certainly did not exist at the latest scan. */
      get isSettled() {
        return self.isComplete && !self.isSynchronizing;
      },

      /** Whether `title` opens an existing file. True until that is known. */
      hasPage: title => existenceCache.has(title),
    },

    actions: {
      afterCreate() {
        addDisposer(
          self,
          reaction(() => self.revision, existenceCache.refresh),
        );
      },

      /** Resolves when the index is settled or `isDone()`. Rejects when indexing fails. */
      async waitUntilSettled(isDone = () => false) {
        if (!self.isComplete && !self.isSynchronizing) {
          self.synchronize();
        }
        const hasFailed = () => self.error !== null && !self.isSynchronizing;
        await when(() => self.isSettled || hasFailed() || isDone());
        if (hasFailed()) {
          throw self.error;
        }
      },

      /** Like `read`, for a caller such as a rename that must not get a partial result. */
      async readSettled(queryFunction, ...args) {
        await self.waitUntilSettled();
        const result = await self.read(queryFunction, ...args);
        // The read itself starts a rebuild when it finds the database corrupt.
        return self.isComplete ? result : self.readSettled(queryFunction, ...args);
      },

      listReferencingPaths: pageKeys => self.readSettled(listReferencingPaths, pageKeys),
      findBlockById: uuid => self.read(findBlockById, uuid),
      listBlockSubtree: indexedBlock => self.read(listBlockSubtree, indexedBlock),
      listJournals: range => self.read(listJournals, range),
      listNamespacePages: pageKey => self.read(listNamespacePages, pageKey),
      listTemplates: () => self.read(listTemplates),
      search: text => self.read(searchGraph, text),
      suggestBlocks: text => self.read(suggestBlocks, text),
      suggestPages: text => self.read(suggestPages, text),
      suggestPropertyKeys: text => self.read(suggestPropertyKeys, text, getParent(self).config),
      suggestPropertyValues: (key, text) =>
        self.read(suggestPropertyValues, key, text, getParent(self).config),
    },
  };
});
