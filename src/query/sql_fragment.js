class SqlFragment {
  constructor(text, parameters) {
    this.text = text;
    this.parameters = parameters;
  }
}

/**
 * Template tag that returns `{text, parameters}`. An interpolated fragment is inlined, and any
 * other value becomes a bound parameter, so user text cannot reach the SQL text.
 */
export function sql(strings, ...values) {
  const fragments = values.map(value =>
    value instanceof SqlFragment ? value : new SqlFragment('?', [value]),
  );
  return new SqlFragment(
    strings.map((string, index) => string + (fragments[index]?.text ?? '')).join(''),
    fragments.flatMap(fragment => fragment.parameters),
  );
}

/** Returns a fragment for SQL text that is a constant of the app. */
export function createConstantSql(text) {
  return new SqlFragment(text, []);
}

/** Joins `fragments` with the constant `separator`. */
export function joinSql(fragments, separator) {
  return new SqlFragment(
    fragments.map(fragment => fragment.text).join(separator),
    fragments.flatMap(fragment => fragment.parameters),
  );
}

/** Returns `(?, ?, …)` for the right side of `IN`. */
export function createSqlList(values) {
  const parameters = values.map(value => sql`${value}`);
  return sql`(${joinSql(parameters, ', ')})`;
}
