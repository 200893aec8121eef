import {LayoutAnimation} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {MOTION_DURATION_MS} from '../../theme/tokens';

// Removed views are not animated: a long subtree would linger over the rows that replace it.
const TRANSITION = {
  duration: MOTION_DURATION_MS,
  create: {type: 'easeOut', property: 'opacity'},
  update: {type: 'easeOut'},
};

/** Returns a function that animates the next layout change, unless the user has reduced motion. */
export function useLayoutTransition() {
  const isMotionReduced = useReducedMotion();
  return function animateNextLayout() {
    if (!isMotionReduced) {
      LayoutAnimation.configureNext(TRANSITION);
    }
  };
}
