import uniqBy from 'lodash/uniqBy';
import {getParent, types} from 'mobx-state-tree';

import {
  listAllVersions,
  listPageVersions,
  moveVersions,
  pruneVersions,
  readVersion,
  writeVersion,
} from '../storage/history_versions';

const CHARACTERS_BETWEEN_PRUNES = 5 * 1024 * 1024;

/**
 * Earlier versions of the graph's pages. The reason of a version is one of 'beforeEdit', 'edited',
 * 'conflictMine', 'conflictTheirs', 'beforeRename', 'beforeRestore', 'beforeMerge' and 'deleted'.
 */
export const History = types.model('History').actions(self => {
  const getGraph = () => getParent(self);
  let lastVersionTime = 0;
  let charactersUntilPrune = 0;

  async function hasSameText(version, otherVersion) {
    if (version.size !== otherVersion?.size) {
      return false;
    }
    const [first, second] = await Promise.all(
      [version, otherVersion].map(({name}) => self.readVersion(name)),
    );
    return first.text === second.text;
  }

  return {
    /** Returns the current time, increased if necessary so that no two versions share a name. */
    createVersionTime() {
      lastVersionTime = Math.max(Date.now(), lastVersionTime + 1);
      return lastVersionTime;
    },

    /** Stores `text`, unless it is null. Passing an earlier `savedAt` replaces that version. */
    async saveVersion({path, text, reason, savedAt = self.createVersionTime()}) {
      if (text === null) {
        return;
      }
      const {privateFiles} = getGraph();
      await writeVersion(privateFiles, {path, text, reason, savedAt});
      charactersUntilPrune -= text.length;
      if (charactersUntilPrune <= 0) {
        charactersUntilPrune = CHARACTERS_BETWEEN_PRUNES;
        // A save neither waits for pruning nor fails with it; the next start prunes again.
        pruneVersions(privateFiles, Date.now()).catch(() => {});
      }
    },

    readVersion: name => readVersion(getGraph().privateFiles, name),

    moveVersions: (fromPath, toPath) => moveVersions(getGraph().privateFiles, fromPath, toPath),

    /** Lists a page's versions, newest first, less a 'beforeEdit' that repeats its predecessor. */
    async listVersions(path) {
      const versions = await listPageVersions(getGraph().privateFiles, path);
      const distinctVersions = [];
      for (const [index, version] of versions.entries()) {
        if (version.reason !== 'beforeEdit' || !(await hasSameText(version, versions[index + 1]))) {
          distinctVersions.push(version);
        }
      }
      return distinctVersions;
    },

    /** Lists `{name, savedAt, path, text}` for each deleted page whose file is still absent. */
    async listDeletedPages() {
      const {files, privateFiles} = getGraph();
      const versions = await listAllVersions(privateFiles);
      const deletedVersions = versions.filter(({reason}) => reason === 'deleted');
      const deletedPages = [];
      for (const {name, savedAt} of uniqBy(deletedVersions, 'pathId')) {
        // A power loss can truncate a record, which must not hide the other pages.
        const record = await self.readVersion(name).catch(() => null);
        if (record && !(await files.stat(record.path))) {
          deletedPages.push({name, savedAt, path: record.path, text: record.text});
        }
      }
      return deletedPages;
    },
  };
});
