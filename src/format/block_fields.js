import {isDisplayedKind, parseLayout} from './block_layout';
import {getBlockContent} from './block_lines';
import {hasLineEnding} from './line_endings';
import {MARKERS, MARKER_SOURCE, TASK_STATE_BY_MARKER} from './markers';

const TASK_HEAD = `(?:(${MARKER_SOURCE})(?: +|$))?(?:\\[#([^\\s\\]])\\] *)?`;
const HEAD_PATTERNS = {
  markdown: new RegExp(`^[ \\t]*(?:(#+)(?:[ \\t]+|(?=\\n)|$))?${TASK_HEAD}`),
  org: new RegExp(`^[ \\t]*()${TASK_HEAD}`),
};
const HEAD_INITIALS = ` \t#[${MARKERS.map(marker => marker[0]).join('')}`;
const NO_HEAD = {length: 0, hashCount: 0, marker: null, priority: null};
const NO_PROPERTIES = [];
const MAX_HEADING_LEVEL = 6;
const UUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const fieldsByBlock = new WeakMap();

export function isUuid(text) {
  return UUID.test(text);
}

/**
 * Reads the heading hashes, marker and priority that start a block's `content`.
 * @returns {{length, hashCount, marker, priority}} `length` is the offset of the remaining text.
 */
export function parseHead(content, format) {
  const match = HEAD_PATTERNS[format].exec(content);
  if (match[0] === '') {
    return NO_HEAD;
  }
  return {
    length: match[0].length,
    hashCount: match[1]?.length ?? 0,
    marker: match[2] ?? null,
    priority: match[3] ?? null,
  };
}

function readHead(block, content) {
  if (block.isPreamble || !HEAD_INITIALS.includes(content[0])) {
    return NO_HEAD;
  }
  const head = parseHead(content, block.format);
  // A marker needs a space after it, except at the end of the file.
  const endsAtLineBreak =
    head.length === content.length && content.endsWith(head.marker) && hasLineEnding(block.source);
  return head.marker && endsAtLineBreak
    ? {...head, marker: null, length: head.length - head.marker.length}
    : head;
}

function readHeadingProperty(value, depth = 0) {
  const level = value === 'true' ? depth + 1 : Number(value);
  return Number.isInteger(level) && level > 0 ? Math.min(level, MAX_HEADING_LEVEL) : null;
}

function addLayoutFields(fields, block, head) {
  const {lines, kinds, properties, scheduled, deadline} = parseLayout(fields.content, block);
  const displayLines = lines.filter((_, index) => isDisplayedKind(kinds[index]));
  const headLength = isDisplayedKind(kinds[0]) ? head.length : 0;
  fields.displayText = displayLines.join('\n').slice(headLength).trim();
  fields.scheduled = scheduled;
  fields.deadline = deadline;
  if (properties.length === 0) {
    return;
  }
  const valuesByKey = new Map();
  properties.forEach(({key, value}) => valuesByKey.set(key, value));
  fields.properties = [];
  valuesByKey.forEach((value, key) => fields.properties.push({key, value}));
  const id = valuesByKey.get('id');
  fields.id = id && isUuid(id) ? id.toLowerCase() : null;
  fields.isCollapsed = valuesByKey.get('collapsed') === 'true';
  fields.headingLevel ??= readHeadingProperty(valuesByKey.get('heading'), block.depth);
}

/** Every line of properties, dates or a drawer has a colon, and only `key::` can be alone. */
function mayHoldMetadata(block, content) {
  return content.includes(block.isPreamble || content.includes('\n') ? ':' : '::');
}

/** Like `getBlockFields`, without the cache, for callers that visit each block once. */
export function parseBlockFields(block) {
  const content = getBlockContent(block);
  const head = readHead(block, content);
  const fields = {
    content,
    displayText: '',
    marker: head.marker,
    taskState: head.marker && TASK_STATE_BY_MARKER[head.marker],
    priority: head.priority,
    headingLevel: head.hashCount > 0 ? Math.min(head.hashCount, MAX_HEADING_LEVEL) : null,
    id: null,
    isCollapsed: false,
    scheduled: null,
    deadline: null,
    properties: NO_PROPERTIES,
  };
  if (mayHoldMetadata(block, content)) {
    addLayoutFields(fields, block, head);
  } else {
    fields.displayText = content.slice(head.length).trim();
  }
  return fields;
}

/**
 * Returns the parsed fields of a block, cached by object identity. Needs only `format`, `source`
 * and `isPreamble`. For a repeated property key, the last value counts.
 */
export function getBlockFields(block) {
  let fields = fieldsByBlock.get(block);
  if (!fields) {
    fields = parseBlockFields(block);
    fieldsByBlock.set(block, fields);
  }
  return fields;
}

/** Returns the value of the normalized property `key`, or null. */
export function getBlockProperty(block, key) {
  return getBlockFields(block).properties.find(property => property.key === key)?.value ?? null;
}
