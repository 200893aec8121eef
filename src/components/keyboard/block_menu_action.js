import {getBlockLabel} from '../../format/markup/summary';
import {formatCount} from '../../utils/format_count';
import {BLOCK_ACTIONS, getAnchorBlock} from './block_actions';
import {isActionEnabled, suspendKeyboard} from './use_action_context';

const MENU_GROUPS = [
  [BLOCK_ACTIONS.zoom, BLOCK_ACTIONS.collapseAll, BLOCK_ACTIONS.expandAll],
  [BLOCK_ACTIONS.copyText, BLOCK_ACTIONS.copyReference, BLOCK_ACTIONS.copyEmbed],
  [BLOCK_ACTIONS.duplicate, BLOCK_ACTIONS.moveToPage, BLOCK_ACTIONS.delete],
];

function describeSelection(editor) {
  return editor.selection.blockKeys.length > 1
    ? formatCount(editor.selectedSubtreeKeys.size, 'block')
    : getBlockLabel(getAnchorBlock(editor));
}

async function showBlockMenu(context) {
  const {graph, editor, showSheet} = context;
  editor.openDocument.commitDraft();
  if (editor.mode === null) {
    return;
  }
  const groups = MENU_GROUPS.map(actions =>
    actions.filter(action => isActionEnabled(action, graph)),
  ).filter(actions => actions.length > 0);
  const action = await showSheet('block-menu', {title: describeSelection(editor), groups});
  // A reload of the file can end editing while the sheet is open.
  if (action && editor.mode !== null) {
    action.perform(context);
  }
}

export const BLOCK_MENU_ACTION = {
  label: 'Block menu',
  icon: 'more',
  perform: context => suspendKeyboard(context.editor, () => showBlockMenu(context)),
};
