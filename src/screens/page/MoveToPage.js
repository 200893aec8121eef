import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {observer} from 'mobx-react-lite';
import {useApp, useGraph} from '../../components/app_context';
import {EmptyState} from '../../components/common/empty_state';
import {LoadingState} from '../../components/common/loading_state';
import {SearchField} from '../../components/common/search_field';
import {Text} from '../../components/common/text';
import {useIndexQuery} from '../../components/hooks/use_index_query';
import {IndexErrorState} from '../../components/index_status/index_error_state';
import {IndexingNotice} from '../../components/index_status/indexing_notice';
import {PageSuggestionRow} from '../../components/keyboard/page_suggestion_row';
import {SuggestionRow} from '../../components/keyboard/suggestion_row';
import {formatJournalTitle} from '../../format/journal_dates';
import {CONTENT_COLUMN, MARGIN} from '../../theme/tokens';
import {formatCount} from '../../utils/format_count';
import {splitSearchTerms} from '../../utils/search_text';

/** Resolves with `{page, undo}`, or with null when the page's file cannot be read. */
async function moveSelection({documents, editor, pages}, title) {
  const page = await pages.resolvePage(title);
  const moveToEnd = target =>
    target.state === 'ready' &&
    editor.moveSelectionTo(target, {
      afterKey: target.document.blocks.at(-1)?.key ?? null,
      depth: 0,
    });
  const move = await documents.withDocument(page.path, moveToEnd, {initialText: page.initialText});
  return move ? {page, undo: move.undo} : null;
}

/** Moves the editor's selected blocks to the end of a page, which can be new. */
export const MoveToPageScreen = observer(function MoveToPageScreen({navigation}) {
  const graph = useGraph();
  const {clock, notices} = useApp();
  const insets = useSafeAreaInsets();
  // The move ends the selection before this screen has closed.
  const [source] = useState(() => ({
    path: graph.editor.openDocument?.path,
    blockCount: formatCount(graph.editor.selectedSubtreeKeys.size, 'block'),
  }));
  const [text, setText] = useState('');
  const [isMoving, setIsMoving] = useState(false);
  const [moveError, setMoveError] = useState(null);
  const terms = useMemo(() => splitSearchTerms(text), [text]);
  const {data, error, reload} = useIndexQuery(() => graph.suggestions.listPages(text), [text]);
  const pages = data?.filter(page => page.path !== source.path);
  const offersToday = terms.length === 0 && graph.journals.days[0]?.path !== source.path;

  async function moveTo(title) {
    setIsMoving(true);
    const move = await moveSelection(graph, title).catch(() => null);
    if (!move) {
      setIsMoving(false);
      setMoveError(`Nothing was moved, because “${title}” could not be opened.`);
      return;
    }
    const message = `Moved ${source.blockCount} to ${move.page.title}`;
    notices.show({message, actionLabel: 'Undo', onAction: move.undo});
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function renderPages() {
    if (error) {
      return <IndexErrorState title="Pages could not be listed" onRetry={reload} />;
    }
    if (isMoving || !pages) {
      return <LoadingState />;
    }
    if (pages.length === 0 && !offersToday) {
      return (
        <EmptyState
          icon="pages"
          title="No other pages"
          message="Type a name to move the blocks to a new page."
        />
      );
    }
    const todayTitle = formatJournalTitle(clock.today, graph.config);
    return (
      <>
        {offersToday && (
          <SuggestionRow
            icon="journals"
            label="Today"
            detail={todayTitle}
            onPress={() => moveTo(todayTitle)}
          />
        )}
        {pages.map(page => (
          <PageSuggestionRow
            key={page.pageKey}
            page={page}
            terms={terms}
            onPress={() => moveTo(page.title)}
          />
        ))}
      </>
    );
  }

  return (
    <>
      <View style={styles.header}>
        <SearchField label="Find or create a page" autoFocus value={text} onChangeText={setText} />
        <Text variant="metadata" color={moveError ? 'danger' : 'secondaryText'} aria-live="polite">
          {moveError ?? `${source.blockCount} will move to the end of the page you choose.`}
        </Text>
        <IndexingNotice />
      </View>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom: insets.bottom + MARGIN}}>
        {renderPages()}
      </KeyboardAwareScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  header: {...CONTENT_COLUMN, gap: 10, padding: MARGIN, paddingBottom: 8},
});
