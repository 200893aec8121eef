import 'react-native-get-random-values';

import {useState} from 'react';
import {registerRootComponent} from 'expo';
import {createServices} from './src/platform/create_services';
import {App} from './src/screens/App';

/** `mediaDirectory` is an initial prop from MainActivity; iOS passes none. */
function Root({mediaDirectory}) {
  const [services] = useState(() => createServices({mediaDirectory}));
  return <App services={services} />;
}

registerRootComponent(Root);
