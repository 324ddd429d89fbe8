import { reduceHostGame } from '../host-mode/reducer';
import { createHostGame, type HostGameSetup } from '../host-mode/setup';
import type { HostAction, HostContent, HostGame } from '../host-mode/types';

export const HOST_CONTENT: HostContent = {
  trivia: [
    ['geography', 'What is the capital of Norway?', 'Oslo', 'Bergen', 'Stockholm', 'Helsinki'],
    ['animals', 'Which animal builds dams?', 'Beaver', 'Otter', 'Badger', 'Raccoon'],
    ['food', 'Raisins are dried what?', 'Grapes', 'Plums', 'Cherries', 'Figs'],
  ].map(([topic = '', question = '', answer = '', ...wrongAnswers]) => ({
    topic,
    question,
    answer,
    wrongAnswers,
  })),
  wouldYouRather: [
    ['sneeze confetti', 'hiccup bubbles'],
    ['live in a musical', 'live in a cartoon'],
  ],
  mostLikely: ['burn a salad', 'adopt a goat by accident'],
  twoTruths: ['Kitchen disasters', 'Useless talents'],
  charades: ['Penguin', 'Toaster', 'Surfing', 'Robot', 'Volcano', 'Pirate'],
  scoring: {
    answerSeconds: 30,
    correctAnswerPoints: 100,
    maxSpeedBonus: 50,
    majorityPoints: 50,
    pointsPerVote: 50,
    lieFoundPoints: 100,
    playerFooledPoints: 50,
    charadesSeconds: 60,
    charadesWordPoints: 100,
  },
  limits: { maxPlayers: 12, maxPlayerNameLength: 40, maxRounds: 20 },
};

/** Builds a game whose prompts and options keep the order of `HOST_CONTENT`. */
export function buildHostGame(setup: Partial<HostGameSetup>, usedPrompts: string[] = []): HostGame {
  return createHostGame(
    {
      type: 'trivia',
      playerNames: ['Ann', 'Bo', 'Cy'],
      rounds: 1,
      topic: null,
      chatId: null,
      ...setup,
    },
    { id: 'game-1', content: HOST_CONTENT, usedPrompts, random: () => 0 },
  );
}

export function applyActions(game: HostGame, actions: HostAction[], now = 0): HostGame {
  return actions.reduce((state, action) => reduceHostGame(state, action, now), game);
}
