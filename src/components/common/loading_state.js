import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../../theme/theme';

export function LoadingState() {
  const {colors} = useTheme();
  return <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.indicator} />;
}

const styles = StyleSheet.create({
  indicator: {padding: 48},
});
