import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Text } from '../Text';

interface CardHeadingProps {
  leading: ReactNode;
  title: string;
  subtitle?: string | null;
  trailing?: ReactNode;
}

/** The first row of a card: a tile, a title and a subtitle. */
export function CardHeading({ leading, title, subtitle, trailing }: CardHeadingProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
}));
