import {View} from 'react-native';
import {TextInput} from 'react-native-paper';
import {createThemedStyles, useTheme} from '../../theme/theme';
import {CARD_RADIUS, TYPOGRAPHY} from '../../theme/tokens';
import {Text} from './text';

/** A labelled input. `error`, or else `hint`, is shown below it. */
export function TextField({label, error, hint, style, ...inputProps}) {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  const message = error ?? hint;
  return (
    <View style={[styles.field, style]}>
      <Text variant="sectionLabel" color="secondaryText">
        {label}
      </Text>
      <TextInput
        mode="outlined"
        dense
        maxFontSizeMultiplier={2}
        aria-label={label}
        error={Boolean(error)}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        outlineColor={colors.card}
        activeOutlineColor={colors.accent}
        placeholderTextColor={colors.secondaryText}
        outlineStyle={styles.outline}
        style={styles.input}
        {...inputProps}
      />
      {Boolean(message) && (
        <Text variant="metadata" color={error ? 'danger' : 'secondaryText'} aria-live="polite">
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: 6},
  outline: {borderRadius: CARD_RADIUS, borderWidth: 1},
  input: {fontSize: TYPOGRAPHY.body.fontSize, backgroundColor: colors.card},
}));
