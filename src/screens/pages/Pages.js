import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useApp, useGraph} from '../../components/app_context';
import {EmptyState} from '../../components/common/empty_state';
import {IconButton} from '../../components/common/icon_button';
import {LoadingState} from '../../components/common/loading_state';
import {MenuButton} from '../../components/common/menu_button';
import {SearchField} from '../../components/common/search_field';
import {SectionLabel} from '../../components/common/section_label';
import {useHeaderRight} from '../../components/hooks/use_header_right';
import {useRescanControl} from '../../components/hooks/use_rescan_control';
import {FilteredList} from '../../components/index_status/filtered_list';
import {IndexErrorState} from '../../components/index_status/index_error_state';
import {formatEditedLabel} from '../../components/pages/edited_label';
import {PageRow} from '../../components/pages/page_row';
import {usePageActions} from '../../components/pages/use_page_actions';
import {usePageList} from '../../components/pages/use_page_list';
import {MARGIN} from '../../theme/tokens';

const SORT_OPTIONS = [
  {sort: 'modified', title: 'Recently edited'},
  {sort: 'title', title: 'Title'},
  {sort: 'backlinks', title: 'Most backlinks'},
];

const SortMenu = observer(function SortMenu() {
  const {settings} = useApp();
  const sortActions = SORT_OPTIONS.map(({sort, title}) => ({
    title,
    isChecked: settings.pageSort === sort,
    onSelect: () => settings.setPageSort(sort),
  }));
  const journalsAction = {
    title: settings.showsJournalPages ? 'Hide journals' : 'Show journals',
    onSelect: () => settings.setShowsJournalPages(!settings.showsJournalPages),
  };
  return <MenuButton icon="sort" label="Sort pages" actions={[...sortActions, journalsAction]} />;
});

const EmptyPageList = observer(function EmptyPageList({query, title}) {
  const navigation = useNavigation();
  const {index} = useGraph();
  if (query.error) {
    return <IndexErrorState title="Pages could not be listed" onRetry={query.reload} />;
  }
  if (!query.data || (!index.isComplete && !index.error)) {
    return <LoadingState />;
  }
  const text =
    title === ''
      ? {title: 'No pages yet', message: 'Create a page here, or type [[a name]] in a journal.'}
      : {title: 'No matching pages', message: 'Try another name, or create a page with this one.'};
  return (
    <EmptyState
      {...text}
      icon="pages"
      actionLabel="Create a page"
      onAction={() => navigation.navigate('NewPage', {title})}
    />
  );
});

export const PagesScreen = observer(function PagesScreen() {
  const navigation = useNavigation();
  const [filterText, setFilterText] = useState('');
  const rescanControl = useRescanControl();
  const query = usePageList(filterText);
  // The "Edited" labels are computed again on each visit and on each new day.
  const labelKey = [useIsFocused(), useApp().clock.today].join();
  const {requestDelete, requestRename, toggleFavorite, dialog} = usePageActions();

  useHeaderRight(
    <>
      <SortMenu />
      <IconButton icon="add" label="New page" onPress={() => navigation.navigate('NewPage')} />
    </>,
  );

  const renderRow = ({item: row}) =>
    row.type === 'label' ? (
      <SectionLabel title={row.title} count={row.count} style={styles.label} />
    ) : (
      <PageRow
        page={row.page}
        editedLabel={row.page.path && formatEditedLabel(row.page.mtime, Date.now())}
        onDelete={requestDelete}
        onRename={requestRename}
        onToggleFavorite={toggleFavorite}
      />
    );

  return (
    <>
      <FilteredList
        field={
          <SearchField label="Filter by name" value={filterText} onChangeText={setFilterText} />
        }
        rows={query.data?.rows ?? []}
        listKey={query.data?.listKey}
        renderItem={renderRow}
        extraData={labelKey}
        ListEmptyComponent={<EmptyPageList query={query} title={filterText.trim()} />}
        onEndReached={query.loadMore}
        onEndReachedThreshold={2}
        refreshControl={rescanControl}
      />
      {dialog}
    </>
  );
});

const styles = StyleSheet.create({
  label: {paddingHorizontal: MARGIN},
});
