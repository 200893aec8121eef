import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import {CONTENT_COLUMN, MARGIN} from '../../theme/tokens';
import {IndexingNotice} from './indexing_notice';

const DISABLED = {disabled: true};
const getRowKey = row => row.key;
const getRowType = row => row.type;

/**
 * A screen of a fixed search `field` above `rows`, `{key, type, ...}`, from the index. It scrolls to
 * the top when `scrollKey` changes. Other props go to the FlashList.
 */
export function FilteredList({field, rows, scrollKey, ...listProps}) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [scrollKey]);

  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        {field}
        <IndexingNotice />
      </View>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={DISABLED}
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
