import {useCallback} from 'react';
import {SheetManager, useProviderContext} from 'react-native-actions-sheet';

/**
 * Returns `showSheet(id, payload)`, which resolves with the sheet's result. It presents from the
 * nearest SheetProvider, because iOS cannot present from the root while a modal screen is open.
 */
export function useShowSheet() {
  const context = useProviderContext();
  return useCallback((id, payload) => SheetManager.show(id, {payload, context}), [context]);
}
