/** Returns the index of the first line from `start` that fails `predicate`, or `lines.length`. */
export function findRunEnd(lines, start, predicate) {
  let end = start;
  while (end < lines.length && predicate(lines[end])) {
    end += 1;
  }
  return end;
}

export function getIndentWidth(line) {
  return line.length - line.trimStart().length;
}

/** Joins `lines` without the indent that all of the non-blank ones share. */
export function joinWithoutCommonIndent(lines) {
  const indentWidth = lines
    .filter(line => line.trim() !== '')
    .reduce((minimum, line) => Math.min(minimum, getIndentWidth(line)), Infinity);
  return lines.map(line => line.slice(indentWidth)).join('\n');
}
