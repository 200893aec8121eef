import uniq from 'lodash/uniq';

export const ASSETS_DIRECTORY = 'assets';

const EXTENSIONS_BY_KIND = {
  image: ['png', 'jpg', 'jpeg', 'gif', 'webp', 'bmp', 'heic'],
  video: ['mp4', 'm4v', 'mov', 'webm', 'mkv', '3gp'],
  audio: ['mp3', 'm4a', 'aac', 'wav', 'ogg', 'opus', 'flac'],
  pdf: ['pdf'],
};
// Desktop resolves such a link from the graph's root, wherever the page is.
const ASSETS_PREFIX = /^(?:\.{0,2}\/)*(?=assets\/)/;
const ABSOLUTE_SOURCE = /^(?:[/\\~]|[a-z][a-z\d+.-]*:)/i;
const NAME_AND_EXTENSION = /^(.*)\.([a-z\d]{1,10})$/is;
const UNSAFE_NAME_CHARACTERS = /[^\p{L}\p{M}\p{N}-]+/gu;
const UNSAFE_LABEL_CHARACTERS = /[[\]\s]+/g;
// Keeps the UTF-8 name, with its suffix, under the file systems' limit of 255 bytes.
const MAX_STEM_LENGTH = 24;

function splitFileName(name) {
  const [, stem = name, extension = ''] = NAME_AND_EXTENSION.exec(name) ?? [];
  return {stem, extension: extension.toLowerCase()};
}

/** Returns `'image'`, `'video'`, `'audio'`, `'pdf'` or `'other'`. */
export function getAssetKind(path) {
  const {extension} = splitFileName(path);
  return (
    Object.keys(EXTENSIONS_BY_KIND).find(kind => EXTENSIONS_BY_KIND[kind].includes(extension)) ??
    'other'
  );
}

function resolveSource(source, pagePath) {
  const isInAssets = ASSETS_PREFIX.test(source);
  if (source.includes('\\') || (!isInAssets && ABSOLUTE_SOURCE.test(source))) {
    return null;
  }
  const segments = isInAssets ? [] : pagePath.split('/').slice(0, -1);
  for (const segment of source.replace(ASSETS_PREFIX, '').split('/')) {
    if (segment === '..') {
      if (segments.length === 0) {
        return null;
      }
      segments.pop();
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}

function decodeSource(source) {
  try {
    return decodeURIComponent(source);
  } catch {
    return source;
  }
}

/**
 * Returns the graph-relative paths that the link `source` on the page `pagePath` can mean: as
 * written, then percent-decoded. The list is empty when the link leaves the graph.
 */
export function listAssetPaths(source, pagePath) {
  const paths = uniq([source, decodeSource(source)]).map(text => resolveSource(text, pagePath));
  return paths.includes(null) ? [] : paths;
}

/** Returns a path in desktop's form, `assets/stem_<timestamp>_<index>.ext`, that needs no escaping. */
export function createAssetPath(name, timestamp, index) {
  const {stem, extension} = splitFileName(name.normalize('NFC'));
  const shortStem = [...stem].slice(0, MAX_STEM_LENGTH).join('');
  const safeStem = shortStem.replace(UNSAFE_NAME_CHARACTERS, '_').replace(/^_|_$/g, '') || 'file';
  return `${ASSETS_DIRECTORY}/${safeStem}_${timestamp}_${index}${extension && `.${extension}`}`;
}

/** Returns the link to the asset at `path`, labelled `name`, in the syntax of `format`. */
export function formatAssetLink({path, name}, format) {
  const source = `../${path}`;
  const label = name.replace(UNSAFE_LABEL_CHARACTERS, ' ').trim() || 'file';
  if (format === 'markdown') {
    return `![${label}](${source})`;
  }
  return getAssetKind(path) === 'image' ? `[[${source}]]` : `[[${source}][${label}]]`;
}
