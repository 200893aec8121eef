import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {MARGIN, MIN_TOUCH_SIZE} from '../../theme/tokens';
import {useApp} from '../app_context';
import {ListRow} from '../cells/list_row';
import {EmptyState} from '../common/empty_state';
import {SectionLabel} from '../common/section_label';
import {SwipeRow} from '../common/swipe_row';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';

/** What the Search screen shows before anything is typed. */
export const RecentSearches = observer(function RecentSearches({onSelect}) {
  const {settings} = useApp();
  if (settings.recentSearches.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="Search your notes"
        message="Find pages and blocks by any part of a word, or by a “phrase in quotes”."
      />
    );
  }
  return (
    <View>
      <View style={styles.header}>
        <SectionLabel title="Recent searches" style={styles.title} />
        <Touchable
          aria-label="Clear recent searches"
          onPress={settings.clearRecentSearches}
          style={styles.clearButton}>
          <Text variant="sectionLabel" color="accentText">
            Clear
          </Text>
        </Touchable>
      </View>
      {settings.recentSearches.map(text => (
        <SwipeRow
          key={text}
          action={{
            icon: 'delete',
            label: 'Remove',
            isDestructive: true,
            onPress: () => settings.removeRecentSearch(text),
          }}>
          <ListRow icon="history" aria-label={text} onPress={() => onSelect(text)}>
            <Text numberOfLines={1}>{text}</Text>
          </ListRow>
        </SwipeRow>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {flexDirection: 'row', paddingLeft: MARGIN},
  title: {flex: 1},
  clearButton: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: MARGIN,
    paddingBottom: 6,
    justifyContent: 'flex-end',
  },
});
