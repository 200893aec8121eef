import {StyleSheet, View} from 'react-native';
import {Icon} from '../common/icon';
import {Text} from '../common/text';

/** Draws one item of `listDateLabels`. */
export function DateLabel({dateLabel: {icon, label, isOverdue}}) {
  const color = isOverdue ? 'danger' : 'secondaryText';
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="metadata" color={color} style={styles.text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%'},
  text: {flexShrink: 1},
});
