import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { PropsWithChildren } from 'react';
import { PaperProvider } from 'react-native-paper';

import type { IconName } from './identity';
import { usePaperTheme } from './usePaperTheme';

/** The Material icon names that react-native-paper and its date pickers request. */
const IONICONS_BY_MATERIAL_NAME: Record<string, IconName> = {
  calendar: 'calendar-outline',
  'calendar-blank': 'calendar-outline',
  check: 'checkmark',
  'chevron-down': 'chevron-down',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'chevron-up': 'chevron-up',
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

/** Gives the Paper components in `children` the app's theme and icons. */
export function PaperScope({ children }: PropsWithChildren) {
  return (
    <PaperProvider theme={usePaperTheme()} settings={paperSettings}>
      {children}
    </PaperProvider>
  );
}
