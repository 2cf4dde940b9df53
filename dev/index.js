import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { startApp } from '../src/startApp';
import { DemoLogins } from './DemoLogins';
import { createFakePushService, fakePush } from './fakes/fakePushService';

const isBrowser = Platform.OS === 'web';

// Loaded conditionally, because react-native-maps throws on import in a browser.
const platformAdapters = isBrowser
  ? require('./fakes').browserAdapters
  : require('../src/adapters').deviceAdapters;

/** The dev server runs on the machine that serves this bundle. Browser tests name their own. */
function getApiUrl() {
  const host = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
  return globalThis.civarApiUrl ?? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

globalThis.fakePush = fakePush;

startApp({
  apiUrl: getApiUrl(),
  adapters: {
    ...platformAdapters,
    createPushService: createFakePushService,
    SignInShortcuts: DemoLogins,
  },
});
