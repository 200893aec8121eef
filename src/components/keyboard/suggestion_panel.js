import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {normalizeSearchText, splitSearchTerms} from '../../utils/search_text';
import {useGraph} from '../app_context';
import {BlockSummary} from '../content/block_summary';
import {useIndexQuery} from '../hooks/use_index_query';
import {PageSuggestionRow} from './page_suggestion_row';
import {listSlashCommands} from './slash_commands';
import {SuggestionList} from './suggestion_list';
import {SuggestionRow} from './suggestion_row';
import {useActionContext} from './use_action_context';

/**
 * Loads `listItems(query)`, and returns `error` and props for SuggestionList. The items of an
 * earlier query stay on screen meanwhile; the first is stale unless `getText(item)` still matches.
 */
function useSuggestedItems(listItems, query, getText) {
  const {data: items = [], isLoading, error} = useIndexQuery(() => listItems(query), [query]);
  const matchesQuery = item =>
    splitSearchTerms(query).every(term => normalizeSearchText(getText(item)).includes(term));
  const isFirstItemStale =
    isLoading && items.length > 0 && (items[0].isNew || !matchesQuery(items[0]));
  return {error, listProps: {query, items, isFirstItemStale}};
}

function PageSuggestions({completion: {kind, query}, terms}) {
  const {suggestions} = useGraph();
  const {listProps} = useSuggestedItems(suggestions.listPages, query, page => page.title);
  return (
    <SuggestionList
      {...listProps}
      renderItem={(page, onPress) => (
        <PageSuggestionRow page={page} terms={terms} isTag={kind === 'tag'} onPress={onPress} />
      )}
      onChoose={page => suggestions.choosePage(page.title)}
      emptyMessage={kind === 'page' && 'Type the name of a page'}
    />
  );
}

function BlockSuggestions({completion: {query}, terms}) {
  const {suggestions} = useGraph();
  const {listProps, error} = useSuggestedItems(
    suggestions.listBlocks,
    query,
    block => block.source,
  );
  const emptyMessage = terms.length === 0 ? 'Type to search for a block' : 'No matching blocks';
  return (
    <SuggestionList
      {...listProps}
      renderItem={(block, onPress) => (
        <SuggestionRow icon="blockReference" detail={block.pageTitle} onPress={onPress}>
          <View style={styles.summary}>
            <BlockSummary block={block} numberOfLines={1} highlightTerms={terms} />
          </View>
        </SuggestionRow>
      )}
      onChoose={suggestions.chooseBlock}
      emptyMessage={error ? 'Search is unavailable' : emptyMessage}
    />
  );
}

function PropertyKeySuggestions({completion: {query}, terms}) {
  const {suggestions} = useGraph();
  const {listProps} = useSuggestedItems(suggestions.listPropertyKeys, query, ({key}) => key);
  return (
    <SuggestionList
      {...listProps}
      renderItem={({key, isNew}, onPress) => (
        <SuggestionRow
          icon={isNew ? 'add' : 'property'}
          label={isNew ? `New property “${key}”` : key}
          terms={isNew ? undefined : terms}
          onPress={onPress}
        />
      )}
      onChoose={({key}) => suggestions.choosePropertyKey(key)}
      emptyMessage="Type the name of a property"
    />
  );
}

function PropertyValueSuggestions({completion: {key, query}, terms}) {
  const {suggestions} = useGraph();
  const {data: values = []} = useIndexQuery(
    () => suggestions.listPropertyValues(key, query),
    [key, query],
  );
  return (
    <SuggestionList
      query={query}
      items={values}
      renderItem={(value, onPress) => (
        <SuggestionRow icon="property" label={value} terms={terms} onPress={onPress} />
      )}
      onChoose={suggestions.replaceCompletion}
    />
  );
}

function CommandSuggestions({completion: {query}, terms}) {
  const context = useActionContext();
  const {graph} = context;
  const {data: templates = []} = useIndexQuery(() => graph.index.listTemplates(), []);
  return (
    <SuggestionList
      query={query}
      items={listSlashCommands(query, templates, graph)}
      renderItem={({icon, label, detail}, onPress) => (
        <SuggestionRow icon={icon} label={label} detail={detail} terms={terms} onPress={onPress} />
      )}
      onChoose={action => {
        graph.suggestions.replaceCompletion('');
        action.perform(context);
      }}
    />
  );
}

const COMPONENT_BY_KIND = {
  page: PageSuggestions,
  tag: PageSuggestions,
  block: BlockSuggestions,
  propertyKey: PropertyKeySuggestions,
  propertyValue: PropertyValueSuggestions,
  command: CommandSuggestions,
};

/** The suggestions for the reference, tag, property or command that is being typed, if any. */
export const SuggestionPanel = observer(function SuggestionPanel() {
  const {completion} = useGraph().suggestions;
  const query = completion?.query ?? '';
  const terms = useMemo(() => splitSearchTerms(query), [query]);
  const Suggestions = COMPONENT_BY_KIND[completion?.kind];
  return Suggestions ? <Suggestions completion={completion} terms={terms} /> : null;
});

const styles = StyleSheet.create({
  // A link inside the summary must not take the row's tap.
  summary: {pointerEvents: 'none'},
});
