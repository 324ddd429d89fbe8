import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GiftShare, GiftSplit } from '../../api/gifts';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { usePersonLabel } from '../../hooks/gifts/usePersonLabel';
import { useSharePayment } from '../../hooks/gifts/useSharePayment';
import { useChatProfiles } from '../../hooks/thread/useMemberName';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles } from '../../theme';
import { formatMoney } from '../../utils/money';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ShareProps {
  chatId: string;
  split: GiftSplit;
  share: GiftShare;
}

export function ShareRow({ chatId, split, share }: ShareProps) {
  const { t } = useTranslation('gifts');
  const styles = useStyles();
  const userId = useCurrentUserId();
  const isOnline = useIsOnline();
  const profiles = useChatProfiles(chatId);
  const name = usePersonLabel(chatId)(share.userId);
  const { isPending, togglePayment } = useSharePayment(chatId, split.id, share);
  const isSettled = share.owedAmount === 0;
  const canMark = isOnline && [share.userId, split.collectorId].includes(userId);
  const amount = formatMoney(share.amount, split.currency);
  const difference =
    share.paidAmount > 0 && !isSettled
      ? t(share.owedAmount > 0 ? 'splits.owed' : 'splits.refund', {
          amount: formatMoney(Math.abs(share.owedAmount), split.currency),
        })
      : undefined;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSettled}
      aria-label={[t('splits.share', { name, amount }), difference].filter(Boolean).join(', ')}
      disabled={!canMark || isPending}
      onPress={togglePayment}
      style={[styles.row, !canMark && styles.readOnly]}
    >
      <Avatar person={profiles[share.userId ?? '']} size={36} />
      <View style={styles.fill}>
        <View style={styles.nameAndAmount}>
          <View style={styles.name}>
            <Text numberOfLines={1} style={styles.nameText}>
              {name}
            </Text>
          </View>
          <Text weight="semibold">{amount}</Text>
        </View>
        {difference ? (
          <Text variant="caption" weight="medium" color="accentText">
            {difference}
          </Text>
        ) : null}
      </View>
      <Icon
        name={isSettled ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSettled ? 'success' : 'textMuted'}
      />
    </Touchable>
  );
}

/** Settles the user's own share. */
export function SettleShareButton({ chatId, split, share }: ShareProps) {
  const { t } = useTranslation('gifts');
  const isOnline = useIsOnline();
  const { isPending, togglePayment } = useSharePayment(chatId, split.id, share);
  const amount = formatMoney(Math.abs(share.owedAmount), split.currency);
  const differenceKey = share.owedAmount > 0 ? 'splits.markDifferencePaid' : 'splits.markRefunded';
  return (
    <Button
      label={share.paidAmount === 0 ? t('splits.markPaid') : t(differenceKey, { amount })}
      loading={isPending}
      disabled={!isOnline}
      onPress={togglePayment}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  // Another member's share is information, so it is not dimmed like a disabled control.
  readOnly: { opacity: 1 },
  fill: { flex: 1 },
  // The amount wraps below the name when it would leave the name too little width.
  nameAndAmount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  // A right-to-left name stays beside its avatar.
  nameText: { alignSelf: 'flex-start', maxWidth: '100%' },
}));
