import Constants from 'expo-constants';

import { deviceAdapters } from './src/adapters';
import { startApp } from './src/startApp';

startApp({ apiUrl: Constants.expoConfig.extra.apiUrl, adapters: deviceAdapters });
