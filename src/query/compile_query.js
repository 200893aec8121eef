import {
  BLOCK_PROPERTIES,
  BLOCK_TEXT,
  compileFilter,
  getResultKind,
  PAGE_PROPERTIES,
} from './compile_filter';
import {sql} from './sql_fragment';

/** A prime; `sampleSeed` is an integer from 1 to `SAMPLE_MODULUS - 1`. */
export const SAMPLE_MODULUS = 2 ** 31 - 1;

const SOURCES = {
  blocks: {
    tables: sql`blocks JOIN pages ON pages.id = blocks.pageId`,
    idColumn: sql`blocks.id`,
    pageKeyColumn: sql`pages.pageKey`,
    positionColumn: sql`blocks.position`,
    // Unlike `blocks.id`, this survives an edit of the block, so ticking a task keeps the sample.
    sampleInput: sql`blocks.pageId * 7919 + blocks.position`,
    properties: {...BLOCK_PROPERTIES, ownerId: sql`blocks.id`},
  },
  pages: {
    tables: sql`pageNames LEFT JOIN pages ON pages.pageKey = pageNames.pageKey`,
    idColumn: sql`pageNames.pageKey`,
    pageKeyColumn: sql`pageNames.pageKey`,
    positionColumn: sql`0`,
    sampleInput: sql`row_number() OVER ()`,
    properties: {...PAGE_PROPERTIES, ownerId: sql`pages.id`},
  },
};

function compileSortValue(sortBy, kind) {
  if (!sortBy) {
    return sql`NULL`;
  }
  if (sortBy.key === 'page') {
    return sql`coalesce(pages.journalDate, ${SOURCES[kind].pageKeyColumn})`;
  }
  if (sortBy.key === 'block' && kind === 'blocks') {
    return sql`lower(${BLOCK_TEXT})`;
  }
  const {table, ownerColumn, ownerId} = SOURCES[kind].properties;
  return sql`(
    SELECT CASE WHEN value GLOB '*[0-9]' AND ltrim(value, '-') NOT GLOB '*[^0-9.]*'
      THEN CAST(value AS REAL) ELSE lower(value) END
    FROM ${table} WHERE ${ownerColumn} = ${ownerId} AND key = ${sortBy.key}
      AND referenceKey IS NULL)`;
}

function compileOwnBlockExclusion({path, source}) {
  return sql`AND NOT (pages.path = ${path}
    AND rtrim(blocks.source, char(10, 13)) = rtrim(${source}, char(10, 13)))`;
}

function compileSample(sampleSize, source, sampleSeed) {
  return sql`ORDER BY (${source.sampleInput}) * CAST(${sampleSeed} AS INTEGER) % ${SAMPLE_MODULUS}
    LIMIT ${sampleSize}`;
}

/**
 * Compiles a parsed query to `{kind, matches, order}`. `matches` selects one row per result, whose
 * `id` is a block id or a pageKey, and `order` sorts those rows. `ownLocator` is the query's own
 * block, which is never a result.
 */
export function compileQuery({filter, sortBy, sampleSize}, {config, now, ownLocator, sampleSeed}) {
  const kind = getResultKind(filter);
  const source = SOURCES[kind];
  const condition = compileFilter(filter, {config, now, pageKeyColumn: source.pageKeyColumn});
  const matches = sql`
    SELECT ${source.idColumn} AS id, ${compileSortValue(sortBy, kind)} AS sortValue,
      pages.journalDate, ${source.pageKeyColumn} AS pageKey, ${source.positionColumn} AS position
    FROM ${source.tables}
    WHERE ${condition}
    ${kind === 'blocks' && ownLocator ? compileOwnBlockExclusion(ownLocator) : sql``}
    ${sampleSize === null ? sql`` : compileSample(sampleSize, source, sampleSeed)}`;
  const order = sql`matches.sortValue ${sortBy?.isDescending ? sql`DESC` : sql`ASC`} NULLS LAST,
    matches.journalDate DESC, matches.pageKey, matches.position`;
  return {kind, matches, order};
}
