import {useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {RefreshControl} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {useRescanControl} from '../hooks/use_rescan_control';
import {useActionContext} from '../keyboard/use_action_context';
import {findCollapsedAncestorKeys, useBlockReveal, useScrollToReveal} from './block_reveal';
import {BlockDrag} from './drag/block_drag';
import {DraggableList} from './drag/draggable_list';
import {OutlineContext} from './outline_context';
import {EMPTY_RANGE, OutlineOverlay} from './outline_overlay';
import {OutlineRow} from './outline_row';
import {createOutlineRows, findBlockRowIndex} from './outline_rows';
import {RowLayouts} from './row_layouts';
import {useEditorLifecycle} from './use_editor_lifecycle';
import {useToolbarDock} from './use_toolbar_dock';

const INITIAL_ROW_COUNT = 20;
const BOTTOM_PADDING = 64;
// After a jump, the rows above the viewport change from their estimated to their real heights.
const STEADY_POSITION = {minIndexForVisible: 0};

const renderRow = (row, isLifted) => <OutlineRow row={row} isLifted={isLifted} />;

/**
 * The editable outline of one or more documents, as one flat list.
 *
 * `sections` are `{key, openDocument, header, zoomBlockKey?, hidesPageProperties?}`.
 * `trailingRows`, each with a `key`, follow them and are drawn by `renderTrailingRow(row)`. The
 * block with `revealBlockKey` is scrolled to and highlighted.
 */
export const OutlineList = observer(function OutlineList({
  sections,
  trailingRows = [],
  renderTrailingRow,
  revealBlockKey,
  onEndReached,
}) {
  // Every row renders again when this changes, so the first one is kept.
  const [actionContext] = useState(useActionContext());
  const {editor, notices} = actionContext;
  const listRef = useRef(null);
  const inputRange = useSharedValue(EMPTY_RANGE);
  const [viewport] = useState({offset: 0, height: 0});
  const [rowLayouts] = useState(() => new RowLayouts());
  const [drag] = useState(() => new BlockDrag({editor, notices, rowLayouts}));
  const reveal = useBlockReveal(sections, revealBlockKey);
  const outline = useMemo(
    () => ({rowLayouts, reveal, drag, actionContext}),
    [rowLayouts, reveal, drag, actionContext],
  );

  // A screen in the background does not follow the editor.
  const anchorKey = useIsFocused() ? editor.anchorKey : null;
  // Undo can put the caret under a collapsed block, which is then displayed open.
  const expandedKeys = new Set([
    ...reveal.expandedKeys,
    ...findCollapsedAncestorKeys(sections, anchorKey),
  ]);
  const rows = [
    ...createOutlineRows(sections, {expandedKeys, editedBlockKey: anchorKey}),
    ...trailingRows.map(row => ({
      type: 'trailing',
      key: `trailing:${row.key}`,
      render: () => renderTrailingRow(row),
    })),
  ];
  rowLayouts.setRows(rows);

  const selectedRowIndex = findBlockRowIndex(rows, anchorKey);
  const isEditing = useEditorLifecycle(sections, selectedRowIndex !== -1);
  const {dock, coveredHeight} = useToolbarDock(isEditing);
  // The list's scroll view comes from gesture-handler, and yields only to that library's control.
  const refreshControl = <RefreshControl {...useRescanControl().props} />;
  const initialScrollIndex = useScrollToReveal(reveal, rowLayouts, listRef);

  const overlay = (
    <OutlineOverlay
      editedRow={isEditing && editor.mode === 'text' ? rows[selectedRowIndex] : null}
      editedRowIndex={selectedRowIndex}
      listRef={listRef}
      viewport={viewport}
      coveredHeight={coveredHeight}
      inputRange={inputRange}
    />
  );

  return (
    <OutlineContext.Provider value={outline}>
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
          initialNumToRender={INITIAL_ROW_COUNT}
          maintainVisibleContentPosition={revealBlockKey == null ? undefined : STEADY_POSITION}
          drag={drag}
          inputRange={inputRange}
          onScrollOffsetChange={offset => (viewport.offset = offset)}
          onEndReached={onEndReached}
          onEndReachedThreshold={1}
          keyboardShouldPersistTaps="always"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, {paddingBottom: coveredHeight + BOTTOM_PADDING}]}
          ListFooterComponent={overlay}
          ListFooterComponentStyle={[StyleSheet.absoluteFill, styles.overlay]}
        />
        {dock}
      </View>
    </OutlineContext.Provider>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {...CONTENT_COLUMN, flexGrow: 1},
  overlay: {zIndex: 1, pointerEvents: 'box-none'},
});
