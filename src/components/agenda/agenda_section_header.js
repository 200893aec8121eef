import {StyleSheet} from 'react-native';
import {format} from 'date-fns/format';
import {
  listSectionKeys,
  OVERDUE_SECTION,
  PAST_SECTION,
  UNDATED_SECTION,
} from '../../query/agenda_sections';
import {MARGIN, MIN_TOUCH_SIZE} from '../../theme/tokens';
import {formatCount} from '../../utils/format_count';
import {parseLocalDate} from '../../utils/local_date';
import {Icon} from '../common/icon';
import {SectionLabel} from '../common/section_label';
import {Touchable} from '../common/touchable';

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
    <Touchable
      aria-label={`${title}, ${formatCount(section.taskCount, 'task')}`}
      aria-expanded={!isCollapsed}
      onPress={onPress}
      style={styles.header}>
      <SectionLabel
        title={title}
        count={section.taskCount}
        color={section.key === OVERDUE_SECTION ? 'danger' : 'secondaryText'}
        style={styles.label}
      />
      <Icon name={isCollapsed ? 'chevronRight' : 'chevronDown'} size={16} color="bullet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: MARGIN,
    paddingTop: 18,
  },
  label: {flex: 1, paddingTop: 0, paddingBottom: 0},
});
