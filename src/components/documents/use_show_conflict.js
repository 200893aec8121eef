import {useCallback} from 'react';
import {Keyboard} from 'react-native';
import {useGraph} from '../app_context';
import {useShowSheet} from '../hooks/use_show_sheet';

/** Returns `showConflict(openDocument)`, which ends editing and resolves when the sheet closes. */
export function useShowConflict() {
  const {editor} = useGraph();
  const showSheet = useShowSheet();
  return useCallback(
    openDocument => {
      editor.stopEditing();
      Keyboard.dismiss();
      return showSheet('conflict', {openDocument});
    },
    [editor, showSheet],
  );
}
