import {FlatList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_HISTORY_DAYS, MAX_HISTORY_MEGABYTES} from '../../storage/history_versions';
import {CONTENT_COLUMN, MARGIN} from '../../theme/tokens';
import {EmptyState} from '../common/empty_state';
import {LoadingState} from '../common/loading_state';
import {ScrollScreen} from '../common/scroll_screen';
import {Text} from '../common/text';

export function HistoryError({onRetry}) {
  return (
    <ScrollScreen>
      <EmptyState
        isError
        icon="warning"
        title="History could not be read"
        message="Your pages are not affected."
        actionLabel="Try again"
        onAction={onRetry}
      />
    </ScrollScreen>
  );
}

/** Lists the versions that `query` loads, with its loading, error and empty states. */
export function HistoryList({query, emptyState, renderVersion}) {
  const insets = useSafeAreaInsets();
  if (query.error) {
    return <HistoryError onRetry={query.reload} />;
  }
  if (!query.data) {
    return <LoadingState />;
  }
  if (query.data.length === 0) {
    return <ScrollScreen>{emptyState}</ScrollScreen>;
  }
  return (
    <View style={styles.column}>
      <FlatList
        data={query.data}
        keyExtractor={version => version.name}
        renderItem={({item, index}) => renderVersion(item, index)}
        contentContainerStyle={{paddingBottom: insets.bottom}}
        ListFooterComponent={
          <Text variant="metadata" color="secondaryText" style={styles.limits}>
            Larch keeps versions on this device for {MAX_HISTORY_DAYS} days, up to{' '}
            {MAX_HISTORY_MEGABYTES} MB per graph.
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {...CONTENT_COLUMN, flex: 1},
  limits: {padding: MARGIN},
});
