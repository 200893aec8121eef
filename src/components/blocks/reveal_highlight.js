import {StyleSheet} from 'react-native';
import {useEffect} from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {createThemedStyles} from '../../theme/theme';
import {useOutline} from './outline_context';

export const HIGHLIGHT_DURATION_MS = 2000;
const FADE_DURATION_MS = 500;

/** Tints the row behind it, then fades out. With reduced motion it disappears without a fade. */
export function RevealHighlight() {
  const styles = useStyles();
  const {reveal} = useOutline();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => {
    reveal.markRowMounted();
    const fade = withTiming(0, {duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.System});
    opacity.set(withDelay(HIGHLIGHT_DURATION_MS - FADE_DURATION_MS, fade, ReduceMotion.Never));
  }, [reveal, opacity]);
  return (
    <Animated.View
      testID="reveal-highlight"
      style={[StyleSheet.absoluteFill, styles.tint, fadeStyle]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  tint: {backgroundColor: colors.accentTint, pointerEvents: 'none'},
}));
