import {StyleSheet, View} from 'react-native';
import {useSheetRef} from 'react-native-actions-sheet';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {Text} from '../common/text';
import {Sheet} from './sheet';

/** Lists `payload.groups`, arrays of block actions, under `payload.title`, and resolves with the chosen action. */
export function BlockMenuSheet({payload}) {
  const sheetRef = useSheetRef();
  return (
    <Sheet>
      <View style={styles.groups}>
        <Text variant="listTitle" role="heading" numberOfLines={1} style={styles.title}>
          {payload.title}
        </Text>
        {payload.groups.map(actions => (
          <CellGroup key={actions[0].label}>
            {actions.map(action => (
              <Cell
                key={action.label}
                icon={action.icon}
                title={action.label}
                isDestructive={action.isDestructive}
                onPress={() => sheetRef.current.hide(action)}
              />
            ))}
          </CellGroup>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: {gap: 12},
  title: {paddingHorizontal: 12},
});
