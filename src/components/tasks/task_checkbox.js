import {StyleSheet} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../../theme/theme';
import {Touchable} from '../common/touchable';

const SIZE = 20;
const HIT_SLOP = 12;

const HALF_FILL_PATH = 'M1 5.5A4.5 4.5 0 0 1 5.5 1h9q1.9 0 3.2 1.3L2.3 17.7Q1 16.4 1 14.5z';
const TICK_PATH = 'M5.5 10.3l3 3 6-6.3';
const CROSS_PATH = 'M6.5 6.5l7 7M13.5 6.5l-7 7';

const NOT_STARTED = {isChecked: false, border: 'secondaryText'};
const IN_PROGRESS = {isChecked: 'mixed', border: 'accent', hasHalfFill: true};
const CLOSED = {isChecked: true, border: 'bullet', fill: 'bullet'};
const APPEARANCES = {
  TODO: {...NOT_STARTED, label: 'To do'},
  LATER: {...NOT_STARTED, label: 'Later'},
  DOING: {...IN_PROGRESS, label: 'Doing'},
  NOW: {...IN_PROGRESS, label: 'Now'},
  DONE: {...CLOSED, label: 'Done', markPath: TICK_PATH},
  CANCELED: {...CLOSED, label: 'Canceled', markPath: CROSS_PATH},
};

/** Returns the accessibility props of a control that cycles a task in `taskState`. */
export function getCheckboxAccessibility(taskState) {
  return {role: 'checkbox', 'aria-checked': APPEARANCES[taskState].isChecked};
}

/** A 20 pt checkbox, centred on a 24 pt line. Without `onPress` it is only the drawing. */
export function TaskCheckbox({taskState, onPress}) {
  const {colors} = useTheme();
  const {border, fill, hasHalfFill, markPath, label} = APPEARANCES[taskState];
  const drawing = (
    <Svg width={SIZE} height={SIZE} viewBox="0 0 20 20" style={styles.drawing}>
      {hasHalfFill && <Path d={HALF_FILL_PATH} fill={colors.accent} />}
      <Rect
        x={0.75}
        y={0.75}
        width={18.5}
        height={18.5}
        rx={5}
        fill={colors[fill] ?? 'none'}
        stroke={colors[border]}
        strokeWidth={1.5}
      />
      {markPath && (
        <Path
          d={markPath}
          fill="none"
          stroke={colors.background}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
  if (!onPress) {
    return drawing;
  }
  return (
    <Touchable
      {...getCheckboxAccessibility(taskState)}
      aria-label={`Task: ${label}`}
      hitSlop={HIT_SLOP}
      onPress={onPress}>
      {drawing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  drawing: {flexShrink: 0, marginVertical: 2},
});
