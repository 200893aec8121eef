import {useEffect, useLayoutEffect, useRef} from 'react';
import {FlatList, View, useWindowDimensions} from 'react-native';
import {observer} from 'mobx-react-lite';
import {createThemedStyles} from '../../theme/theme';
import {CONTENT_COLUMN, MARGIN, MIN_TOUCH_SIZE} from '../../theme/tokens';
import {useGraph} from '../app_context';
import {Text} from '../common/text';

// Part of a row shows that the list scrolls. A small screen keeps room for the edited line.
const MAX_HEIGHT = MIN_TOUCH_SIZE * 3.75;
const MAX_HEIGHT_RATIO = 0.2;
const VISIBLE_ROW_COUNT = Math.ceil(MAX_HEIGHT / MIN_TOUCH_SIZE);
const WINDOW_SCREEN_COUNT = 5;

const renderRow = ({item}) => item;

/**
 * Shows `items` by `renderItem(item, onPress)`, or else `emptyMessage`, or else nothing. A tap
 * calls `onChoose(item)`, as Enter does for the first item unless `isFirstItemStale`. A new `query`
 * scrolls to the first row.
 */
export const SuggestionList = observer(function SuggestionList({
  query,
  items,
  renderItem,
  onChoose,
  emptyMessage,
  isFirstItemStale = false,
}) {
  const styles = useStyles();
  const {suggestions} = useGraph();
  const {height} = useWindowDimensions();
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  const hasDefaultChoice = suggestions.isAcceptedByEnter && items.length > 0 && !isFirstItemStale;
  useLayoutEffect(() => {
    if (hasDefaultChoice) {
      suggestions.setDefaultChoice({query, choose: () => onChoose(items[0])});
      return () => suggestions.setDefaultChoice(null);
    }
  }, [suggestions, hasDefaultChoice, query, items, onChoose]);

  if (items.length === 0 && !emptyMessage) {
    return null;
  }
  const rows = items.map((item, index) => (
    <View key={index} style={index === 0 && hasDefaultChoice && styles.defaultRow}>
      {renderItem(item, () => onChoose(item))}
    </View>
  ));
  return (
    <View aria-label="Suggestions" style={styles.panel}>
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        initialNumToRender={VISIBLE_ROW_COUNT}
        windowSize={WINDOW_SCREEN_COUNT}
        ListEmptyComponent={
          <Text variant="metadata" color="secondaryText" style={styles.message}>
            {emptyMessage}
          </Text>
        }
        keyboardShouldPersistTaps="always"
        style={{maxHeight: Math.min(MAX_HEIGHT, height * MAX_HEIGHT_RATIO)}}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  panel: {borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface},
  defaultRow: {backgroundColor: colors.accentTint},
  message: {...CONTENT_COLUMN, paddingHorizontal: MARGIN, paddingVertical: 12},
}));
