import { useTranslation } from 'react-i18next';

import { groupEntries } from '../../hooks/gifts/giftRules';
import type { GiftData } from '../../hooks/gifts/useGiftData';
import { useMemberName } from '../../hooks/thread/useMemberName';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Text } from '../Text';
import { GiftSection } from './GiftSection';
import { ClaimableWishCard, OwnWishCard } from './WishCards';

export function WishlistsTab({ data, onAdd }: { data: GiftData; onAdd: () => void }) {
  const { t } = useTranslation('gifts');
  const chatId = data.chat.id;
  const { ownWishes, otherWishes } = data.board;
  const getName = useMemberName(chatId);
  if (ownWishes.length === 0 && otherWishes.length === 0) {
    return (
      <EmptyState
        icon="star-outline"
        tint="lilac"
        title={t('wishes.emptyTitle')}
        message={t('wishes.ownHint')}
        action={{ label: t('wishes.add'), onPress: onAdd }}
      />
    );
  }
  return (
    <>
      <GiftSection title={t('wishes.own')}>
        {ownWishes.map((wish) => (
          <OwnWishCard key={wish.id} chatId={chatId} wish={wish} />
        ))}
        {ownWishes.length === 0 && (
          <Button variant="secondary" icon="add" label={t('wishes.add')} onPress={onAdd} />
        )}
        <Text variant="caption" color="textMuted">
          {t('wishes.ownHint')}
        </Text>
      </GiftSection>
      {groupEntries(otherWishes, (wish) => wish.authorId).map(({ key, entries }) => (
        <GiftSection key={key} title={t('wishes.other', { name: getName(key) })}>
          {entries.map((wish) => (
            <ClaimableWishCard key={wish.id} chatId={chatId} wish={wish} />
          ))}
        </GiftSection>
      ))}
    </>
  );
}
