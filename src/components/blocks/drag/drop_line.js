import {View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {createThemedStyles} from '../../../theme/theme';
import {MARGIN} from '../../../theme/tokens';
import {useOutline} from '../outline_context';
import {BULLET_CENTER, getIndentOffset, useOutlineWidth} from '../row_geometry';

const RING_SIZE = 10;

/** Marks where the dragged blocks would land, with a ring at the position of their bullet. */
export const DropLine = observer(function DropLine() {
  const styles = useStyles();
  const {drag, rowLayouts} = useOutline();
  const outlineWidth = useOutlineWidth();
  if (!drag.target) {
    return null;
  }
  const position = {
    top: rowLayouts.getOffset(drag.target.gapIndex) - RING_SIZE / 2,
    left: getIndentOffset(drag.target.depth, outlineWidth) + BULLET_CENTER - RING_SIZE / 2,
  };
  return (
    <View testID="drop-line" style={[styles.frame, position]}>
      <View style={styles.ring} />
      <View style={styles.line} />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  frame: {
    position: 'absolute',
    right: MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  line: {flex: 1, height: 2, borderRadius: 1, backgroundColor: colors.accent},
}));
