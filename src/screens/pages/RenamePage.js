import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {CommonActions} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {useApp, useGraph} from '../../components/app_context';
import {ConfirmDialog} from '../../components/common/confirm_dialog';
import {ScrollScreen} from '../../components/common/scroll_screen';
import {Text} from '../../components/common/text';
import {TextField} from '../../components/common/text_field';
import {HeaderTextButton} from '../../components/header/header_text_button';
import {useDiscardConfirmation} from '../../components/hooks/use_discard_confirmation';
import {useHeaderRight} from '../../components/hooks/use_header_right';
import {PendingRename} from '../../components/renaming/pending_rename';
import {RenameSummary} from '../../components/renaming/rename_summary';
import {replaceRenamedRoutes} from '../../components/renaming/renamed_routes';
import {listRenamedPages} from '../../format/renaming/renamed_pages';
import {formatCount} from '../../utils/format_count';

const START_ERROR =
  'The rename could not start, and nothing was changed. Check the free storage space and try again.';
const DISCARD_QUESTION = {title: 'Discard the new name?', message: 'The page keeps its name.'};

/** Loads once, because the index changes with every file that the rename rewrites. */
function useRenameScope(title) {
  const {renaming} = useGraph();
  const [result, setResult] = useState({});
  useEffect(() => {
    renaming.describeRename(title).then(
      scope => setResult({scope}),
      () => setResult({hasFailed: true}),
    );
  }, [renaming, title]);
  return result;
}

export const RenamePageScreen = observer(function RenamePageScreen({navigation, route}) {
  const {title} = route.params;
  const {notices} = useApp();
  const {config, renaming} = useGraph();
  const {scope, hasFailed} = useRenameScope(title);
  const [text, setText] = useState(title);
  const [error, setError] = useState(null);
  const [step, setStep] = useState('editing'); // Then 'confirming' and 'submitting'.

  const {pendingPages} = renaming;
  const newTitle = text.trim();
  const hasNewTitle = newTitle !== title;
  const canSubmit = hasNewTitle && Boolean(scope) && step === 'editing';
  const otherPages = scope
    ? listRenamedPages(scope.page, scope.relatedPages, newTitle, config).slice(1)
    : [];
  const hasUnsavedInput = hasNewTitle && step === 'editing' && !pendingPages;
  const discardDialog = useDiscardConfirmation(hasUnsavedInput, DISCARD_QUESTION);

  /** Closes this screen, unless the user already has, and reopens the renamed pages below it. */
  function showRenamedPages(pages) {
    navigation.dispatch(state => {
      const otherRoutes = state.routes.filter(({key}) => key !== route.key);
      const routes = replaceRenamedRoutes(otherRoutes, pages, config);
      return CommonActions.reset({...state, routes, index: routes.length - 1});
    });
  }

  function handleOutcome({pages, isComplete}) {
    if (isComplete) {
      notices.show({message: `Renamed to “${pages[0].newTitle}”`});
      showRenamedPages(pages);
    } else if (!navigation.isFocused()) {
      renaming.showUnfinishedNotice();
    }
  }

  async function renamePage() {
    setStep('submitting');
    const result = await renaming.renamePage(title, newTitle).catch(() => ({error: START_ERROR}));
    if (result.error) {
      setError(result.error);
      setStep('editing');
    } else {
      handleOutcome(result);
    }
  }

  function submitTitle() {
    if (canSubmit && otherPages.length > 0) {
      setStep('confirming');
    } else if (canSubmit) {
      renamePage();
    }
  }

  async function retryRename() {
    handleOutcome({pages: pendingPages, isComplete: await renaming.finishRename()});
  }

  async function abandonRename() {
    await renaming.abandonRename();
    showRenamedPages(pendingPages);
  }

  useHeaderRight(
    !pendingPages && (
      <HeaderTextButton label="Rename" isDisabled={!canSubmit} onPress={submitTitle} />
    ),
  );

  if (pendingPages) {
    return (
      <ScrollScreen>
        <PendingRename pages={pendingPages} onRetry={retryRename} onAbandon={abandonRename} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <TextField
        label="Page name"
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        editable={step !== 'submitting'}
        value={text}
        error={error}
        onChangeText={newText => {
          setText(newText);
          setError(null);
        }}
        onSubmitEditing={submitTitle}
      />
      {scope ? (
        <RenameSummary
          fileCount={scope.fileCount}
          otherPages={otherPages}
          hasNewTitle={hasNewTitle && newTitle !== ''}
        />
      ) : (
        <Text
          variant="metadata"
          color={hasFailed ? 'danger' : 'secondaryText'}
          style={styles.status}>
          {hasFailed
            ? 'The links to this page could not be found. Re-index the graph in Settings, then try again.'
            : 'Looking for links to this page…'}
        </Text>
      )}
      {step === 'confirming' && (
        <ConfirmDialog
          title={`Also rename ${formatCount(otherPages.length, 'other page')}?`}
          message={`“${otherPages[0].oldTitle}” becomes “${otherPages[0].newTitle}”, because its name contains this page’s name.`}
          confirmLabel="Rename all"
          onConfirm={renamePage}
          onCancel={() => setStep('editing')}
        />
      )}
      {discardDialog}
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  status: {marginTop: 20},
});
