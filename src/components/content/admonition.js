import {View} from 'react-native';
import capitalize from 'lodash/capitalize';
import {createThemedStyles} from '../../theme/theme';
import {Icon} from '../common/icon';
import {Text} from '../common/text';

const ICON_BY_KIND = {
  note: 'info',
  tip: 'tip',
  pinned: 'pin',
  important: 'alert',
  caution: 'warning',
  warning: 'warning',
};

/** A callout such as `#+BEGIN_NOTE`, with its `kind` as the title. */
export function Admonition({kind, children}) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.title}>
        <Icon name={ICON_BY_KIND[kind]} size={16} color="accentText" />
        <Text variant="sectionLabel" color="accentText">
          {capitalize(kind)}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 4, padding: 12, paddingTop: 10, borderRadius: 8, backgroundColor: colors.accentTint},
  title: {flexDirection: 'row', alignItems: 'center', gap: 6},
}));
