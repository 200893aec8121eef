import {getEditableText, setEditableText} from '../../format/block_edits';
import {parseHead} from '../../format/block_fields';
import {parseLayout} from '../../format/block_layout';

/** Returns the marker with which a task starts in `workflow`, which is `'now'` or `'todo'`. */
export function getFirstMarker(workflow) {
  return workflow === 'now' ? 'LATER' : 'TODO';
}

/** Returns `block` with the `marker` or `priority` in `changes` set; null removes it. */
export function setTaskHead(block, changes, document) {
  const text = getEditableText(block);
  const oldHead = parseHead(text, block.format);
  const {hashCount, marker, priority} = {...oldHead, ...changes};
  const words = ['#'.repeat(hashCount), marker, priority && `[#${priority}]`].filter(Boolean);
  const head = words.map(word => `${word} `).join('');
  // A property, code block or table keeps its own line.
  const needsOwnLine =
    oldHead.length === 0 &&
    head !== '' &&
    (parseLayout(text, block).kinds[0] !== 'text' || text.startsWith('|'));
  const rest = needsOwnLine ? `\n${text}` : text.slice(oldHead.length);
  return setEditableText(block, head + rest, document);
}
