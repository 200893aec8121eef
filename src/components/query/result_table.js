import {useWindowDimensions, View} from 'react-native';
import findLast from 'lodash/findLast';
import upperFirst from 'lodash/upperFirst';
import {getPlainText} from '../../format/markup/plain_text';
import {nestResults} from '../../query/nest_results';
import {createThemedStyles} from '../../theme/theme';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';
import {Icon} from '../common/icon';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';
import {RESULT_PADDING, ResultBlock} from './result_block';
import {getResultProperties} from './table_columns';

const HEADER_HIT_SLOP = {top: 6, bottom: 6};
const MAX_FITTED_COLUMN_COUNT = 2;
const SCROLLED_COLUMN_WIDTHS = {main: 164, long: 190, short: 96};
const MAX_SHORT_TEXT_LENGTH = 18;
const FITTED_COLUMN_FLEX = {main: 5, long: 3, short: 2};

/** Reports whether a table with `columnKeys` needs to scroll sideways. */
export function isWideTable(columnKeys) {
  return columnKeys.length > MAX_FITTED_COLUMN_COUNT;
}

function getCellText(item, columnKey) {
  if (columnKey === 'page') {
    return item.pageTitle ?? item.title;
  }
  const property = findLast(getResultProperties(item), {key: columnKey});
  return property ? getPlainText(property.value, item.format) : '';
}

function getColumnSize({kind, items}, columnKey) {
  if (columnKey === (kind === 'blocks' ? 'block' : 'page')) {
    return 'main';
  }
  const isLong = items.some(item => getCellText(item, columnKey).length > MAX_SHORT_TEXT_LENGTH);
  return isLong ? 'long' : 'short';
}

function getColumnStyles(results, columnKeys, fontScale) {
  return columnKeys
    .map(columnKey => getColumnSize(results, columnKey))
    .map(size =>
      isWideTable(columnKeys)
        ? {flexGrow: 1, width: SCROLLED_COLUMN_WIDTHS[size] * fontScale}
        : {flex: FITTED_COLUMN_FLEX[size]},
    );
}

function HeaderCell({columnKey, sortBy, onSort}) {
  const styles = useStyles();
  const title = upperFirst(columnKey);
  const Container = onSort ? Touchable : View;
  const touchableProps = onSort && {
    'aria-label': `Sort by ${title}`,
    hitSlop: HEADER_HIT_SLOP,
    onPress: () => onSort(columnKey),
  };
  return (
    <Container style={styles.headerCell} {...touchableProps}>
      <Text variant="metadata" color="secondaryText" numberOfLines={1} style={styles.headerText}>
        {title}
      </Text>
      {sortBy?.key === columnKey && (
        <Icon
          name={sortBy.isDescending ? 'chevronDown' : 'chevronUp'}
          size={14}
          color="accentText"
        />
      )}
    </Container>
  );
}

function ResultCell({columnKey, kind, item, level, targets}) {
  const styles = useStyles();
  if (columnKey === 'block' && kind === 'blocks') {
    return <ResultBlock item={item} level={level} onOpen={targets?.openBlock} />;
  }
  const isPageCell = columnKey === 'page';
  const isTitle = isPageCell && kind === 'pages';
  const cellText = getCellText(item, columnKey);
  const text = (
    <Text
      variant={isTitle ? 'body' : 'metadata'}
      color={isTitle && targets ? 'accentText' : 'secondaryText'}
      numberOfLines={2}
      style={!isTitle && styles.cellText}>
      {cellText}
    </Text>
  );
  if (!targets || cellText === '') {
    return <View style={styles.cell}>{text}</View>;
  }
  const openItem = () =>
    isPageCell || kind === 'pages'
      ? targets.openTag(getCellText(item, 'page'))
      : targets.openBlock(item);
  return (
    <Touchable role="link" onPress={openItem} style={styles.cell}>
      {text}
    </Touchable>
  );
}

/**
 * Query results as a table. `targets`, from `useOpenTargets`, makes its cells interactive, and
 * `onSort(columnKey)` its headers.
 */
export function ResultTable({results, columnKeys, targets, sortBy, onSort}) {
  const styles = useStyles();
  const {kind, items} = results;
  const {fontScale} = useWindowDimensions();
  const columnStyles = getColumnStyles(results, columnKeys, fontScale);
  return (
    <View role="table">
      <View role="row" style={styles.row}>
        {columnKeys.map((columnKey, index) => (
          <View key={columnKey} role="columnheader" style={columnStyles[index]}>
            <HeaderCell columnKey={columnKey} sortBy={sortBy} onSort={onSort} />
          </View>
        ))}
      </View>
      {nestResults(items).map(({item, level}) => (
        <View
          key={kind === 'blocks' ? `${item.position}:${item.path}` : item.key}
          role="row"
          style={[styles.row, styles.separatedRow]}>
          {columnKeys.map((columnKey, index) => (
            <View key={columnKey} role="cell" style={columnStyles[index]}>
              <ResultCell
                columnKey={columnKey}
                kind={kind}
                item={item}
                level={level}
                targets={targets}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: 12},
  separatedRow: {borderTopWidth: 1, borderTopColor: colors.border},
  headerCell: {flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 32},
  headerText: {flexShrink: 1},
  cell: {minHeight: MIN_TOUCH_SIZE, paddingVertical: RESULT_PADDING},
  cellText: {paddingTop: 2},
}));
