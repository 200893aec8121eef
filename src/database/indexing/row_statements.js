import {JSON_LIST} from '../sql';
import {COLUMNS_BY_TABLE} from './index_rows';

// Rows travel as one JSON parameter per statement: serializing is native code, and one string is far
// cheaper to pass to SQLite than thousands of values.

// A page without a file takes the spelling of its latest reference.
const CONFLICT_CLAUSE_BY_TABLE = {
  pageNames: 'ON CONFLICT DO UPDATE SET title = excluded.title WHERE title <> excluded.title',
};

function createInsertStatement(table, columns, rows, conflictClause = 'ON CONFLICT DO NOTHING') {
  const values = columns.map((column, index) => `value ->> ${index}`);
  // SQLite needs the WHERE clause to parse ON CONFLICT after a SELECT.
  const sql = `INSERT INTO ${table} (${columns.join(', ')})
    SELECT ${values.join(', ')} FROM jsonb_each(?) WHERE true ${conflictClause}`;
  return [sql, [JSON.stringify(rows)]];
}

/** Returns the statements that insert `rows` from `createIndexRows`. */
export function createRowStatements(rows) {
  return Object.entries(COLUMNS_BY_TABLE)
    .filter(([table]) => rows[table].length > 0)
    .map(([table, columns]) =>
      createInsertStatement(table, columns, rows[table], CONFLICT_CLAUSE_BY_TABLE[table]),
    );
}

/** Returns the statements that insert `records`, or update `columns` where the first one exists. */
export function createUpsertStatements(table, columns, records) {
  if (records.length === 0) {
    return [];
  }
  const [primaryKey, ...otherColumns] = columns;
  const assignments = otherColumns.map(column => `${column} = excluded.${column}`);
  const conflictClause = `ON CONFLICT (${primaryKey}) DO UPDATE SET ${assignments.join(', ')}`;
  const rows = records.map(record => columns.map(column => record[column]));
  return [createInsertStatement(table, columns, rows, conflictClause)];
}

/** Returns the statements that delete the rows of `table` whose `column` is one of `values`. */
export function createDeleteStatements(table, column, values) {
  if (values.length === 0) {
    return [];
  }
  return [[`DELETE FROM ${table} WHERE ${column} IN ${JSON_LIST}`, [JSON.stringify(values)]]];
}

/** Returns the statement that moves stored blocks to `placements`. */
export function createMoveStatement(placements) {
  const rows = placements.map(({id, position, subtreeEnd, parentId, depth}) => [
    id,
    position,
    subtreeEnd,
    parentId,
    depth,
  ]);
  const sql = `UPDATE blocks
    SET position = value ->> 1, subtreeEnd = value ->> 2, parentId = value ->> 3, depth = value ->> 4
    FROM jsonb_each(?) WHERE blocks.id = value ->> 0`;
  return [sql, [JSON.stringify(rows)]];
}
