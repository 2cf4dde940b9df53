import { DarkTheme, DefaultTheme } from '@react-navigation/native';

import { darkColors, darkShadows, gradients, lightColors, lightShadows } from './colors';
import { radii, spacing, typography } from './tokens';

function buildNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.badge,
    },
  };
}

const sharedTokens = { gradients, radii, spacing, typography };

export const lightTheme = {
  ...sharedTokens,
  isDark: false,
  colors: lightColors,
  shadows: lightShadows,
  navigationTheme: buildNavigationTheme(DefaultTheme, lightColors),
};

export const darkTheme = {
  ...sharedTokens,
  isDark: true,
  colors: darkColors,
  shadows: darkShadows,
  navigationTheme: buildNavigationTheme(DarkTheme, darkColors),
};
