import {StyleSheet, View} from 'react-native';
import {MARGIN} from '../../theme/tokens';
import {Chip} from '../common/chip';
import {DisclosureHeader} from '../common/disclosure_header';
import {IconButton} from '../common/icon_button';

/** The count, the filter button and the active `filters`, each of which a tap removes. */
export function LinkedReferencesHeader({
  count,
  filters,
  isExpanded,
  onToggle,
  onEditFilters,
  onChangeFilters,
}) {
  return (
    <View>
      <View style={styles.heading}>
        <DisclosureHeader
          title="Linked references"
          count={count}
          isExpanded={isExpanded}
          onToggle={onToggle}
        />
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

const styles = StyleSheet.create({
  heading: {justifyContent: 'center'},
  filterButton: {position: 'absolute', right: MARGIN + 24},
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: MARGIN,
    paddingBottom: 10,
  },
});
