import { View, type ViewProps } from 'react-native';

import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createStyles } from '../../theme';

/** The narrow column of the sign-in and onboarding screens. */
export function FormColumn({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  return <View {...viewProps} style={[styles.column, style, isWide && styles.wideColumn]} />;
}

const useStyles = createStyles(({ spacing }) => ({
  column: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  wideColumn: { flexGrow: 0 },
}));
