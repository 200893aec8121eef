import {isBlankLine, parseLayout, skipMetadataLines} from './block_layout';
import {normalizePropertyKey} from './properties';

// Edits of a block's content. `context` is `{format, isPreamble}`; a block serves as one.

const PROPERTY_PREFIXES = {
  inline: key => `${key}::`,
  drawer: key => `:${key}:`,
  directive: key => `#+${key}:`,
  frontMatter: key => `${key}:`,
};

// A property directly below such a line would be read as part of it.
const MULTILINE_ELEMENT = /^[ \t]*(?:[>|]|```|~~~|#\+BEGIN_|\$\$)/i;

const getIndent = line => /^[ \t]*/.exec(line)[0];

function formatProperties(form, entries) {
  return entries.map(({key, value}) => `${PROPERTY_PREFIXES[form](key)} ${value}`.trimEnd());
}

function insertLines(lines, index, newLines) {
  return [...lines.slice(0, index), ...newLines, ...lines.slice(index)];
}

function startsWithMultilineElement({lines, kinds}) {
  return kinds[0] !== 'text' || MULTILINE_ELEMENT.test(lines[0]);
}

/** Returns the index of the first line after line 1 and its planning and property lines. */
export function findBodyIndex({kinds}) {
  return skipMetadataLines(kinds, kinds[0] === 'text' ? 1 : 0);
}

function addFirstPageProperties({lines}, entries, format) {
  const newLines = formatProperties(format === 'org' ? 'directive' : 'inline', entries);
  return isBlankLine(lines[0]) ? [...newLines, ...lines] : [...newLines, '', ...lines];
}

function addFirstBlockProperties(layout, entries, format) {
  const {lines, kinds} = layout;
  if (format === 'markdown') {
    const index = startsWithMultilineElement(layout) ? 0 : findBodyIndex(layout);
    return insertLines(lines, index, formatProperties('inline', entries));
  }
  const drawer = [':PROPERTIES:', ...formatProperties('drawer', entries), ':END:'];
  if (kinds[0] !== 'text') {
    return ['', ...drawer, ...lines];
  }
  const indent = kinds[1] === 'planning' ? getIndent(lines[1]) : '';
  return insertLines(
    lines,
    findBodyIndex(layout),
    drawer.map(line => indent + line),
  );
}

function addProperties(layout, entries, {format, isPreamble}) {
  const {lines, properties, propertyGroup} = layout;
  const directives = properties.filter(property => property.form === 'directive');
  if (directives.length > 0) {
    const index = directives[directives.length - 1].lineIndex + 1;
    return insertLines(lines, index, formatProperties('directive', entries));
  }
  if (propertyGroup) {
    const {form, lastIndex} = propertyGroup;
    const index = form === 'inline' ? lastIndex + 1 : lastIndex;
    const indent = getIndent(lines[index - 1]);
    const newLines = formatProperties(form, entries).map(line => indent + line);
    return insertLines(lines, index, newLines);
  }
  return isPreamble
    ? addFirstPageProperties(layout, entries, format)
    : addFirstBlockProperties(layout, entries, format);
}

/** Returns the indexes of the lines of `removed`, and of the delimiters of a group left empty. */
export function getPropertyLineIndexes({properties, propertyGroup}, removed) {
  const indexes = new Set(removed.map(property => property.lineIndex));
  const members = properties.filter(property => property.form === propertyGroup?.form);
  if (members.length > 0 && members.every(property => indexes.has(property.lineIndex))) {
    indexes.add(propertyGroup.firstIndex).add(propertyGroup.lastIndex);
  }
  return indexes;
}

function replaceValue(line, {valueStart, value: oldValue}, value) {
  const prefix = line.slice(0, valueStart);
  return oldValue === '' ? `${prefix.trimEnd()} ${value}` : prefix + value;
}

/** Returns `content` with a line for each `{key, value}` of `entries`, also for a repeated key. */
export function addContentProperties(content, entries, context) {
  return entries.length === 0
    ? content
    : addProperties(parseLayout(content, context), entries, context).join('\n');
}

/** Returns `content` with the property set, or removed when `value` is null. */
export function setContentProperty(content, key, value, context) {
  const layout = parseLayout(content, context);
  const normalizedKey = normalizePropertyKey(key);
  const existing = layout.properties.filter(property => property.key === normalizedKey);
  if (value === null) {
    const removedIndexes = getPropertyLineIndexes(layout, existing);
    return layout.lines.filter((_, index) => !removedIndexes.has(index)).join('\n');
  }

  const text = String(value)
    .split(/[\r\n]+/)
    .join(' ')
    .trim();
  const property = existing[existing.length - 1];
  if (!property) {
    return addProperties(layout, [{key, value: text}], context).join('\n');
  }
  if (property.value === text) {
    return content;
  }
  const {lines} = layout;
  lines[property.lineIndex] = replaceValue(lines[property.lineIndex], property, text);
  return lines.join('\n');
}
