import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';
import {DisclosureArrow} from '../common/disclosure_arrow';
import {Touchable} from '../common/touchable';
import {useLayoutTransition} from '../hooks/use_layout_transition';

const HIT_SLOP = {top: 4, bottom: 4};

/** The arrow at the right of a parent's first line, which is `height` high. */
export function CollapseButton({isCollapsed, height, onPress}) {
  const animateNextLayout = useLayoutTransition();

  function handlePress() {
    animateNextLayout();
    onPress();
  }

  return (
    <Touchable
      aria-label={isCollapsed ? 'Expand' : 'Collapse'}
      aria-expanded={!isCollapsed}
      hitSlop={HIT_SLOP}
      onPress={handlePress}
      style={[styles.button, {height}]}>
      <DisclosureArrow isExpanded={!isCollapsed} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
