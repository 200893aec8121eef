import {StyleSheet, View} from 'react-native';
import {Icon} from '../common/icon';
import {Text} from '../common/text';

/** A row of a CellGroup: a label, and controls that wrap below it when they do not fit beside it. */
export function FormRow({icon, label, children}) {
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        {icon && <Icon name={icon} size={20} color="secondaryText" />}
        <Text>{label}</Text>
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  label: {flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 44},
  controls: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    maxWidth: '100%',
  },
});
