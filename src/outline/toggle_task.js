import {getBlockFields} from '../format/block_fields';
import {editCaretBlock} from './block_text';
import {closeOpenClocks} from './tasks/logbook';
import {getFirstMarker, setTaskHead} from './tasks/task_head';

/** Makes a block a task of `workflow`, or removes its marker and stops its clock at `now`. */
export function toggleTask(document, selection, {now, workflow}) {
  return editCaretBlock(document, selection, block =>
    getBlockFields(block).marker
      ? setTaskHead(closeOpenClocks(block, now, document), {marker: null}, document)
      : setTaskHead(block, {marker: getFirstMarker(workflow)}, document),
  );
}
