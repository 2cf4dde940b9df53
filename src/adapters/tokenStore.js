import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';
// Keeps the token out of an iOS backup that is restored on another phone.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const tokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
