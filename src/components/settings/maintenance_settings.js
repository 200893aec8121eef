import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {formatCount, formatNumber, formatProgress} from '../../utils/format_count';
import {useApp, useGraph} from '../app_context';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {ProgressBar} from '../common/progress_bar';

export const MaintenanceSettings = observer(function MaintenanceSettings() {
  const {notices} = useApp();
  const {configProblem, documents, index} = useGraph();
  const navigation = useNavigation();
  const {progress} = index;
  const isIndexing = !index.isComplete && !index.error;
  const problemCount =
    index.problems.length + documents.blockedDocuments.length + (configProblem ? 1 : 0);

  const rebuildIndex = async () => {
    await index.rebuild();
    notices.show({
      message: index.isComplete
        ? `Indexed ${formatCount(index.pageCount, 'page')}`
        : 'Indexing did not finish. Check that the device has free space.',
    });
  };

  return (
    <CellGroup>
      <Cell
        icon="refresh"
        title="Re-index graph"
        value={isIndexing && (progress ? formatProgress(progress) : 'Indexing…')}
        footer={progress && <ProgressBar progress={progress} style={styles.progress} />}
        onPress={progress ? undefined : rebuildIndex}
      />
      <Cell
        icon="warning"
        title="Files with problems"
        value={problemCount === 0 ? 'None' : formatNumber(problemCount)}
        hasChevron
        onPress={() => navigation.navigate('Problems')}
      />
      <Cell
        icon="history"
        title="Recently deleted"
        hasChevron
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </CellGroup>
  );
});

const styles = StyleSheet.create({
  progress: {marginTop: 10, marginLeft: 32},
});
