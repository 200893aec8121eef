import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsFocused} from '@react-navigation/native';
import {computed} from 'mobx';
import {observer} from 'mobx-react-lite';
import {useActionContext} from '../keyboard/use_action_context';
import {findCollapsedAncestorKeys, useBlockReveal} from './block_reveal';
import {BlockDrag} from './drag/block_drag';
import {OutlineContext} from './outline_context';
import {createOutlineRows, findBlockRowIndex} from './outline_rows';
import {RowLayouts} from './row_layouts';
import {RowList} from './row_list';
import {useEditorLifecycle} from './use_editor_lifecycle';
import {useToolbarDock} from './use_toolbar_dock';

const NO_ROWS = [];

/** Returns the list's rows, which are built again only when an argument or a document changes. */
function useRows({sections, trailingRows, renderTrailingRow, reveal, anchorKey}) {
  return useMemo(
    () =>
      computed(() => {
        // Undo can put the caret under a collapsed block, which is then displayed open.
        const expandedKeys = new Set([
          ...reveal.expandedKeys,
          ...findCollapsedAncestorKeys(sections, anchorKey),
        ]);
        return createOutlineRows(sections, {expandedKeys, editedBlockKey: anchorKey}).concat(
          trailingRows.map(row => ({
            type: 'trailing',
            key: `trailing:${row.key}`,
            render: () => renderTrailingRow(row),
          })),
        );
      }),
    [sections, trailingRows, renderTrailingRow, reveal, anchorKey],
  ).get();
}

/**
 * The editable outline of one or more documents, as one flat list.
 *
 * `sections` are `{key, openDocument, header, zoomBlockKey?, hidesPageProperties?}`.
 * `trailingRows`, each with a `key`, follow them and are drawn by `renderTrailingRow(row)`. The
 * block with `revealBlockKey` is scrolled to and highlighted.
 */
export const OutlineList = observer(function OutlineList({
  sections,
  trailingRows = NO_ROWS,
  renderTrailingRow,
  revealBlockKey,
  onEndReached,
  onScrollOffsetChange,
}) {
  // Every row renders again when this changes, so the first one is kept.
  const [actionContext] = useState(useActionContext());
  const {editor, notices} = actionContext;
  const [rowLayouts] = useState(() => new RowLayouts());
  const [drag] = useState(() => new BlockDrag({editor, notices, rowLayouts}));
  const reveal = useBlockReveal(sections, revealBlockKey);
  const outline = useMemo(
    () => ({rowLayouts, reveal, drag, actionContext}),
    [rowLayouts, reveal, drag, actionContext],
  );

  // A screen in the background does not follow the editor.
  const anchorKey = useIsFocused() ? editor.anchorKey : null;
  const rows = useRows({sections, trailingRows, renderTrailingRow, reveal, anchorKey});
  rowLayouts.setRows(rows);

  const selectedRowIndex = findBlockRowIndex(rows, anchorKey);
  const isEditing = useEditorLifecycle(sections, selectedRowIndex !== -1);
  const {dock, coveredHeight} = useToolbarDock(isEditing);

  return (
    <OutlineContext.Provider value={outline}>
      <View style={styles.fill}>
        <RowList
          rows={rows}
          editedRowIndex={isEditing && editor.mode === 'text' ? selectedRowIndex : -1}
          coveredHeight={coveredHeight}
          hasRevealedBlock={revealBlockKey != null}
          onEndReached={onEndReached}
          onScrollOffsetChange={onScrollOffsetChange}
        />
        {dock}
      </View>
    </OutlineContext.Provider>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
});
