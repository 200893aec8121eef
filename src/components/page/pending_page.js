import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {getPageKey} from '../../format/page_keys';
import {MARGIN} from '../../theme/tokens';
import {useGraph} from '../app_context';
import {ScrollScreen} from '../common/scroll_screen';
import {SectionLabel} from '../common/section_label';
import {Text} from '../common/text';
import {getDirectionStyle} from '../content/block_text_style';
import {useIndexQuery} from '../hooks/use_index_query';
import {IndexingNotice} from '../index_status/indexing_notice';
import {createEntryRows} from '../references/reference_rows';

const REFERENCE_LIMIT = 20;

/**
 * The page `title` while the index is built and has no file for it. A later file can still declare
 * the title, so nothing can be written yet; the references found so far are shown.
 */
export const PendingPage = observer(function PendingPage({title}) {
  const {config, references} = useGraph();
  const pageKey = getPageKey(title, config);
  const {data} = useIndexQuery(
    () => references.listLinked(pageKey, {filters: [], limit: REFERENCE_LIMIT}),
    [pageKey],
  );
  const rows = createEntryRows('linked', data?.entries ?? []);

  return (
    <ScrollScreen contentStyle={styles.content}>
      <View style={styles.header}>
        <Text variant="pageTitle" role="heading" style={getDirectionStyle(title)}>
          {title}
        </Text>
        <IndexingNotice label="Indexing. Looking for this page’s text." />
        {rows.length > 0 && (
          <SectionLabel title="Linked references so far" count={data.totalCount} />
        )}
      </View>
      {rows.map(({key, element}) => (
        <View key={key}>{element}</View>
      ))}
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  content: {paddingHorizontal: 0, paddingTop: 14},
  header: {paddingHorizontal: MARGIN},
});
