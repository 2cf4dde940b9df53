import { Appearance } from 'react-native';

import { appearance } from '../../src/adapters/appearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the preference %s sets the color scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setThemePreference(preference);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
