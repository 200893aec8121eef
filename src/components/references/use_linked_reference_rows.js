import {useState} from 'react';
import {parseReferenceFilters, printReferenceFilters} from '../../format/reference_filters';
import {useGraph} from '../app_context';
import {useIndexQuery} from '../hooks/use_index_query';
import {useShowSheet} from '../hooks/use_show_sheet';
import {useHeldValue} from '../tasks/use_held_value';
import {LinkedReferencesHeader} from './linked_references_header';
import {createEntryRows, createErrorRow, createNoteRow} from './reference_rows';

const INITIAL_LIMIT = 20;

/**
 * Returns the `rows` of the linked references of `page`, and `loadMore` for the end of the list.
 * `setPageProperty(key, value)` stores changed filters in the page's `filters` property.
 * Call it from an observer.
 */
export function useLinkedReferenceRows(page, setPageProperty) {
  const {references} = useGraph();
  const showSheet = useShowSheet();
  const [isExpanded, setIsExpanded] = useState(true);
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const filterText = page.properties.find(({key}) => key === 'filters')?.value ?? null;
  const filters = parseReferenceFilters(filterText);
  const {
    data: latestData,
    isLoading,
    error,
    reload,
  } = useIndexQuery(
    () => references.listLinked(page.pageKey, {filters, limit}),
    [page.pageKey, filterText, limit],
  );
  const data = useHeldValue(latestData ?? null);

  const changeFilters = newFilters => setPageProperty('filters', printReferenceFilters(newFilters));

  function editFilters() {
    showSheet('reference-filter', {pageKey: page.pageKey, filters, onChange: changeFilters});
  }

  function createRows() {
    if (error) {
      return [createErrorRow('linked:error', reload)];
    }
    if (!data || (data.totalCount === 0 && filters.length === 0)) {
      return [];
    }
    const header = (
      <LinkedReferencesHeader
        count={data.totalCount}
        filters={filters}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
        onEditFilters={editFilters}
        onChangeFilters={changeFilters}
      />
    );
    const entryRows =
      data.totalCount > 0
        ? createEntryRows('linked', data.entries)
        : [
            createNoteRow('linked:empty', {
              text: 'No reference passes these filters. Tap one to remove it.',
            }),
          ];
    return [{key: 'linked:header', element: header}, ...(isExpanded ? entryRows : [])];
  }

  function loadMore() {
    if (isExpanded && latestData?.hasMore && !isLoading) {
      // Every load starts from the first entry, so doubling keeps the total work linear.
      setLimit(2 * limit);
    }
  }

  return {rows: createRows(), loadMore};
}
