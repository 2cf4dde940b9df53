import { focusManager, onlineManager } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { App } from './App';
import { restoreLanguage } from './i18n/language';
import { setApiBaseUrl } from './services/api/client';

/** Starts the app against the server at `apiUrl`, with the adapters of the calling entry point. */
export function startApp({ apiUrl, adapters }) {
  if (!apiUrl) {
    throw new Error('apiUrl is missing. Set API_URL when building the app.');
  }

  SplashScreen.preventAutoHideAsync();
  setApiBaseUrl(apiUrl);
  restoreLanguage();
  onlineManager.setEventListener(adapters.connectivity.subscribe);
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

  registerRootComponent(() => <App adapters={adapters} />);
}
