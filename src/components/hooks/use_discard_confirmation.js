import {useState} from 'react';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {ConfirmDialog} from '../common/confirm_dialog';

/**
 * Asks before a form with `hasUnsavedInput` is left. Returns the dialog element, or null, for the
 * screen to render.
 */
export function useDiscardConfirmation(hasUnsavedInput, {title, message, onDiscard}) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(hasUnsavedInput, ({data}) => setPendingAction(data.action));
  if (!pendingAction) {
    return null;
  }
  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        setPendingAction(null);
        onDiscard?.();
        navigation.dispatch(pendingAction);
      }}
      onCancel={() => setPendingAction(null)}
    />
  );
}
