import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import {writeSampleGraph} from './sample_graph';

const DATA_DIRECTORY = path.resolve(__dirname, '../.data');

/**
 * Returns the backend's directories. `requestedDirectory` is used as it is; without one, the
 * graphs are in dev/.data, which is seeded with the sample graph when it is first created.
 */
export function prepareDirectories(requestedDirectory) {
  const documentsDirectory = path.resolve(
    requestedDirectory || path.join(DATA_DIRECTORY, 'documents'),
  );
  if (!requestedDirectory && !fs.existsSync(documentsDirectory)) {
    writeSampleGraph(path.join(documentsDirectory, 'Notes'), new Date());
  }
  fs.mkdirSync(documentsDirectory, {recursive: true});
  console.log(`Graphs are in ${documentsDirectory}`);

  // Each documents directory acts as a separate phone, with its own settings and index.
  const stateName = createHash('sha256').update(documentsDirectory).digest('hex').slice(0, 12);
  return {documentsDirectory, stateDirectory: path.join(DATA_DIRECTORY, 'state', stateName)};
}
