import {useMemo, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useApp, useGraph} from '../app_context';
import {ConfirmDialog} from '../common/confirm_dialog';

function getDeletionFailure(error) {
  return error.code === 'unsavedEdits'
    ? 'This page has unsaved edits. Open it to resolve them first.'
    : 'The page could not be deleted';
}

/**
 * Returns stable actions on a page `{title, path}`, and the `dialog` element or null for the screen
 * to render. `requestDelete(page, {onDeleted})` asks first and offers Undo afterwards.
 */
export function usePageActions() {
  const navigation = useNavigation();
  const {notices} = useApp();
  const {pages} = useGraph();
  const [deletion, setDeletion] = useState(null);

  async function deletePage({page, onDeleted}) {
    setDeletion(null);
    try {
      const {undo} = await pages.deletePage(page.path);
      onDeleted?.();
      notices.show({
        message: `Deleted “${page.title}”`,
        actionLabel: 'Undo',
        onAction: () =>
          undo().catch(() =>
            notices.show({message: 'The page could not be restored. It is in Recently deleted.'}),
          ),
      });
    } catch (error) {
      notices.show({message: getDeletionFailure(error)});
    }
  }

  const actions = useMemo(
    () => ({
      requestDelete: (page, {onDeleted} = {}) => setDeletion({page, onDeleted}),
      requestRename: ({title}) => navigation.navigate('RenamePage', {title}),
      toggleFavorite: ({title}) =>
        pages
          .toggleFavorite(title)
          .catch(() => notices.show({message: 'Favorites could not be saved to config.edn'})),
    }),
    [navigation, notices, pages],
  );

  const dialog = deletion && (
    <ConfirmDialog
      title={`Delete “${deletion.page.title}”?`}
      message="Its file is removed from the graph, and links to it stay as text. You can restore it from Recently deleted in Settings."
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => deletePage(deletion)}
      onCancel={() => setDeletion(null)}
    />
  );
  return {...actions, dialog};
}
