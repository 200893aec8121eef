import sortedIndex from 'lodash/sortedIndex';

// A region is a run of lines, such as a code fence, in which no block or property starts.

const SHARED_OPENERS = '```|~~~|#\\+(?:BEGIN|begin|Begin)_\\S+|\\$\\$';
const LATEX_OPENER = '\\\\begin\\{[^{}\\n]+\\}';

export const DRAWER_OPENER = ':[A-Za-z][\\w-]*:(?=[ \\t]*\\r?\\n)';

// Other names in angle brackets, such as the `<T>` of a generic type, are text.
const HTML_ELEMENTS =
  'a|abbr|aside|audio|b|blockquote|button|center|cite|code|del|details|div|dl|em|figure|font|form|' +
  'h[1-6]|i|iframe|ins|kbd|li|mark|ol|p|pre|s|script|section|small|span|strong|style|sub|summary|' +
  'sup|svg|table|td|th|tr|u|ul|video';
const HTML_START_TAG = `<(?:${HTML_ELEMENTS})(?:\\s[^<>]*[^<>/]|\\s)?>`;
const HTML_TAG = new RegExp(`${HTML_START_TAG}|</(?:${HTML_ELEMENTS})>`, 'g');

export const HTML_OPENER = `<!--|${HTML_START_TAG}`;

// The lookahead rejects most lines before any alternative is tried.
const joinOpeners = sources => `(?=[\`~#$\\\\:<])(?:${sources.join('|')})`;

/** Regular expression sources, without capture groups, of the openers that hide block starts. */
export const REGION_OPENERS = {
  markdown: joinOpeners([SHARED_OPENERS, LATEX_OPENER, DRAWER_OPENER, HTML_OPENER]),
  org: joinOpeners([SHARED_OPENERS, LATEX_OPENER]),
};

// Group 1 of a closer is its name, which must equal the name in the opener.
const CLOSERS = {
  fence: /\n[ \t]*()(?:```|~~~)[`~]*/g,
  block: /\n[ \t]*#\+END_(\S+)/gi,
  math: /()\$\$/g,
  latex: /\\end\{([^{}\n]+)\}/g,
  drawer: /\n[ \t]*():END:/gi,
  comment: /()-->/g,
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
      return {kind: opener === '<!--' ? 'comment' : 'html', name: ''};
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

/** Maps the end of each start tag to the end of the matching end tag. Elements can nest. */
function indexElements(text) {
  const elementEnds = new Map();
  const openTagsByName = {};
  HTML_TAG.lastIndex = 0;
  for (let match = HTML_TAG.exec(text); match; match = HTML_TAG.exec(text)) {
    const openTags = (openTagsByName[/\w+/.exec(match[0])[0]] ??= []);
    if (match[0][1] === '/') {
      elementEnds.set(openTags.pop(), HTML_TAG.lastIndex);
    } else {
      openTags.push(HTML_TAG.lastIndex);
    }
  }
  return elementEnds;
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
    if (kind === 'html') {
      closersByKind.html ??= indexElements(text);
      return closersByKind.html.get(openerEnd) ?? -1;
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
