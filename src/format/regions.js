import sortedIndex from 'lodash/sortedIndex';

// A region is a run of lines, such as a code fence, in which no block or property starts.

const SHARED_OPENERS = '```|~~~|#\\+(?:BEGIN|begin|Begin)_\\S+|\\$\\$';
const LATEX_OPENER = '\\\\begin\\{[^{}\\n]+\\}';

export const DRAWER_OPENER = ':[A-Za-z][\\w-]*:(?=[ \\t]*\\r?\\n)';
export const HTML_OPENER = '<!--|<[A-Za-z][A-Za-z0-9-]*(?:\\s[^<>]*[^<>/]|\\s)?>';

/** Regular expression sources, without capture groups, of the openers that hide block starts. */
export const REGION_OPENERS = {
  markdown: [SHARED_OPENERS, LATEX_OPENER, DRAWER_OPENER, HTML_OPENER].join('|'),
  org: [SHARED_OPENERS, LATEX_OPENER].join('|'),
};

// Group 1 of a closer is its name, which must equal the name in the opener.
const CLOSERS = {
  fence: /\n[ \t]*()(?:```|~~~)[`~]*/g,
  block: /\n[ \t]*#\+END_(\S+)/gi,
  math: /()\$\$/g,
  latex: /\\end\{([^{}\n]+)\}/g,
  drawer: /\n[ \t]*():END:/gi,
  comment: /()-->/g,
  html: /<\/([A-Za-z][A-Za-z0-9-]*)>/g,
};

function describeOpener(opener) {
  switch (opener[0]) {
    case '#':
      return {kind: 'block', name: opener.slice('#+BEGIN_'.length).toLowerCase()};
    case '$':
      return {kind: 'math', name: ''};
    case '\\':
      return {kind: 'latex', name: opener.slice('\\begin{'.length, -1).toLowerCase()};
    case ':':
      return {kind: 'drawer', name: ''};
    case '<':
      return opener === '<!--'
        ? {kind: 'comment', name: ''}
        : {kind: 'html', name: /[^<>\s]+/.exec(opener)[0].toLowerCase()};
    default:
      return {kind: 'fence', name: ''};
  }
}

function indexClosers(text, pattern) {
  const closersByName = new Map();
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const name = match[1].toLowerCase();
    if (!closersByName.has(name)) {
      closersByName.set(name, {starts: [], ends: []});
    }
    const closers = closersByName.get(name);
    closers.starts.push(match.index);
    closers.ends.push(pattern.lastIndex);
  }
  return closersByName;
}

/**
 * Returns `findRegionEnd(opener, openerEnd)`, which gives the offset in `text` after the region's
 * closer, or -1 for an unclosed region. Each kind of closer is indexed once, on first use, so that
 * many unclosed openers do not each search the rest of the text.
 */
export function createRegionFinder(text) {
  const closersByKind = {};
  return function findRegionEnd(opener, openerEnd) {
    const {kind, name} = describeOpener(opener);
    if (kind === 'drawer' && opener.toUpperCase() === ':END:') {
      return -1;
    }
    closersByKind[kind] ??= indexClosers(text, CLOSERS[kind]);
    const closers = closersByKind[kind].get(name);
    return closers?.ends[sortedIndex(closers.starts, openerEnd)] ?? -1;
  };
}

/** Returns the line that closes a fence, `#+BEGIN` or `$$` opener, or null for other openers. */
export function getRegionCloser(opener) {
  const {kind} = describeOpener(opener);
  if (kind === 'block') {
    return opener.replace('BEGIN', 'END').replace(/^#\+begin/i, '#+end');
  }
  return kind === 'fence' || kind === 'math' ? opener : null;
}

const FRONT_MATTER_OPENER = /^---[ \t]*\r?\n(?=[^\s:]+:)/;
const FRONT_MATTER_CLOSER = /\n---[ \t]*(?=\r?\n|$)/;

/** Returns the offset after the closing `---` of the front matter that starts `text`, or 0. */
export function findFrontMatterEnd(text) {
  const closer = FRONT_MATTER_OPENER.test(text) && FRONT_MATTER_CLOSER.exec(text);
  return closer ? closer.index + closer[0].length : 0;
}
