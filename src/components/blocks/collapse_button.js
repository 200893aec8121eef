import {StyleSheet} from 'react-native';
import {IconButton} from '../common/icon_button';

const HIT_SLOP = {top: 4, bottom: 4};

/** The arrow at the right of a parent's first line, which is `height` high. */
export function CollapseButton({isCollapsed, height, onPress}) {
  return (
    <IconButton
      icon={isCollapsed ? 'chevronRight' : 'chevronDown'}
      label={isCollapsed ? 'Expand' : 'Collapse'}
      aria-expanded={!isCollapsed}
      size={18}
      color="secondaryText"
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.button, {height}]}
    />
  );
}

const styles = StyleSheet.create({
  button: {position: 'absolute', top: 0, right: 0},
});
