import {createMemoryDatabases} from './memory_databases';
import {createMemoryFiles} from './memory_files';

function createEventSource() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => listeners.forEach(listener => listener(value)),
  };
}

function createSettingsStorage() {
  const valueByKey = new Map();
  return {
    getItem: async key => valueByKey.get(key) ?? null,
    setItem: async (key, value) => {
      valueByKey.set(key, value);
    },
  };
}

/**
 * Returns in-memory `services`. Native components are host elements of the same name, and
 * `network`, `links` and `hardwareKeys` have an `emit(value)` for the test.
 */
export function createServices(overrides = {}) {
  return {
    graphFiles: createMemoryFiles(),
    privateFiles: createMemoryFiles(),
    databases: createMemoryDatabases(),
    settingsStorage: createSettingsStorage(),
    network: createEventSource(),
    hardwareKeys: createEventSource(),
    pickers: {pickPhoto: jest.fn(), pickFile: jest.fn(), discard: jest.fn()},
    clipboard: {setString: jest.fn()},
    links: {
      ...createEventSource(),
      getInitialUrl: async () => null,
      openUrl: jest.fn(),
      openSettings: jest.fn(),
    },
    appInfo: {version: '1.0.0', graphsLocation: 'On My iPhone › Larch'},
    components: {
      Menu: 'Menu',
      SfSymbol: null,
      DatePicker: 'DatePicker',
      Video: 'Video',
      Pdf: 'Pdf',
      WebPlayer: 'WebPlayer',
    },
    ...overrides,
  };
}
