import {useApp} from '../app_context';
import {describeFileError} from './file_messages';

/**
 * Returns `runFileAction(operation, {successMessage, failureMessage})`, which reports the outcome in
 * a notice and resolves with whether it succeeded. An operation that yields `{undo}` gets Undo.
 */
export function useFileAction() {
  const {notices} = useApp();
  return async function runFileAction(operation, {successMessage, failureMessage}) {
    try {
      const undo = (await operation())?.undo;
      if (successMessage) {
        const onAction = undo && (() => runFileAction(undo, {failureMessage: 'Could not undo.'}));
        notices.show({message: successMessage, actionLabel: undo && 'Undo', onAction});
      }
      return true;
    } catch (error) {
      notices.show({message: `${failureMessage} ${describeFileError(error)}`});
      return false;
    }
  };
}
