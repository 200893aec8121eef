import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {MARGIN} from '../../theme/tokens';
import {useGraph} from '../app_context';
import {SectionLabel} from '../common/section_label';
import {useIndexQuery} from '../hooks/use_index_query';
import {createEntryRows, createErrorRow, createNoteRow} from './reference_rows';

const INITIAL_LIMIT = 20;

/** Returns the rows that list the references to the block with the id `uuid`, which can be null. */
export function useBlockReferenceRows(uuid) {
  const {references} = useGraph();
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const {data, error, reload} = useIndexQuery(
    () => uuid && references.listForBlock(uuid, {limit}),
    [uuid, limit],
  );
  if (error) {
    return [createErrorRow('block:error', reload)];
  }
  if (!data?.totalCount) {
    return [];
  }
  const header = (
    <SectionLabel title="References to this block" count={data.totalCount} style={styles.label} />
  );
  const action = {label: 'Show more', onPress: () => setLimit(2 * limit)};
  return [
    {key: 'block:header', element: header},
    ...createEntryRows('block', data.entries),
    ...(data.hasMore ? [createNoteRow('block:more', {action})] : []),
  ];
}

const styles = StyleSheet.create({
  label: {paddingHorizontal: MARGIN},
});
