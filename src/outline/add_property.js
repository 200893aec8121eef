import {getEditableText, setBlockProperty} from '../format/block_edits';
import {getBlockProperty} from '../format/block_fields';
import {parseLayout} from '../format/block_layout';
import {normalizePropertyKey} from '../format/properties';
import {findCaretIndex, selectBlock} from './selection';
import {setBlockText} from './set_block_text';

/** Adds the property `key` to the block, unless it is there, and puts the caret after its value. */
export function addProperty(document, selection, {key}) {
  const block = document.blocks[findCaretIndex(document, selection)];
  if (!block) {
    return null;
  }
  const normalizedKey = normalizePropertyKey(key);
  const value = getBlockProperty(block, normalizedKey) ?? '';
  const text = getEditableText(setBlockProperty(block, key, value, document));
  const {lines, properties} = parseLayout(text, block);
  const property = properties.find(candidate => candidate.key === normalizedKey);
  if (!property) {
    return null;
  }
  if (value === '') {
    lines[property.lineIndex] = `${lines[property.lineIndex].trimEnd()} `;
  }
  const caretOffset = lines.slice(0, property.lineIndex + 1).join('\n').length;
  return setBlockText(document, selectBlock(block.key, caretOffset), {text: lines.join('\n')});
}
