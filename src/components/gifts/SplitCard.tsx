import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GiftSplit } from '../../api/gifts';
import type { Chat } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { getCollectedAmount, isSplitSettled } from '../../hooks/gifts/giftRules';
import { useAudienceLabel } from '../../hooks/gifts/useAudienceLabel';
import { useGiftMutation } from '../../hooks/gifts/useGiftMutation';
import { useMemberName } from '../../hooks/thread/useMemberName';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme';
import { formatMoney } from '../../utils/money';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { GiftActionsSheet } from './GiftActionsSheet';
import { SettleShareButton, ShareRow } from './ShareControls';

interface SplitCardProps {
  chat: Chat;
  split: GiftSplit;
}

export function SplitCard({ chat, split }: SplitCardProps) {
  const { t } = useTranslation('gifts');
  const styles = useStyles();
  const userId = useCurrentUserId();
  const getName = useMemberName(chat.id);
  const getAudienceLabel = useAudienceLabel(chat.id);
  const isSettled = isSplitSettled(split);
  const collectedAmount = getCollectedAmount(split);
  const ownOpenShare = split.shares.find(
    (share) => share.userId === userId && share.owedAmount !== 0,
  );
  return (
    <Card role="group" aria-label={split.title} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text weight="semibold">{split.title}</Text>
          <Text variant="caption" color="textMuted">
            {getAudienceLabel(split.recipientId)}
          </Text>
        </View>
        {[split.authorId, split.collectorId, chat.ownerId].includes(userId) && (
          <SplitOptionsButton chat={chat} split={split} />
        )}
      </View>
      <View style={styles.summary}>
        <Text variant="title">{formatMoney(collectedAmount, split.currency)}</Text>
        <Text variant="caption" color="textMuted" style={styles.summaryText}>
          {t(split.collectorId === userId ? 'splits.progressToYou' : 'splits.progress', {
            total: formatMoney(split.total, split.currency),
            name: getName(split.collectorId),
          })}
        </Text>
      </View>
      <ProgressBar
        label={t('splits.progressLabel', { title: split.title })}
        progress={collectedAmount / split.total}
        color={isSettled ? 'success' : 'accent'}
      />
      <View>
        {split.shares.map((share) => (
          <ShareRow key={share.id} chatId={chat.id} split={split} share={share} />
        ))}
      </View>
      {ownOpenShare && <SettleShareButton chatId={chat.id} split={split} share={ownOpenShare} />}
      {isSettled ? (
        <Badge tone="success" icon="checkmark" label={t('splits.settled')} />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {t('splits.disclaimer')}
        </Text>
      )}
    </Card>
  );
}

function SplitOptionsButton({ chat, split }: SplitCardProps) {
  const { t } = useTranslation('gifts');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deleteSplit = useGiftMutation(chat.id, (gifts) => gifts.deleteSplit(split.id));
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={20}
        label={t('splits.options', { title: split.title })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.optionsButton}
      />
      <GiftActionsSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={split.title}
        editing={{
          onEdit: () =>
            navigation.navigate('GiftSplitForm', { chatId: chat.id, splitId: split.id }),
          onDelete: () => deleteSplit.mutate(),
          deletionMessage: t('splits.removeMessage'),
        }}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  optionsButton: { marginEnd: -9 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  summaryText: { flexShrink: 1 },
}));
