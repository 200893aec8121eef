import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {fileURLToPath, pathToFileURL} from 'node:url';
import express from 'express';

import {createDiskFiles} from './disk_files';
import {createSqliteDatabases} from './sqlite_databases';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const FILE_METHODS = ['list', 'stat', 'writeAtomic', 'createDirectory', 'rename', 'delete'];
const DATABASE_METHODS = ['execute', 'executeBatch', 'close', 'delete'];
const SERVED_PACKAGES = ['pdfjs-dist', '@fontsource-variable/inter'];
const MODULES_DIRECTORY = path.resolve(__dirname, '../../node_modules');

/** Keeps other web sites from the notes, whether by a cross-origin request or by DNS rebinding. */
function rejectForeignRequest(request, response, next) {
  const {host = '', origin = `http://${host}`} = request.headers;
  if (LOOPBACK_HOST.test(host) && origin === `http://${host}`) {
    next();
  } else {
    response.status(403).send('Host and Origin must name this server on a loopback address');
  }
}

/** Resolves with `{result}` or `{error}`. */
async function getOutcome(operation) {
  try {
    return {result: await operation()};
  } catch (error) {
    return {error: {message: error.message, code: error.code, path: error.path}};
  }
}

/** A missing file is no HTTP failure, so the status is 200 for either outcome. */
async function sendOutcome(response, operation) {
  response.json(await getOutcome(operation));
}

/** Exposes each of `methods` of `service` as `POST /METHOD` with a JSON array of arguments. */
function createMethodRouter(service, methods) {
  const router = express.Router();
  for (const method of methods) {
    router.post(`/${method}`, express.json({limit: '500mb'}), (request, response) =>
      sendOutcome(response, () => service[method](...request.body)),
    );
  }
  return router;
}

function createFilesRouter(rootDirectory, uploadDirectory) {
  const files = createDiskFiles(rootDirectory);

  async function copyUpload(request, targetPath) {
    const uploadPath = path.join(uploadDirectory, randomUUID());
    try {
      await pipeline(request, fs.createWriteStream(uploadPath));
      await files.copyIn(pathToFileURL(uploadPath).href, targetPath);
    } finally {
      fs.rmSync(uploadPath, {force: true});
    }
  }

  const readFiles = paths =>
    Promise.all(paths.map(filePath => getOutcome(() => files.read(filePath))));

  return createMethodRouter(files, FILE_METHODS)
    .post('/read', express.json(), async (request, response) => {
      response.json(await readFiles(request.body));
    })
    .put('/content/*segments', (request, response) =>
      sendOutcome(response, () => copyUpload(request, request.params.segments.join('/'))),
    )
    .get('/content/*segments', async (request, response) => {
      const filePath = request.params.segments.join('/');
      const metadata = await files.stat(filePath).catch(() => null);
      if (!metadata || metadata.isDirectory) {
        response.sendStatus(404);
        return;
      }
      response.sendFile(fileURLToPath(files.getUri(filePath)), {
        dotfiles: 'allow',
        // A script in an HTML or SVG asset must not run with this origin's access to the notes.
        headers: {
          'Content-Security-Policy': 'sandbox',
          'Cross-Origin-Resource-Policy': 'same-origin',
        },
      });
    });
}

/**
 * Creates the Express app behind the preview's stand-ins. `documentsDirectory` holds the graphs;
 * `stateDirectory` holds what a phone keeps private: history, settings and the index.
 */
export function createBackend({documentsDirectory, stateDirectory}) {
  function createStateDirectory(name) {
    const directory = path.join(stateDirectory, name);
    fs.mkdirSync(directory, {recursive: true});
    return directory;
  }

  const uploadDirectory = createStateDirectory('uploads');
  const databases = createSqliteDatabases(createStateDirectory('databases'));
  const backend = express()
    .use(rejectForeignRequest)
    .use('/api/graphs', createFilesRouter(documentsDirectory, uploadDirectory))
    .use('/api/private', createFilesRouter(createStateDirectory('private'), uploadDirectory))
    .use('/api/settings', createFilesRouter(createStateDirectory('settings'), uploadDirectory))
    .use('/api/databases', createMethodRouter(databases, DATABASE_METHODS));

  for (const name of SERVED_PACKAGES) {
    backend.use(`/packages/${name}`, express.static(path.join(MODULES_DIRECTORY, name)));
  }
  return backend.on('close', databases.closeAll);
}
