import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {formatCount} from '../../../utils/format_count';
import {ChipMenu} from '../../common/chip_menu';
import {SectionLabel} from '../../common/section_label';
import {ShowMoreButton} from '../../common/show_more_button';
import {Text} from '../../common/text';
import {IndexingNotice} from '../../index_status/indexing_notice';
import {QueryProblem} from '../query_problem';
import {ResultTable} from '../result_table';
import {BUILT_IN_COLUMNS} from '../table_columns';
import {useQueryResults} from '../use_query_results';

const VIEW_OPTIONS = [
  {value: false, label: 'Show as list'},
  {value: true, label: 'Show as table'},
];

/**
 * The builder's live result table for `queryText`, as it would be evaluated at `locator`, and the
 * choice of how the page shows block results.
 */
export const ResultPreview = observer(function ResultPreview({
  queryText,
  locator,
  isTable,
  onChangeIsTable,
}) {
  const {results, problem, showMore} = useQueryResults(queryText, {getLocator: () => locator});
  if (problem) {
    return <QueryProblem problem={problem} />;
  }
  if (!results) {
    return <SectionLabel title="Results" />;
  }
  const remainingCount = results.totalCount - results.items.length;
  return (
    <>
      <View style={styles.header}>
        <SectionLabel title={formatCount(results.totalCount, 'result')} style={styles.label} />
        {results.kind === 'blocks' && (
          <ChipMenu
            label="In the page"
            options={VIEW_OPTIONS}
            value={isTable}
            onChange={onChangeIsTable}
          />
        )}
      </View>
      <IndexingNotice />
      {results.totalCount === 0 ? (
        <Text variant="metadata" color="secondaryText">
          Nothing matches yet. The query will list matches as you write them.
        </Text>
      ) : (
        <ResultTable results={results} columnKeys={BUILT_IN_COLUMNS[results.kind]} />
      )}
      {remainingCount > 0 && <ShowMoreButton remainingCount={remainingCount} onPress={showMore} />}
    </>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: 54,
    paddingTop: 10,
  },
  label: {flexGrow: 1, paddingTop: 0, paddingBottom: 0},
});
