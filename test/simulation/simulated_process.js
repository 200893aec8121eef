import {FileError} from '../../src/storage/file_error';
import {createAppStore} from '../../src/stores/App';
import {createServices} from '../fakes/create_services';
import {GRAPH_NAME} from '../support/open_test_graph';

const GATED_METHODS = [
  'list',
  'stat',
  'read',
  'writeAtomic',
  'createDirectory',
  'rename',
  'delete',
];

// Saving must not depend on the index, and without it the steps go to the write path.
const UNAVAILABLE_DATABASES = {
  open: () => Promise.reject(new Error('The simulation has no database')),
  delete: async () => {},
};

/**
 * Starts the real stores over `graphFiles` and `privateFiles`. Each file call waits in
 * `pendingCalls` until the scheduler completes or fails it. After `terminate`, none has an effect.
 */
export function startProcess({graphFiles, privateFiles}) {
  const pendingCalls = new Set();
  const state = {isTerminated: false};

  function gateCall(files, method, args) {
    return new Promise((resolve, reject) => {
      const call = {
        method,
        path: args[0],
        isPrivate: files === privateFiles,
        complete() {
          pendingCalls.delete(call);
          resolve(files[method](...args));
        },
        fail() {
          pendingCalls.delete(call);
          reject(new FileError('ioFailure', call.path));
        },
      };
      pendingCalls.add(call);
      if (state.isTerminated) {
        call.fail();
      }
    });
  }

  function gateFiles(files) {
    const gatedEntries = GATED_METHODS.map(method => [
      method,
      (...args) => gateCall(files, method, args),
    ]);
    return {...files, ...Object.fromEntries(gatedEntries)};
  }

  const app = createAppStore(
    createServices({
      graphFiles: gateFiles(graphFiles),
      privateFiles: gateFiles(privateFiles),
      databases: UNAVAILABLE_DATABASES,
    }),
  );
  // A failed call can abort the start; the schedule then continues with a later process.
  const started = app
    .start()
    .then(() => app.openGraph(GRAPH_NAME))
    .catch(() => {});

  async function terminateProcess() {
    state.isTerminated = true;
    pendingCalls.forEach(call => call.fail());
    await started;
    await app.stop();
    jest.clearAllTimers();
  }

  return {app, pendingCalls, state, terminate: terminateProcess};
}
