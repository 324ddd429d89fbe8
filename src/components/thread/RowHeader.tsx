import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { formatDay } from '../../utils/dates';
import { Text } from '../Text';
import type { RowLayout } from './threadRows';

/** What precedes a message: the day separator, the unread divider and the gap between groups. */
export function RowHeader({ createdAt, layout }: { createdAt: string; layout: RowLayout }) {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  return (
    <View style={layout.startsGroup && styles.groupGap}>
      {layout.startsDay && (
        <Text variant="overline" color="textMuted" align="center" style={styles.day}>
          {formatDay(createdAt)}
        </Text>
      )}
      {layout.startsUnread && (
        <View style={styles.divider}>
          <View style={styles.line} />
          <Text variant="caption" weight="medium" color="accentText">
            {t('list.unread')}
          </Text>
          <View style={styles.line} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  groupGap: { paddingTop: spacing.sm },
  day: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.accent },
}));
