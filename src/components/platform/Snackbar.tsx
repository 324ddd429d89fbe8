import { Snackbar as PaperSnackbar } from 'react-native-paper';

import { usePaperTheme } from '../../theme/usePaperTheme';
import type { SnackbarProps } from './snackbarTypes';

export function Snackbar(props: SnackbarProps) {
  return (
    <PaperSnackbar visible duration={Infinity} elevation={0} theme={usePaperTheme()} {...props} />
  );
}
