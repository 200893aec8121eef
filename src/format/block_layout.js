import {HEAD_SOURCE} from './markers';
import {isValidPropertyKey, normalizePropertyKey} from './properties';
import {DRAWER_OPENER, REGION_OPENERS, createRegionFinder, findFrontMatterEnd} from './regions';
import {parseTimestamp} from './timestamps';

// Classifies the lines of a block's content. The kinds are:
//   text       prose
//   region     a line of a code fence, `#+BEGIN` block, formula, HTML element or other drawer
//   property   a line of `layout.properties`
//   delimiter  `:PROPERTIES:`, its `:END:`, or a `---` of front matter
//   planning   SCHEDULED, DEADLINE and CLOSED timestamps
//   logbook    a line of the `:LOGBOOK:` drawer

/** In each property form, group 1 is the key and the value follows the match. */
const PROPERTY_PATTERNS = {
  inline: /^[ \t]*([^\s:]+)::(?: +|$)/,
  drawer: /^[ \t]*:([^\s:]+):(?:[ \t]+|$)/,
  directive: /^[ \t]*#\+([^\s:]+):[ \t]*/,
  frontMatter: /^([^\s:]+):[ \t]*/,
};

const createOpenerPattern = openers => new RegExp(`[ \\t]*(?:^${HEAD_SOURCE})?(${openers})`, 'y');

const OPENER_PATTERNS = {
  markdown: createOpenerPattern(REGION_OPENERS.markdown),
  org: createOpenerPattern(`${REGION_OPENERS.org}|${DRAWER_OPENER}`),
};

export const PLANNING_LINE = /^[ \t]*(?:SCHEDULED|DEADLINE|CLOSED): /;
const PLANNING_ENTRY = /(SCHEDULED|DEADLINE): +(<[^<>]*>)|CLOSED: +\[[^[\]]*\]/g;
const QUOTE_LINE = /^[ \t]*>/;
const LIST_LINE = /^[ \t]*(?:[*+]|\d+\.) /;
const DRAWER_END = /^[ \t]*:END:[ \t]*$/i;

export const isDisplayedKind = kind => kind === 'text' || kind === 'region';

/** Whether a line of `kind` holds dates or properties. */
export const isMetadataKind = kind =>
  kind === 'planning' || kind === 'property' || kind === 'delimiter';

/** Returns the index of the first line from `lineIndex` on that is not a date or property line. */
export function skipMetadataLines(kinds, lineIndex) {
  let index = lineIndex;
  while (isMetadataKind(kinds[index])) {
    index += 1;
  }
  return index;
}

export const isBlankLine = line => line.trim() === '';

/** Returns the `{key, rawKey, value, form, lineIndex, valueStart}` on a line in `form`, or null. */
export function readProperty(line, form, lineIndex) {
  const match = PROPERTY_PATTERNS[form].exec(line);
  if (!match || !isValidPropertyKey(match[1])) {
    return null;
  }
  const valueStart = match[0].length;
  const value = line.slice(valueStart).trimEnd();
  return {
    key: normalizePropertyKey(match[1]),
    rawKey: match[1],
    value,
    form,
    lineIndex,
    valueStart,
  };
}

function addProperty(layout, property) {
  layout.properties.push(property);
  layout.kinds[property.lineIndex] = 'property';
}

/** Reads the properties between two delimiter lines. One line of another shape voids them all. */
function addPropertyGroup(layout, form, firstIndex, lastIndex) {
  const properties = layout.lines
    .slice(firstIndex + 1, lastIndex)
    .map((line, index) => readProperty(line, form, firstIndex + 1 + index));
  if (properties.includes(null)) {
    return;
  }
  layout.kinds[firstIndex] = 'delimiter';
  layout.kinds[lastIndex] = 'delimiter';
  layout.propertyGroup = {form, firstIndex, lastIndex};
  properties.forEach(property => addProperty(layout, property));
}

function addRegion(layout, opener, firstIndex, lastIndex) {
  const isDrawer =
    layout.lines[firstIndex].trim() === opener && DRAWER_END.test(layout.lines[lastIndex]);
  const drawerName = isDrawer ? opener.toUpperCase() : null;
  layout.kinds.fill(drawerName === ':LOGBOOK:' ? 'logbook' : 'region', firstIndex, lastIndex + 1);
  if (drawerName === ':PROPERTIES:' && !layout.propertyGroup) {
    addPropertyGroup(layout, 'drawer', firstIndex, lastIndex);
  }
}

function addPlanningLine(layout, lineIndex) {
  const otherText = layout.lines[lineIndex].replace(PLANNING_ENTRY, (entry, keyword, text) => {
    if (!keyword) {
      return '';
    }
    const timestamp = parseTimestamp(text);
    layout[keyword === 'SCHEDULED' ? 'scheduled' : 'deadline'] ??= timestamp;
    return timestamp ? '' : entry;
  });
  if (isBlankLine(otherText)) {
    layout.kinds[lineIndex] = 'planning';
  }
}

/** Only the first run of `key:: value` lines counts, and a quote or list absorbs the next line. */
function addInlineProperty(layout, lineIndex) {
  const {lines, kinds, propertyGroup} = layout;
  const previousIndex = lineIndex - 1;
  const continuesRun =
    propertyGroup?.form === 'inline' && propertyGroup.lastIndex === previousIndex;
  const isAbsorbed =
    kinds[previousIndex] === 'text' &&
    (QUOTE_LINE.test(lines[previousIndex]) ||
      (previousIndex > 0 && LIST_LINE.test(lines[previousIndex])));
  if ((propertyGroup && !continuesRun) || isAbsorbed) {
    return;
  }
  const property = readProperty(lines[lineIndex], 'inline', lineIndex);
  if (property) {
    addProperty(layout, property);
    layout.propertyGroup ??= {form: 'inline', firstIndex: lineIndex};
    layout.propertyGroup.lastIndex = lineIndex;
  }
}

function startsParagraph({lines, kinds}, lineIndex) {
  return (
    lineIndex === 1 ||
    (lineIndex > 1 && (kinds[lineIndex - 1] !== 'text' || isBlankLine(lines[lineIndex - 1])))
  );
}

function addLine(layout, lineIndex, format, isPreamble) {
  const line = layout.lines[lineIndex];
  if (!line.includes(':')) {
    return;
  }
  const directive = isPreamble && readProperty(line, 'directive', lineIndex);
  if (directive) {
    addProperty(layout, directive);
  } else if (PLANNING_LINE.test(line)) {
    if (!isPreamble && startsParagraph(layout, lineIndex)) {
      addPlanningLine(layout, lineIndex);
    }
  } else if (format === 'markdown' && line.includes('::')) {
    addInlineProperty(layout, lineIndex);
  }
}

const countLineBreaks = text => text.split('\n').length - 1;

/**
 * Returns `{lines, kinds, properties, propertyGroup, scheduled, deadline, unclosedOpeners}`.
 * `propertyGroup` is `{form, firstIndex, lastIndex}` of the run, drawer or front matter, or null.
 */
export function parseLayout(content, {format, isPreamble}) {
  const lines = content.split('\n');
  const layout = {
    lines,
    kinds: lines.map(() => 'text'),
    properties: [],
    propertyGroup: null,
    scheduled: null,
    deadline: null,
    unclosedOpeners: [],
  };
  const findRegionEnd = createRegionFinder(content);
  const openerPattern = OPENER_PATTERNS[format];
  let lineIndex = 0;
  let offset = 0;

  const frontMatterEnd = isPreamble ? findFrontMatterEnd(content) : 0;
  if (frontMatterEnd > 0) {
    lineIndex = countLineBreaks(content.slice(0, frontMatterEnd)) + 1;
    offset = frontMatterEnd + 1;
    layout.kinds.fill('region', 0, lineIndex);
    addPropertyGroup(layout, 'frontMatter', 0, lineIndex - 1);
  }

  while (lineIndex < lines.length) {
    openerPattern.lastIndex = offset;
    const opener = openerPattern.exec(content)?.[1];
    const regionEnd = opener ? findRegionEnd(opener, openerPattern.lastIndex) : -1;
    const firstIndex = lineIndex;
    do {
      offset += lines[lineIndex].length + 1;
      lineIndex += 1;
    } while (offset <= regionEnd);

    if (regionEnd !== -1) {
      addRegion(layout, opener, firstIndex, lineIndex - 1);
    } else if (opener) {
      layout.unclosedOpeners.push(opener);
    } else {
      addLine(layout, firstIndex, format, isPreamble);
    }
  }
  return layout;
}
