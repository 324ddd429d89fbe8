import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useUsageQuery } from '../../hooks/account/useUsage';
import { createStyles } from '../../theme';
import { Avatar } from '../Avatar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface AccountSummaryRowProps {
  /** The usage is fetched again each time that this becomes true. */
  isVisible: boolean;
  onPress: () => void;
}

/** The drawer's footer. */
export function AccountSummaryRow({ isVisible, onPress }: AccountSummaryRowProps) {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const user = useCurrentUser();
  const replies = useUsageQuery({ enabled: isVisible }).data?.aiReplies;
  const tier = t(`common:tiers.${user.tier}`);
  return (
    <Touchable feedback="highlight" focusable={isVisible} onPress={onPress} style={styles.row}>
      <Avatar person={user} />
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="textMuted">
          {replies?.limit
            ? t('usage.summary', { tier, count: Math.max(0, replies.limit - replies.usedCount) })
            : t('usage.plan', { tier })}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingVertical: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1 },
}));
