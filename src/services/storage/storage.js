import AsyncStorage from '@react-native-async-storage/async-storage';

/** Stored with every value, so that a release that changes a value's shape can convert it. */
const STORAGE_FORMAT_VERSION = 1;

/** Creates a store of JSON values whose keys start with `prefix`. */
function createStorage(prefix) {
  let isClosed = false;

  return {
    async getItem(name) {
      const json = await AsyncStorage.getItem(prefix + name);
      return json === null ? null : JSON.parse(json).value;
    },

    async setItem(name, value) {
      // A delayed write, such as a draft's, must not bring data back after sign-out.
      if (!isClosed) {
        const json = JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value });
        await AsyncStorage.setItem(prefix + name, json);
      }
    },

    removeItem: (name) => AsyncStorage.removeItem(prefix + name),

    /** Ignores later calls of `setItem`, and keeps the stored values. */
    close() {
      isClosed = true;
    },

    async destroy() {
      isClosed = true;
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
    },
  };
}

/** Holds what outlives a session, such as the language. */
export const deviceStorage = createStorage('device/');

export function createAccountStorage(accountId) {
  return createStorage(`account/${accountId}/`);
}
