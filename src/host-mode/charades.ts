import { advanceTurn, getPrompt, getTurnPlayer, revealTurn, startTimer } from './turns';
import type { CharadesGame, HostAction } from './types';

export function reduceCharades(game: CharadesGame, action: HostAction, now: number): CharadesGame {
  const { phase } = game;
  switch (action.type) {
    case 'continue':
      if (phase === 'rules') return beginTurn(game);
      if (phase === 'reveal') return advanceTurn(game, beginTurn);
      if (phase !== 'actorHandover') return game;
      return { ...game, phase: 'acting', timer: startTimer(game.scoring.charadesSeconds, now) };
    case 'markWord':
      if (phase !== 'acting') return game;
      return {
        ...game,
        playedWords: [...game.playedWords, { ...getPrompt(game), isCorrect: action.isCorrect }],
        promptIndex: game.promptIndex + 1,
      };
    case 'expireTimer':
      return phase === 'acting' ? revealWords(game) : game;
    case 'skipTurn':
      // An actor who has started keeps the words that were guessed.
      return phase === 'acting' ? revealWords(game) : advanceTurn(game, beginTurn);
    default:
      return game;
  }
}

export function countGuessedWords(game: CharadesGame): number {
  return game.playedWords.filter((word) => word.isCorrect).length;
}

function beginTurn(game: CharadesGame): CharadesGame {
  return { ...game, phase: 'actorHandover', timer: null, playedWords: [] };
}

function revealWords(game: CharadesGame): CharadesGame {
  const points = game.scoring.charadesWordPoints * countGuessedWords(game);
  return revealTurn(game, { [getTurnPlayer(game).id]: points });
}
