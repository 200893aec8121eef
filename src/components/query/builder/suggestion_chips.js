import {StyleSheet} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {findValueError} from '../../../query/clause_values';
import {Chip} from '../../common/chip';
import {Text} from '../../common/text';

/**
 * One scrolling line of `suggestions`, less those that a clause of `field` cannot hold. Its height
 * is constant, so the sheet does not move while the user types.
 */
export function SuggestionChips({field, suggestions, onSelect}) {
  const values = suggestions?.filter(value => !findValueError(field, value));
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}>
      {values?.map(value => (
        <Chip key={value} label={value} onPress={() => onSelect(value)} />
      ))}
      {values?.length === 0 && (
        <Text variant="metadata" color="secondaryText">
          No suggestions in this graph
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', gap: 8, minHeight: 44},
});
