import {millisecondsInDay} from 'date-fns/constants';
import partition from 'lodash/partition';

import {deleteRecord, getPathId, listRecords, readRecord, writeRecord} from './private_records';

// A version is the file `history/<savedAt>_<reason>_<path id>.json`, which holds
// `{version, path, text}`. One directory listing is enough to list and to prune versions.

const DIRECTORY = 'history';
const FORMAT_VERSION = 1;
const NAME_PATTERN = /^(\d+)_(\w+)_([\da-f-]+)\.json$/;

export const MAX_HISTORY_DAYS = 90;
export const MAX_HISTORY_MEGABYTES = 100;

function getVersionName({savedAt, reason, path}) {
  return `${savedAt}_${reason}_${getPathId(path)}.json`;
}

/** Writes a version, replacing one with the same `savedAt`, `reason` and `path`. */
export function writeVersion(privateFiles, {savedAt, reason, path, text}) {
  const name = getVersionName({savedAt, reason, path});
  return writeRecord(privateFiles, DIRECTORY, name, {version: FORMAT_VERSION, path, text});
}

/** Resolves with the `{path, text}` of the version called `name`. */
export function readVersion(privateFiles, name) {
  return readRecord(privateFiles, DIRECTORY, name);
}

/** Lists all versions of the graph as `{name, savedAt, reason, pathId, size}`, newest first. */
export async function listAllVersions(privateFiles) {
  const entries = await listRecords(privateFiles, DIRECTORY);
  return entries
    .filter(({name}) => NAME_PATTERN.test(name))
    .map(({name, size}) => {
      const [, savedAt, reason, pathId] = NAME_PATTERN.exec(name);
      return {name, savedAt: Number(savedAt), reason, pathId, size};
    })
    .sort((first, second) => second.savedAt - first.savedAt);
}

export async function listPageVersions(privateFiles, path) {
  const pathId = getPathId(path);
  return (await listAllVersions(privateFiles)).filter(version => version.pathId === pathId);
}

/** Assigns the versions of `fromPath` to `toPath`. */
export async function moveVersions(privateFiles, fromPath, toPath) {
  for (const version of await listPageVersions(privateFiles, fromPath)) {
    const name = getVersionName({...version, path: toPath});
    await privateFiles.rename(`${DIRECTORY}/${version.name}`, `${DIRECTORY}/${name}`);
  }
}

/** Deletes versions past the age limit, then past the size limit: oldest first, deleted pages last. */
export async function pruneVersions(privateFiles, now) {
  const versions = await listAllVersions(privateFiles);
  const oldestTime = now - MAX_HISTORY_DAYS * millisecondsInDay;
  let remainingBytes = MAX_HISTORY_MEGABYTES * 1024 * 1024;
  for (const {name, savedAt, size} of partition(versions, {reason: 'deleted'}).flat()) {
    if (savedAt >= oldestTime && size <= remainingBytes) {
      remainingBytes -= size;
    } else {
      await deleteRecord(privateFiles, DIRECTORY, name);
    }
  }
}
