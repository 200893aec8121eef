import {memo} from 'react';
import {View} from 'react-native';
import isEqual from 'lodash/isEqual';
import {getBlockLabel} from '../../format/markup/summary';
import {createThemedStyles} from '../../theme/theme';
import {CARD_RADIUS, MARGIN} from '../../theme/tokens';
import {formatCount} from '../../utils/format_count';
import {Text} from '../common/text';
import {TextAction} from '../common/text_action';
import {Touchable} from '../common/touchable';
import {ReadOnlyOutline} from '../content/read_only_outline';
import {BlockErrorBoundary} from '../errors/block_error_boundary';
import {useOpenTargets} from '../hooks/use_open_targets';
import {LinkMentionButton} from './link_mention_button';

const TITLE_HIT_SLOP = {top: 16, bottom: 8};

/**
 * One entry of a references list. The consecutive entries of a page draw one card, from
 * `startsGroup` to `endsGroup`. With `mentionTitles`, the entry has a Link action.
 */
export const ReferenceCard = memo(function ReferenceCard({
  entry,
  startsGroup,
  endsGroup,
  mentionTitles,
}) {
  const styles = useStyles();
  const {openPath, zoomToBlock} = useOpenTargets();
  const {blocks, ancestors, omittedCount} = entry;
  const [block] = blocks;
  return (
    <View
      testID="reference"
      style={[styles.card, startsGroup && styles.top, endsGroup && styles.bottom]}>
      {startsGroup ? (
        <Touchable
          role="link"
          aria-label={`Open ${block.pageTitle}`}
          hitSlop={TITLE_HIT_SLOP}
          onPress={() => openPath(block.path)}>
          <Text variant="control" color="accentText" numberOfLines={2} style={styles.title}>
            {block.pageTitle}
          </Text>
        </Touchable>
      ) : (
        <View style={styles.separator} />
      )}
      {ancestors.length > 0 && (
        <Text variant="metadata" color="secondaryText" numberOfLines={2}>
          {ancestors.map(ancestor => getBlockLabel(ancestor, 40)).join(' › ')}
        </Text>
      )}
      <View style={styles.body}>
        <View style={styles.outline}>
          <BlockErrorBoundary block={block}>
            <ReadOnlyOutline blocks={blocks} />
          </BlockErrorBoundary>
        </View>
        {mentionTitles && <LinkMentionButton block={block} titles={mentionTitles} />}
      </View>
      {omittedCount > 0 && (
        <TextAction
          label={formatCount(omittedCount, 'more block')}
          onPress={() => zoomToBlock(block)}
        />
      )}
    </View>
  );
  // Each reload of the list creates new entries, nearly all equal to the old ones.
}, isEqual);

const useStyles = createThemedStyles(colors => ({
  card: {marginHorizontal: MARGIN, paddingHorizontal: 12, backgroundColor: colors.card},
  top: {paddingTop: 10, borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS},
  bottom: {
    marginBottom: 8,
    paddingBottom: 6,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  title: {fontWeight: '600'},
  separator: {height: 1, marginVertical: 6, backgroundColor: colors.border},
  body: {flexDirection: 'row', gap: 12},
  outline: {flex: 1},
}));
