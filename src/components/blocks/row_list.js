import {memo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {RefreshControl} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {useRescanControl} from '../hooks/use_rescan_control';
import {useScrollToReveal} from './block_reveal';
import {DraggableList} from './drag/draggable_list';
import {useOutline} from './outline_context';
import {EMPTY_RANGE, OutlineOverlay} from './outline_overlay';
import {OutlineRow} from './outline_row';

// Either count fills a screen: trailing rows, such as reference cards, are much higher than blocks.
const INITIAL_ROW_COUNT = 20;
const INITIAL_TRAILING_ROW_COUNT = 6;
// In screens. A new block renders every mounted cell below it, so fewer stay mounted while editing.
const WINDOW_SIZE = 5;
const EDITING_WINDOW_SIZE = 3;
const BOTTOM_PADDING = 64;
// After a jump, the rows above the viewport change from their estimated to their real heights.
const STEADY_POSITION = {minIndexForVisible: 0};

const renderRow = (row, isLifted) => <OutlineRow row={row} isLifted={isLifted} />;

function getInitialRowCount(rows) {
  const outlineRows = rows.slice(0, INITIAL_ROW_COUNT).filter(row => row.type !== 'trailing');
  return Math.min(INITIAL_ROW_COUNT, outlineRows.length + INITIAL_TRAILING_ROW_COUNT);
}

/**
 * The scrolling part of an OutlineList, with the input over the row at `editedRowIndex` unless that
 * is -1. Each render makes the list library pass over all `rows`, so every prop should be stable.
 */
export const RowList = memo(function RowList({
  rows,
  editedRowIndex,
  coveredHeight,
  hasRevealedBlock,
  onEndReached,
  onScrollOffsetChange,
}) {
  const {rowLayouts, reveal, drag} = useOutline();
  const listRef = useRef(null);
  const inputRange = useSharedValue(EMPTY_RANGE);
  const [viewport] = useState({offset: 0, height: 0});
  // The list's scroll view comes from gesture-handler, and yields only to that library's control.
  const refreshControl = <RefreshControl {...useRescanControl().props} />;
  const initialScrollIndex = useScrollToReveal(reveal, rowLayouts, listRef);

  function handleScrollOffsetChange(offset) {
    viewport.offset = offset;
    onScrollOffsetChange?.(offset);
  }

  const overlay = (
    <OutlineOverlay
      editedRow={rows[editedRowIndex] ?? null}
      editedRowIndex={editedRowIndex}
      listRef={listRef}
      viewport={viewport}
      coveredHeight={coveredHeight}
      inputRange={inputRange}
    />
  );

  return (
    <View
      testID="outline-frame"
      style={styles.fill}
      onLayout={({nativeEvent}) => (viewport.height = nativeEvent.layout.height)}>
      <DraggableList
        ref={listRef}
        testID="outline"
        rows={rows}
        renderRow={renderRow}
        getItemLayout={rowLayouts.getItemLayout}
        strictMode
        initialScrollIndex={initialScrollIndex}
        initialNumToRender={getInitialRowCount(rows)}
        windowSize={editedRowIndex === -1 ? WINDOW_SIZE : EDITING_WINDOW_SIZE}
        maintainVisibleContentPosition={hasRevealedBlock ? STEADY_POSITION : undefined}
        drag={drag}
        inputRange={inputRange}
        onScrollOffsetChange={handleScrollOffsetChange}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="always"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, {paddingBottom: coveredHeight + BOTTOM_PADDING}]}
        ListFooterComponent={overlay}
        ListFooterComponentStyle={[StyleSheet.absoluteFill, styles.overlay]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {...CONTENT_COLUMN, flexGrow: 1},
  overlay: {zIndex: 1, pointerEvents: 'box-none'},
});
