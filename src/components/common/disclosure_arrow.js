import {useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {MOTION_DURATION_MS} from '../../theme/tokens';
import {Icon} from './icon';

const ROTATION = {inputRange: [0, 1], outputRange: ['0deg', '90deg']};

/** The arrow of anything that collapses. It points right, and turns down when `isExpanded`. */
export function DisclosureArrow({isExpanded}) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(Number(isExpanded)));
  const [previousIsExpanded, setPreviousIsExpanded] = useState(isExpanded);

  useEffect(() => {
    if (isExpanded === previousIsExpanded) {
      return;
    }
    setPreviousIsExpanded(isExpanded);
    Animated.timing(progress, {
      toValue: Number(isExpanded),
      duration: isMotionReduced ? 0 : MOTION_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [isExpanded, previousIsExpanded, isMotionReduced, progress]);

  return (
    <Animated.View style={{transform: [{rotate: progress.interpolate(ROTATION)}]}}>
      <Icon name="chevronRight" size={18} color="secondaryText" />
    </Animated.View>
  );
}
