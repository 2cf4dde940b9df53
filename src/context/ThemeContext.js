import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { deviceStorage } from '../services/storage/storage';
import { darkTheme, lightTheme } from '../theme/themes';
import { useAdapters } from './AdaptersContext';

export const THEME_PREFERENCES = ['system', 'light', 'dark'];

const STORAGE_KEY = 'themePreference';

const ThemeContext = createContext(lightTheme);
const ThemePreferenceContext = createContext(null);

export function ThemeProvider({ children }) {
  const { appearance } = useAdapters();
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState('system');

  useEffect(() => {
    deviceStorage.getItem(STORAGE_KEY).then((storedPreference) => {
      if (THEME_PREFERENCES.includes(storedPreference)) setPreference(storedPreference);
    });
  }, []);

  useEffect(() => {
    appearance.setThemePreference(preference);
  }, [appearance, preference]);

  const preferenceValue = useMemo(
    () => ({
      preference,
      setPreference: (nextPreference) => {
        setPreference(nextPreference);
        return deviceStorage.setItem(STORAGE_KEY, nextPreference);
      },
    }),
    [preference],
  );

  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  return (
    <ThemePreferenceContext value={preferenceValue}>
      <ThemeContext value={theme}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </ThemePreferenceContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns `{ preference, setPreference }`; a preference is one of `THEME_PREFERENCES`. */
export function useThemePreference() {
  return useContext(ThemePreferenceContext);
}

/** Builds a style sheet from `createStyles(theme)`, which must be a module-level function. */
export function useStyles(createStyles) {
  const theme = useTheme();
  return useMemo(() => StyleSheet.create(createStyles(theme)), [createStyles, theme]);
}
