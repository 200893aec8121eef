import random from 'lodash/random';
import {getParent, types} from 'mobx-state-tree';
import {
  findPageTitleByPath,
  listMostReferencedTitles,
  listQueryResults,
} from '../database/query_results';
import {expandVariables} from '../outline/expand_variables';
import {findLocatedBlock} from '../outline/locator';
import {SAMPLE_MODULUS} from '../query/compile_query';
import {parseQuery} from '../query/parse_query';
import {insertQuery, replaceQuery} from '../query/query_commands';
import {QueryError} from '../query/query_error';

/** Evaluates query text on the index and writes queries into pages. */
export const Queries = types.model('Queries').actions(self => {
  // One seed for as long as the graph is open keeps a sample the same after each save.
  const sampleSeed = random(1, SAMPLE_MODULUS - 1);

  async function expandQueryText(queryText, path, now) {
    if (!queryText.includes('<%')) {
      return queryText;
    }
    const {index, config} = getParent(self);
    const pageTitle = await index.read(findPageTitleByPath, path);
    return expandVariables(queryText, {now, config, pageTitle: pageTitle ?? ''});
  }

  return {
    /** Returns why `queryText` cannot be saved as a query, or null when it can. */
    findTextError(queryText) {
      if (queryText.includes('}')) {
        return 'A query cannot hold }.';
      }
      const {config} = getParent(self);
      try {
        parseQuery(expandVariables(queryText, {now: new Date(), config, pageTitle: ''}), config);
        return null;
      } catch (error) {
        if (error instanceof QueryError) {
          return error.message;
        }
        throw error;
      }
    },

    listMostReferencedTitles() {
      return getParent(self).index.read(listMostReferencedTitles);
    },

    /**
     * Resolves with the result of `listQueryResults`, or rejects with QueryError. `locator` is the
     * query's block, or only `{path}` before it has one. `sortBy` overrides the query's order.
     */
    async runQuery(queryText, {locator, sortBy, limit}) {
      const {index, config} = getParent(self);
      const now = new Date();
      const query = parseQuery(await expandQueryText(queryText, locator.path, now), config);
      const ownLocator = locator.source === undefined ? null : locator;
      return index.read(
        listQueryResults,
        {...query, sortBy: sortBy ?? query.sortBy},
        {config, now, ownLocator, sampleSeed, limit},
      );
    },

    /**
     * Adds `query`, `{queryText, isTable}`, at `locator`, or else at the end of its page. Resolves
     * with whether it did.
     */
    insertQuery(locator, query) {
      const {documents} = getParent(self);
      return documents.withDocument(locator.path, openDocument => {
        if (openDocument.state !== 'ready') {
          return false;
        }
        openDocument.commitDraft();
        const {document} = openDocument;
        const block = locator.source === undefined ? null : findLocatedBlock(document, locator);
        const result = insertQuery(document, block, query);
        documents.applyEdit([{openDocument, document: result.document}]);
        return true;
      });
    },

    /** Applies `{previousText, queryText, isTable}`. Resolves with whether the query was found. */
    async replaceQuery(locator, change) {
      const {documents} = getParent(self);
      return Boolean(await documents.editBlock(locator, replaceQuery, change));
    },
  };
});
