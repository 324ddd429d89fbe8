import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, type IconName, type Tint } from '../../theme';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface SuggestionCardProps extends PropsWithChildren {
  icon: IconName;
  tint: Tint;
  title: string;
  subtitle: string;
  action?: ReactNode;
}

/** The frame that every action card shares. */
export function SuggestionCard(props: SuggestionCardProps) {
  const { icon, tint, title, subtitle, action, children } = props;
  const styles = useStyles();
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tint={tint} size={44} />
        <View style={styles.texts}>
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
        {action}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
}));
