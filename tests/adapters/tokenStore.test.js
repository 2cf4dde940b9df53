import * as SecureStore from 'expo-secure-store';

import { tokenStore } from '../../src/adapters/tokenStore';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

beforeEach(() => tokenStore.setToken('token-1'));

test('a stored token is read back', async () => {
  expect(await tokenStore.getToken()).toBe('token-1');
});

test('a removed token is null', async () => {
  await tokenStore.removeToken();

  expect(await tokenStore.getToken()).toBeNull();
});

test('the token cannot be restored on another phone', () => {
  const [, , options] = SecureStore.setItemAsync.mock.lastCall;

  expect(options).toEqual({ keychainAccessible: 'thisDeviceOnly' });
});
