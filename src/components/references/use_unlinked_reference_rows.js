import {useState} from 'react';
import {useGraph} from '../app_context';
import {DisclosureHeader} from '../common/disclosure_header';
import {useIndexQuery} from '../hooks/use_index_query';
import {createEntryRows, createErrorRow, createNoteRow} from './reference_rows';

const INITIAL_LIMIT = 50;

/** Returns the rows of the unlinked references of `page`, which are searched only once expanded. */
export function useUnlinkedReferenceRows({title, pageKey}) {
  const {references} = useGraph();
  const [isExpanded, setIsExpanded] = useState(false);
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const {data, error, reload} = useIndexQuery(
    () => (isExpanded ? references.listUnlinked({title, pageKey}, {limit}) : null),
    [title, pageKey, isExpanded, limit],
  );

  function createContentRows() {
    if (error) {
      return [createErrorRow('unlinked:error', reload)];
    }
    if (!data) {
      return [createNoteRow('unlinked:loading', {text: 'Searching…'})];
    }
    const rows = createEntryRows('unlinked', data.entries, data.titles);
    if (data.hasMore) {
      const action = {label: 'Find more', onPress: () => setLimit(2 * limit)};
      return [...rows, createNoteRow('unlinked:more', {action})];
    }
    const text = `No other page mentions “${title}” without a link.`;
    return rows.length > 0 ? rows : [createNoteRow('unlinked:empty', {text})];
  }

  const header = (
    <DisclosureHeader
      title="Unlinked references"
      count={data && !data.hasMore ? data.entries.length : undefined}
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}
    />
  );
  return [{key: 'unlinked:header', element: header}, ...(isExpanded ? createContentRows() : [])];
}
