import {useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import clamp from 'lodash/clamp';
import {createThemedStyles} from '../../theme/theme';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';
import {Text} from '../common/text';

export const SKIP_SECONDS = 15;
const THUMB_SIZE = 14;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const SKIP_BY_ACTION = {increment: SKIP_SECONDS, decrement: -SKIP_SECONDS};

/** Formats `seconds` as `m:ss`, or as `h:mm:ss` from one hour. */
function formatTime(seconds) {
  return new Date(seconds * 1000)
    .toISOString()
    .slice(11, 19)
    .replace(/^00:0?|^0/, '');
}

/** Shows `time` within `duration`, both in seconds. A tap or a drag calls `onSeek(time)`. */
export function SeekBar({time, duration, onSeek}) {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const seekToTouch = ({x}) => onSeek((x / width) * duration);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(seekToTouch)
    .onUpdate(seekToTouch);
  const filledWidth = duration > 0 ? clamp(time / duration, 0, 1) * width : 0;

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label="Playback position"
          aria-valuetext={`${formatTime(time)} of ${formatTime(duration)}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({nativeEvent}) =>
            onSeek(time + SKIP_BY_ACTION[nativeEvent.actionName])
          }
          onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
          style={styles.target}>
          <View style={styles.track}>
            <View style={[styles.fill, {width: filledWidth}]} />
          </View>
          <View style={[styles.thumb, {left: filledWidth - THUMB_SIZE / 2}]} />
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.times}>
        <Text variant="metadata" color="secondaryText">
          {formatTime(time)}
        </Text>
        <Text variant="metadata" color="secondaryText">
          {formatTime(duration)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {alignSelf: 'stretch'},
  target: {height: MIN_TOUCH_SIZE, justifyContent: 'center'},
  track: {height: 4, borderRadius: 2, backgroundColor: colors.border},
  fill: {height: 4, borderRadius: 2, backgroundColor: colors.accent},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.accent,
  },
  times: {flexDirection: 'row', justifyContent: 'space-between', marginTop: -8},
}));
