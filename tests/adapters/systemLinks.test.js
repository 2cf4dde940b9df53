import * as Linking from 'expo-linking';

import { systemLinks } from '../../src/adapters/systemLinks';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('dial opens a tel: URL', () => {
  systemLinks.dial('+905321234567');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+905321234567');
});

test('composeEmail opens a mailto: URL', () => {
  systemLinks.composeEmail('support@example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:support@example.com');
});
