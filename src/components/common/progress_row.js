import {StyleSheet, View} from 'react-native';
import {formatProgress} from '../../utils/format_count';
import {ProgressBar} from './progress_bar';
import {Text} from './text';

/** A label, a count and a bar for long work. `progress` is `{completedCount, totalCount}`. */
export function ProgressRow({label, progress, style}) {
  return (
    <View style={[styles.container, style]}>
      <View style={styles.labels}>
        <Text variant="metadata" color="secondaryText" style={styles.label}>
          {label}
        </Text>
        <Text variant="metadata" color="secondaryText">
          {formatProgress(progress)}
        </Text>
      </View>
      <ProgressBar progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 6},
  labels: {flexDirection: 'row', gap: 12},
  label: {flex: 1},
});
