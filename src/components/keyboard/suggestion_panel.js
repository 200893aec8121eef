import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {splitSearchTerms} from '../../utils/search_text';
import {useGraph} from '../app_context';
import {BlockSummary} from '../content/block_summary';
import {useIndexQuery} from '../hooks/use_index_query';
import {PageSuggestionRow} from './page_suggestion_row';
import {listSlashCommands} from './slash_commands';
import {SuggestionList} from './suggestion_list';
import {SuggestionRow} from './suggestion_row';
import {useActionContext} from './use_action_context';

function PageSuggestions({completion: {kind, query}, terms}) {
  const {suggestions} = useGraph();
  const {data: pages = []} = useIndexQuery(() => suggestions.listPages(query), [query]);
  const rows = pages.map(page => (
    <PageSuggestionRow
      key={page.pageKey}
      page={page}
      terms={terms}
      isTag={kind === 'tag'}
      onPress={() => suggestions.choosePage(page.title)}
    />
  ));
  return (
    <SuggestionList
      query={query}
      rows={rows}
      emptyMessage={kind === 'page' && 'Type the name of a page'}
    />
  );
}

function BlockSuggestions({completion: {query}, terms}) {
  const {suggestions} = useGraph();
  const {data: blocks = [], error} = useIndexQuery(() => suggestions.listBlocks(query), [query]);
  const rows = blocks.map(block => (
    <SuggestionRow
      key={block.key}
      icon="blockReference"
      detail={block.pageTitle}
      onPress={() => suggestions.chooseBlock(block)}>
      <View style={styles.summary}>
        <BlockSummary block={block} numberOfLines={1} highlightTerms={terms} />
      </View>
    </SuggestionRow>
  ));
  const emptyMessage = terms.length === 0 ? 'Type to search for a block' : 'No matching blocks';
  return (
    <SuggestionList
      query={query}
      rows={rows}
      emptyMessage={error ? 'Search is unavailable' : emptyMessage}
    />
  );
}

function PropertyKeySuggestions({completion: {query}, terms}) {
  const {suggestions} = useGraph();
  const {data: keys = []} = useIndexQuery(() => suggestions.listPropertyKeys(query), [query]);
  const rows = keys.map(({key, isNew}) => (
    <SuggestionRow
      key={key}
      icon={isNew ? 'add' : 'property'}
      label={isNew ? `New property “${key}”` : key}
      terms={isNew ? undefined : terms}
      onPress={() => suggestions.choosePropertyKey(key)}
    />
  ));
  return <SuggestionList query={query} rows={rows} emptyMessage="Type the name of a property" />;
}

function PropertyValueSuggestions({completion: {key, query}, terms}) {
  const {suggestions} = useGraph();
  const {data: values = []} = useIndexQuery(
    () => suggestions.listPropertyValues(key, query),
    [key, query],
  );
  const rows = values.map(value => (
    <SuggestionRow
      key={value}
      icon="property"
      label={value}
      terms={terms}
      onPress={() => suggestions.replaceCompletion(value)}
    />
  ));
  return <SuggestionList query={query} rows={rows} />;
}

function CommandSuggestions({completion: {query}, terms}) {
  const context = useActionContext();
  const {graph} = context;
  const {data: templates = []} = useIndexQuery(() => graph.index.listTemplates(), []);
  const rows = listSlashCommands(query, templates, graph).map((action, index) => (
    <SuggestionRow
      key={index}
      icon={action.icon}
      label={action.label}
      detail={action.detail}
      terms={terms}
      onPress={() => {
        graph.suggestions.replaceCompletion('');
        action.perform(context);
      }}
    />
  ));
  return <SuggestionList query={query} rows={rows} />;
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
