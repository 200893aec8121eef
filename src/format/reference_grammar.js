import {isUuid} from './block_fields';

// Every repetition here is bounded or stops at the next opener, which keeps a scan linear on text
// with thousands of unclosed brackets.

/** Source of `[[...]]` with up to `depth` levels of references inside. */
function createPageSource(depth) {
  const nested = depth > 0 ? `${createPageSource(depth - 1)}|` : '';
  const plain = '[^[\\]\\n]*';
  return `\\[\\[${plain}(?:(?:${nested}\\[(?!\\[)|\\](?!\\]))${plain}){0,16}\\]\\]`;
}

export const PAGE_SOURCE = createPageSource(2);
const BLOCK_SOURCE = '\\(\\([^()\\n]+\\)\\)';
const LABEL_SOURCE = '[^[\\]\\n]*(?:\\[{1,2}[^[\\]\\n]*\\]{1,2}[^[\\]\\n]*){0,16}';
const URL_SOURCE = '[^()\\n]*(?:\\([^()\\n]*\\)[^()\\n]*){0,16}';

const PAGE = new RegExp(PAGE_SOURCE, 'y');
const BLOCK = new RegExp(BLOCK_SOURCE, 'y');
const TAG = /#[^\s,!?'":#]*[^\s,!?'":#.;]/y;
const MACRO = /\{\{[ \t]*([^\s{}(]+)((?:[ \t(][^{}\n]*)?)\}\}/y;
const MACRO_ARGUMENT = new RegExp(
  `\\s*("(?:[^"\\\\]|\\\\.){0,2000}"|${PAGE_SOURCE}|[^,]*)\\s*`,
  'y',
);
const ORG_LINK = new RegExp(`\\[\\[([^[\\]\\n]+)\\]\\[(${LABEL_SOURCE})\\]\\]`, 'y');
const MARKDOWN_LINK = new RegExp(
  `\\[(${LABEL_SOURCE})\\]\\((${PAGE_SOURCE}|${BLOCK_SOURCE}|${URL_SOURCE})\\)`,
  'y',
);

const ASSET_PATH = /^[./]*(?:assets|draws)\//;
const ORG_EXTERNAL_TARGET = /^(?:[a-z][a-z0-9+.-]*:\/\/|(?:file|mailto|tel):|\.{1,2}\/)/i;
const PAGE_FILE_PATH = /^(?![a-z][a-z0-9+.-]*:\/\/|mailto:|www\.).*\.(?:md|markdown|org)$/i;

export function matchAt(pattern, text, offset) {
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

function createSpan(kind, start, end, target, targetStart) {
  return {kind, start, end, target, targetStart};
}

/** A link to a URL or an asset. It is no reference, but it hides the references inside it. */
const createExternalLink = (start, end) => ({kind: 'link', start, end});

function createBlockSpan(start, end, id, idStart) {
  return isUuid(id) ? createSpan('block', start, end, id.toLowerCase(), idStart) : null;
}

function matchPage(text, offset, format) {
  const match = matchAt(PAGE, text, offset);
  if (!match) {
    return null;
  }
  const end = offset + match[0].length;
  const target = match[0].slice(2, -2);
  if (target.trim() === '') {
    return null;
  }
  if (ASSET_PATH.test(target) || (format === 'org' && ORG_EXTERNAL_TARGET.test(target))) {
    return createExternalLink(offset, end);
  }
  const blockSpan =
    format === 'org' &&
    target.startsWith('id:') &&
    createBlockSpan(offset, end, target.slice(3), offset + 5);
  return blockSpan || createSpan('page', offset, end, target, offset + 2);
}

function matchBlock(text, offset) {
  const match = matchAt(BLOCK, text, offset);
  return (
    match && createBlockSpan(offset, offset + match[0].length, match[0].slice(2, -2), offset + 2)
  );
}

/** A link to a page file references the page that its label names. */
function createFileLink(start, end, label, labelStart, path, pathStart) {
  return {...createSpan('page', start, end, label, labelStart), label, path, pathStart};
}

function matchOrgLink(text, offset) {
  const match = matchAt(ORG_LINK, text, offset);
  if (!match) {
    return matchPage(text, offset, 'org');
  }
  const [source, destination, label] = match;
  const end = offset + source.length;
  if (label !== '' && destination.startsWith('file:') && PAGE_FILE_PATH.test(destination)) {
    const labelStart = end - 2 - label.length;
    return createFileLink(offset, end, label, labelStart, destination, offset + 2);
  }
  const inner = matchBlock(destination, 0) ?? matchPage(`[[${destination}]]`, 0, 'org');
  if (!inner || inner.kind === 'link') {
    return createExternalLink(offset, end);
  }
  return {...createSpan(inner.kind, offset, end, inner.target, offset + 2), label};
}

function matchMarkdownLink(text, offset) {
  const match = matchAt(MARKDOWN_LINK, text, offset);
  if (!match) {
    return null;
  }
  const [source, label, destination] = match;
  const end = offset + source.length;
  const destinationStart = end - 1 - destination.length;
  const inner = matchPage(text, destinationStart, 'markdown') ?? matchBlock(text, destinationStart);
  if (inner && inner.kind !== 'link' && inner.end === end - 1) {
    return {...inner, start: offset, end, label};
  }
  if (label.trim() !== '' && PAGE_FILE_PATH.test(destination) && !ASSET_PATH.test(destination)) {
    return createFileLink(offset, end, label, offset + 1, destination, destinationStart);
  }
  return createExternalLink(offset, end);
}

function matchTag(text, offset, format) {
  const page = text[offset + 1] === '[' && matchPage(text, offset + 1, format);
  if (page && page.kind === 'page') {
    return createSpan('tag', offset, page.end, page.target, page.targetStart);
  }
  const match = matchAt(TAG, text, offset);
  return (
    match && createSpan('tag', offset, offset + match[0].length, match[0].slice(1), offset + 1)
  );
}

/** Returns null when text follows a quoted or `[[...]]` argument without a comma. */
function splitMacroArguments(text) {
  const args = [];
  for (let offset = 0; offset < text.length; offset = MACRO_ARGUMENT.lastIndex + 1) {
    args.push(matchAt(MACRO_ARGUMENT, text, offset)[1].trim());
    if (MACRO_ARGUMENT.lastIndex < text.length && text[MACRO_ARGUMENT.lastIndex] !== ',') {
      return null;
    }
  }
  return args;
}

function matchMacro(text, offset) {
  const match = matchAt(MACRO, text, offset);
  const target = match?.[2].trim();
  const args = match && splitMacroArguments(target);
  if (!args) {
    return null;
  }
  const end = offset + match[0].length;
  const targetStart = end - 2 - match[2].trimStart().length;
  return {...createSpan('macro', offset, end, target, targetStart), name: match[1], args};
}

/** Returns the reference, macro or external link (`kind: 'link'`) that starts at `offset`. */
export function matchSpanAt(text, offset, format) {
  switch (text[offset]) {
    case '[':
      if (format === 'org') {
        return matchOrgLink(text, offset);
      }
      return matchPage(text, offset, format) ?? matchMarkdownLink(text, offset);
    case '(':
      return matchBlock(text, offset);
    case '#':
      return matchTag(text, offset, format);
    case '{':
      return matchMacro(text, offset);
    default:
      return null;
  }
}
