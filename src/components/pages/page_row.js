import {memo} from 'react';
import {Text as NativeText, View} from 'react-native';
import isEqual from 'lodash/isEqual';
import {observer} from 'mobx-react-lite';
import {getNamespaceParents} from '../../format/namespaces';
import {createThemedStyles} from '../../theme/theme';
import {MARGIN, MIN_TOUCH_SIZE} from '../../theme/tokens';
import {formatCount, formatNumber} from '../../utils/format_count';
import {useGraph} from '../app_context';
import {ListRow} from '../cells/list_row';
import {Icon} from '../common/icon';
import {MenuButton} from '../common/menu_button';
import {SwipeRow} from '../common/swipe_row';
import {Text} from '../common/text';
import {useOpenTargets} from '../hooks/use_open_targets';

/** Shows `Lisbon/Cafés` as a lighter "Lisbon / " followed by "Cafés". */
function PageTitle({title, config}) {
  const styles = useStyles();
  const isInNamespace = getNamespaceParents(title, config).length > 0;
  const nameStart = isInNamespace ? title.lastIndexOf('/') + 1 : 0;
  return (
    <Text variant="listTitle" numberOfLines={2}>
      {isInNamespace && (
        <NativeText style={styles.namespace}>
          {title.slice(0, nameStart).replace(/\//g, ' / ')}
        </NativeText>
      )}
      {title.slice(nameStart)}
    </Text>
  );
}

function BacklinkCount({count}) {
  const styles = useStyles();
  return (
    <View style={styles.backlinks}>
      <Icon name="link" size={15} color="secondaryText" />
      <Text variant="metadata" color="secondaryText">
        {formatNumber(count)}
      </Text>
    </View>
  );
}

function describeMissingFile({aliasOf}, index) {
  if (aliasOf) {
    return `Another name for ${aliasOf}`;
  }
  return index.isComplete ? 'No notes yet' : 'Indexing…';
}

const ObservingPageRow = observer(function ObservingPageRow({
  page,
  editedLabel,
  onDelete,
  onRename,
  onToggleFavorite,
}) {
  const styles = useStyles();
  const {config, index, pages} = useGraph();
  const {openPath, openTag} = useOpenTargets();
  const {title, path, journalDate, backlinkCount} = page;
  const status = editedLabel ?? describeMissingFile(page, index);
  const menuActions = [
    {
      title: pages.isFavorite(title) ? 'Remove from favorites' : 'Add to favorites',
      onSelect: () => onToggleFavorite(page),
    },
    path && !journalDate && {title: 'Rename', onSelect: () => onRename(page)},
    path && {title: 'Delete', isDestructive: true, onSelect: () => onDelete(page)},
  ].filter(Boolean);
  const swipeAction = path
    ? {icon: 'delete', label: 'Delete', isDestructive: true, onPress: () => onDelete(page)}
    : {icon: 'star', label: 'Remove', onPress: () => onToggleFavorite(page)};

  return (
    <SwipeRow action={swipeAction}>
      <ListRow
        aria-label={`${title}, ${status}, ${formatCount(backlinkCount, 'backlink')}`}
        trailing={backlinkCount > 0 && <BacklinkCount count={backlinkCount} />}
        onPress={() => (path ? openPath(path) : openTag(title))}
        style={styles.row}>
        <PageTitle title={title} config={config} />
        <Text variant="metadata" color="secondaryText">
          {status}
        </Text>
      </ListRow>
      <View pointerEvents="box-none" style={styles.menu}>
        <MenuButton
          icon="more"
          label={`Actions for ${title}`}
          size={18}
          color="secondaryText"
          actions={menuActions}
        />
      </View>
    </SwipeRow>
  );
});

/**
 * A row of the Pages list, for a `page` from `listPages`. `editedLabel` is null without a file, and
 * the actions are `usePageActions`'s. Each reload makes new objects, so props are compared deeply.
 */
export const PageRow = memo(ObservingPageRow, isEqual);

const MENU_INSET = 4;

const useStyles = createThemedStyles(colors => ({
  row: {paddingRight: MIN_TOUCH_SIZE + MENU_INSET - MARGIN},
  namespace: {fontWeight: '400', color: colors.secondaryText},
  backlinks: {flexDirection: 'row', alignItems: 'center', gap: 4},
  menu: {position: 'absolute', top: 0, right: MENU_INSET, bottom: 0, justifyContent: 'center'},
}));
