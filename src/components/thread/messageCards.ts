import type { ComponentType } from 'react';

import { ActionCardView } from '../actionCards/ActionCardView';
import { HostResultCard } from '../gameNight/HostResultCard';
import { GameCard, GameResultCard } from '../games/GameCard';
import { PlanMessageCard } from '../plans/PlanMessageCard';
import { PollCard } from '../polls/PollCard';
import { TimeSearchCard } from '../polls/TimeSearchCard';
import { CaseCard } from '../rooms/CaseCard';

export interface MessageCardProps {
  chatId: string;
  cardId: string;
}

/** The component for each `card.type`. A card fetches its data by id and keeps it current. */
export const messageCards: Record<string, ComponentType<MessageCardProps>> = {
  action: ActionCardView,
  case: CaseCard,
  game: GameCard,
  gameResult: GameResultCard,
  hostResult: HostResultCard,
  plan: PlanMessageCard,
  poll: PollCard,
  timeSearch: TimeSearchCard,
};
