import {View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';

/** A block's bullet, 16 pt square. A halo tells that it hides children. */
export function Bullet({isCollapsed = false}) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isCollapsed && styles.halo]}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {width: 16, height: 16, borderRadius: 8, alignItems: 'center', justifyContent: 'center'},
  halo: {backgroundColor: colors.border},
  dot: {width: 7, height: 7, borderRadius: 3.5, backgroundColor: colors.bullet},
}));
