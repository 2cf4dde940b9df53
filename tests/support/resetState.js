import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { i18n } from '../../src/i18n';
import { setApiBaseUrl, setSessionToken } from '../../src/services/api/client';
import './failOnConsoleOutput';
import { mockApi } from './mockApi';

configure({ asyncUtilTimeout: 10_000 });
// React Query notifies its hooks from a timer, outside the test's own act() calls.
notifyManager.setNotifyFunction(act);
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
