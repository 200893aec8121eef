import {useEffect, useRef} from 'react';
import {ScrollView, View, useWindowDimensions} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {CONTENT_COLUMN, MARGIN, MIN_TOUCH_SIZE} from '../../theme/tokens';
import {Text} from '../common/text';

// Part of a row shows that the list scrolls. A small screen keeps room for the edited line.
const MAX_HEIGHT = MIN_TOUCH_SIZE * 3.75;
const MAX_HEIGHT_RATIO = 0.2;

/** Shows `rows`, or else `emptyMessage`, or else nothing. A new `query` scrolls to the first row. */
export function SuggestionList({query, rows, emptyMessage}) {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const scrollViewRef = useRef(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }, [query]);

  if (rows.length === 0 && !emptyMessage) {
    return null;
  }
  return (
    <View aria-label="Suggestions" style={styles.panel}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="always"
        style={{maxHeight: Math.min(MAX_HEIGHT, height * MAX_HEIGHT_RATIO)}}>
        {rows.length > 0 ? (
          rows
        ) : (
          <Text variant="metadata" color="secondaryText" style={styles.message}>
            {emptyMessage}
          </Text>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface},
  message: {...CONTENT_COLUMN, paddingHorizontal: MARGIN, paddingVertical: 12},
}));
