import {View} from 'react-native';
import times from 'lodash/times';
import {createThemedStyles} from '../../theme/theme';
import {BULLET_CENTER, getIndentOffset} from './row_geometry';

/** Draws one vertical line under the bullet of each ancestor of a row at `depth`. */
export function GuideLines({depth, outlineWidth}) {
  const styles = useStyles();
  return times(depth, level => (
    <View key={level} style={[styles.line, {left: getIndentOffset(level, outlineWidth)}]} />
  ));
}

const useStyles = createThemedStyles(colors => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    marginLeft: BULLET_CENTER - 0.5,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
}));
