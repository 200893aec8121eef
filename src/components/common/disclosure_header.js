import {StyleSheet} from 'react-native';
import {MARGIN, MIN_TOUCH_SIZE} from '../../theme/tokens';
import {DisclosureArrow} from './disclosure_arrow';
import {SectionLabel} from './section_label';
import {Touchable} from './touchable';

/** A SectionLabel whose tap expands or collapses its section. */
export function DisclosureHeader({
  title,
  count,
  color,
  accessibilityLabel = title,
  isExpanded,
  onToggle,
  style,
}) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={[styles.header, style]}>
      <SectionLabel title={title} count={count} color={color} style={styles.label} />
      <DisclosureArrow isExpanded={isExpanded} />
    </Touchable>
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
});
