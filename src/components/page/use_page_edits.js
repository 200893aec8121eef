import {setAllCollapsed} from '../../outline/set_all_collapsed';
import {setPageProperty} from '../../outline/set_page_property';
import {useApp, useGraph} from '../app_context';
import {useShowSheet} from '../hooks/use_show_sheet';

/** A command that sets `key` and, when the property had another name, removes `previousKey`. */
function replacePageProperty(document, selection, {previousKey, key, value}) {
  const result = setPageProperty(document, selection, {key, value});
  if (!result || previousKey === key) {
    return result;
  }
  return setPageProperty(result.document, selection, {key: previousKey, value: null}) ?? result;
}

/** Returns the edits that apply to the whole of `openDocument`, whose identity is `page`. */
export function usePageEdits(openDocument, page) {
  const {documents, editor} = useGraph();
  const {notices} = useApp();
  const showSheet = useShowSheet();

  /** Returns the undo step, or null when `command` does not apply. */
  function applyCommand(command, options) {
    editor.stopEditing();
    const result = command(openDocument.document, null, options);
    return result && documents.applyEdit([{openDocument, document: result.document}]);
  }

  return {
    setProperty: (key, value) => applyCommand(setPageProperty, {key, value}),

    setAllCollapsed: options => applyCommand(setAllCollapsed, options),

    /** Opens the property sheet for `property`, or for a new one when it is null. */
    async editProperty(property) {
      editor.stopEditing();
      const otherKeys = page.properties
        .filter(({key, value}) => key !== property?.key && value !== '')
        .map(({key}) => key);
      const edit = await showSheet('page-property', {property, otherKeys});
      if (!edit) {
        return;
      }
      const step = applyCommand(replacePageProperty, {
        ...edit,
        previousKey: property?.key ?? edit.key,
      });
      if (step && edit.value === null) {
        notices.show({
          message: `Removed “${property.key}”`,
          actionLabel: 'Undo',
          onAction: () => documents.undoStep(step),
        });
      }
    },
  };
}
