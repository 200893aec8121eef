import pLimit from 'p-limit';

import {encodePath, validatePath} from '../../src/platform/file_paths';
import {catchNotFound, FileError} from '../../src/storage/file_error';

// Open developer tools copy a string body on the page's thread, but not a Blob.
const MAX_STRING_BODY_LENGTH = 65536;

async function fetchJson(url, options) {
  const response = await fetch(url, options);
  return response.json();
}

function postJson(url, value) {
  const json = JSON.stringify(value);
  return fetchJson(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: json.length > MAX_STRING_BODY_LENGTH ? new Blob([json]) : json,
  });
}

function unwrapOutcome({result, error}) {
  if (error) {
    throw error.path === undefined
      ? new Error(error.message)
      : new FileError(error.code, error.path);
  }
  return result;
}

function bindMethod(baseUrl, method) {
  return async (...args) => unwrapOutcome(await postJson(`${baseUrl}/${method}`, args));
}

/** Unlike a timer, a message is not delayed in a background tab. */
function waitForNextTask() {
  const {port1, port2} = new MessageChannel();
  return new Promise(resolve => {
    port1.onmessage = resolve;
    port2.postMessage(null);
  }).finally(() => port1.close());
}

/** A request costs far more than reading a page, so the reads of one task share a request. */
function createBatchedRead(baseUrl) {
  let batch = null;

  async function sendBatch(paths) {
    await waitForNextTask();
    batch = null;
    return postJson(`${baseUrl}/read`, paths);
  }

  return async path => {
    if (!batch) {
      const paths = [];
      batch = {paths, outcomes: sendBatch(paths)};
    }
    const index = batch.paths.push(path) - 1;
    const outcomes = await batch.outcomes;
    return unwrapOutcome(outcomes[index]);
  };
}

/** Creates a `GraphFiles` over the directory that the backend serves at `baseUrl`. */
export function createRemoteFiles(baseUrl) {
  function getUri(path) {
    validatePath(path);
    return `${baseUrl}/content/${encodePath(path)}`;
  }

  return {
    list: bindMethod(baseUrl, 'list'),
    stat: bindMethod(baseUrl, 'stat'),
    read: createBatchedRead(baseUrl),
    writeAtomic: bindMethod(baseUrl, 'writeAtomic'),
    createDirectory: bindMethod(baseUrl, 'createDirectory'),
    rename: bindMethod(baseUrl, 'rename'),
    delete: bindMethod(baseUrl, 'delete'),
    async copyIn(sourceUri, path) {
      const source = await fetch(sourceUri);
      unwrapOutcome(await fetchJson(getUri(path), {method: 'PUT', body: await source.blob()}));
    },
    getUri,
  };
}

/** Creates the `databases` service over the SQLite files that the backend serves at `baseUrl`. */
export function createRemoteDatabases(baseUrl) {
  return {
    async open(name) {
      // Requests can overtake each other, whereas a phone runs a connection's statements in order.
      const runInOrder = pLimit(1);
      const bindToDatabase =
        method =>
        (...args) =>
          runInOrder(bindMethod(baseUrl, method), name, ...args);
      return {
        execute: bindToDatabase('execute'),
        executeBatch: bindToDatabase('executeBatch'),
        close: bindToDatabase('close'),
      };
    },
    delete: bindMethod(baseUrl, 'delete'),
  };
}

/** Creates the `settingsStorage` service, with one file a key in the directory at `baseUrl`. */
export function createRemoteSettingsStorage(baseUrl) {
  const files = createRemoteFiles(baseUrl);
  const runInOrder = pLimit(1);
  return {
    getItem: key => catchNotFound(runInOrder(files.read, encodeURIComponent(key)), null),
    setItem: (key, value) => runInOrder(files.writeAtomic, encodeURIComponent(key), value),
  };
}
