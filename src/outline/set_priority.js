import {editCaretBlock} from './block_text';
import {setTaskHead} from './tasks/task_head';

/** Sets `priority` to `'A'`, `'B'` or `'C'`, or removes it when null. */
export function setPriority(document, selection, {priority}) {
  return editCaretBlock(document, selection, block => setTaskHead(block, {priority}, document));
}
