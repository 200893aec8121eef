import {observable, runInAction} from 'mobx';

/**
 * Returns `{has(title), refresh()}`. `has` is observable and answers true until the real answer is
 * loaded. The titles asked for in one task share one `filterExistingTitles(titles)` call.
 */
export function createPageExistenceCache(filterExistingTitles) {
  const missingTitles = observable.map();
  const requestedTitles = new Set();
  const pendingTitles = new Set();

  async function loadPendingTitles() {
    const titles = [...pendingTitles];
    pendingTitles.clear();
    // Only a link's colour depends on the answer, so a failure leaves links looking ordinary.
    const existingTitles = new Set(await filterExistingTitles(titles).catch(() => titles));
    runInAction(() => {
      for (const title of titles) {
        if (existingTitles.has(title)) {
          missingTitles.delete(title);
        } else {
          missingTitles.set(title, true);
        }
      }
    });
  }

  function requestTitle(title) {
    if (pendingTitles.size === 0) {
      Promise.resolve().then(loadPendingTitles);
    }
    pendingTitles.add(title);
    requestedTitles.add(title);
  }

  return {
    has(title) {
      if (!requestedTitles.has(title)) {
        requestTitle(title);
      }
      return !missingTitles.has(title);
    },
    refresh() {
      requestedTitles.forEach(requestTitle);
    },
  };
}
