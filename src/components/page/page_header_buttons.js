import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useApp, useGraph} from '../app_context';
import {IconButton} from '../common/icon_button';
import {MenuButton} from '../common/menu_button';

/** The favorite star and the menu of the Page screen. */
export const PageHeaderButtons = observer(function PageHeaderButtons({
  page,
  openDocument,
  onAddProperty,
  onSetAllCollapsed,
  onRename,
  onDelete,
}) {
  const navigation = useNavigation();
  const {pages} = useGraph();
  const {notices} = useApp();
  const isFavorite = pages.isFavorite(page.title);
  const isReadOnly = openDocument.state !== 'ready';
  const hasNoFile = isReadOnly || !openDocument.existsOnDisk;

  async function toggleFavorite() {
    try {
      await pages.toggleFavorite(page.title);
    } catch {
      notices.show({message: 'Favorites could not be saved to logseq/config.edn'});
    }
  }

  const renameActions = page.journalDate
    ? []
    : [{title: 'Rename', isDisabled: hasNoFile, onSelect: onRename}];
  const actions = [
    {title: 'Add property', isDisabled: isReadOnly, onSelect: onAddProperty},
    ...renameActions,
    {
      title: 'Page history',
      onSelect: () => navigation.navigate('PageHistory', {path: openDocument.path}),
    },
    {title: 'Collapse all', isDisabled: hasNoFile, onSelect: () => onSetAllCollapsed(true)},
    {title: 'Expand all', isDisabled: hasNoFile, onSelect: () => onSetAllCollapsed(false)},
    {title: 'Delete', isDestructive: true, isDisabled: hasNoFile, onSelect: onDelete},
  ];
  return (
    <>
      <IconButton
        icon={isFavorite ? 'starFilled' : 'star'}
        label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
        color={isFavorite ? 'accent' : 'text'}
        onPress={toggleFavorite}
      />
      <MenuButton icon="more" label="Page menu" actions={actions} />
    </>
  );
});
