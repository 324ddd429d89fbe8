import { useTranslation } from 'react-i18next';

import type { ActionCard } from '../../api/assistant';
import { MIN_OPTION_COUNT } from '../../api/polls';
import { useAcceptActionCard, useActionCardQuery } from '../../hooks/assistant/useActionCard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CardPlaceholder } from '../assistant/CardPlaceholder';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { formatTopic, GAME_CATALOG, getGameName } from '../games/catalog';
import { PlacesSuggestion } from './PlacesSuggestion';
import { SuggestionCard } from './SuggestionCard';

/** What the host proposed with a tool call. Nothing happens until a member presses its button. */
export function ActionCardView({ chatId, cardId }: { chatId: string; cardId: string }) {
  const { t } = useTranslation(['assistant', 'games']);
  const navigation = useAppNavigation();
  const query = useActionCardQuery(chatId, cardId);
  const card = query.data;

  if (card?.places) {
    return (
      <PlacesSuggestion chatId={chatId} proposal={card.places}>
        {card.places.places.length >= MIN_OPTION_COUNT && <AcceptButton card={card} />}
      </PlacesSuggestion>
    );
  }
  if (card?.type === 'time_search') {
    return (
      <SuggestionCard
        icon="time-outline"
        tint="sage"
        title={t('actionCards.time_search.title')}
        subtitle={t('actionCards.time_search.caption')}
        action={<AcceptButton card={card} />}
      />
    );
  }
  if (card?.game) {
    const { gameType, topic } = card.game;
    const openGame = (gameId: string) => navigation.navigate('Game', { chatId, gameId });
    return (
      <SuggestionCard
        icon={GAME_CATALOG[gameType].icon}
        tint={GAME_CATALOG[gameType].tint}
        title={getGameName(gameType)}
        subtitle={topic ? formatTopic(topic) : t(`games:catalog.${gameType}.tagline`)}
        action={<AcceptButton card={card} onAccepted={openGame} />}
      />
    );
  }
  if (card?.poll) {
    return (
      <SuggestionCard
        icon="stats-chart-outline"
        tint="sky"
        title={card.poll.question}
        subtitle={card.poll.options.join(' · ')}
        action={<AcceptButton card={card} />}
      />
    );
  }
  if (card?.note) {
    return (
      <SuggestionCard
        icon="bookmark-outline"
        tint="amber"
        title={card.note.text}
        subtitle={t('actionCards.note.caption')}
        action={<AcceptButton card={card} />}
      />
    );
  }
  return <CardPlaceholder query={query} height={74} errorText={t('actionCards.unavailable')} />;
}

interface AcceptButtonProps {
  card: ActionCard;
  onAccepted?: (resultId: string) => void;
}

function AcceptButton({ card, onAccepted }: AcceptButtonProps) {
  const { t } = useTranslation('assistant');
  const isOnline = useIsOnline();
  const { mutate, isPending } = useAcceptActionCard(card);
  if (card.resultId) return <Badge label={t(`actionCards.${card.type}.done`)} tone="success" />;
  return (
    <Button
      label={t(`actionCards.${card.type}.action`)}
      variant={card.type === 'places' ? 'secondary' : 'primary'}
      size="small"
      disabled={!isOnline}
      loading={isPending}
      onPress={() =>
        mutate(undefined, { onSuccess: ({ resultId }) => resultId && onAccepted?.(resultId) })
      }
    />
  );
}
