import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { SectionLabel } from '../SectionLabel';

export function GiftSection({ title, children }: PropsWithChildren<{ title: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.md, paddingTop: spacing.xs },
}));
