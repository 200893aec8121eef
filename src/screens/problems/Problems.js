import {FlatList, StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useGraph} from '../../components/app_context';
import {EmptyState} from '../../components/common/empty_state';
import {IconButton} from '../../components/common/icon_button';
import {Text} from '../../components/common/text';
import {describeFileError, describeProblem} from '../../components/documents/file_messages';
import {useHeaderRight} from '../../components/hooks/use_header_right';
import {useOpenTargets} from '../../components/hooks/use_open_targets';
import {IndexingNotice} from '../../components/index_status/indexing_notice';
import {ProblemCard} from '../../components/problems/problem_card';
import {CONTENT_COLUMN, MARGIN} from '../../theme/tokens';

function createUnsavedCard({path, conflict, saveError}, openPath) {
  const cause = saveError ? describeFileError(saveError) : 'Larch keeps them until they are saved.';
  return {
    path,
    icon: 'alert',
    title: 'Changes not saved yet',
    advice: conflict ? 'The page also changed outside the app. Choose what to keep.' : cause,
    action: {label: 'Open page', onPress: () => openPath(path)},
  };
}

function createProblemCard(problem, navigation) {
  const {path, code, originalPath} = problem;
  if (code !== 'conflictCopy') {
    return {path, icon: 'warning', ...describeProblem(problem)};
  }
  return {
    path,
    icon: 'merge',
    title: 'Sync conflict copy',
    advice: `Your sync app made this copy of ${originalPath}. It may hold text that the page lacks.`,
    action: {
      label: 'Compare',
      onPress: () => navigation.navigate('CompareCopy', {path, originalPath}),
    },
  };
}

export const ProblemsScreen = observer(function ProblemsScreen({navigation}) {
  const graph = useGraph();
  const insets = useSafeAreaInsets();
  const {openPath} = useOpenTargets();
  const {configProblem, documents, index} = graph;
  const problems = configProblem ? [configProblem, ...index.problems] : index.problems;
  const cards = [
    ...documents.blockedDocuments.map(openDocument => createUnsavedCard(openDocument, openPath)),
    ...problems.map(problem => createProblemCard(problem, navigation)),
  ];

  useHeaderRight(<IconButton icon="refresh" label="Rescan" onPress={() => graph.rescan()} />);

  return (
    <View style={styles.column}>
      <IndexingNotice />
      <FlatList
        data={cards}
        keyExtractor={({title, path}) => `${title} ${path}`}
        renderItem={({item}) => <ProblemCard {...item} />}
        contentContainerStyle={{paddingBottom: insets.bottom}}
        ListHeaderComponent={
          cards.length > 0 ? (
            <Text variant="metadata" color="secondaryText" style={styles.introduction}>
              Larch leaves these files as they are. Rescan after you correct one.
            </Text>
          ) : null
        }
        ListEmptyComponent={
          index.isComplete ? (
            <EmptyState
              icon="check"
              title="No problems"
              message="Every file in this graph could be read."
            />
          ) : null
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  column: {...CONTENT_COLUMN, flex: 1},
  introduction: {padding: MARGIN},
});
