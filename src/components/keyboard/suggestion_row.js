import {Text as NativeText, StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN, MARGIN, MIN_TOUCH_SIZE} from '../../theme/tokens';
import {splitHighlightedText} from '../../utils/highlight_ranges';
import {Icon} from '../common/icon';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';

const NO_TERMS = [];

/**
 * One suggestion: `label` with the matches of `terms` in bold and `detail` at its right.
 * `children` replace the label.
 */
export function SuggestionRow({icon, label, terms = NO_TERMS, detail, onPress, children}) {
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      <Icon name={icon} size={18} color="secondaryText" />
      <View style={styles.label}>
        {children ?? (
          <Text numberOfLines={1}>
            {splitHighlightedText(label, terms).map(({text, isHighlighted}, index) => (
              <NativeText key={index} style={isHighlighted && styles.match}>
                {text}
              </NativeText>
            ))}
          </Text>
        )}
      </View>
      {Boolean(detail) && (
        <Text variant="metadata" color="secondaryText" numberOfLines={1} style={styles.detail}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CONTENT_COLUMN,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: MARGIN,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  label: {flex: 1},
  match: {fontWeight: '700'},
  detail: {maxWidth: '40%'},
});
