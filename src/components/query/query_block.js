import {useMemo, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {getBlockFields} from '../../format/block_fields';
import {parseClauses} from '../../query/clauses';
import {readViewOptions} from '../../query/view_options';
import {createThemedStyles} from '../../theme/theme';
import {CARD_RADIUS, MAX_CONTENT_WIDTH} from '../../theme/tokens';
import {formatCount} from '../../utils/format_count';
import {useApp, useGraph} from '../app_context';
import {Icon} from '../common/icon';
import {ShowMoreButton} from '../common/show_more_button';
import {Text} from '../common/text';
import {TextAction} from '../common/text_action';
import {HorizontalScroller} from '../content/horizontal_scroller';
import {useOpenTargets} from '../hooks/use_open_targets';
import {describeClauses} from './clause_labels';
import {QueryProblem} from './query_problem';
import {ResultList} from './result_list';
import {isWideTable, ResultTable} from './result_table';
import {listColumnKeys} from './table_columns';
import {useQueryResults} from './use_query_results';

function QueryResults({results, viewOptions, sortBy, onSort}) {
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const {config} = useGraph();
  const targets = useOpenTargets();
  if (results.kind === 'blocks' && !viewOptions.isTable) {
    return <ResultList items={results.items} targets={targets} />;
  }
  const columnKeys = listColumnKeys(results, viewOptions.columnKeys, config);
  const table = (
    <ResultTable
      results={results}
      columnKeys={columnKeys}
      targets={targets}
      sortBy={sortBy}
      onSort={onSort}
    />
  );
  if (!isWideTable(columnKeys)) {
    return table;
  }
  return (
    <>
      <HorizontalScroller>{table}</HorizontalScroller>
      {width < MAX_CONTENT_WIDTH && (
        <Text variant="metadata" color="secondaryText" style={styles.status}>
          {`Scroll sideways for all ${columnKeys.length} columns.`}
        </Text>
      )}
    </>
  );
}

function getStatusText(results, isIndexComplete) {
  if (!results) {
    return 'Loading…';
  }
  if (!isIndexComplete) {
    return 'Still indexing, so results may be missing.';
  }
  return results.totalCount === 0 ? 'Nothing matches yet.' : null;
}

/** The card of a `{{query}}` macro in `block`: a summary, Edit, and the results. */
export const QueryBlock = observer(function QueryBlock({queryText, block, getLocator}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {config, index, tasks} = useGraph();
  const {today} = useApp().clock;
  const viewOptions = readViewOptions(getBlockFields(block).properties);
  const [selectedSortBy, setSelectedSortBy] = useState(null);
  const sortBy = selectedSortBy ?? viewOptions.sortBy;
  const {results, problem, showMore} = useQueryResults(queryText, {getLocator, sortBy});
  const clauseGroup = useMemo(() => parseClauses(queryText, config), [queryText, config]);
  const title = clauseGroup ? describeClauses(clauseGroup, today) : queryText;
  const statusText = getStatusText(results, index.isComplete);

  function sortByColumn(key) {
    tasks.releaseRows();
    setSelectedSortBy({key, isDescending: sortBy?.key === key && !sortBy.isDescending});
  }

  function openBuilder() {
    const {path, position, source} = getLocator();
    navigation.navigate('QueryBuilder', {
      locator: {path, position, source},
      queryText,
      isTable: viewOptions.isTable,
    });
  }

  return (
    <View role="group" aria-label="Query" style={styles.card}>
      <View style={styles.header}>
        <Icon name="filter" size={16} color="secondaryText" />
        <View style={styles.summary}>
          <Text variant="metadata" color="secondaryText" numberOfLines={1} style={styles.title}>
            {title || 'Query'}
          </Text>
          {results && !problem && (
            <Text variant="metadata" color="secondaryText" numberOfLines={1} style={styles.count}>
              {`· ${formatCount(results.totalCount, 'result')}`}
            </Text>
          )}
        </View>
        <TextAction label="Edit" accessibilityLabel="Edit query" onPress={openBuilder} />
      </View>
      {problem ? (
        <QueryProblem problem={problem} />
      ) : (
        <>
          {results?.totalCount > 0 && (
            <QueryResults
              results={results}
              viewOptions={viewOptions}
              sortBy={sortBy}
              onSort={sortByColumn}
            />
          )}
          {results?.totalCount > results?.items.length && (
            <ShowMoreButton
              remainingCount={results.totalCount - results.items.length}
              onPress={showMore}
            />
          )}
          {statusText && (
            <Text variant="metadata" color="secondaryText" style={styles.status}>
              {statusText}
            </Text>
          )}
        </>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: 12,
    paddingTop: 6,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: 6},
  summary: {flex: 1, flexDirection: 'row', gap: 4, marginRight: 6},
  title: {flexShrink: 1},
  count: {flexShrink: 0, maxWidth: '100%'},
  status: {paddingTop: 4, paddingBottom: 12},
}));
