import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAccountStorage } from '../../../src/services/storage/storage';

test('a value is stored with the format version', async () => {
  await createAccountStorage('a').setItem('draft', { step: 2 });

  expect(JSON.parse(await AsyncStorage.getItem('account/a/draft'))).toEqual({
    formatVersion: 1,
    value: { step: 2 },
  });
});

test("an account cannot read another account's value", async () => {
  await createAccountStorage('a').setItem('draft', { step: 2 });

  expect(await createAccountStorage('b').getItem('draft')).toBeNull();
});

test('a write after destroy stores nothing', async () => {
  const storage = createAccountStorage('a');
  await storage.destroy();

  await storage.setItem('draft', { step: 2 });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
