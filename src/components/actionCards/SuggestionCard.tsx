import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, type Appearance } from '../../theme';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface SuggestionCardProps extends Appearance, PropsWithChildren {
  title: string;
  subtitle: string;
  action?: ReactNode;
}

/** The frame of action cards and polls. Its texts are never cut, since members act on them. */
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
  // On a narrow screen the action wraps below the texts.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 2 },
}));
