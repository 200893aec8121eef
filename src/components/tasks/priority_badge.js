import {View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {Text} from '../common/text';

/** The priority letter in a 20 pt box. Only priority A takes the accent colour. */
export function PriorityBadge({priority}) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`Priority ${priority}`} style={styles.badge}>
      <Text
        variant="sectionLabel"
        color={priority === 'A' ? 'accentText' : 'secondaryText'}
        maxFontSizeMultiplier={1.3}>
        {priority}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
