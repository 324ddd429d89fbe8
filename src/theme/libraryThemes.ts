import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';

export function buildPaperTheme({ scheme, colors, fonts }: Theme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.inverse,
      onPrimary: colors.onInverse,
      primaryContainer: colors.accent,
      onPrimaryContainer: colors.onTint,
      secondaryContainer: colors.accentSoft,
      onSecondaryContainer: colors.accentText,
      tertiaryContainer: colors.accentSoft,
      onTertiaryContainer: colors.accentText,
      background: colors.canvas,
      onBackground: colors.text,
      surface: colors.canvas,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.textMuted,
      inverseSurface: colors.inverse,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.onInverse,
      outline: colors.textMuted,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: {
        level0: colors.transparent,
        level1: colors.panel,
        level2: colors.panel,
        level3: colors.panel,
        level4: colors.inset,
        level5: colors.inset,
      },
    },
  };
}

export function buildNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.accentText,
      background: colors.canvas,
      card: colors.panel,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}
