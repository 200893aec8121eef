import './browser/emulate_phone';

import {registerRootComponent} from 'expo';

import {App} from '../src/screens/App';
import {FontScaleProvider} from './browser/font_scale';
import {createServices} from './services/create_services';

const services = createServices();

registerRootComponent(() => (
  <FontScaleProvider>
    <App services={services} />
  </FontScaleProvider>
));
