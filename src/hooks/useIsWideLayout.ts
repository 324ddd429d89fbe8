import { useWindowDimensions } from 'react-native';

import { layout } from '../theme';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= layout.wideBreakpoint;
}
