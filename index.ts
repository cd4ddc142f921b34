import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { getApiUrl } from './src/config/environment';
import { createExpoDeviceServices } from './src/services/device/deviceServices';

const apiUrl = getApiUrl();
const services = createExpoDeviceServices(apiUrl);

registerRootComponent(() => createElement(App, { apiUrl, services }));
