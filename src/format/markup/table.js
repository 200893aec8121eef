// A vertical bar that is escaped, or inside a code span, does not end the cell.
const CELL = /((?:\\\||`[^`]*`|[^|])*)(?:\||$)/g;
const SEPARATOR_ROW = /^\|[\s:|+]*-[\s:|+-]*$/;

function splitCells(row) {
  return Array.from(row.slice(1).matchAll(CELL))
    .filter(([cellWithBar]) => cellWithBar !== '')
    .map(([, cell]) => cell.trim().replace(/\\\|/g, '|'));
}

function getAlignment(separatorCell) {
  if (!separatorCell.endsWith(':')) {
    return 'auto';
  }
  return separatorCell.startsWith(':') ? 'center' : 'right';
}

/** Parses the lines of a Markdown or Org table. A separator under the first row marks a header. */
export function parseTable(lines, parseInline) {
  const rows = lines.map(line => line.trim());
  const hasHeader = SEPARATOR_ROW.test(rows[1] ?? '');
  return {
    type: 'table',
    hasHeader,
    alignments: hasHeader ? splitCells(rows[1]).map(getAlignment) : [],
    children: rows
      .filter(row => !SEPARATOR_ROW.test(row))
      .map(row => ({
        type: 'tableRow',
        children: splitCells(row).map(cell => ({type: 'tableCell', children: parseInline(cell)})),
      })),
  };
}
