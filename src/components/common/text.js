import {Text as NativeText} from 'react-native';
import {useTheme} from '../../theme/theme';
import {TYPOGRAPHY} from '../../theme/tokens';

/**
 * Themed text. `variant` is a key of TYPOGRAPHY and `color` the name of a theme colour. For a span
 * that inherits its font, nest React Native's own Text.
 */
export function Text({variant = 'body', color = 'text', style, ...textProps}) {
  const {colors} = useTheme();
  return <NativeText style={[TYPOGRAPHY[variant], {color: colors[color]}, style]} {...textProps} />;
}
