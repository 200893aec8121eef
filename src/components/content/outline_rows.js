import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import xor from 'lodash/xor';
import {getBlockFields} from '../../format/block_fields';
import {getListLabels} from '../../format/markup/list_labels';
import {getSubtreeEnd, hasChildren} from '../../outline/tree';
import {createThemedStyles} from '../../theme/theme';
import {Bullet} from '../blocks/bullet';
import {DisclosureArrow} from '../common/disclosure_arrow';
import {Touchable} from '../common/touchable';
import {useOpenTargets} from '../hooks/use_open_targets';
import {getBlockTextStyle} from './block_text_style';
import {FirstLine} from './first_line';

const INDENT_WIDTH = 20;
const MAX_INDENT_LEVEL = 5;
const HIT_SLOP = {top: 6, bottom: 6, left: 12, right: 12};

function listVisibleRows(blocks, toggledKeys) {
  const rows = [];
  let index = 0;
  while (index < blocks.length) {
    const block = blocks[index];
    const isParent = hasChildren(blocks, index);
    const isCollapsedInFile = Boolean(getBlockFields(block).isCollapsed);
    const isCollapsed = isParent && isCollapsedInFile !== toggledKeys.includes(block.key);
    const level = Math.min(block.depth - blocks[0].depth, MAX_INDENT_LEVEL);
    rows.push({block, level, isParent, isCollapsed});
    index = isCollapsed ? getSubtreeEnd(blocks, index) : index + 1;
  }
  return rows;
}

function OutlineRow({block, level, isParent, isCollapsed, listLabel, Content, onToggle}) {
  const styles = useStyles();
  const {openBlock, zoomToBlock} = useOpenTargets();
  const {lineHeight} = getBlockTextStyle(getBlockFields(block).headingLevel);
  const onPress = () => openBlock(block);
  return (
    <View style={styles.row}>
      {Array.from({length: level}, (_, index) => (
        <View key={index} style={styles.guide} />
      ))}
      <Touchable
        aria-label="Zoom into block"
        hitSlop={HIT_SLOP}
        onPress={() => zoomToBlock(block)}
        style={styles.control}>
        <FirstLine lineHeight={lineHeight}>
          <Bullet isCollapsed={isCollapsed} />
        </FirstLine>
      </Touchable>
      <Pressable
        accessible={false}
        onPress={onPress}
        style={({pressed}) => [styles.content, pressed && styles.pressed]}>
        <Content
          block={block}
          path={block.path}
          getLocator={() => block}
          listLabel={listLabel}
          onPress={onPress}
        />
      </Pressable>
      {isParent && (
        <Touchable
          aria-label={isCollapsed ? 'Show children' : 'Hide children'}
          hitSlop={HIT_SLOP}
          onPress={onToggle}
          style={styles.control}>
          <FirstLine lineHeight={lineHeight}>
            <DisclosureArrow isExpanded={!isCollapsed} />
          </FirstLine>
        </Touchable>
      )}
    </View>
  );
}

/**
 * Lays out indexed `blocks` as an outline whose rows open their page. Collapsing here writes
 * nothing. `Content` is BlockContent, passed in because an embed inside it renders these rows.
 */
export function OutlineRows({blocks, Content}) {
  const [toggledKeys, setToggledKeys] = useState([]);
  const listLabels = getListLabels(blocks);
  return listVisibleRows(blocks, toggledKeys).map(row => (
    <OutlineRow
      key={row.block.key}
      {...row}
      listLabel={listLabels.get(row.block.key)}
      Content={Content}
      onToggle={() => setToggledKeys(xor(toggledKeys, [row.block.key]))}
    />
  ));
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row'},
  guide: {
    width: INDENT_WIDTH - 8,
    marginLeft: 8,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.border,
  },
  control: {width: INDENT_WIDTH, paddingTop: 4},
  content: {flex: 1, paddingVertical: 4, paddingLeft: 2},
  pressed: {opacity: 0.5},
}));
