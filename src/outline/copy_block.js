import {createBlock, setBlockProperty} from '../format/block_edits';
import {getBlockFields} from '../format/block_fields';
import {createBlockKey} from '../format/document';
import {LINE_ENDING, getLengthBeforeEnding} from '../format/line_endings';
import {translateBlock} from './translate_block';

/** Returns `block`, from any file, in the format and line ending of `document`. Keeps its key. */
export function convertBlock(block, document) {
  const {key, format, depth} = block;
  if (format !== document.format) {
    return {...translateBlock(block, document), key, depth};
  }
  const {source} = block.isPreamble
    ? createBlock({content: getBlockFields(block).content.trim()}, document)
    : block;
  const lines = source.slice(0, getLengthBeforeEnding(source)).split(LINE_ENDING);
  return {
    key,
    format,
    depth,
    isPreamble: false,
    source: lines.map(line => line + document.lineEnding).join(''),
  };
}

/** Returns a copy of `block` for `document`, with a new key and without its id. */
export function copyBlock(block, document) {
  const copy = {...convertBlock(block, document), key: createBlockKey()};
  return setBlockProperty(copy, 'id', null, document);
}
