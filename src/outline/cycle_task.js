import {lightFormat} from 'date-fns/lightFormat';
import {getBlockFields} from '../format/block_fields';
import {formatLocalDate} from '../utils/local_date';
import {editCaretBlock} from './block_text';
import {appendLogbookEntries, closeOpenClocks, formatCompletionEntry} from './tasks/logbook';
import {PLANNING_KINDS, setPlanningTimestamp} from './tasks/planning_lines';
import {isRepeating, repeatTimestamp} from './tasks/repeat_timestamp';
import {getFirstMarker, setTaskHead} from './tasks/task_head';

const NEXT_MARKERS = {TODO: 'DOING', DOING: 'DONE', LATER: 'NOW', NOW: 'DONE'};

function completeTask(block, now, document) {
  const fields = getBlockFields(block);
  const repeatingKinds = PLANNING_KINDS.filter(kind => isRepeating(fields[kind]));
  let result = closeOpenClocks(block, now, document);
  if (repeatingKinds.length === 0) {
    return setTaskHead(result, {marker: 'DONE'}, document);
  }
  const completion = {today: formatLocalDate(now), currentTime: lightFormat(now, 'HH:mm')};
  for (const kind of repeatingKinds) {
    const timestamp = repeatTimestamp(fields[kind], completion);
    result = setPlanningTimestamp(result, kind, timestamp, document);
  }
  result = appendLogbookEntries(result, [formatCompletionEntry(block, now)], document);
  return setTaskHead(result, {marker: fields.taskState === 'NOW' ? 'LATER' : 'TODO'}, document);
}

/**
 * Moves a task to its next state: TODO, DOING, DONE, or LATER, NOW, DONE. A closed task or a plain
 * block gets the first marker of `workflow`. Completing a task stops its clock at the Date `now`;
 * a repeating task then advances its dates, logs the completion and stays open.
 */
export function cycleTask(document, selection, {now, workflow}) {
  return editCaretBlock(document, selection, block => {
    const marker = NEXT_MARKERS[getBlockFields(block).taskState] ?? getFirstMarker(workflow);
    return marker === 'DONE'
      ? completeTask(block, now, document)
      : setTaskHead(block, {marker}, document);
  });
}
