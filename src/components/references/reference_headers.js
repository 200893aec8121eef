import {StyleSheet, View} from 'react-native';
import {MARGIN, MIN_TOUCH_SIZE} from '../../theme/tokens';
import {Chip} from '../common/chip';
import {Icon} from '../common/icon';
import {IconButton} from '../common/icon_button';
import {SectionLabel} from '../common/section_label';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';

/** The count, the filter button and the active `filters`, each of which a tap removes. */
export function LinkedReferencesHeader({count, filters, onEditFilters, onChangeFilters}) {
  return (
    <View>
      <View style={styles.header}>
        <SectionLabel title="Linked references" count={count} style={styles.label} />
        <IconButton
          icon="filter"
          label="Filter linked references"
          size={18}
          color={filters.length > 0 ? 'accentText' : 'secondaryText'}
          onPress={onEditFilters}
          style={styles.filterButton}
        />
      </View>
      {filters.length > 0 && (
        <View style={styles.filters}>
          {filters.map(filter => (
            <Chip
              key={filter.title}
              isSelected
              label={`${filter.isIncluded ? 'With' : 'Without'} ${filter.title}  ×`}
              accessibilityLabel={`Remove filter ${filter.title}`}
              onPress={() => onChangeFilters(filters.filter(other => other !== filter))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** The heading of a section that a tap expands or collapses. `count` is optional. */
export function DisclosureHeader({title, count, isExpanded, onToggle}) {
  return (
    <Touchable
      aria-label={title}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.header}>
      <SectionLabel title={title} count={count} style={styles.label} />
      <Icon name={isExpanded ? 'chevronDown' : 'chevronRight'} size={18} color="secondaryText" />
    </Touchable>
  );
}

/** A line of text in place of a section's entries, with an optional action. */
export function SectionNote({text, children}) {
  return (
    <View style={styles.note}>
      {Boolean(text) && (
        <Text variant="metadata" color="secondaryText">
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: MARGIN,
  },
  label: {flex: 1, paddingTop: 0, paddingBottom: 0},
  filterButton: {marginRight: -13},
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: MARGIN,
    paddingBottom: 10,
  },
  note: {paddingHorizontal: MARGIN, paddingBottom: 12},
});
