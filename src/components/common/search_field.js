import {TextInput, View} from 'react-native';
import {createThemedStyles, useTheme} from '../../theme/theme';
import {CARD_RADIUS, MIN_TOUCH_SIZE, TYPOGRAPHY} from '../../theme/tokens';
import {Icon} from './icon';
import {IconButton} from './icon_button';

/** A filter input with a clear button. `label` is its placeholder and accessibility label. */
export function SearchField({label, value, onChangeText, style, ...inputProps}) {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={18} color="secondaryText" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="clear"
          label="Clear"
          size={18}
          color="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 6,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));
