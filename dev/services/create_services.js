import {subscribeToEvents} from '../browser/subscribe_to_events';
import {DatePicker} from '../components/date_picker';
import {Menu} from '../components/menu';
import {Pdf} from '../components/pdf';
import {Video} from '../components/video';
import {WebPlayer} from '../components/web_player';
import {
  createRemoteDatabases,
  createRemoteFiles,
  createRemoteSettingsStorage,
} from './backend_client';
import {pickers} from './pickers';

const API_URL = `${location.origin}/api`;

/** Returns the link after `#` in the address, and removes it so that a reload does not repeat it. */
function takeLinkFromAddress() {
  const url = location.hash.slice(1);
  history.replaceState(null, '', location.pathname);
  return url || null;
}

const network = {
  subscribe(onChange) {
    const reportState = () => onChange(navigator.onLine);
    reportState();
    return subscribeToEvents(['online', 'offline'], reportState);
  },
};

const links = {
  getInitialUrl: async () => takeLinkFromAddress(),
  subscribe: onUrl =>
    subscribeToEvents(['hashchange'], event => {
      takeLinkFromAddress();
      onUrl(new URL(event.newURL).hash.slice(1));
    }),
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  // A browser has no settings page for one site, and its file input needs no permission.
  async openSettings() {},
};

const hardwareKeys = {
  subscribe: onKey =>
    subscribeToEvents(['keydown'], event => {
      if (event.key === 'Tab' && event.target instanceof HTMLTextAreaElement) {
        event.preventDefault();
        onKey(event.shiftKey ? 'shiftTab' : 'tab');
      }
    }),
};

/** Creates the browser's stand-in for each service that the phone gets from src/platform. */
export function createServices() {
  return {
    graphFiles: createRemoteFiles(`${API_URL}/graphs`),
    privateFiles: createRemoteFiles(`${API_URL}/private`),
    databases: createRemoteDatabases(`${API_URL}/databases`),
    settingsStorage: createRemoteSettingsStorage(`${API_URL}/settings`),
    network,
    pickers,
    clipboard: {setString: text => navigator.clipboard.writeText(text)},
    links,
    hardwareKeys,
    appInfo: {version: 'Preview', graphsLocation: 'Files › On My iPhone › Larch'},
    components: {Menu, SfSymbol: null, DatePicker, Video, Pdf, WebPlayer},
  };
}
