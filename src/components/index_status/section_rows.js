/** Returns `rows` of a FilteredList below a label row, or no rows at all. `count` is optional. */
export function createSectionRows(title, rows, count) {
  return rows.length === 0 ? [] : [{key: title, type: 'label', title, count}, ...rows];
}
