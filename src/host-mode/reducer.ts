import { reduceCharades } from './charades';
import { reduceTrivia } from './trivia';
import { finishGame, resumeTimer, stopTimer, updateTimer } from './turns';
import type { HostAction, HostGame } from './types';
import { reduceVoting } from './voting';

/** Applies `action` at the epoch time `now`. An action that does not fit the phase is ignored. */
export function reduceHostGame(game: HostGame, action: HostAction, now: number): HostGame {
  if (game.phase === 'finished') return game;
  // Nothing runs during the rules, where Android's permission dialog hides the app.
  if (game.phase === 'rules' && (action.type === 'pause' || action.type === 'restore')) return game;
  const currentGame = { ...game, timer: updateTimer(game.timer, now) };
  switch (action.type) {
    case 'restore':
      // The time since the last change passed with the app closed, so it is not deducted.
      return { ...game, isPaused: true, timer: stopTimer(game.timer) };
    case 'pause':
      return { ...currentGame, isPaused: true, timer: stopTimer(currentGame.timer) };
    case 'resume': {
      const timer = currentGame.timer;
      const isTimed = game.phase !== 'confirming';
      return { ...game, isPaused: false, timer: isTimed ? resumeTimer(timer, now) : timer };
    }
    case 'finish':
      return finishGame(game);
    case 'skipTurn':
      return canSkipTurn(game) ? reduceTurn({ ...game, isPaused: false }, action, now) : game;
    default:
      return game.isPaused ? game : reduceTurn(currentGame, action, now);
  }
}

export function canSkipTurn({ phase }: HostGame): boolean {
  return phase !== 'rules' && phase !== 'reveal' && phase !== 'finished';
}

function reduceTurn(game: HostGame, action: HostAction, now: number): HostGame {
  if (game.type === 'trivia') return reduceTrivia(game, action, now);
  if (game.type === 'charades') return reduceCharades(game, action, now);
  return reduceVoting(game, action, now);
}
