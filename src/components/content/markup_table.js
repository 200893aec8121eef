import {useWindowDimensions, View} from 'react-native';
import clamp from 'lodash/clamp';
import {getInlineText} from '../../format/markup/plain_text';
import {createThemedStyles} from '../../theme/theme';
import {Text} from '../common/text';
import {HorizontalScroller} from './horizontal_scroller';
import {InlineNodes} from './inline_nodes';

const CHARACTER_WIDTH = 8.5;
const CELL_PADDING = 10;
const MIN_COLUMN_WIDTH = 56;
const MAX_COLUMN_WIDTH = 240;

/** Rows are laid out separately, so each column's width is estimated from its longest cell. */
function estimateColumnWidths(rows) {
  const widths = [];
  for (const row of rows) {
    row.children.forEach((cell, index) => {
      // One spare character keeps a short word of wide letters on one line.
      const width = (getInlineText(cell.children).length + 1) * CHARACTER_WIDTH + 2 * CELL_PADDING;
      widths[index] = clamp(width, widths[index] ?? MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH);
    });
  }
  return widths;
}

export function MarkupTable({node}) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const columnStyles = estimateColumnWidths(node.children).map((width, index) => ({
    width: width * fontScale,
    flexGrow: width,
    textAlign: node.alignments[index] === 'auto' ? undefined : node.alignments[index],
  }));
  return (
    <View role="table" style={styles.table}>
      <HorizontalScroller>
        {node.children.map((row, rowIndex) => (
          <View
            key={rowIndex}
            role="row"
            style={[styles.row, rowIndex > 0 ? styles.laterRow : node.hasHeader && styles.header]}>
            {row.children.map((cell, index) => (
              <Text
                key={index}
                role="cell"
                style={[
                  styles.cell,
                  columnStyles[index],
                  node.hasHeader && rowIndex === 0 && styles.title,
                ]}>
                <InlineNodes nodes={cell.children} />
              </Text>
            ))}
          </View>
        ))}
      </HorizontalScroller>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: {borderWidth: 1, borderColor: colors.border, borderRadius: 8, overflow: 'hidden'},
  row: {flexDirection: 'row'},
  laterRow: {borderTopWidth: 1, borderTopColor: colors.border},
  header: {backgroundColor: colors.shade},
  cell: {paddingHorizontal: CELL_PADDING, paddingVertical: 7, fontSize: 15, lineHeight: 21},
  title: {fontWeight: '600'},
}));
