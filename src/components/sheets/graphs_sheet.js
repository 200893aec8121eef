import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useSheetRef} from 'react-native-actions-sheet';
import {useApp} from '../app_context';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {GraphList} from '../graphs/graph_list';
import {Sheet} from './sheet';

/** The graph switcher. Its result is `{graphName}`, `{shouldCreate: true}`, or nothing. */
export function GraphsSheet() {
  const {graphs} = useApp();
  const sheetRef = useSheetRef();

  useEffect(() => {
    graphs.rescan();
  }, [graphs]);

  return (
    <Sheet
      title="Graphs"
      message="To add one from a computer, copy its folder into the app’s folder in Files.">
      <GraphList onSelect={graphName => sheetRef.current.hide({graphName})} />
      <CellGroup style={styles.actions}>
        <Cell
          icon="add"
          title="New graph"
          onPress={() => sheetRef.current.hide({shouldCreate: true})}
        />
        <Cell icon="refresh" title="Rescan" onPress={() => graphs.rescan()} />
      </CellGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: {marginTop: 12},
});
