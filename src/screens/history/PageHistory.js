import {StyleSheet} from 'react-native';
import {observer} from 'mobx-react-lite';
import {useApp, useGraph} from '../../components/app_context';
import {EmptyState} from '../../components/common/empty_state';
import {SectionLabel} from '../../components/common/section_label';
import {formatDay, formatTime} from '../../components/documents/page_labels';
import {HistoryList} from '../../components/history/history_list';
import {VersionRow} from '../../components/history/version_row';
import {useIndexQuery} from '../../components/hooks/use_index_query';
import {MARGIN} from '../../theme/tokens';

const REASON_LABELS = {
  beforeEdit: 'Before your edits',
  edited: 'Your edits',
  conflictMine: 'Your version in a conflict',
  conflictTheirs: 'The file’s version in a conflict',
  beforeRename: 'Before a rename',
  beforeRestore: 'Before a restore',
  beforeMerge: 'Before a merge',
  deleted: 'Before it was deleted',
};

export const PageHistoryScreen = observer(function PageHistoryScreen({route}) {
  const {path} = route.params;
  const {today} = useApp().clock;
  const {documents, history} = useGraph();
  // A version is stored with each write, which also changes the index and so reloads this list.
  const query = useIndexQuery(async () => {
    await documents.flushAll();
    return history.listVersions(path);
  }, [path]);

  function renderVersion(version, index) {
    const day = formatDay(version.savedAt, today);
    const startsDay = index === 0 || day !== formatDay(query.data[index - 1].savedAt, today);
    return (
      <>
        {startsDay && <SectionLabel title={day} style={styles.day} />}
        <VersionRow
          path={path}
          version={version}
          title={REASON_LABELS[version.reason]}
          subtitle={formatTime(version.savedAt)}
        />
      </>
    );
  }

  return (
    <HistoryList
      query={query}
      renderVersion={renderVersion}
      emptyState={
        <EmptyState
          icon="history"
          title="No earlier versions"
          message="Larch keeps a version here each time you start editing this page."
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  day: {paddingHorizontal: MARGIN},
});
