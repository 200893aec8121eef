import {Platform} from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import RNFS from 'react-native-fs';
import {version} from '../../package.json';
import {APPLICATION_ID} from './application';
import {DatePicker} from './components/date_picker';
import {Menu} from './components/menu';
import {Pdf} from './components/pdf';
import {SfSymbol} from './components/sf_symbol';
import {Video} from './components/video';
import {WebPlayer} from './components/web_player';
import {createDatabases} from './databases';
import {prepareGraphsDirectory} from './graphs_directory';
import {hardwareKeys} from './hardware_keys';
import {links} from './links';
import {createNetwork} from './network';
import {createPhoneFiles} from './phone_files';
import {pickers} from './pickers';

function getLocations(mediaDirectory) {
  if (Platform.OS === 'android') {
    return {
      graphsDirectory: mediaDirectory,
      graphsLocation: `Internal storage › Android › media › ${APPLICATION_ID}`,
      privateDirectory: RNFS.DocumentDirectoryPath,
    };
  }
  return {
    graphsDirectory: RNFS.DocumentDirectoryPath,
    graphsLocation: `Files › On My ${Platform.isPad ? 'iPad' : 'iPhone'} › Larch`,
    privateDirectory: `${RNFS.LibraryDirectoryPath}/Application Support`,
  };
}

/** Creates the services of a phone. `mediaDirectory` is where Android keeps the graphs. */
export function createServices({mediaDirectory}) {
  const {graphsDirectory, graphsLocation, privateDirectory} = getLocations(mediaDirectory);
  const graphFiles = createPhoneFiles(graphsDirectory);

  // The app works without this file, and the next launch tries again.
  prepareGraphsDirectory(graphFiles).catch(() => {});

  return {
    graphFiles,
    privateFiles: createPhoneFiles(privateDirectory),
    databases: createDatabases(`${RNFS.CachesDirectoryPath}/index`),
    settingsStorage: AsyncStorage,
    network: createNetwork(),
    pickers,
    clipboard: {setString: text => Clipboard.setString(text)},
    links,
    hardwareKeys,
    appInfo: {version, graphsLocation},
    components: {
      Menu,
      SfSymbol: Platform.OS === 'ios' ? SfSymbol : null,
      DatePicker,
      Video,
      Pdf,
      WebPlayer,
    },
  };
}
