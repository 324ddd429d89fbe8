import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../theme';
import { Text } from './Text';

const TILE_COLUMN_WIDTH = 56;
const MIN_TEXT_WIDTH = 140;

interface CardHeadingProps {
  /** Usually an `IconTile`. */
  leading: ReactNode;
  /** Uppercase text above the title. */
  caption?: string;
  title: string;
  subtitle?: string | null;
  /** `large` suits a card that is an item of a list, and `regular` a card in a thread. */
  size?: 'regular' | 'large';
  /** Truncates the title and the subtitle, which otherwise show in full. */
  numberOfLines?: number;
  /** An icon or a badge, which stays beside the texts. */
  trailing?: ReactNode;
  /** A button, which wraps below the texts when the row is too narrow for both. */
  action?: ReactNode;
}

/** The first row of a card: a tile, a title and a subtitle. */
export function CardHeading({
  leading,
  caption,
  title,
  subtitle,
  size = 'regular',
  numberOfLines,
  trailing,
  action,
}: CardHeadingProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.heading}>
      <View style={[styles.row, { flexBasis: TILE_COLUMN_WIDTH + MIN_TEXT_WIDTH * fontScale }]}>
        {leading}
        <View style={styles.texts}>
          {caption ? (
            <Text variant="overline" color="textMuted">
              {caption}
            </Text>
          ) : null}
          <Text
            variant={size === 'large' ? 'heading' : 'body'}
            weight="semibold"
            numberOfLines={numberOfLines}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={numberOfLines}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {action}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
}));
