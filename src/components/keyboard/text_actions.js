import {getBlockFields, parseHead} from '../../format/block_fields';
import {PRIORITIES} from '../../format/markers';
import {insertLineBreak} from '../../outline/insert_line_break';
import {setPlanningDate} from '../../outline/set_planning_date';
import {setPriority} from '../../outline/set_priority';
import {toggleTask} from '../../outline/toggle_task';
import {wrapText} from '../../outline/wrap_text';
import {getAnchorBlock, isTreeBlockSelected} from './block_actions';
import {suspendKeyboard} from './use_action_context';

/** Surrounds the selected text and leaves the caret before `closer`, which opens suggestions. */
export function insertTrigger(editor, opener, closer = '') {
  const {start, end} = editor.selection;
  const text = opener + editor.text.slice(start, end);
  editor.replaceText(start, end, text + closer, start + text.length);
}

function insertTagTrigger({editor}) {
  const followsWord = /\S/.test(editor.text.charAt(editor.selection.start - 1));
  insertTrigger(editor, followsWord ? ' #' : '#');
}

function cyclePriority({editor}) {
  const {priority} = parseHead(editor.text, editor.openDocument.document.format);
  editor.runCommand(setPriority, {priority: PRIORITIES[PRIORITIES.indexOf(priority) + 1] ?? null});
}

async function editDate({editor, showSheet}, kind) {
  editor.openDocument.commitDraft();
  const timestamp = getBlockFields(getAnchorBlock(editor))[kind];
  const result = await showSheet('date', {kind, timestamp});
  if (result) {
    editor.runCommand(setPlanningDate, {kind, timestamp: result.timestamp});
  }
}

/** The actions on the text of the edited block. */
export const TEXT_ACTIONS = {
  task: {
    label: 'Task',
    icon: 'task',
    isEnabled: isTreeBlockSelected,
    perform: ({editor, graph}) =>
      editor.runCommand(toggleTask, {now: new Date(), workflow: graph.config.workflow}),
  },
  priority: {
    label: 'Priority',
    icon: 'priority',
    isEnabled: isTreeBlockSelected,
    perform: cyclePriority,
  },
  schedule: {
    label: 'Schedule',
    icon: 'schedule',
    isEnabled: isTreeBlockSelected,
    perform: context => suspendKeyboard(context.editor, () => editDate(context, 'scheduled')),
  },
  deadline: {
    label: 'Deadline',
    icon: 'deadline',
    isEnabled: isTreeBlockSelected,
    perform: context => suspendKeyboard(context.editor, () => editDate(context, 'deadline')),
  },
  media: {
    label: 'Insert media',
    icon: 'image',
    perform: ({editor, insertMedia}) => suspendKeyboard(editor, insertMedia),
  },
  pageLink: {
    label: 'Link to page',
    icon: 'brackets',
    perform: ({editor}) => insertTrigger(editor, '[[', ']]'),
  },
  tag: {label: 'Tag', icon: 'tag', perform: insertTagTrigger},
  bold: {
    label: 'Bold',
    icon: 'bold',
    perform: ({editor}) => editor.runCommand(wrapText, {style: 'bold'}),
  },
  italic: {
    label: 'Italic',
    icon: 'italic',
    perform: ({editor}) => editor.runCommand(wrapText, {style: 'italic'}),
  },
  lineBreak: {
    label: 'Line break',
    icon: 'lineBreak',
    perform: ({editor}) => editor.runCommand(insertLineBreak),
  },
  undo: {
    label: 'Undo edit',
    icon: 'undo',
    isEnabled: ({documents}) => documents.canUndo,
    perform: ({editor}) => editor.undo(),
  },
  redo: {
    label: 'Redo edit',
    icon: 'redo',
    isEnabled: ({documents}) => documents.canRedo,
    perform: ({editor}) => editor.redo(),
  },
  dismiss: {
    label: 'Hide keyboard',
    icon: 'dismissKeyboard',
    perform: ({editor}) => editor.stopEditing(),
  },
};
