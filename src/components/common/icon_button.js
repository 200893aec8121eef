import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';
import {Icon} from './icon';
import {Touchable} from './touchable';

/** An icon in a 44 pt touch target. `label` is its accessibility label. */
export function IconButton({icon, label, size, color, style, ...touchableProps}) {
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
