import {StyleSheet} from 'react-native';
import {observer} from 'mobx-react-lite';
import {formatCount} from '../../../utils/format_count';
import {SectionLabel} from '../../common/section_label';
import {ShowMoreButton} from '../../common/show_more_button';
import {Text} from '../../common/text';
import {IndexingNotice} from '../../index_status/indexing_notice';
import {QueryProblem} from '../query_problem';
import {ResultTable} from '../result_table';
import {BUILT_IN_COLUMNS} from '../table_columns';
import {useQueryResults} from '../use_query_results';

/** The builder's live result table for `queryText`, as it would be evaluated at `locator`. */
export const ResultPreview = observer(function ResultPreview({queryText, locator}) {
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
      <SectionLabel title={formatCount(results.totalCount, 'result')} style={styles.label} />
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
  label: {paddingBottom: 2},
});
