import {observer} from 'mobx-react-lite';
import {useApp, useGraph} from '../../components/app_context';
import {EmptyState} from '../../components/common/empty_state';
import {formatDayAndTime, getPageTitle} from '../../components/documents/page_labels';
import {HistoryList} from '../../components/history/history_list';
import {VersionRow} from '../../components/history/version_row';
import {useIndexQuery} from '../../components/hooks/use_index_query';
import {MAX_HISTORY_DAYS} from '../../storage/history_versions';

export const RecentlyDeletedScreen = observer(function RecentlyDeletedScreen() {
  const {today} = useApp().clock;
  const {config, history} = useGraph();
  const query = useIndexQuery(async () => {
    const pages = await history.listDeletedPages();
    return pages.map(({text, ...page}) => ({
      ...page,
      title: getPageTitle(page.path, text, config),
    }));
  }, [config]);

  return (
    <HistoryList
      query={query}
      renderVersion={page => (
        <VersionRow
          path={page.path}
          version={page}
          title={page.title}
          subtitle={formatDayAndTime(page.savedAt, today)}
        />
      )}
      emptyState={
        <EmptyState
          icon="delete"
          title="Nothing deleted"
          message={`Pages that you delete stay here for ${MAX_HISTORY_DAYS} days, ready to restore.`}
        />
      }
    />
  );
});
