import {useNavigation, useNavigationState} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useGraph} from '../app_context';
import {IconButton} from '../common/icon_button';
import {MenuButton} from '../common/menu_button';

/** From this many routes, the tabs are three or more taps on Back away. */
const DEEP_STACK_ROUTE_COUNT = 4;

/** The favorite star and the menu of the Page screen. */
export const PageHeaderButtons = observer(function PageHeaderButtons({
  page,
  openDocument,
  isZoomed,
  onToggleFavorite,
  onAddProperty,
  onSetAllCollapsed,
  onRename,
  onDelete,
}) {
  const navigation = useNavigation();
  const {pages} = useGraph();
  const isStackDeep = useNavigationState(({routes}) => routes.length >= DEEP_STACK_ROUTE_COUNT);
  const isFavorite = pages.isFavorite(page.title);
  const isReadOnly = openDocument.state !== 'ready';
  const hasNoFile = isReadOnly || !openDocument.existsOnDisk;

  // A zoomed view shows neither the page's properties nor its end, where a query is added.
  const actions = [
    !isZoomed && {title: 'Add property', isDisabled: isReadOnly, onSelect: onAddProperty},
    !isZoomed && {
      title: 'Insert query',
      isDisabled: isReadOnly,
      onSelect: () => navigation.navigate('QueryBuilder', {locator: {path: openDocument.path}}),
    },
    !page.journalDate && {title: 'Rename', isDisabled: isReadOnly, onSelect: onRename},
    {
      title: 'Page history',
      onSelect: () => navigation.navigate('PageHistory', {path: openDocument.path}),
    },
    {title: 'Collapse all', isDisabled: hasNoFile, onSelect: () => onSetAllCollapsed(true)},
    {title: 'Expand all', isDisabled: hasNoFile, onSelect: () => onSetAllCollapsed(false)},
    isStackDeep && {title: 'Close all pages', onSelect: () => navigation.popToTop()},
    {title: 'Delete', isDestructive: true, isDisabled: hasNoFile, onSelect: onDelete},
  ].filter(Boolean);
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
