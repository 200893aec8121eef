import {normalizeUnicode} from './page_keys';
import {matchReferenceAt} from './reference_scanner';

const PAGE_EXTENSION = /\.(md|markdown|org)$/i;
const ESCAPED_BYTE = /%[0-7][0-9a-f]/gi;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)$/i;
const RESERVED_TEXT = {
  'triple-lowbar': /[/\\:*?"<>|%#]|^\.|_{3,}/g,
  legacy: /[/\\:*?"<>|%#.]/g,
};
const CONTROL_CHARACTER = /\p{Cc}/u;
const MAX_FILE_NAME_BYTES = 255;
const LONGEST_DECORATION = '..markdown.tmp';

/** Returns the format that the extension of `path` selects, or null for a file that is no page. */
export function getFileFormat(path) {
  const extension = PAGE_EXTENSION.exec(path)?.[1].toLowerCase();
  if (!extension) {
    return null;
  }
  return extension === 'org' ? 'org' : 'markdown';
}

/** Returns the extension of new files, with the dot. */
export function getFileExtension(format) {
  return format === 'org' ? '.org' : '.md';
}

/** Splits the path of a page. `directory` ends with `/` or is empty; `extension` has its dot. */
export function splitPagePath(path) {
  const nameStart = path.lastIndexOf('/') + 1;
  const nameEnd = path.lastIndexOf('.');
  return {
    directory: path.slice(0, nameStart),
    name: path.slice(nameStart, nameEnd),
    extension: path.slice(nameEnd),
  };
}

function decodeLegacyName(name) {
  const title = name.replace(/\./g, '/');
  try {
    return decodeURIComponent(title);
  } catch {
    return title;
  }
}

function decodeTripleLowbarName(name) {
  const title = name.replace(/___/g, '/').replace(ESCAPED_BYTE, decodeURIComponent);
  return title.includes('/') ? title.split('/').filter(Boolean).join('/') : title;
}

/** Returns the title that a file name without its extension stands for. */
export function decodeFileName(name, config) {
  const decodeName = config.fileNameFormat === 'legacy' ? decodeLegacyName : decodeTripleLowbarName;
  return normalizeUnicode(decodeName(name) || name);
}

function escapeCharacters(text) {
  return text.replace(
    /[^]/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Returns the file name, without an extension, that reads back as `title`. */
export function encodeFileName(title, config) {
  const name = normalizeUnicode(title).replace(
    RESERVED_TEXT[config.fileNameFormat],
    escapeCharacters,
  );
  return WINDOWS_DEVICE_NAME.test(name) ? name.replace(/.$/, escapeCharacters) : name;
}

/** Returns the path of a new file for the page `title`. */
export function getPagePath(title, config) {
  const extension = getFileExtension(config.preferredFormat);
  return `${config.pagesDirectory}/${encodeFileName(title, config)}${extension}`;
}

/** Returns the UTF-8 length of `text` as iOS stores it, or null when it has a lone surrogate. */
function countFileNameBytes(text) {
  try {
    return encodeURIComponent(text.normalize('NFD')).replace(/%../g, '.').length;
  } catch {
    return null;
  }
}

/** Returns a message for the user when `title` cannot name a page file, otherwise null. */
export function findTitleError(title, config = {fileNameFormat: 'legacy'}) {
  if (title.trim() === '') {
    return 'Enter a name';
  }
  if (title.split('/').some(segment => segment.trim() === '')) {
    return 'Put a name before and after each “/”';
  }
  const byteCount = countFileNameBytes(encodeFileName(title, config) + LONGEST_DECORATION);
  if (byteCount === null || CONTROL_CHARACTER.test(title)) {
    return 'A name cannot contain line breaks or invisible characters';
  }
  if (byteCount > MAX_FILE_NAME_BYTES) {
    return 'This name is too long';
  }
  if (/\[\[|\]\]|\]$/.test(title.replace(/\[\[[^[\]]+\]\]/g, '_'))) {
    return 'A name cannot end with “]” or have unpaired double brackets';
  }
  const isLinkable = matchReferenceAt(`[[${title}]]`, 0, config.preferredFormat)?.target === title;
  return isLinkable ? null : 'A link with this name would be read as a file or web address';
}
