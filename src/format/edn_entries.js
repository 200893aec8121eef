// Locates the entries of an EDN map without interpreting them. A config holds Clojure code, such
// as `#(...)` and `'form`, that an EDN parser rejects, and a value must be replaceable in place.

const TOKEN =
  /[\s,]+|;[^\r\n]*|#?"[^"\\]*(?:\\[^][^"\\]*)*"|#_|#?[([{]|[)\]}]|['`@~]|(?:\\[^]|[^\s,;"()[\]{}])+|"/g;
const IGNORED_TOKEN = /^[\s,;]/;
const OPENER = /^#?[([{]$/;
const CLOSERS = {'(': ')', '[': ']', '{': '}'};
// A quote or a tag such as `#uuid` belongs to the form that follows it.
const FORM_PREFIX = /^(?:['`@~]|#[a-z][^"]*)$/i;

function createSyntaxError(text, offset, description) {
  const lineNumber = text.slice(0, offset).split('\n').length;
  return new SyntaxError(`Invalid EDN at line ${lineNumber}: ${description}`);
}

/** Returns the top-level forms as `{start, end, children}`; only collections have `children`. */
function readForms(text) {
  const openForms = [{children: [], prefixes: []}];
  for (const {0: token, index: start} of text.matchAll(TOKEN)) {
    const parent = openForms[openForms.length - 1];
    const end = start + token.length;
    if (IGNORED_TOKEN.test(token)) {
      continue;
    }
    if (token === '"') {
      throw createSyntaxError(text, start, 'unterminated string');
    }
    if (OPENER.test(token)) {
      openForms.push({start, opener: token, children: [], prefixes: []});
    } else if (')]}'.includes(token)) {
      if (token !== CLOSERS[parent.opener?.slice(-1)]) {
        throw createSyntaxError(text, start, `unexpected "${token}"`);
      }
      openForms.pop();
      addForm(openForms[openForms.length - 1], {...parent, end});
    } else if (token === '#_' || FORM_PREFIX.test(token)) {
      parent.prefixes.push({token, start});
    } else {
      addForm(parent, {start, end});
    }
  }
  if (openForms.length > 1) {
    const {start, opener} = openForms.pop();
    throw createSyntaxError(text, start, `"${opener}" is not closed`);
  }
  return openForms[0].children;
}

function addForm(parent, form) {
  while (parent.prefixes.length > 0) {
    const prefix = parent.prefixes.pop();
    if (prefix.token === '#_') {
      return;
    }
    form.start = prefix.start;
  }
  parent.children.push(form);
}

/**
 * Returns `{entries, end}` for the map in `text`, or null when `text` has no form. `entries` maps
 * each keyword, without its colon, to the `{start, end}` of its value; `end` follows the last one.
 * @throws {SyntaxError} when `text` is not one balanced map.
 */
export function findMapEntries(text) {
  const [map, extraForm] = readForms(text);
  if (!map) {
    return null;
  }
  if (map.opener !== '{' || extraForm) {
    throw createSyntaxError(text, (extraForm ?? map).start, 'expected exactly one map');
  }
  const {children} = map;
  if (children.length % 2 !== 0) {
    throw createSyntaxError(text, map.end, 'a key of the map has no value');
  }
  const entries = new Map();
  for (let index = 0; index < children.length; index += 2) {
    entries.set(text.slice(children[index].start + 1, children[index].end), children[index + 1]);
  }
  return {entries, end: children[children.length - 1]?.end ?? map.start + 1};
}
