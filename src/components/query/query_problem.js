import {StyleSheet, View} from 'react-native';
import {Icon} from '../common/icon';
import {Text} from '../common/text';
import {FirstLine} from '../content/first_line';
import {TYPOGRAPHY} from '../../theme/tokens';

/** Shows the `problem` of `useQueryResults`. */
export function QueryProblem({problem: {title, message}}) {
  return (
    <View role="alert" style={styles.row}>
      <FirstLine lineHeight={TYPOGRAPHY.control.lineHeight}>
        <Icon name="warning" size={16} color="danger" />
      </FirstLine>
      <View style={styles.texts}>
        <Text variant="control" color="danger">
          {title}
        </Text>
        <Text variant="metadata" color="secondaryText">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6, paddingVertical: 10},
  texts: {flex: 1, gap: 2},
});
