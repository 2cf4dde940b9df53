import { Appearance } from 'react-native';

export const appearance = {
  /** Applies `preference` to what the system draws, such as dialogs and Android's navigation bar. */
  setThemePreference(preference) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  },
};
