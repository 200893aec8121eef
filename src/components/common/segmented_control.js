import {View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {CARD_RADIUS} from '../../theme/tokens';
import {Text} from './text';
import {Touchable} from './touchable';

const HIT_SLOP = {top: 5, bottom: 5};

/** Selects one of `options`, each `{value, label}`. */
export function SegmentedControl({label, options, value, onChange}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          hitSlop={HIT_SLOP}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selectedSegment]}>
          <Text
            variant="control"
            style={[styles.label, option.value === value && styles.selectedLabel]}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minHeight: 34,
    paddingHorizontal: 6,
    paddingVertical: 2,
    justifyContent: 'center',
    borderRadius: CARD_RADIUS - 3,
  },
  selectedSegment: {backgroundColor: colors.background, boxShadow: '0 1px 2px rgba(0, 0, 0, 0.14)'},
  label: {textAlign: 'center'},
  selectedLabel: {fontWeight: '600'},
}));
