import {useState} from 'react';
import {useApp, useGraph} from '../app_context';
import {useIndexQuery} from '../hooks/use_index_query';
import {createSectionRows} from '../index_status/section_rows';

const PAGES_PER_LOAD = 100;

function createPageSection(title, pages, count) {
  const rows = pages.map(page => ({key: `${title}:${page.pageKey}`, type: 'page', page}));
  return createSectionRows(title, rows, count);
}

/**
 * Returns the query of the Pages list, whose `data` is `{rows, hasMore, listKey}`, and
 * `loadMore()`. Call it from an observer: it follows the sort settings and the favorites.
 */
export function usePageList(filterText) {
  const {pageSort: sort, showsJournalPages: includesJournals} = useApp().settings;
  const {pages} = useGraph();
  const listKey = JSON.stringify([filterText, sort, includesJournals]);
  const [extension, setExtension] = useState(null);
  const limit = extension?.listKey === listKey ? extension.limit : PAGES_PER_LOAD;

  const query = useIndexQuery(async () => {
    const isFiltered = filterText.trim() !== '';
    const [favorites, list] = await Promise.all([
      isFiltered ? [] : pages.listFavorites(),
      pages.listPages({filterText, sort, includesJournals, limit}),
    ]);
    const rows = [
      ...createPageSection('Favorites', favorites),
      ...createPageSection(
        isFiltered ? 'Matching pages' : 'All pages',
        list.pages,
        list.totalCount,
      ),
    ];
    return {rows, hasMore: list.totalCount > limit, listKey};
  }, [listKey, limit, pages.favorites]);

  function loadMore() {
    if (query.data?.hasMore && !query.isLoading) {
      setExtension({listKey, limit: limit * 2});
    }
  }

  return {...query, loadMore};
}
