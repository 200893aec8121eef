/** The right side of `IN` for a list bound as one parameter with `JSON.stringify(values)`. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Returns a condition that `column` contains every one of `terms`; bind `terms` in order. */
export function createTermCondition(column, terms) {
  return terms.map(() => `instr(${column}, ?) > 0`).join(' AND ') || '1';
}
