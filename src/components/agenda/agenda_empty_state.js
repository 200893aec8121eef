import {useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {observer} from 'mobx-react-lite';
import {UNDATED_SECTION} from '../../query/agenda_sections';
import {useGraph} from '../app_context';
import {EmptyState} from '../common/empty_state';
import {LoadingState} from '../common/loading_state';
import {IndexErrorState} from '../index_status/index_error_state';
import {DEFAULT_FILTERS} from './agenda_filters';

/** Explains why `agenda`, from `useAgenda`, lists nothing for the week. Null when it lists tasks. */
export const AgendaEmptyState = observer(function AgendaEmptyState({agenda}) {
  const navigation = useNavigation();
  const {index} = useGraph();
  const {rows, error, filters} = agenda;
  if (error) {
    return <IndexErrorState title="The agenda could not be loaded" onRetry={agenda.reload} />;
  }
  if (rows === null || (rows.length === 0 && !index.isComplete)) {
    return <LoadingState />;
  }
  const isFiltered = !isEqual(filters, DEFAULT_FILTERS);
  if (rows.length === 0) {
    return isFiltered ? (
      <EmptyState
        icon="filter"
        title="No matching tasks"
        message="No task up to 7 days ahead has this state and priority."
        actionLabel="Reset filters"
        onAction={() => agenda.changeFilters(DEFAULT_FILTERS)}
      />
    ) : (
      <EmptyState
        icon="agenda"
        title="Nothing is due"
        message="Start a block with TODO and give it a date, and it will be listed here."
        actionLabel="Go to today’s journal"
        onAction={() => navigation.navigate('Journals')}
      />
    );
  }
  const hasOnlyUndatedTasks = rows[0].key === UNDATED_SECTION;
  return hasOnlyUndatedTasks && !isFiltered && index.isComplete ? (
    <EmptyState
      icon="agenda"
      title="Nothing is due"
      message="To plan your week, swipe left on a task under “No date”."
    />
  ) : null;
});
