import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';

import { i18n } from '../../src/i18n';
import { setApiBaseUrl, setSessionToken } from '../../src/services/api/client';
import { failOnConsoleOutput } from './failOnConsoleOutput';
import { mockApi } from './mockApi';

configure({ asyncUtilTimeout: 10_000 });
// The garbage collection timer of an unused query must not keep Jest's process running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
setApiBaseUrl('https://api.example.com');

beforeEach(async () => {
  mockApi.reset();
  setSessionToken(null);
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});

// Testing Library's own clean-up first yields to the event loop, where a timer such as a screen
// transition's would update the tree outside act(). Importing `pure` lets this hook run before it.
afterEach(cleanupAsync);
failOnConsoleOutput();
