import {useState} from 'react';
import {QueryError} from '../../query/query_error';
import {useApp, useGraph} from '../app_context';
import {useIndexQuery} from '../hooks/use_index_query';
import {useHeldValue} from '../tasks/use_held_value';

const INITIAL_LIMIT = 10;
const LIMIT_INCREMENT = 30;

/**
 * Evaluates `queryText` after each change of the index or of the day. Returns `{results, problem,
 * showMore}`, where `problem` is `{title, message}`. Call it from an observer.
 */
export function useQueryResults(queryText, {getLocator, sortBy}) {
  const {queries, tasks} = useGraph();
  const {today} = useApp().clock;
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const {data, error} = useIndexQuery(
    () => queries.runQuery(queryText, {locator: getLocator(), sortBy, limit}),
    [queryText, sortBy?.key, sortBy?.isDescending, limit, today],
  );
  return {
    results: useHeldValue(data ?? null),
    problem: error && describeProblem(error),
    showMore() {
      tasks.releaseRows();
      setLimit(limit + LIMIT_INCREMENT);
    },
  };
}

function describeProblem(error) {
  return error instanceof QueryError
    ? {title: 'Query could not be read', message: error.message}
    : {title: 'Query could not be run', message: 'Re-index the graph in Settings and try again.'};
}
