import {StyleSheet, View} from 'react-native';
import {MARGIN} from '../../theme/tokens';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {Icon} from '../common/icon';
import {Text} from '../common/text';

/** Names a file and what is wrong with it. `action` is an optional `{label, onPress}`. */
export function ProblemCard({path, icon, title, advice, action}) {
  return (
    <CellGroup style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.icon}>
          <Icon name={icon} size={20} color="secondaryText" />
        </View>
        <View style={styles.labels}>
          <Text variant="listTitle">{title}</Text>
          <Text variant="code" selectable>
            {path}
          </Text>
          <Text variant="metadata" color="secondaryText">
            {advice}
          </Text>
        </View>
      </View>
      {action && (
        <Cell
          hasChevron
          leading={<View style={styles.icon} />}
          title={action.label}
          aria-label={`${action.label}: ${path}`}
          onPress={action.onPress}
        />
      )}
    </CellGroup>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: MARGIN, marginBottom: 12},
  summary: {flexDirection: 'row', gap: 12, padding: 12},
  icon: {width: 20, paddingTop: 2},
  labels: {flex: 1, gap: 2},
});
