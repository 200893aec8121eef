import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import express from 'express';

import {createBackend} from '../../../dev/server/backend';

/** Serves the backend, and `buildDirectory` if given, from new temporary directories. */
export async function startPreviewServer(buildDirectory) {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'larch-'));
  const documentsDirectory = path.join(temporaryDirectory, 'documents');
  const stateDirectory = path.join(temporaryDirectory, 'state');
  fs.mkdirSync(documentsDirectory);

  const backend = createBackend({documentsDirectory, stateDirectory});
  if (buildDirectory) {
    backend.use(express.static(buildDirectory));
  }
  const server = backend.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    documentsDirectory,
    stateDirectory,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
      backend.emit('close');
      await fs.promises.rm(temporaryDirectory, {recursive: true, maxRetries: 3});
    },
  };
}
