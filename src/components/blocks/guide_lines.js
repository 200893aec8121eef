import {View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {BULLET_CENTER, getIndentOffset} from './row_geometry';

const MIN_LINE_SPACING = 5;

/** Stops at the level where the indent has shrunk so far that the lines would merge. */
function listLineOffsets(depth, outlineWidth) {
  const offsets = [];
  for (let level = 0; level < depth; level += 1) {
    const offset = getIndentOffset(level, outlineWidth);
    if (level > 0 && offset - offsets.at(-1) < MIN_LINE_SPACING) {
      break;
    }
    offsets.push(offset);
  }
  return offsets;
}

/** Draws one vertical line under the bullet of each ancestor of a row at `depth`. */
export function GuideLines({depth, outlineWidth}) {
  const styles = useStyles();
  return listLineOffsets(depth, outlineWidth).map(left => (
    <View key={left} style={[styles.line, {left}]} />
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
