import {FlatList, StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useApp, useGraph} from '../../components/app_context';
import {LoadingState} from '../../components/common/loading_state';
import {Text} from '../../components/common/text';
import {formatDayAndTime} from '../../components/documents/page_labels';
import {useFileAction} from '../../components/documents/use_file_action';
import {HeaderTextButton} from '../../components/header/header_text_button';
import {HistoryError} from '../../components/history/history_list';
import {VersionBlock} from '../../components/history/version_block';
import {useHeaderRight} from '../../components/hooks/use_header_right';
import {useIndexQuery} from '../../components/hooks/use_index_query';
import {parseDocument} from '../../format/document';
import {getFileFormat} from '../../format/file_names';
import {getPageIdentity} from '../../format/page_identity';
import {compareTexts} from '../../outline/merge/compare_texts';
import {CONTENT_COLUMN, MARGIN} from '../../theme/tokens';

async function loadVersion({documents, history, config}, {path, name}) {
  const {text} = await history.readVersion(name);
  const currentText = await documents.withDocument(path, page => page.getPendingText());
  const format = getFileFormat(path);
  const document = parseDocument(text, format);
  const changedBlocks = currentText === null ? [] : compareTexts(text, currentText, format).first;
  return {
    text,
    title: getPageIdentity(path, document, config).title,
    blocks: document.blocks,
    changedPositions: new Set(changedBlocks.map(({position}) => position)),
    isCurrent: text === currentText,
  };
}

function VersionHeader({version, savedAt}) {
  const {today} = useApp().clock;
  return (
    <View style={styles.header}>
      <Text variant="sectionLabel" color="accentText">
        {formatDayAndTime(savedAt, today)}
      </Text>
      <Text variant="pageTitle" role="heading">
        {version.title}
      </Text>
      <Text variant="metadata" color="secondaryText">
        {describeVersion(version)}
      </Text>
    </View>
  );
}

function describeVersion({isCurrent, blocks, changedPositions}) {
  if (isCurrent) {
    return 'This is what the page holds now.';
  }
  if (blocks.length === 0) {
    return 'The page was empty.';
  }
  return changedPositions.size > 0
    ? 'The page no longer has the highlighted blocks.'
    : 'Restore puts this text back in the page’s file.';
}

/** Shows the stored version `name` of the page at `path`, and restores it. */
export const PageVersionScreen = observer(function PageVersionScreen({navigation, route}) {
  const {path, name, savedAt} = route.params;
  const graph = useGraph();
  const insets = useSafeAreaInsets();
  const runFileAction = useFileAction();
  const {
    data: version,
    error,
    reload,
  } = useIndexQuery(() => loadVersion(graph, {path, name}), [path, name]);

  async function restoreVersion() {
    const isRestored = await runFileAction(() => graph.documents.restoreFile(path, version.text), {
      successMessage: `Restored “${version.title}”`,
      failureMessage: 'Could not restore the page.',
    });
    if (isRestored && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  useHeaderRight(
    <HeaderTextButton
      label="Restore"
      isDisabled={!version || version.isCurrent}
      onPress={restoreVersion}
    />,
  );

  if (error) {
    return <HistoryError onRetry={reload} />;
  }
  if (!version) {
    return <LoadingState />;
  }
  return (
    <View style={styles.column}>
      <FlatList
        data={version.blocks}
        keyExtractor={(_, position) => String(position)}
        renderItem={({item, index}) => (
          <VersionBlock block={item} isChanged={version.changedPositions.has(index)} />
        )}
        ListHeaderComponent={<VersionHeader version={version} savedAt={savedAt} />}
        contentContainerStyle={{paddingBottom: insets.bottom + MARGIN}}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  column: {...CONTENT_COLUMN, flex: 1},
  header: {gap: 4, padding: MARGIN},
});
