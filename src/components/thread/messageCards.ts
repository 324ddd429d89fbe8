import type { ComponentType } from 'react';

import { GameCard, GameResultCard } from '../games/GameCard';

export interface MessageCardProps {
  chatId: string;
  cardId: string;
}

/** The component for each `card.type`. A card fetches its data by id and keeps it current. */
export const messageCards: Record<string, ComponentType<MessageCardProps>> = {
  game: GameCard,
  gameResult: GameResultCard,
};
