import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {CARD_RADIUS} from '../../theme/tokens';

/** A card that separates its children with inset lines. */
export function CellGroup({children, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.separator} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {overflow: 'hidden', borderRadius: CARD_RADIUS, backgroundColor: colors.card},
  separator: {height: 1, marginHorizontal: 12, backgroundColor: colors.border},
}));
