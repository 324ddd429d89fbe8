import { advanceTurn, getPrompt, getTurnPlayer, revealTurn, startTimer, stopTimer } from './turns';
import type { HostAction, TriviaGame } from './types';

export function reduceTrivia(game: TriviaGame, action: HostAction, now: number): TriviaGame {
  const { phase } = game;
  switch (action.type) {
    case 'continue':
      if (phase === 'rules') return beginQuestion(game);
      if (phase === 'confirming') return revealAnswer(game);
      return phase === 'reveal' ? advanceTurn(game, beginQuestion) : game;
    case 'finishReading':
      if (phase !== 'reading') return game;
      return { ...game, phase: 'answering', timer: startTimer(game.scoring.answerSeconds, now) };
    case 'hearAnswer':
      if (phase !== 'answering') return game;
      return {
        ...game,
        phase: 'confirming',
        selectedIndex: action.optionIndex,
        transcript: action.transcript,
        timer: stopTimer(game.timer),
      };
    case 'chooseOption': {
      const answeredGame = { ...game, selectedIndex: action.optionIndex };
      if (phase === 'confirming') return answeredGame;
      return phase === 'reading' || phase === 'answering' ? revealAnswer(answeredGame) : game;
    }
    case 'expireTimer':
      return phase === 'answering' ? revealAnswer(game) : game;
    case 'skipTurn':
      // The player keeps the turn, so that everyone gets the same number of questions.
      return beginQuestion({ ...game, promptIndex: game.promptIndex + 1 });
    default:
      return game;
  }
}

function beginQuestion(game: TriviaGame): TriviaGame {
  return { ...game, phase: 'reading', timer: null, selectedIndex: null, transcript: null };
}

function revealAnswer(game: TriviaGame): TriviaGame {
  if (game.selectedIndex !== getPrompt(game).correctIndex) return revealTurn(game, {});
  const { correctAnswerPoints, maxSpeedBonus } = game.scoring;
  // There is no timer while the host is still reading, and the bonus is then whole.
  const speedBonus = game.timer
    ? Math.floor((maxSpeedBonus * game.timer.remainingMs) / game.timer.durationMs)
    : maxSpeedBonus;
  return revealTurn(game, { [getTurnPlayer(game).id]: correctAnswerPoints + speedBonus });
}
