import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Toast } from '../../stores/toastStore';

export interface SnackbarProps {
  action: Toast['action'];
  /** Called after a press on `action`. */
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  wrapperStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}
