import { useTranslation } from 'react-i18next';

import type { GiftIdea } from '../../api/gifts';
import type { Chat } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useGiftMutation } from '../../hooks/gifts/useGiftMutation';
import { usePersonLabel } from '../../hooks/gifts/usePersonLabel';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { playHaptic } from '../../services/haptics';
import { formatNames } from '../../utils/formatNames';
import { Chip } from '../Chip';
import { GiftItemCard } from './GiftItemCard';

export function IdeaCard({ chat, idea }: { chat: Chat; idea: GiftIdea }) {
  const { t } = useTranslation('gifts');
  const navigation = useAppNavigation();
  const userId = useCurrentUserId();
  const isOnline = useIsOnline();
  const getLabel = usePersonLabel(chat.id);
  const setVote = useGiftMutation(chat.id, (gifts, isVoting: boolean) =>
    gifts.setVote(idea.id, isVoting),
  );
  const deleteIdea = useGiftMutation(chat.id, (gifts) => gifts.deleteIdea(idea.id));
  const hasVoted = setVote.isPending ? setVote.variables : idea.voterIds.includes(userId);
  const voteCount = idea.voterIds.filter((id) => id !== userId).length + Number(hasVoted);
  const voterNames = idea.voterIds.map(getLabel);
  const editing = {
    onEdit: () => navigation.navigate('GiftIdeaForm', { chatId: chat.id, ideaId: idea.id }),
    onDelete: () => deleteIdea.mutate(),
    deletionMessage: t('ideas.removeMessage'),
  };
  return (
    <GiftItemCard
      item={idea}
      sheetCaption={
        voterNames.length > 0 ? t('ideas.voters', { names: formatNames(voterNames) }) : undefined
      }
      onSplit={() => navigation.navigate('GiftSplitForm', { chatId: chat.id, itemId: idea.id })}
      editing={[idea.authorId, chat.ownerId].includes(userId) ? editing : undefined}
      trailing={
        <Chip
          label={String(voteCount)}
          aria-label={t('ideas.vote', { title: idea.title, count: voteCount })}
          icon={hasVoted ? 'heart' : 'heart-outline'}
          tone={hasVoted ? 'soft' : 'neutral'}
          selected={hasVoted}
          disabled={!isOnline}
          onPress={() => {
            playHaptic('selection');
            setVote.mutate(!hasVoted);
          }}
        />
      }
    />
  );
}
