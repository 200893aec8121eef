import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {useGraph} from '../../components/app_context';
import {Button} from '../../components/common/button';
import {LoadingState} from '../../components/common/loading_state';
import {ScrollScreen} from '../../components/common/scroll_screen';
import {Text} from '../../components/common/text';
import {DifferenceCard} from '../../components/documents/difference_card';
import {DocumentStatus} from '../../components/documents/document_status';
import {getPageTitle} from '../../components/documents/page_labels';
import {useFileAction} from '../../components/documents/use_file_action';
import {useOpenDocument} from '../../components/hooks/use_open_document';
import {getFileFormat} from '../../format/file_names';
import {compareTexts} from '../../outline/merge/compare_texts';
import {mergeTexts} from '../../outline/merge/merge_texts';

const MAX_BLOCK_COUNT = 100;

function Comparison({navigation, path, originalPath, copyText, originalText}) {
  const {config, documents} = useGraph();
  const runFileAction = useFileAction();
  const {title, first, second, isMerged} = useMemo(() => {
    const format = getFileFormat(originalPath);
    return {
      title: getPageTitle(originalPath, originalText, config),
      isMerged: mergeTexts({mine: copyText, theirs: originalText}, format) === originalText,
      ...compareTexts(originalText, copyText, format),
    };
  }, [originalPath, originalText, copyText, config]);

  const mergeCopy = () =>
    runFileAction(() => documents.mergeConflictCopy(path, originalPath), {
      successMessage: `Merged into “${title}”`,
      failureMessage: 'Could not merge the copy.',
    });

  async function deleteCopy() {
    const isDeleted = await runFileAction(() => documents.deleteFile(path), {
      successMessage: 'Copy deleted',
      failureMessage: 'Could not delete the copy.',
    });
    if (isDeleted && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ScrollScreen>
      <View style={styles.header}>
        <Text variant="pageTitle" role="heading">
          {title}
        </Text>
        <Text variant="metadata" color="secondaryText">
          {isMerged
            ? 'The page has everything that is in the copy. You can delete the copy.'
            : 'Merge adds the blocks of the copy to the page and removes nothing.'}
        </Text>
      </View>
      <DifferenceCard
        title="Only in the page"
        blocks={first}
        maxBlockCount={MAX_BLOCK_COUNT}
        emptyMessage="Nothing"
      />
      <DifferenceCard
        isTinted
        title="Only in the copy"
        blocks={isMerged ? [] : second}
        maxBlockCount={MAX_BLOCK_COUNT}
        emptyMessage="Nothing"
      />
      <View style={styles.actions}>
        {!isMerged && <Button label="Merge" onPress={mergeCopy} />}
        {copyText !== null && (
          <Button variant="destructive" label="Delete copy" onPress={deleteCopy} />
        )}
      </View>
    </ScrollScreen>
  );
}

/** Compares the sync conflict copy at `path` with the page at `originalPath`. */
export const CompareCopyScreen = observer(function CompareCopyScreen({navigation, route}) {
  const {path, originalPath} = route.params;
  const copy = useOpenDocument(path);
  const original = useOpenDocument(originalPath);
  const unready = [copy, original].find(({state}) => state !== 'ready');
  if (unready?.state === 'loading') {
    return <LoadingState />;
  }
  if (unready) {
    return (
      <ScrollScreen contentStyle={styles.status}>
        <DocumentStatus openDocument={unready} />
      </ScrollScreen>
    );
  }
  return (
    <Comparison
      navigation={navigation}
      path={path}
      originalPath={originalPath}
      copyText={copy.baseFile.text}
      originalText={original.baseFile.text}
    />
  );
});

const styles = StyleSheet.create({
  status: {paddingHorizontal: 0},
  header: {gap: 4, marginBottom: 20},
  actions: {gap: 8, marginTop: 6},
});
