import {StyleSheet, View} from 'react-native';
import {MARGIN} from '../../theme/tokens';
import {Text} from '../common/text';
import {TextAction} from '../common/text_action';
import {ReferenceCard} from './reference_card';

// A row is `{key, element}`, one cell of the Page screen's flat list.

/** Returns one row per entry, grouped into a card per page. */
export function createEntryRows(keyPrefix, entries, mentionTitles) {
  const getPath = index => entries[index]?.blocks[0].path;
  return entries.map((entry, index) => ({
    // The position outlasts an edit of the block, such as ticking its task; its id does not.
    key: `${keyPrefix}:${getPath(index)}:${entry.blocks[0].position}`,
    element: (
      <ReferenceCard
        entry={entry}
        startsGroup={getPath(index - 1) !== getPath(index)}
        endsGroup={getPath(index + 1) !== getPath(index)}
        mentionTitles={mentionTitles}
      />
    ),
  }));
}

/** Returns a row with `text`, an `action` of `{label, onPress}`, or both. */
export function createNoteRow(key, {text, action}) {
  return {
    key,
    element: (
      <View style={styles.note}>
        {Boolean(text) && (
          <Text variant="metadata" color="secondaryText">
            {text}
          </Text>
        )}
        {action && <TextAction {...action} />}
      </View>
    ),
  };
}

export function createErrorRow(key, reload) {
  return createNoteRow(key, {
    text: 'References could not be loaded.',
    action: {label: 'Try again', onPress: reload},
  });
}

const styles = StyleSheet.create({
  note: {paddingHorizontal: MARGIN, paddingBottom: 12},
});
