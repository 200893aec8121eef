import {StyleSheet} from 'react-native';
import {format} from 'date-fns/format';
import {
  listSectionKeys,
  OVERDUE_SECTION,
  PAST_SECTION,
  UNDATED_SECTION,
} from '../../query/agenda_sections';
import {formatCount} from '../../utils/format_count';
import {parseLocalDate} from '../../utils/local_date';
import {DisclosureHeader} from '../common/disclosure_header';

function getSectionTitle(sectionKey, today) {
  const [, , tomorrow] = listSectionKeys(today);
  const titles = {
    [OVERDUE_SECTION]: 'Overdue',
    [today]: 'Today',
    [tomorrow]: 'Tomorrow',
    [PAST_SECTION]: 'Earlier',
    [UNDATED_SECTION]: 'No date',
  };
  return titles[sectionKey] ?? format(parseLocalDate(sectionKey), 'EEEE, MMM d');
}

/** The heading of an agenda section; tapping it collapses or expands the section. */
export function AgendaSectionHeader({section, today, isCollapsed, onPress}) {
  const title = getSectionTitle(section.key, today);
  return (
    <DisclosureHeader
      title={title}
      count={section.taskCount}
      color={section.key === OVERDUE_SECTION ? 'danger' : 'secondaryText'}
      accessibilityLabel={`${title}, ${formatCount(section.taskCount, 'task')}`}
      isExpanded={!isCollapsed}
      onToggle={onPress}
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: 18},
});
