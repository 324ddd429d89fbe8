import { useNavigation } from '@react-navigation/native';

import type { AppNavigation } from './types';

/** `useNavigation` typed with the stack's `push`, `replace` and `popTo`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
