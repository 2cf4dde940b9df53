import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { i18n } from '../../src/i18n';
import { setApiBaseUrl, setSessionToken } from '../../src/services/api/client';
import { mockApi } from './mockApi';

configure({ asyncUtilTimeout: 10_000 });
// React Query notifies its hooks from a timer, outside the test's own act() calls.
notifyManager.setNotifyFunction(act);
setApiBaseUrl('https://api.example.com');

beforeEach(async () => {
  mockApi.reset();
  setSessionToken(null);
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
