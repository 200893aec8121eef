import {useEffect, useReducer} from 'react';

import {useGraph} from '../app_context';

/** Returns the `OpenDocument` of `path`, and holds it while mounted. A null `path` gives null. */
export function useOpenDocument(path, {initialText} = {}) {
  const {documents} = useGraph();
  const [, renderAgain] = useReducer(count => count + 1, 0);
  const openDocument = path ? documents.getDocument(path, {initialText}) : null;

  useEffect(() => {
    if (!openDocument) {
      return undefined;
    }
    const acquired = documents.acquire(openDocument.path, {initialText: openDocument.initialText});
    if (acquired !== openDocument) {
      // The last holder released the rendered instance before this effect ran.
      renderAgain();
    }
    return () => {
      // Deferred, because the effect that React runs next may acquire the same document again.
      Promise.resolve().then(() => documents.release(acquired));
    };
  }, [documents, openDocument]);

  return openDocument;
}
