import {StyleSheet} from 'react-native';
import {observer} from 'mobx-react-lite';
import {getBlockFields} from '../../format/block_fields';
import {getPlainText} from '../../format/markup/plain_text';
import {useGraph} from '../app_context';
import {ListRow} from '../cells/list_row';
import {SwipeRow} from '../common/swipe_row';
import {BlockSummary} from '../content/block_summary';
import {FirstLine} from '../content/first_line';
import {useOpenTargets} from '../hooks/use_open_targets';
import {getCheckboxAccessibility, TaskCheckbox} from '../tasks/task_checkbox';
import {TaskDetails} from '../tasks/task_details';
import {listDateLabels} from '../tasks/timestamp_labels';
import {useEditTaskDate} from '../tasks/use_edit_task_date';

const ACCESSIBILITY_ACTIONS = [
  {name: 'open', label: 'Open in its page'},
  {name: 'reschedule', label: 'Reschedule'},
];

/** Returns the kind of the earlier date, which is the one that decides the task's section. */
function getRescheduledKind({scheduled, deadline}) {
  return deadline && (!scheduled || deadline.date < scheduled.date) ? 'deadline' : 'scheduled';
}

/** A task in the agenda: a tap cycles it, a long press opens it and a swipe reschedules it. */
export const AgendaTaskRow = observer(function AgendaTaskRow({task, sectionKey, today}) {
  const {tasks} = useGraph();
  const {openBlock} = useOpenTargets();
  const editDate = useEditTaskDate();
  const block = tasks.getCurrentBlock(task);
  const fields = getBlockFields(block);
  const dateLabels = listDateLabels(fields, {today, sectionDate: sectionKey});
  const description = [
    getPlainText(fields.displayText, block.format),
    fields.priority && `Priority ${fields.priority}`,
    ...dateLabels.map(({label}) => label),
    task.pageTitle,
  ];
  const kind = getRescheduledKind(fields);
  const actions = {
    open: () => openBlock(block),
    reschedule: () => editDate({kind, timestamp: fields[kind], getLocator: () => block}),
  };

  return (
    <SwipeRow
      action={{
        icon: 'calendar',
        label: fields[kind] ? 'Reschedule' : 'Schedule',
        onPress: actions.reschedule,
      }}>
      <ListRow
        {...getCheckboxAccessibility(fields.taskState)}
        aria-label={description.filter(Boolean).join(', ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={event => actions[event.nativeEvent.actionName]()}
        leading={
          <FirstLine>
            <TaskCheckbox taskState={fields.taskState} />
          </FirstLine>
        }
        onPress={() => tasks.cycleTask(task)}
        onLongPress={actions.open}
        style={styles.row}>
        <BlockSummary block={block} numberOfLines={3} />
        <TaskDetails dateLabels={dateLabels} pageTitle={task.pageTitle} />
      </ListRow>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
});
