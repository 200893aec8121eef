import {StyleSheet} from 'react-native';
import {Button as PaperButton} from 'react-native-paper';
import {useTheme} from '../../theme/theme';
import {CARD_RADIUS, TYPOGRAPHY} from '../../theme/tokens';
import {Icon} from './icon';

const VARIANTS = {
  primary: {fill: 'accent', text: 'onAccent'},
  secondary: {fill: 'card', text: 'text'},
  text: {text: 'accentText'},
  destructive: {text: 'danger'},
};

/** `variant` is `'primary'`, `'secondary'`, `'text'` or `'destructive'`. */
export function Button({label, variant = 'primary', icon, isDisabled, isBusy, onPress, style}) {
  const {colors} = useTheme();
  const {fill, text} = VARIANTS[variant];
  return (
    <PaperButton
      mode={fill ? 'contained' : 'text'}
      buttonColor={colors[fill]}
      textColor={colors[text]}
      icon={icon && (() => <Icon name={icon} size={18} color={text} />)}
      accessibilityLabel={label}
      disabled={isDisabled || isBusy}
      loading={isBusy}
      onPress={onPress}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}>
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: CARD_RADIUS},
  content: {minHeight: 50},
  label: TYPOGRAPHY.listTitle,
});
