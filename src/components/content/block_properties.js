import {Text as Span, View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {Text} from '../common/text';
import {PropertyValue} from './property_value';

/** The visible `properties` of a block, one per line. */
export function BlockProperties({properties, format}) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {properties.map(property => (
        <Text key={property.key} variant="metadata">
          <Span style={styles.key}>{`${property.key}: `}</Span>
          <PropertyValue property={property} format={format} />
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: 2,
    marginTop: 4,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 8,
    backgroundColor: colors.shade,
  },
  key: {color: colors.secondaryText},
}));
