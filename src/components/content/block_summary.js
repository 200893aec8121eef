import {memo, useMemo} from 'react';
import {View} from 'react-native';
import {getBlockFields} from '../../format/block_fields';
import {isClosedState} from '../../format/markers';
import {getSummaryText, parseSummary} from '../../format/markup/summary';
import {createThemedStyles} from '../../theme/theme';
import {Text} from '../common/text';
import {PriorityBadge} from '../tasks/priority_badge';
import {getDirectionStyle} from './block_text_style';
import {FirstLine} from './first_line';
import {InlineNodes} from './inline_nodes';

/**
 * A block's text as one run of spans, for list rows. Links are coloured but leave taps to the row.
 * With `highlightTerms`, a long text starts shortly before the first match.
 */
export const BlockSummary = memo(function BlockSummary({block, numberOfLines, highlightTerms}) {
  const styles = useStyles();
  const fields = getBlockFields(block);
  const text = getSummaryText(block);
  const nodes = useMemo(
    () => parseSummary(text, block.format, highlightTerms),
    [text, block.format, highlightTerms],
  );
  return (
    <View style={styles.row}>
      {Boolean(fields.priority) && (
        <FirstLine>
          <PriorityBadge priority={fields.priority} />
        </FirstLine>
      )}
      <Text
        numberOfLines={numberOfLines}
        style={[
          styles.text,
          getDirectionStyle(text),
          isClosedState(fields.taskState) && styles.closed,
        ]}>
        <InlineNodes nodes={nodes} isInteractive={false} highlightTerms={highlightTerms} />
      </Text>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: 6},
  text: {flex: 1},
  closed: {color: colors.secondaryText, textDecorationLine: 'line-through'},
}));
