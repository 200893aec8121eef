import {setBlockContent} from '../../format/block_edits';
import {getBlockFields} from '../../format/block_fields';
import {PLANNING_LINE, isBlankLine, parseLayout} from '../../format/block_layout';
import {formatTimestamp} from '../../format/timestamps';

export const PLANNING_KINDS = ['scheduled', 'deadline'];

const CLOSED_ENTRY = /CLOSED: +\[[^[\]]*\]/;

/** Returns the index of the line after line 1, or after the code block or properties it starts. */
export function findTitleEnd(kinds) {
  const index = kinds.findIndex(
    (kind, lineIndex) => lineIndex > 0 && (kinds[0] === 'text' || kind === 'text'),
  );
  return index === -1 ? kinds.length : index;
}

/** A date that is followed by other text counts, although its line is of kind `text`. */
function findEntryLineIndex({lines, kinds}, entryPattern) {
  const findLineOfKind = kind =>
    lines.findIndex(
      (line, index) =>
        index > 0 && kinds[index] === kind && PLANNING_LINE.test(line) && entryPattern.test(line),
    );
  const index = findLineOfKind('planning');
  return index === -1 ? findLineOfKind('text') : index;
}

function addEntry({lines, kinds}, entry, format) {
  const lastIndex = kinds.lastIndexOf('planning');
  if (lastIndex === -1) {
    lines.splice(findTitleEnd(kinds), 0, entry);
  } else if (format === 'org') {
    // Emacs reads only one planning line.
    lines[lastIndex] = `${lines[lastIndex].trimEnd()} ${entry}`;
  } else {
    lines.splice(lastIndex + 1, 0, entry);
  }
}

function removeEntry(lines, lineIndex, entryPattern) {
  const line = lines[lineIndex].replace(new RegExp(`${entryPattern.source} *`), '');
  lines.splice(lineIndex, 1, ...(isBlankLine(line) ? [] : [line.trimEnd()]));
}

/** Returns `block` with its `kind` date set to `timestamp`, or removed when that is null. */
export function setPlanningTimestamp(block, kind, timestamp, document) {
  const fields = getBlockFields(block);
  const layout = parseLayout(fields.content, block);
  const keyword = kind.toUpperCase();
  const entry = timestamp && `${keyword}: ${formatTimestamp(timestamp)}`;
  const entryPattern = new RegExp(`${keyword}: +<[^<>]*>`);
  const lineIndex = fields[kind] ? findEntryLineIndex(layout, entryPattern) : -1;

  if (lineIndex !== -1 && entry) {
    layout.lines[lineIndex] = layout.lines[lineIndex].replace(entryPattern, entry);
  } else if (lineIndex !== -1) {
    removeEntry(layout.lines, lineIndex, entryPattern);
  } else if (entry) {
    addEntry(layout, entry, block.format);
  }
  return setBlockContent(block, layout.lines.join('\n'), document);
}

function addClosedEntry(block, entry, document) {
  const layout = parseLayout(getBlockFields(block).content, block);
  addEntry(layout, entry, block.format);
  return setBlockContent(block, layout.lines.join('\n'), document);
}

/** Returns `target` with the CLOSED, SCHEDULED and DEADLINE dates that `block` has. */
export function copyPlanningDates(target, block, document) {
  const fields = getBlockFields(block);
  const {lines, kinds} = parseLayout(fields.content, block);
  const planningText = lines.filter((_, index) => kinds[index] === 'planning').join('\n');
  const closedEntry = CLOSED_ENTRY.exec(planningText)?.[0];
  return PLANNING_KINDS.filter(kind => fields[kind]).reduce(
    (result, kind) => setPlanningTimestamp(result, kind, fields[kind], document),
    closedEntry ? addClosedEntry(target, closedEntry, document) : target,
  );
}
