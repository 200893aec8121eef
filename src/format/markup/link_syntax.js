import {matchAt} from '../reference_grammar';
import {createTextNode} from './nodes';

const BARE_URL = /https?:\/\/(?:[^\s<>[\]()"`]|\([^\s<>()]*\))+/y;
const TRAILING_PUNCTUATION = new Set(".,;:!?'*_~^=。，");
// The label may hold one level of brackets, and the path raw spaces and one level of parentheses.
const MARKDOWN_LINK = /(!?)\[((?:[^[\]\n]|\[[^[\]\n]*\])*)\]\(((?:[^()\n]|\([^()\n]*\))+)\)/y;
const MARKDOWN_LINK_TITLE = /\s"[^"]*"$/;
const ORG_LINK = /\[\[([^[\]\n]+)\](?:\[([^[\]\n]+)\])?\]/y;
const SIZE_SUFFIX = /\{:(?:height|width) [^{}\n]*\}/y;
const ASSET_PATH = /^(?:\.{0,2}\/)*assets\//;
const IMAGE_EXTENSION = /\.(?:png|jpe?g|gif|webp|svg|bmp|heic)$/i;

function readDimension(suffix, name) {
  const match = new RegExp(`:${name} (\\d+)`).exec(suffix);
  return match ? Number(match[1]) : null;
}

/** Builds the asset match for a link that ends at `linkEnd`, consuming a size suffix after it. */
function createAssetMatch(text, linkEnd, source, label) {
  const suffix = matchAt(SIZE_SUFFIX, text, linkEnd)?.[0] ?? '';
  const width = readDimension(suffix, 'width');
  const height = readDimension(suffix, 'height');
  return {node: {type: 'asset', source, label, width, height}, end: linkEnd + suffix.length};
}

/** Matches an http or https URL at `offset`, less the punctuation that ends the sentence. */
export function matchBareUrl(text, offset) {
  const match = matchAt(BARE_URL, text, offset);
  if (!match) {
    return null;
  }
  let end = offset + match[0].length;
  while (TRAILING_PUNCTUATION.has(text[end - 1])) {
    end -= 1;
  }
  const url = text.slice(offset, end);
  return {node: {type: 'link', url, children: [createTextNode(url)]}, end};
}

/** Matches Markdown's `![label](source)`, or `[label](source)` for a source under assets/. */
export function matchAsset(text, offset) {
  const match = matchAt(MARKDOWN_LINK, text, offset);
  if (!match) {
    return null;
  }
  const [link, imagePrefix, label, destination] = match;
  const source = destination
    .replace(MARKDOWN_LINK_TITLE, '')
    .trim()
    .replace(/^<(.*)>$/, '$1');
  const isAsset = imagePrefix !== '' || ASSET_PATH.test(source);
  return isAsset ? createAssetMatch(text, offset + link.length, source, label) : null;
}

/** Matches Org's `[[target]]` or `[[target][label]]` whose target is a URL or a file. */
export function matchOrgLink(text, offset, parseInline) {
  const match = matchAt(ORG_LINK, text, offset);
  if (!match) {
    return null;
  }
  const [link, target, label] = match;
  const end = offset + link.length;
  const source = target.replace(/^file:(?!\/\/)/, '');
  const isImage = IMAGE_EXTENSION.test(source) && (!label || matchAt(SIZE_SUFFIX, text, end));
  if (isImage || ASSET_PATH.test(source)) {
    return createAssetMatch(text, end, source, label ?? '');
  }
  const children = label ? parseInline(label) : [createTextNode(target)];
  return {node: {type: 'link', url: target, children}, end};
}
