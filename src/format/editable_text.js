import {parseHead} from './block_fields';
import {isBlankLine, parseLayout} from './block_layout';
import {LINE_ENDING} from './line_endings';
import {isHiddenProperty} from './properties';
import {addContentProperties, findBodyIndex, getPropertyLineIndexes} from './property_edits';

// The editor shows a block's content without hidden properties, logbook and trailing blank lines.
// `context` is `{format, isPreamble}`; a block serves as one.

function countLinesBeforeTrailingBlanks(lines) {
  let count = lines.length;
  while (count > 1 && isBlankLine(lines[count - 1])) {
    count -= 1;
  }
  return count;
}

/** Separates the lines. The `position` of a hidden line is the count of visible lines above it. */
function separateLines(content, context) {
  const layout = parseLayout(content, context);
  const hiddenProperties = layout.properties.filter(
    ({key, form}) => (form === 'inline' || form === 'drawer') && isHiddenProperty(key),
  );
  const hiddenIndexes = getPropertyLineIndexes(layout, hiddenProperties);
  const bodyLength = countLinesBeforeTrailingBlanks(layout.lines);
  const visibleLines = [];
  const hiddenLines = [];
  layout.lines.slice(0, bodyLength).forEach((text, index) => {
    const kind = layout.kinds[index];
    if (kind === 'logbook' || hiddenIndexes.has(index)) {
      hiddenLines.push({text, kind, position: visibleLines.length});
    } else {
      visibleLines.push(text);
    }
  });
  return {
    visibleLines: visibleLines.slice(0, countLinesBeforeTrailingBlanks(visibleLines)),
    hiddenLines,
    hiddenProperties,
    trailingLines: layout.lines.slice(bodyLength),
  };
}

export function extractEditableText(content, context) {
  return separateLines(content, context).visibleLines.join('\n');
}

function restoreAtOldPositions(newLines, {visibleLines, hiddenLines}) {
  let commonCount = 0;
  while (commonCount < newLines.length && newLines[commonCount] === visibleLines[commonCount]) {
    commonCount += 1;
  }
  // Hidden lines below the changed lines move with the text; those below line 1 stay there.
  const shift = newLines.length - visibleLines.length;
  const fixedCount = Math.max(commonCount, 1);
  const parts = [];
  let lineCount = 0;
  for (const {text, position} of hiddenLines) {
    const newPosition = position <= fixedCount ? position : Math.max(position + shift, fixedCount);
    parts.push(newLines.slice(lineCount, newPosition), text);
    lineCount = newPosition;
  }
  return [...parts, newLines.slice(lineCount)].flat().join('\n');
}

function restoreAtStandardPositions(text, {hiddenLines, hiddenProperties}, context) {
  const entries = hiddenProperties.map(({rawKey, value}) => ({key: rawKey, value}));
  const content = addContentProperties(text, entries, context);
  const layout = parseLayout(content, context);
  const logbookLines = hiddenLines.filter(line => line.kind === 'logbook').map(line => line.text);
  const bodyIndex = findBodyIndex(layout);
  const {lines} = layout;
  return [...lines.slice(0, bodyIndex), ...logbookLines, ...lines.slice(bodyIndex)].join('\n');
}

/** Whether `content` has the meaning of `text`, plus the hidden lines of `oldParts`. */
function preservesMeaning(content, text, oldParts, context) {
  const layout = parseLayout(content, context);
  const textLayout = parseLayout(text, context);
  return (
    layout.properties.length === textLayout.properties.length + oldParts.hiddenProperties.length &&
    layout.scheduled?.date === textLayout.scheduled?.date &&
    layout.deadline?.date === textLayout.deadline?.date &&
    parseHead(content, context.format).length === parseHead(text, context.format).length &&
    extractEditableText(content, context) === extractEditableText(text, context)
  );
}

/** Returns `content` with its editable text replaced. Trailing blank lines of `text` are dropped. */
export function replaceEditableText(content, text, context) {
  const oldParts = separateLines(content, context);
  const typedLines = text.split(LINE_ENDING);
  const newLines = typedLines.slice(0, countLinesBeforeTrailingBlanks(typedLines));
  const newText = newLines.join('\n');
  if (newText === oldParts.visibleLines.join('\n')) {
    return content;
  }
  let body = restoreAtOldPositions(newLines, oldParts);
  if (oldParts.hiddenLines.length > 0 && !preservesMeaning(body, newText, oldParts, context)) {
    body = restoreAtStandardPositions(newText, oldParts, context);
  }
  return [body, ...oldParts.trailingLines].join('\n');
}
