import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';

import type { Theme } from './theme';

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
