import { useTranslation } from 'react-i18next';

import type { ClaimableWish, GiftItem } from '../../api/gifts';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useGiftMutation } from '../../hooks/gifts/useGiftMutation';
import { useMemberName } from '../../hooks/thread/useMemberName';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { playHaptic } from '../../services/haptics';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { GiftItemCard } from './GiftItemCard';

export function OwnWishCard({ chatId, wish }: { chatId: string; wish: GiftItem }) {
  const { t } = useTranslation('gifts');
  const navigation = useAppNavigation();
  const deleteWish = useGiftMutation(chatId, (gifts) => gifts.deleteWish(wish.id));
  return (
    <GiftItemCard
      item={wish}
      editing={{
        onEdit: () => navigation.navigate('WishForm', { chatId, wishId: wish.id }),
        onDelete: () => deleteWish.mutate(),
        deletionMessage: t('wishes.removeMessage'),
      }}
      trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
    />
  );
}

export function ClaimableWishCard({ chatId, wish }: { chatId: string; wish: ClaimableWish }) {
  const { t } = useTranslation('gifts');
  const navigation = useAppNavigation();
  const userId = useCurrentUserId();
  const isOnline = useIsOnline();
  const getName = useMemberName(chatId);
  const setClaim = useGiftMutation(chatId, (gifts, isClaimed: boolean) =>
    gifts.setClaim(wish.id, isClaimed),
  );
  const isMine = wish.claimedById === userId;
  const isTaken = wish.claimedById !== null && !isMine;
  return (
    <GiftItemCard
      item={wish}
      status={isTaken ? t('wishes.claimedBy', { name: getName(wish.claimedById) }) : undefined}
      onSplit={() => navigation.navigate('GiftSplitForm', { chatId, itemId: wish.id })}
      trailing={
        !isTaken && (
          <Chip
            label={t(isMine ? 'wishes.claimedByYou' : 'wishes.claim')}
            aria-label={t('wishes.claimItem', { title: wish.title })}
            icon={isMine ? 'checkmark' : undefined}
            tone={isMine ? 'soft' : 'neutral'}
            selected={isMine}
            disabled={!isOnline || setClaim.isPending}
            onPress={() => {
              playHaptic('selection');
              setClaim.mutate(!isMine);
            }}
          />
        )
      }
    />
  );
}
