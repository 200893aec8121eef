import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {getBlockFields} from '../format/block_fields';
import {OVERDUE_SECTION, PAST_SECTION, UNDATED_SECTION} from '../query/agenda_sections';
import {createConstantSql, createSqlList, joinSql, sql} from '../query/sql_fragment';
import {INDEXED_BLOCK_COLUMNS, toIndexedBlock} from './indexed_blocks';

const FIRST_DATE = sql`min(coalesce(scheduledDate, deadlineDate), coalesce(deadlineDate, scheduledDate))`;
const LAST_DATE = sql`max(coalesce(scheduledDate, deadlineDate), coalesce(deadlineDate, scheduledDate))`;
const IS_OPEN = sql`taskState NOT IN ('DONE', 'CANCELED')`;

// One expression gives each task exactly one section.
function createSectionKey(today) {
  return sql`CASE
    WHEN scheduledDate IS NULL AND deadlineDate IS NULL THEN ${UNDATED_SECTION}
    WHEN ${IS_OPEN} AND ${FIRST_DATE} < ${today} THEN ${OVERDUE_SECTION}
    WHEN ${IS_OPEN} AND warningDate <= ${today} THEN ${today}
    WHEN ${FIRST_DATE} >= ${today} THEN ${FIRST_DATE}
    WHEN ${LAST_DATE} >= ${today} THEN ${LAST_DATE}
    ELSE ${PAST_SECTION} END`;
}

function createTaskCondition({taskStates, priority}) {
  const stateCondition = sql`taskState IN ${createSqlList(taskStates)}`;
  return priority === null ? stateCondition : sql`${stateCondition} AND priority = ${priority}`;
}

async function countTasksBySection(database, options) {
  const statement = sql`
    SELECT ${createSectionKey(options.today)} AS sectionKey, count(*) AS taskCount FROM blocks
    WHERE ${createTaskCondition(options)} GROUP BY sectionKey`;
  const rows = await database.execute(statement.text, statement.parameters);
  return new Map(rows.map(row => [row.sectionKey, row.taskCount]));
}

// The state orders only undated tasks, so that starting a dated task does not move it.
const TASK_ORDER = sql`tasks.isUndatedInProgress DESC, tasks.priority NULLS LAST, tasks.date DESC,
  tasks.pageKey, tasks.position`;

async function listTaskRows(database, options) {
  const sections = options.sections.filter(section => section.limit > 0);
  if (sections.length === 0) {
    return [];
  }
  const sectionKey = createSectionKey(options.today);
  const firstTasksOfSections = sections.map(
    ({key, limit}) => sql`SELECT * FROM (
      SELECT * FROM sectionTasks AS tasks WHERE sectionKey = ${key}
      ORDER BY ${TASK_ORDER} LIMIT ${limit})`,
  );
  const statement = sql`
    WITH sectionTasks AS MATERIALIZED (
      SELECT blocks.id, ${sectionKey} AS sectionKey, priority, pageKey, position,
        ${FIRST_DATE} IS NULL AND taskState IN ('DOING', 'NOW') AS isUndatedInProgress,
        coalesce(${FIRST_DATE}, journalDate) AS date
      FROM blocks CROSS JOIN pages ON pages.id = blocks.pageId
      WHERE ${createTaskCondition(options)}
        AND sectionKey IN ${createSqlList(sections.map(section => section.key))})
    SELECT tasks.sectionKey, ${createConstantSql(INDEXED_BLOCK_COLUMNS)}
    FROM (${joinSql(firstTasksOfSections, ' UNION ALL ')}) AS tasks
    CROSS JOIN blocks ON blocks.id = tasks.id
    CROSS JOIN pages ON pages.id = blocks.pageId
    ORDER BY ${TASK_ORDER}`;
  return database.execute(statement.text, statement.parameters);
}

/** Returns the task's time on `date`, or undefined, which sorts last. */
function findTimeOnDate(task, date) {
  const {scheduled, deadline} = getBlockFields(task);
  const timestamp = [scheduled, deadline].find(value => value?.date === date && value.time);
  return timestamp?.time;
}

/**
 * Returns `[{key, taskCount, tasks}]` for each of `options.sections` that has tasks. `options` is
 * `{today, taskStates, priority, sections: [{key, limit}]}`; a null priority matches any.
 */
export async function listAgendaSections(database, options) {
  const [countsByKey, rows] = await Promise.all([
    countTasksBySection(database, options),
    listTaskRows(database, options),
  ]);
  const rowsByKey = groupBy(rows, 'sectionKey');
  return options.sections
    .filter(({key}) => countsByKey.has(key))
    .map(({key}) => ({
      key,
      taskCount: countsByKey.get(key),
      tasks: sortBy((rowsByKey[key] ?? []).map(toIndexedBlock), task => findTimeOnDate(task, key)),
    }));
}
