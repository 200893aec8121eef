import {View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {MARGIN} from '../../theme/tokens';
import {Bullet} from '../blocks/bullet';
import {MIN_ROW_HEIGHT} from '../blocks/row_geometry';

/** Holds the space of a page's first block while its file is read. */
export function LoadingRow() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.row}>
      <Bullet />
      <View style={styles.bar} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: MIN_ROW_HEIGHT,
    paddingHorizontal: MARGIN,
  },
  bar: {width: '55%', height: 14, borderRadius: 7, backgroundColor: colors.card},
}));
