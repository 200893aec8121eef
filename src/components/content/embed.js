import {createContext, useContext, useMemo} from 'react';
import {View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {createThemedStyles} from '../../theme/theme';
import {CARD_RADIUS} from '../../theme/tokens';
import {formatCount} from '../../utils/format_count';
import {useGraph} from '../app_context';
import {Icon} from '../common/icon';
import {Text} from '../common/text';
import {TextAction} from '../common/text_action';
import {Touchable} from '../common/touchable';
import {useIndexQuery} from '../hooks/use_index_query';
import {useOpenTargets} from '../hooks/use_open_targets';
import {OutlineRows} from './outline_rows';

/** The row limit of an embed by the number of embeds around it. Deeper ones show only a link. */
const ROW_LIMITS = [30, 8];
const HIT_SLOP = {top: 8, bottom: 8};

/** The `{path, source}` of each block whose embed encloses the current one. */
const HostsContext = createContext([]);

function containsHost(blocks, hosts) {
  return blocks.some(block =>
    hosts.some(host => host.path === block.path && host.source.trim() === block.source.trim()),
  );
}

function getNotice({target, query, hosts, isIndexComplete}) {
  if (query.error) {
    return 'This embed could not be loaded';
  }
  if (query.isLoading || (!query.data && !isIndexComplete)) {
    return 'Loading…';
  }
  if (!query.data) {
    return target.kind === 'page' ? 'This page is empty' : 'Embedded block not found';
  }
  return containsHost(query.data.blocks, hosts) ? 'This embed contains itself' : null;
}

/**
 * Shows the page or block subtree that `target`, `{kind, target}`, names. `hostBlock` and
 * `hostPath` identify the block with the macro. `Content` renders one embedded block.
 */
export const Embed = observer(function Embed({target, hostBlock, hostPath, Content}) {
  const styles = useStyles();
  const {index, references} = useGraph();
  const {openPage, zoomToBlock} = useOpenTargets();
  const outerHosts = useContext(HostsContext);
  const hosts = useMemo(
    () => [...outerHosts, {path: hostPath, source: hostBlock.source}],
    [outerHosts, hostPath, hostBlock.source],
  );
  const rowLimit = ROW_LIMITS[outerHosts.length];
  const query = useIndexQuery(
    () => references.loadEmbed(target, rowLimit ?? 1),
    [target.kind, target.target, rowLimit],
  );

  const isPage = target.kind === 'page';
  const firstBlock = query.data?.blocks[0];
  const title = isPage ? target.target : firstBlock?.pageTitle;
  const openTarget = () => (isPage ? openPage(target.target) : zoomToBlock(firstBlock));
  const notice = getNotice({target, query, hosts, isIndexComplete: index.isComplete});
  const hasRows = notice === null && rowLimit !== undefined;

  return (
    <View style={styles.card}>
      {Boolean(title) && (
        <Touchable
          aria-label={`Open embed from ${title}`}
          hitSlop={HIT_SLOP}
          onPress={openTarget}
          style={styles.header}>
          <Icon name={isPage ? 'page' : 'embed'} size={15} color="accentText" />
          <Text variant="sectionLabel" color="accentText" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        </Touchable>
      )}
      {notice !== null && (
        <Text variant="metadata" color="secondaryText" style={styles.notice}>
          {notice}
        </Text>
      )}
      {hasRows && (
        <HostsContext value={hosts}>
          <OutlineRows blocks={query.data.blocks} Content={Content} />
        </HostsContext>
      )}
      {hasRows && query.data.omittedCount > 0 && (
        <TextAction
          label={formatCount(query.data.omittedCount, 'more block')}
          onPress={openTarget}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: CARD_RADIUS,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 28},
  title: {flex: 1},
  notice: {paddingVertical: 4},
}));
