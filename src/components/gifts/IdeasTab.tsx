import { useTranslation } from 'react-i18next';

import { groupEntries, isSplitSettled, sortByVoteCount } from '../../hooks/gifts/giftRules';
import { useAudienceLabel } from '../../hooks/gifts/useAudienceLabel';
import type { GiftData } from '../../hooks/gifts/useGiftData';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { GiftSection } from './GiftSection';
import { IdeaCard } from './IdeaCard';
import { SplitCard } from './SplitCard';

export function IdeasTab({ data: { chat, board }, onAdd }: { data: GiftData; onAdd: () => void }) {
  const { t } = useTranslation('gifts');
  const navigation = useAppNavigation();
  const getAudienceLabel = useAudienceLabel(chat.id);
  const openSplits = board.splits.filter((split) => !isSplitSettled(split));
  const suggestionsButton = (
    <Button
      variant={board.ideas.length === 0 ? 'ghost' : 'secondary'}
      icon="sparkles-outline"
      label={t('suggestions.open')}
      onPress={() => navigation.navigate('GiftSuggestions', { chatId: chat.id })}
    />
  );
  return (
    <>
      {groupEntries(board.ideas, (idea) => idea.recipientId).map(({ key, entries }) => (
        <GiftSection key={key} title={getAudienceLabel(key)}>
          {sortByVoteCount(entries).map((idea) => (
            <IdeaCard key={idea.id} chat={chat} idea={idea} />
          ))}
        </GiftSection>
      ))}
      {board.ideas.length > 0 ? (
        suggestionsButton
      ) : (
        <EmptyState
          icon="gift-outline"
          tint="rose"
          title={t('ideas.emptyTitle')}
          message={t('ideas.emptyMessage')}
          action={{ label: t('ideas.add'), onPress: onAdd }}
        >
          {suggestionsButton}
        </EmptyState>
      )}
      {openSplits.length > 0 && (
        <GiftSection title={t('ideas.openSplits')}>
          {openSplits.map((split) => (
            <SplitCard key={split.id} chat={chat} split={split} />
          ))}
        </GiftSection>
      )}
    </>
  );
}
