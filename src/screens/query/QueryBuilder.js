import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useApp, useGraph} from '../../components/app_context';
import {ScrollScreen} from '../../components/common/scroll_screen';
import {Text} from '../../components/common/text';
import {HeaderTextButton} from '../../components/header/header_text_button';
import {useDiscardConfirmation} from '../../components/hooks/use_discard_confirmation';
import {useHeaderRight} from '../../components/hooks/use_header_right';
import {ClauseList} from '../../components/query/builder/clause_list';
import {GeneratedText, QueryTextEditor} from '../../components/query/builder/query_text_section';
import {ResultPreview} from '../../components/query/builder/result_preview';
import {useQueryDraft} from '../../components/query/builder/use_query_draft';
import {QueryProblem} from '../../components/query/query_problem';

const SAVE_PROBLEM = {
  title: 'The query was not saved',
  message:
    'Its block has changed or its page cannot be read. Copy the query text, then check the page.',
};

/** Builds a query to insert at `locator`, or edits the existing `queryText` of that block. */
export function QueryBuilderScreen({navigation, route}) {
  const {locator, queryText: previousText, isTable: wasTable = false} = route.params;
  const {notices} = useApp();
  const {queries} = useGraph();
  const draft = useQueryDraft(previousText ?? '');
  const [isTable, setIsTable] = useState(wasTable);
  const [saveState, setSaveState] = useState('idle');
  const isNew = previousText === undefined;
  const isBlank = draft.text.trim() === '';
  const isChanged = draft.text !== (previousText ?? '') || isTable !== wasTable;
  const textError = queries.findTextError(draft.text);

  async function saveQuery() {
    if (!isChanged) {
      navigation.goBack();
      return;
    }
    setSaveState('saving');
    const isSaved = await (isNew
      ? queries.insertQuery(locator, {queryText: draft.text, isTable})
      : queries.replaceQuery(locator, {previousText, queryText: draft.text, isTable}));
    setSaveState(isSaved ? 'saved' : 'failed');
    if (isSaved && locator.source === undefined) {
      notices.show({message: 'Query added at the end of the page'});
    }
  }

  const discardDialog = useDiscardConfirmation(isChanged && saveState !== 'saved', {
    title: isNew ? 'Discard this query?' : 'Discard your changes?',
    message: isNew ? 'It has not been added to the page.' : 'The query will stay as it was.',
  });

  useEffect(() => {
    if (saveState === 'saved') {
      navigation.goBack();
    }
  }, [saveState, navigation]);

  useHeaderRight(
    <HeaderTextButton
      label={isNew ? 'Insert' : 'Save'}
      isDisabled={textError !== null || saveState === 'saving' || saveState === 'saved'}
      onPress={saveQuery}
    />,
  );

  return (
    <ScrollScreen>
      {saveState === 'failed' && <QueryProblem problem={SAVE_PROBLEM} />}
      {draft.clauseGroup ? (
        <>
          <ClauseList clauseGroup={draft.clauseGroup} onChange={draft.setClauseGroup} />
          <GeneratedText text={draft.text} onEditAsText={() => draft.setText(draft.text)} />
        </>
      ) : (
        <QueryTextEditor
          text={draft.text}
          error={textError && !isBlank ? `Query could not be read. ${textError}` : null}
          onChangeText={draft.setText}
          onShowClauses={draft.canShowClauses ? draft.showClauses : null}
        />
      )}
      {isBlank && (
        <Text variant="metadata" color="secondaryText" style={styles.hint}>
          Add a condition to see the blocks that match. The query stays up to date in your page.
        </Text>
      )}
      {textError === null && (
        <ResultPreview
          isTable={isTable}
          onChangeIsTable={setIsTable}
          queryText={draft.text}
          locator={isNew ? {path: locator.path} : locator}
        />
      )}
      {discardDialog}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  hint: {paddingTop: 20},
});
