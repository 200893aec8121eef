import {Pressable} from 'react-native';
import {createThemedStyles} from '../../theme/theme';

/**
 * A button with pressed and disabled states. `feedback` is `'opacity'` for icons and text, or
 * `'highlight'` for rows.
 */
export function Touchable({feedback = 'opacity', isDisabled = false, style, ...pressableProps}) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({pressed}) => [style, pressed && styles[feedback], isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  opacity: {opacity: 0.5},
  highlight: {backgroundColor: colors.pressed},
  disabled: {opacity: 0.35},
}));
