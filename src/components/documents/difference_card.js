import {Text as NativeText, View} from 'react-native';
import {compareWords} from '../../outline/merge/compare_texts';
import {createThemedStyles} from '../../theme/theme';
import {CARD_RADIUS} from '../../theme/tokens';
import {formatCount} from '../../utils/format_count';
import {Bullet} from '../blocks/bullet';
import {SectionLabel} from '../common/section_label';
import {Text} from '../common/text';
import {FirstLine} from '../content/first_line';

const MAX_LEADING_LENGTH = 60;

/** Shortens an unchanged beginning, so that the first difference is within the visible lines. */
function trimLeadingSpan([firstSpan, ...otherSpans]) {
  const characters = [...firstSpan.text];
  if (
    firstSpan.isHighlighted ||
    otherSpans.length === 0 ||
    characters.length <= MAX_LEADING_LENGTH
  ) {
    return [firstSpan, ...otherSpans];
  }
  return [{text: `…${characters.slice(-MAX_LEADING_LENGTH).join('')}`}, ...otherSpans];
}

function DifferingBlock({text, otherText}) {
  const styles = useStyles();
  const spans = text === '' ? [] : trimLeadingSpan(compareWords(text, otherText).first);
  return (
    <View style={styles.row}>
      <FirstLine>
        <Bullet />
      </FirstLine>
      <Text numberOfLines={6} color={text ? 'text' : 'secondaryText'} style={styles.text}>
        {text === '' && 'Empty block'}
        {spans.map((span, index) => (
          <NativeText key={index} style={span.isHighlighted && styles.highlight}>
            {span.text}
          </NativeText>
        ))}
      </Text>
    </View>
  );
}

/** One side of `compareTexts`: a label over the first `maxBlockCount` blocks that differ. */
export function DifferenceCard({title, blocks, maxBlockCount, emptyMessage, isTinted = false}) {
  const styles = useStyles();
  const hiddenCount = blocks.length - maxBlockCount;
  return (
    <View style={styles.section}>
      <SectionLabel title={title} style={styles.label} />
      <View style={[styles.card, isTinted && styles.tintedCard]}>
        {blocks.slice(0, maxBlockCount).map(({position, text, otherText}) => (
          <DifferingBlock key={position} text={text} otherText={otherText} />
        ))}
        {blocks.length === 0 && <Text color="secondaryText">{emptyMessage}</Text>}
        {hiddenCount > 0 && (
          <Text variant="metadata" color="secondaryText">
            and {formatCount(hiddenCount, 'more block')}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  section: {marginBottom: 14},
  label: {paddingTop: 0},
  card: {
    gap: 8,
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
  },
  tintedCard: {backgroundColor: colors.accentTint},
  row: {flexDirection: 'row', gap: 6},
  text: {flex: 1},
  highlight: {backgroundColor: colors.highlight},
}));
