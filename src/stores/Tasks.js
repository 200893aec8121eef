import {observable} from 'mobx';
import {getParent, getRoot, types} from 'mobx-state-tree';
import pLimit from 'p-limit';
import {listAgendaSections} from '../database/agenda';
import {getBlockFields} from '../format/block_fields';
import {isClosedState} from '../format/markers';
import {cycleTask} from '../outline/cycle_task';
import {setPlanningDate} from '../outline/set_planning_date';
import {findBlock} from '../outline/tree';
import {formatRelativeDate} from '../utils/date_labels';

/** Lists keep their rows in position for this long after the last tap on a task. */
const ROW_HOLD_DURATION_MS = 2000;

const WORKFLOW_BY_STARTED_STATE = {DOING: 'todo', NOW: 'now'};

// Only an IndexedBlock has a `key`. Other locators come from an open document and are current.
const getRowKey = ({key, path, position}) => key && `${key}:${position}:${path}`;
const getTaskIdentity = (path, fields) => `${path}\n${fields.displayText}`;

function describeCompletion({taskState, scheduled, deadline}, today) {
  if (isClosedState(taskState)) {
    return 'Task completed';
  }
  const {date} = scheduled?.repeater ? scheduled : deadline;
  return `Task completed. Next: ${formatRelativeDate(date, today)}`;
}

/** Edits of tasks from outside the editor, and the agenda. */
export const Tasks = types
  .model('Tasks')
  .volatile(() => ({isHoldingRows: false, editedSourceByRowKey: observable.map()}))
  .views(self => ({
    /** Returns a listed block with the edits made since its list was loaded. */
    getCurrentBlock(block) {
      const source = self.editedSourceByRowKey.get(getRowKey(block));
      return source === undefined ? block : {...block, source};
    },
  }))
  .actions(self => {
    let holdTimer = null;
    return {
      holdRows() {
        self.isHoldingRows = true;
        clearTimeout(holdTimer);
        holdTimer = setTimeout(self.releaseRows, ROW_HOLD_DURATION_MS);
      },
      releaseRows() {
        clearTimeout(holdTimer);
        self.isHoldingRows = false;
        self.editedSourceByRowKey.clear();
      },
      recordEdit(locator, source) {
        if (self.isHoldingRows && getRowKey(locator)) {
          self.editedSourceByRowKey.set(getRowKey(locator), source);
        }
      },
    };
  })
  .actions(self => {
    // A second tap must see the result of the first.
    const enqueue = pLimit(1);
    // A file does not record whether DONE came from DOING or NOW, so this lasts one session.
    const workflowByTaskIdentity = new Map();
    const showNotice = notice => getRoot(self).notices.show(notice);

    async function undoEdit(result, locator, previousSource) {
      if (await result.undo()) {
        self.recordEdit(locator, previousSource);
      } else {
        showNotice({message: 'That page has changed since, so this cannot be undone'});
      }
    }

    /** Resolves with `{previousFields, fields, undo}`, or with null after showing a notice. */
    async function editTask(locator, command, options) {
      const {path, position, source} = self.getCurrentBlock(locator);
      const {documents} = getParent(self);
      const result = await documents.editBlock({path, position, source}, command, options);
      if (!result) {
        showNotice({message: 'That task has changed or cannot be read. Open its page to see it.'});
        return null;
      }
      const {document, selection} = result;
      const block = findBlock(document, selection.blockKeys[0]);
      self.recordEdit(locator, block.source);
      if (documents.blockedDocuments.some(openDocument => openDocument.path === path)) {
        showNotice({message: 'The change is kept but not saved yet. Open its page to see why.'});
        return null;
      }
      return {
        previousFields: getBlockFields({...block, source}),
        fields: getBlockFields(block),
        undo: () => enqueue(() => undoEdit(result, locator, source)),
      };
    }

    async function applyCycle(locator) {
      const cycleFromKnownState = (document, selection) => {
        const block = findBlock(document, selection.blockKeys[0]);
        const identity = getTaskIdentity(locator.path, getBlockFields(block));
        const workflow = workflowByTaskIdentity.get(identity) ?? getParent(self).config.workflow;
        return cycleTask(document, selection, {now: new Date(), workflow});
      };
      const edit = await editTask(locator, cycleFromKnownState);
      const completedWorkflow = edit && WORKFLOW_BY_STARTED_STATE[edit.previousFields.taskState];
      if (!completedWorkflow) {
        return;
      }
      workflowByTaskIdentity.set(getTaskIdentity(locator.path, edit.fields), completedWorkflow);
      const message = describeCompletion(edit.fields, getRoot(self).clock.today);
      showNotice({message, actionLabel: 'Undo', onAction: edit.undo});
    }

    async function applyDate(locator, {kind, timestamp}) {
      const edit = await editTask(locator, setPlanningDate, {kind, timestamp});
      if (edit) {
        const prefix = kind === 'deadline' ? 'Due' : 'Scheduled for';
        const message = timestamp
          ? `${prefix} ${formatRelativeDate(timestamp.date, getRoot(self).clock.today)}`
          : 'Date cleared';
        showNotice({message, actionLabel: 'Undo', onAction: edit.undo});
      }
    }

    return {
      /** Moves the task to its next state, and offers Undo when that completes it. */
      cycleTask(locator) {
        self.holdRows();
        return enqueue(() => applyCycle(locator));
      },
      /** Sets the `kind` date of the task, or clears it when `timestamp` is null. */
      setDate(locator, {kind, timestamp}) {
        return enqueue(() => applyDate(locator, {kind, timestamp}));
      },
      /** Takes the options of `listAgendaSections`. */
      loadAgenda(options) {
        return getParent(self).index.read(listAgendaSections, options);
      },
    };
  });
