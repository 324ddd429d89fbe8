import type { GamePlayer, GameSnapshot } from '../api/games';

export function buildGamePlayer(name: string, overrides: Partial<GamePlayer> = {}): GamePlayer {
  return {
    id: `user-${name.toLowerCase()}`,
    displayName: name,
    avatarUrl: null,
    score: 0,
    roundPoints: 0,
    rank: 1,
    status: 'playing',
    isPending: true,
    hasActed: false,
    ...overrides,
  };
}

/** A Trivia game of Sam and Noor, 10 s into a 30 s answering step. */
export function buildGame(overrides: Partial<GameSnapshot> = {}): GameSnapshot {
  return {
    id: 'game-1',
    chatId: 'chat-1',
    type: 'trivia',
    topic: null,
    version: 1,
    state: 'answering',
    round: 1,
    rounds: 5,
    step: 2,
    timerSeconds: 30,
    phaseStartedAt: '2027-01-08T20:00:00Z',
    serverTime: '2027-01-08T20:00:10Z',
    deadlineAt: '2027-01-08T20:00:30Z',
    isPaused: false,
    minPlayers: 1,
    canJoin: false,
    canEnd: false,
    hostComment: null,
    players: [buildGamePlayer('Sam'), buildGamePlayer('Noor')],
    views: {
      trivia: {
        source: 'pack',
        round: {
          question: 'What is the capital of Norway?',
          options: ['Bergen', 'Oslo'].map((text) => ({ text, playerIds: [] })),
          myOptionIndex: null,
          correctIndex: null,
          voidVoterIds: [],
          voidVotesNeeded: 2,
          isVoided: false,
        },
      },
    },
    ...overrides,
  };
}
