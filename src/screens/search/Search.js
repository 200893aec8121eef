import {memo, useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {observer} from 'mobx-react-lite';
import {useApp, useGraph} from '../../components/app_context';
import {EmptyState} from '../../components/common/empty_state';
import {LoadingState} from '../../components/common/loading_state';
import {SearchField} from '../../components/common/search_field';
import {SectionLabel} from '../../components/common/section_label';
import {Text} from '../../components/common/text';
import {useIndexQuery} from '../../components/hooks/use_index_query';
import {FilteredList} from '../../components/index_status/filtered_list';
import {IndexErrorState} from '../../components/index_status/index_error_state';
import {BlockResult} from '../../components/search/block_result';
import {PageResult} from '../../components/search/page_result';
import {RecentSearches} from '../../components/search/recent_searches';
import {createSearchRows} from '../../components/search/search_rows';
import {MAX_RESULT_COUNT} from '../../database/search';
import {MARGIN} from '../../theme/tokens';

const SearchRow = memo(function SearchRow({row, onOpen}) {
  switch (row.type) {
    case 'page':
      return <PageResult page={row.page} terms={row.terms} onOpen={onOpen} />;
    case 'block':
      return <BlockResult block={row.block} terms={row.terms} onOpen={onOpen} />;
    case 'label':
      return <SectionLabel title={row.title} count={row.count} style={styles.label} />;
    default:
      return (
        <Text variant="metadata" color="secondaryText" style={styles.capNotice}>
          {`Showing the first ${MAX_RESULT_COUNT} results. Try more words.`}
        </Text>
      );
  }
});

export const SearchScreen = observer(function SearchScreen({navigation}) {
  const {settings} = useApp();
  const {config, index} = useGraph();
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const searchText = text.trim();
  const {data, error, reload} = useIndexQuery(
    async () => ({searchText, ...(await index.search(searchText))}),
    [searchText],
  );
  const rows = useMemo(() => (data ? createSearchRows(data, config) : []), [data, config]);

  // A second tap on the tab brings the keyboard back.
  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          inputRef.current.focus();
        }
      }),
    [navigation],
  );

  const endSearch = useCallback(
    recordedText => {
      Keyboard.dismiss();
      if (recordedText) {
        settings.addRecentSearch(recordedText);
      }
    },
    [settings],
  );
  const shownText = data?.searchText;
  const handleOpen = useCallback(() => endSearch(shownText), [endSearch, shownText]);
  const renderRow = ({item}) => <SearchRow row={item} onOpen={handleOpen} />;

  function repeatSearch(recentText) {
    setText(recentText);
    endSearch(recentText);
  }

  function renderEmptyList() {
    if (searchText === '') {
      return <RecentSearches onSelect={repeatSearch} />;
    }
    if (error) {
      return <IndexErrorState title="Search failed" onRetry={reload} />;
    }
    if (!shownText || (!index.isComplete && !index.error)) {
      return <LoadingState />;
    }
    return (
      <EmptyState
        icon="search"
        title="No results"
        message="No page or block has all of these words. Try fewer or shorter ones."
        actionLabel="Create a page"
        onAction={() => navigation.navigate('NewPage', {title: searchText})}
      />
    );
  }

  return (
    <FilteredList
      field={
        <SearchField
          ref={inputRef}
          label="Search pages and blocks"
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => endSearch(searchText)}
        />
      }
      rows={searchText === '' ? [] : rows}
      listKey={shownText}
      renderItem={renderRow}
      ListEmptyComponent={renderEmptyList()}
    />
  );
});

const styles = StyleSheet.create({
  label: {paddingHorizontal: MARGIN},
  capNotice: {paddingHorizontal: MARGIN, paddingTop: 12},
});
