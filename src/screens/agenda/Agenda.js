import {FlatList, StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {AgendaEmptyState} from '../../components/agenda/agenda_empty_state';
import {AgendaFilters} from '../../components/agenda/agenda_filters';
import {AgendaSectionHeader} from '../../components/agenda/agenda_section_header';
import {AgendaTaskRow} from '../../components/agenda/agenda_task_row';
import {useAgenda} from '../../components/agenda/use_agenda';
import {ShowMoreButton} from '../../components/common/show_more_button';
import {useRescanControl} from '../../components/hooks/use_rescan_control';
import {IndexingNotice} from '../../components/index_status/indexing_notice';
import {CONTENT_COLUMN, MARGIN} from '../../theme/tokens';

const WINDOW_SCREEN_COUNT = 5;

export const AgendaScreen = observer(function AgendaScreen() {
  const agenda = useAgenda();
  const {rows, today} = agenda;
  const rescanControl = useRescanControl();

  function renderRow({item: {type, section, task}}) {
    if (type === 'task') {
      return <AgendaTaskRow task={task} sectionKey={section.key} today={today} />;
    }
    if (type === 'more') {
      return (
        <ShowMoreButton
          remainingCount={section.taskCount - section.tasks.length}
          onPress={() => agenda.showMore(section.key)}
        />
      );
    }
    return (
      <AgendaSectionHeader
        section={section}
        today={today}
        isCollapsed={section.tasks.length === 0}
        onPress={() => agenda.toggleSection(section.key)}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <AgendaFilters filters={agenda.filters} onChange={agenda.changeFilters} />
      <IndexingNotice style={styles.notice} />
      <FlatList
        data={rows}
        renderItem={renderRow}
        windowSize={WINDOW_SCREEN_COUNT}
        refreshControl={rescanControl}
        ListHeaderComponent={<AgendaEmptyState agenda={agenda} />}
        contentContainerStyle={styles.content}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  screen: {...CONTENT_COLUMN, flex: 1},
  notice: {marginHorizontal: MARGIN},
  // The bottom padding lets the last row scroll clear of the snackbar.
  content: {paddingBottom: 72},
});
