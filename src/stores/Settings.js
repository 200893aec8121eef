import {applySnapshot, getEnv, getRoot, onSnapshot, types} from 'mobx-state-tree';

const STORAGE_KEY = 'settings';
const FORMAT_VERSION = 1;
const MAX_RECENT_SEARCHES = 10;

const StoredSettings = types.model('StoredSettings', {
  theme: types.optional(types.enumeration(['light', 'dark', 'system']), 'system'),
  currentGraphId: types.maybeNull(types.string),
  recentSearches: types.array(types.string),
  pageSort: types.optional(types.enumeration(['modified', 'title', 'backlinks']), 'modified'),
  showsJournalPages: false,
});

/** The preferences that belong to the device and not to a graph. */
export const Settings = StoredSettings.named('Settings')
  .actions(self => ({
    setTheme(theme) {
      self.theme = theme;
    },
    setCurrentGraphId(graphId) {
      self.currentGraphId = graphId;
    },
    setPageSort(pageSort) {
      self.pageSort = pageSort;
    },
    setShowsJournalPages(showsJournalPages) {
      self.showsJournalPages = showsJournalPages;
    },
    addRecentSearch(text) {
      const otherSearches = self.recentSearches.filter(search => search !== text);
      self.recentSearches.replace([text, ...otherSearches].slice(0, MAX_RECENT_SEARCHES));
    },
    removeRecentSearch(text) {
      self.recentSearches.remove(text);
    },
    clearRecentSearches() {
      self.recentSearches.clear();
    },
  }))
  .actions(self => {
    const {settingsStorage} = getEnv(self).services;

    async function readSnapshot() {
      try {
        const snapshot = JSON.parse(await settingsStorage.getItem(STORAGE_KEY));
        return StoredSettings.is(snapshot) ? snapshot : {};
      } catch {
        return {};
      }
    }

    async function writeSnapshot(snapshot) {
      try {
        await settingsStorage.setItem(
          STORAGE_KEY,
          JSON.stringify({version: FORMAT_VERSION, ...snapshot}),
        );
      } catch {
        getRoot(self).notices.show({message: 'Your settings could not be saved'});
      }
    }

    return {
      /** Restores the stored values, or the defaults when they are unreadable, then saves each change. */
      async load() {
        applySnapshot(self, await readSnapshot());
        onSnapshot(self, writeSnapshot);
      },
    };
  });
