import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Text } from '../Text';

interface ChipFieldProps extends PropsWithChildren {
  label: string;
  role: 'group' | 'radiogroup';
  hint?: string;
  error?: string;
}

/** A labelled set of chips, with the hint and error of a `TextField`. */
export function ChipField({ label, role, hint, error, children }: ChipFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" weight="medium">
        {label}
      </Text>
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
        >
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
