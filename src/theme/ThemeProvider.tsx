import Ionicons from '@expo/vector-icons/Ionicons';
import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { usePreferencesStore } from '../stores/preferencesStore';
import type { IconName } from './identity';
import { buildPaperTheme } from './libraryThemes';
import { ThemeContext, themes } from './theme';

/** The Material icon names that react-native-paper and its date pickers request. */
const IONICONS_BY_MATERIAL_NAME: Record<string, IconName> = {
  calendar: 'calendar-outline',
  'calendar-blank': 'calendar-outline',
  check: 'checkmark',
  'chevron-down': 'chevron-down',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'chevron-up': 'chevron-up',
  'clock-outline': 'time-outline',
  'keyboard-outline': 'keypad-outline',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
  pencil: 'pencil-outline',
  'pencil-outline': 'pencil-outline',
};

const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Ionicons
      name={IONICONS_BY_MATERIAL_NAME[name] ?? (name as IconName)}
      size={size}
      color={color}
    />
  ),
};

export function ThemeProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themePreference = usePreferencesStore((state) => state.themePreference);
  const theme = themes[themePreference === 'system' ? systemScheme : themePreference];
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  return (
    <ThemeContext.Provider value={theme}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        {children}
      </PaperProvider>
    </ThemeContext.Provider>
  );
}
