import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, darkShadows, gradients, lightColors, lightShadows } from './colors';
import { fontFamilies, radii, spacing, typography } from './tokens';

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

function buildPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.background,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      error: colors.error,
      backdrop: colors.scrim,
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
  paperTheme: buildPaperTheme(MD3LightTheme, lightColors),
};

export const darkTheme = {
  ...sharedTokens,
  isDark: true,
  colors: darkColors,
  shadows: darkShadows,
  navigationTheme: buildNavigationTheme(DarkTheme, darkColors),
  paperTheme: buildPaperTheme(MD3DarkTheme, darkColors),
};
