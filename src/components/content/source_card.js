import {View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {Text} from '../common/text';
import {HorizontalScroller} from './horizontal_scroller';

/** Monospaced source that scrolls sideways, under an optional `label` and `note`. */
export function SourceCard({label, note, text}) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Boolean(label) && (
        <Text variant="sectionLabel" color="secondaryText" style={styles.label}>
          {note ? `${label} · ${note}` : label}
        </Text>
      )}
      <HorizontalScroller>
        <Text variant="code" style={styles.source}>
          {text}
        </Text>
      </HorizontalScroller>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {borderRadius: 8, backgroundColor: colors.shade, overflow: 'hidden'},
  label: {paddingHorizontal: 12, paddingTop: 8, marginBottom: -4},
  source: {paddingHorizontal: 12, paddingVertical: 10},
}));
