import type { ComponentType } from 'react';

import type { GameType, GameViews } from '../../../api/games';
import { SpadesLobby } from '../../spades/SpadesLobby';
import { SpadesPlay } from '../../spades/SpadesPlay';
import { SpadesResults } from '../../spades/SpadesResults';
import { BetOnMePlay } from './BetOnMePlay';
import { CourtPlay } from './CourtPlay';
import { EscalatedPlay, EscalatedResults } from './EscalatedPlay';
import { FillInPlay } from './FillInPlay';
import { MostLikelyPlay } from './MostLikelyPlay';
import { TriviaLobby, TriviaPlay } from './TriviaPlay';
import { TwoTruthsPlay } from './TwoTruthsPlay';
import { WhoSaidPlay } from './WhoSaidPlay';
import { WouldYouRatherPlay, WouldYouRatherResults } from './WouldYouRatherPlay';

type ViewComponent<Type extends GameType> = ComponentType<{ view: GameViews[Type] }>;

interface GameComponents<Type extends GameType> {
  /** The whole screen between the lobby and the end. */
  Play: ViewComponent<Type>;
  /** Replaces the lobby's list of players. */
  Lobby?: ViewComponent<Type>;
  /** Replaces the podium. */
  Results?: ViewComponent<Type>;
}

export const GAME_COMPONENTS: { [Type in GameType]: GameComponents<Type> } = {
  trivia: { Play: TriviaPlay, Lobby: TriviaLobby },
  fillin: { Play: FillInPlay },
  betonme: { Play: BetOnMePlay },
  mostlikely: { Play: MostLikelyPlay },
  wyr: { Play: WouldYouRatherPlay, Results: WouldYouRatherResults },
  twotruths: { Play: TwoTruthsPlay },
  court: { Play: CourtPlay },
  whosaid: { Play: WhoSaidPlay },
  escalated: { Play: EscalatedPlay, Results: EscalatedResults },
  spades: { Play: SpadesPlay, Lobby: SpadesLobby, Results: SpadesResults },
};
