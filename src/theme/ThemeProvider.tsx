import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '../stores/preferencesStore';
import { ThemeContext, themes } from './theme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themePreference = usePreferencesStore((state) => state.themePreference);
  const theme = themes[themePreference === 'system' ? systemScheme : themePreference];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
