import {View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

const HIT_SLOP = {top: 6, bottom: 6, left: 4, right: 4};

/**
 * A pill, tinted when `isSelected`. Without `onPress` it is only the drawing, which serves as the
 * anchor of a MenuAnchor; `hasMenu` adds the arrow.
 */
export function Chip({label, isSelected = false, hasMenu = false, onPress, accessibilityLabel}) {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'text';
  const pill = (
    <View style={[styles.pill, isSelected && styles.selectedPill]}>
      <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {hasMenu && <Icon name="chevronDown" size={14} color={color} />}
    </View>
  );
  if (!onPress) {
    return pill;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={styles.label}>
      {pill}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    minHeight: 32,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedPill: {backgroundColor: colors.accentTint, borderColor: colors.accentTint},
  label: {flexShrink: 1, maxWidth: '100%'},
}));
