import {StyleSheet, View} from 'react-native';
import {
  MIN_ROW_HEIGHT,
  BULLET_CENTER,
  getIndentOffset,
  ROW_PADDING,
  TEXT_INSET,
  useOutlineWidth,
} from './row_geometry';
import {useGraph} from '../app_context';
import {Icon} from '../common/icon';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';

const LABEL = 'Add a block';
const HIT_SLOP = {bottom: 8};

/** The last row of a section. Its label is visible only where no block shows what to do. */
export function AddBlockRow({row: {openDocument, zoomBlockKey, isSectionEmpty}}) {
  const {editor} = useGraph();
  const paddingLeft = getIndentOffset(zoomBlockKey == null ? 0 : 1, useOutlineWidth());
  return (
    <Touchable
      aria-label={LABEL}
      feedback="highlight"
      hitSlop={HIT_SLOP}
      onPress={() => editor.addBlock(openDocument, zoomBlockKey)}
      style={[styles.row, {paddingLeft}]}>
      <View style={styles.icon}>
        <Icon name="add" size={16} color="secondaryText" />
      </View>
      {isSectionEmpty && <Text color="secondaryText">{LABEL}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    paddingVertical: ROW_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
  },
  icon: {width: TEXT_INSET, paddingLeft: 2 * BULLET_CENTER - TEXT_INSET, alignItems: 'center'},
});
