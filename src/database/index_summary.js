import {getConflictOriginalPath} from '../storage/graph_paths';

function toProblem({path, code, otherPath}) {
  switch (code) {
    case 'duplicateTitle':
      return {path, code, otherPath};
    case 'conflictCopy':
      return {path, code, originalPath: getConflictOriginalPath(path)};
    default:
      return {path, code};
  }
}

/** Returns `{pageCount, blockCount, problems}`. */
export async function readIndexSummary(database) {
  const [[counts], problemRows] = await Promise.all([
    database.execute(
      'SELECT count(*) AS pageCount, ifnull(sum(blockCount), 0) AS blockCount FROM pages',
      [],
    ),
    database.execute(
      `SELECT files.path, files.problemCode AS code, pages.path AS otherPath
       FROM files LEFT JOIN pages ON pages.pageKey = files.pageKey
       WHERE files.problemCode IS NOT NULL ORDER BY files.path`,
      [],
    ),
  ]);
  return {...counts, problems: problemRows.map(toProblem)};
}
