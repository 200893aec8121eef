import {detach, getEnv, types} from 'mobx-state-tree';
import pLimit from 'p-limit';
import {readConfig} from '../storage/graph_config';
import {createScopedFiles} from '../storage/scoped_files';
import {Capture} from './Capture';
import {Clock} from './Clock';
import {Graphs} from './Graphs';
import {Graph} from './models/Graph';
import {Notices} from './Notices';
import {Settings} from './Settings';

const App = types
  .model('App', {
    settings: types.optional(Settings, {}),
    clock: types.optional(Clock, {}),
    notices: types.optional(Notices, {}),
    graphs: types.optional(Graphs, {}),
    capture: types.optional(Capture, {}),
    graph: types.maybeNull(Graph),
  })
  .volatile(() => ({isStarted: false, isConnected: true}))
  .actions(self => ({
    markStarted() {
      self.isStarted = true;
    },
    setConnected(isConnected) {
      self.isConnected = isConnected;
    },
    replaceGraph(name, configState) {
      if (self.graph) {
        // Screens release their documents after this action, so the old tree must stay alive.
        detach(self.graph);
      }
      self.graph = {name};
      self.graph.setConfigState(configState);
      self.graph.start();
    },
  }))
  .actions(self => {
    const {graphFiles, network} = getEnv(self).services;
    const runExclusively = pLimit(1);
    let unsubscribeFromNetwork = null;

    async function switchGraph(name) {
      if (self.graph?.name === name) {
        return;
      }
      const configState = await readConfig(createScopedFiles(graphFiles, name));
      await self.graph?.close();
      self.notices.dismiss();
      self.replaceGraph(name, configState);
      self.settings.setCurrentGraphId(name);
    }

    return {
      /** Restores the settings and reopens the last graph when its directory still exists. */
      async start() {
        self.clock.start();
        unsubscribeFromNetwork = network.subscribe(self.setConnected);
        await Promise.all([self.settings.load(), self.graphs.rescan(), self.capture.start()]);
        if (self.graphs.names.includes(self.settings.currentGraphId)) {
          await self.openGraph(self.settings.currentGraphId);
        }
        self.markStarted();
      },

      async stop() {
        self.clock.stop();
        self.capture.stop();
        unsubscribeFromNetwork();
        await self.graph?.close();
      },

      /** Saves the open graph's pending edits, then opens the graph `name`. */
      openGraph(name) {
        return runExclusively(() => switchGraph(name));
      },

      /** Saves at once: in the background, timers stop and the process can be terminated. */
      async suspend() {
        await self.graph?.documents.flushAll();
      },

      async resume() {
        self.clock.start();
        await Promise.all([self.graphs.rescan(), self.graph?.rescan({isResuming: true})]);
      },
    };
  });

/** Creates the root store over the platform's `services`. */
export function createAppStore(services) {
  return App.create({}, {services});
}
