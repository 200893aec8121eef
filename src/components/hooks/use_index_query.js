import {NavigationContext} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {autorun} from 'mobx';
import pLimit from 'p-limit';
import {useCallback, useContext, useEffect, useState} from 'react';
import {useGraph} from '../app_context';

/**
 * Returns `{data, isLoading, error, reload}` for `loadResult()`, which runs again when one of
 * `dependencies` or the index changes. `data` is undefined at first, then keeps the latest result;
 * `isLoading` is true until a result for the current `dependencies` arrives.
 *
 * One load runs at a time, and those it makes obsolete are skipped. A screen that is not focused
 * reloads when it is shown again, so that a save costs nothing for the lists behind the editor.
 */
export function useIndexQuery(loadResult, dependencies) {
  const {index} = useGraph();
  const navigation = useContext(NavigationContext);
  const [runExclusively] = useState(() => pLimit(1));
  const [reloadCount, setReloadCount] = useState(0);
  const [outcome, setOutcome] = useState({load: null, data: undefined, error: null});
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The caller lists the dependencies.
  const load = useCallback(() => loadResult(), [index, reloadCount, ...dependencies]);

  useEffect(() => {
    let requestedRevision = null;
    let isObsolete = false;

    async function loadRevision(revision) {
      if (isObsolete || revision !== requestedRevision) {
        return;
      }
      const result = await Promise.resolve()
        .then(load)
        .then(
          data => ({data, error: null}),
          error => ({data: undefined, error}),
        );
      if (!isObsolete) {
        // Most changes of the index leave a result as it was, and then nothing renders again.
        const newOutcome = {load, ...result};
        setOutcome(previous => (isEqual(previous, newOutcome) ? previous : newOutcome));
      }
    }

    function requestLoad() {
      const {revision} = index;
      const isDeferred = requestedRevision !== null && navigation?.isFocused() === false;
      if (revision !== requestedRevision && !isDeferred) {
        requestedRevision = revision;
        runExclusively(loadRevision, revision);
      }
    }

    const stopWatchingIndex = autorun(requestLoad);
    const stopWatchingFocus = navigation?.addListener('focus', requestLoad);
    return () => {
      isObsolete = true;
      stopWatchingIndex();
      stopWatchingFocus?.();
    };
  }, [index, load, navigation, runExclusively]);

  const reload = useCallback(() => setReloadCount(count => count + 1), []);
  const isLoading = outcome.load !== load;
  return {data: outcome.data, isLoading, error: isLoading ? null : outcome.error, reload};
}
