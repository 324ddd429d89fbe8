import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles, type IconName, type Tint } from '../theme';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tint?: Tint;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tint = 'amber',
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tint={tint} size={72} style={styles.tile} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="message" color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  tile: { marginBottom: spacing.md, transform: [{ rotate: '-6deg' }] },
  message: { maxWidth: 320 },
  action: { minWidth: 180, maxWidth: '100%', marginTop: spacing.lg },
}));
