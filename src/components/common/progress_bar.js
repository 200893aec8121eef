import {View} from 'react-native';
import {ProgressBar as PaperProgressBar} from 'react-native-paper';
import {createThemedStyles, useTheme} from '../../theme/theme';

/** `progress` is `{completedCount, totalCount}`. */
export function ProgressBar({progress: {completedCount, totalCount}, style}) {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <PaperProgressBar
        progress={totalCount === 0 ? 0 : completedCount / totalCount}
        color={colors.accent}
        style={styles.track}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {height: 4},
  track: {borderRadius: 2, backgroundColor: colors.border},
}));
