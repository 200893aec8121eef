import {StyleSheet} from 'react-native';
import {formatNumber} from '../../utils/format_count';
import {Text} from './text';

/** The heading of a group of rows, such as "Pages · 2". `count` is optional. */
export function SectionLabel({title, count, color = 'secondaryText', style}) {
  return (
    <Text variant="sectionLabel" color={color} role="heading" style={[styles.label, style]}>
      {count === undefined ? title : `${title} · ${formatNumber(count)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {paddingTop: 20, paddingBottom: 6},
});
