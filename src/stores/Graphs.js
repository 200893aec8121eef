import {flow, getEnv, types} from 'mobx-state-tree';
import {createGraphDirectory, findGraphNameError, listGraphNames} from '../storage/graph_directory';

/** The graph directories that exist on the device. */
export const Graphs = types
  .model('Graphs')
  .volatile(() => ({names: [], hasScanError: false}))
  .actions(self => {
    const {graphFiles} = getEnv(self).services;
    return {
      rescan: flow(function* () {
        try {
          self.names = yield listGraphNames(graphFiles);
          self.hasScanError = false;
        } catch {
          self.hasScanError = true;
        }
      }),

      /** Resolves with null, or with the user's message when the graph was not created. */
      async createGraph(name, format) {
        try {
          const nameError = findGraphNameError(name, await listGraphNames(graphFiles));
          if (!nameError) {
            await createGraphDirectory(graphFiles, name, format);
          }
          return nameError;
        } catch {
          return 'The graph could not be created. Check that the device has free space.';
        } finally {
          await self.rescan();
        }
      },
    };
  });
