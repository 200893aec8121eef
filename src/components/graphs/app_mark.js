import Svg, {Circle, Rect} from 'react-native-svg';
import {useTheme} from '../../theme/theme';

const GLYPH_COLOR = '#FFFFFF';

/** The app icon: a parent block and two children. */
export function AppMark({size = 84}) {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 84 84" fill={GLYPH_COLOR}>
      <Rect width={84} height={84} rx={20} fill={colors.accent} />
      <Circle cx={22} cy={25} r={5.5} />
      <Rect x={32} y={22} width={34} height={6} rx={3} />
      <Rect x={20.75} y={34} width={2.5} height={28} rx={1.25} opacity={0.6} />
      <Circle cx={33} cy={42} r={5.5} />
      <Rect x={43} y={39} width={23} height={6} rx={3} />
      <Circle cx={33} cy={59} r={5.5} />
      <Rect x={43} y={56} width={16} height={6} rx={3} />
    </Svg>
  );
}
