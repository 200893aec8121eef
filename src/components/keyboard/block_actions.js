import {v4 as createUuid} from 'uuid';
import {getBlockFields} from '../../format/block_fields';
import {deleteBlocks} from '../../outline/delete_blocks';
import {duplicateBlocks} from '../../outline/duplicate_blocks';
import {ensureBlockId} from '../../outline/ensure_block_id';
import {canIndentBlocks, indentBlocks} from '../../outline/indent_blocks';
import {createLocator} from '../../outline/locator';
import {canMoveBlocksDown, moveBlocksDown} from '../../outline/move_blocks_down';
import {canMoveBlocksUp, moveBlocksUp} from '../../outline/move_blocks_up';
import {canOutdentBlocks, outdentBlocks} from '../../outline/outdent_blocks';
import {printSelection} from '../../outline/print_selection';
import {selectBlock} from '../../outline/selection';
import {canSetAllCollapsed, setAllCollapsed} from '../../outline/set_all_collapsed';
import {findBlock} from '../../outline/tree';
import {formatCount} from '../../utils/format_count';

/** Reads no caret offset, so an observer of the result does not run on each keystroke. */
function getBlockSelection(editor) {
  return editor.mode === 'text' ? selectBlock(editor.blockKey) : editor.selection;
}

export function getAnchorBlock(editor) {
  return findBlock(editor.openDocument.document, editor.anchorKey);
}

/** Whether the selection starts with a block of the tree, rather than with the preamble. */
export function isTreeBlockSelected({editor}) {
  return getAnchorBlock(editor)?.isPreamble === false;
}

function isSingleBlockSelected(graph) {
  return isTreeBlockSelected(graph) && getBlockSelection(graph.editor).blockKeys.length === 1;
}

function excludesZoomBlock({editor}) {
  return !getBlockSelection(editor).blockKeys.includes(editor.zoomBlockKey);
}

function createCommandAction(label, icon, command, canApply, options) {
  return {
    label,
    icon,
    isEnabled: ({editor}) =>
      canApply(editor.openDocument.document, getBlockSelection(editor), {
        zoomBlockKey: editor.zoomBlockKey,
        ...options,
      }),
    perform: ({editor}) => editor.runCommand(command, options),
  };
}

/** Ends editing and returns the locator of the first selected block; null if it was never stored. */
export function leaveAnchorBlock(editor) {
  const {openDocument, anchorKey} = editor;
  editor.stopEditing();
  return createLocator(openDocument.path, openDocument.document, anchorKey);
}

function copyToClipboard({editor, clipboard, notices}, text, message) {
  clipboard.setString(text);
  notices.show({message});
  if (editor.mode === 'blocks') {
    editor.stopEditing();
  }
}

function copyText(context) {
  const {openDocument, selection} = context.editor;
  copyToClipboard(context, printSelection(openDocument.document, selection), 'Text copied');
}

function createReference(editor) {
  if (!getBlockFields(getAnchorBlock(editor)).id) {
    editor.runCommand(ensureBlockId, {id: createUuid()});
    editor.flush();
  }
  return `((${getBlockFields(getAnchorBlock(editor)).id}))`;
}

function deleteSelection({editor, notices}) {
  const {mode, openDocument} = editor;
  const previousCount = openDocument.document.blocks.length;
  const result = editor.runCommand(deleteBlocks);
  if (!result) {
    return;
  }
  if (mode === 'blocks') {
    editor.stopEditing();
  }
  const count = formatCount(previousCount - result.document.blocks.length, 'block');
  notices.show({message: `Deleted ${count}`, actionLabel: 'Undo', onAction: result.undo});
}

/** The actions on the selected blocks, in text mode and in blocks mode. */
export const BLOCK_ACTIONS = {
  outdent: createCommandAction('Outdent', 'outdent', outdentBlocks, canOutdentBlocks),
  indent: createCommandAction('Indent', 'indent', indentBlocks, canIndentBlocks),
  moveUp: createCommandAction('Move up', 'moveUp', moveBlocksUp, canMoveBlocksUp),
  moveDown: createCommandAction('Move down', 'moveDown', moveBlocksDown, canMoveBlocksDown),
  collapseAll: createCommandAction(
    'Collapse all',
    'collapse',
    setAllCollapsed,
    canSetAllCollapsed,
    {
      isCollapsed: true,
    },
  ),
  expandAll: createCommandAction('Expand all', 'expand', setAllCollapsed, canSetAllCollapsed, {
    isCollapsed: false,
  }),
  zoom: {
    label: 'Zoom in',
    icon: 'zoom',
    isEnabled: graph => isSingleBlockSelected(graph) && excludesZoomBlock(graph),
    perform: ({editor, zoomToBlock}) => {
      const locator = leaveAnchorBlock(editor);
      if (locator) {
        zoomToBlock(locator);
      }
    },
  },
  copyText: {label: 'Copy text', icon: 'copy', perform: copyText},
  copyReference: {
    label: 'Copy reference',
    icon: 'blockReference',
    isEnabled: isSingleBlockSelected,
    perform: context =>
      copyToClipboard(context, createReference(context.editor), 'Reference copied'),
  },
  copyEmbed: {
    label: 'Copy embed',
    icon: 'embed',
    isEnabled: isSingleBlockSelected,
    perform: context =>
      copyToClipboard(context, `{{embed ${createReference(context.editor)}}}`, 'Embed copied'),
  },
  duplicate: {
    label: 'Duplicate',
    icon: 'duplicate',
    isEnabled: graph => isTreeBlockSelected(graph) && excludesZoomBlock(graph),
    perform: ({editor}) => editor.runCommand(duplicateBlocks),
  },
  moveToPage: {
    label: 'Move to page',
    icon: 'moveToPage',
    isEnabled: graph => isTreeBlockSelected(graph) && excludesZoomBlock(graph),
    perform: ({editor, navigation}) => {
      editor.selectBlocks(editor.openDocument, editor.selection.blockKeys);
      if (editor.mode === 'blocks') {
        navigation.navigate('MoveToPage');
      }
    },
  },
  delete: {
    label: 'Delete',
    icon: 'delete',
    isDestructive: true,
    isEnabled: excludesZoomBlock,
    perform: deleteSelection,
  },
};
