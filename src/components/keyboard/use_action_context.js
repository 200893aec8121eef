import {useMemo} from 'react';
import {Keyboard} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useApp, useGraph, useServices} from '../app_context';
import {useOpenTargets} from '../hooks/use_open_targets';
import {useShowSheet} from '../hooks/use_show_sheet';
import {useInsertMedia} from '../media/use_insert_media';

// An action is `{label, icon, perform(context), isEnabled?(graph), isDestructive?}`. The toolbar,
// the selection bar, the block menu, the `/` commands and screen readers all offer the same ones.

/** Returns the `context` that an action's `perform` takes. */
export function useActionContext() {
  const graph = useGraph();
  const {clock, notices} = useApp();
  const {clipboard} = useServices();
  const navigation = useNavigation();
  const {zoomToBlock} = useOpenTargets();
  const showSheet = useShowSheet();
  const insertMedia = useInsertMedia();
  return useMemo(
    () => ({
      graph,
      editor: graph.editor,
      clock,
      notices,
      clipboard,
      navigation,
      zoomToBlock,
      showSheet,
      insertMedia,
    }),
    [graph, clock, notices, clipboard, navigation, zoomToBlock, showSheet, insertMedia],
  );
}

/** Hides the keyboard until `runSheet()`, which shows a sheet and applies its result, resolves. */
export async function suspendKeyboard(editor, runSheet) {
  Keyboard.dismiss();
  await runSheet();
  editor.requestCaret();
}

export function isActionEnabled(action, graph) {
  return action.isEnabled?.(graph) ?? true;
}
