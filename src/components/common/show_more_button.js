import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';
import {formatNumber} from '../../utils/format_count';
import {Text} from './text';
import {Touchable} from './touchable';

/** The last row of a list that has `remainingCount` more rows to load. */
export function ShowMoreButton({remainingCount, onPress}) {
  const label = `Show more (${formatNumber(remainingCount)} left)`;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <Text variant="control" color="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
});
