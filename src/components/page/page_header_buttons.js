import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useGraph} from '../app_context';
import {IconButton} from '../common/icon_button';
import {MenuButton} from '../common/menu_button';

/** The favorite star and the menu of the Page screen. */
export const PageHeaderButtons = observer(function PageHeaderButtons({
  page,
  openDocument,
  onToggleFavorite,
  onAddProperty,
  onSetAllCollapsed,
  onRename,
  onDelete,
}) {
  const navigation = useNavigation();
  const {pages} = useGraph();
  const isFavorite = pages.isFavorite(page.title);
  const isReadOnly = openDocument.state !== 'ready';
  const hasNoFile = isReadOnly || !openDocument.existsOnDisk;

  const renameActions = page.journalDate
    ? []
    : [{title: 'Rename', isDisabled: isReadOnly, onSelect: onRename}];
  const actions = [
    {title: 'Add property', isDisabled: isReadOnly, onSelect: onAddProperty},
    {
      title: 'Insert query',
      isDisabled: isReadOnly,
      onSelect: () => navigation.navigate('QueryBuilder', {locator: {path: openDocument.path}}),
    },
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
        onPress={onToggleFavorite}
      />
      <MenuButton icon="more" label="Page menu" actions={actions} />
    </>
  );
});
