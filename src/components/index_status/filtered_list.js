import {FlatList, StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN, MARGIN} from '../../theme/tokens';
import {IndexingNotice} from './indexing_notice';

const INITIAL_ROW_COUNT = 14;
const WINDOW_SCREEN_COUNT = 5;

/**
 * A screen of a fixed search `field` above `rows`, each with a `key`, from the index. A new `listKey`
 * starts a new list, which is at the top and first renders only one screen of rows. Other props go
 * to the FlatList.
 */
export function FilteredList({field, rows, listKey, ...listProps}) {
  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        {field}
        <IndexingNotice />
      </View>
      <FlatList
        key={listKey}
        data={rows}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SCREEN_COUNT}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {...CONTENT_COLUMN, flex: 1},
  header: {paddingHorizontal: MARGIN, paddingTop: 12, paddingBottom: 4},
  content: {paddingBottom: 2 * MARGIN},
});
