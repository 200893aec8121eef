import './browser/emulate_phone';

import {registerRootComponent} from 'expo';

import {App} from '../src/screens/App';
import {createServices} from './services/create_services';

const services = createServices();

registerRootComponent(() => <App services={services} />);
