import { applyActions, buildHostGame, HOST_CONTENT } from '../testing/hostMode';
import { createHostGame, getMaxRounds } from './setup';
import { getPrompt, getTurnPlayer } from './turns';
import type { HostAction, HostGame, VotingGame } from './types';
import { getLieOptionIndex, getVotingOptions } from './voting';

const CONTINUE: HostAction = { type: 'continue' };
const FINISH_READING: HostAction = { type: 'finishReading' };
const EXPIRE_TIMER: HostAction = { type: 'expireTimer' };
const SKIP_TURN: HostAction = { type: 'skipTurn' };

const chooseOption = (optionIndex: number): HostAction => ({ type: 'chooseOption', optionIndex });
const hearAnswer = (optionIndex: number): HostAction => ({
  type: 'hearAnswer',
  optionIndex,
  transcript: 'something',
});
const markWord = (isCorrect: boolean): HostAction => ({ type: 'markWord', isCorrect });
const castVotes = (...optionIndexes: number[]) =>
  optionIndexes.flatMap((optionIndex) => [CONTINUE, chooseOption(optionIndex)]);
const getScores = (game: HostGame) => game.players.map((player) => player.score);
const getPromptText = (game: HostGame) => getPrompt<{ text: string }>(game).text;

describe('Trivia', () => {
  const readingGame = applyActions(buildHostGame({ type: 'trivia' }), [CONTINUE]);
  const answeringGame = applyActions(readingGame, [FINISH_READING]);

  it('scores 100 and a speed bonus that is rounded down', () => {
    expect(getScores(applyActions(answeringGame, [chooseOption(0)], 10_000))).toEqual([133, 0, 0]);
  });

  it('scores nothing for a wrong answer', () => {
    expect(getScores(applyActions(answeringGame, [chooseOption(1)]))).toEqual([0, 0, 0]);
  });

  it('reveals with no points when the timer expires', () => {
    const game = applyActions(answeringGame, [EXPIRE_TIMER], 30_000);

    expect([game.phase, getScores(game)]).toEqual(['reveal', [0, 0, 0]]);
  });

  it('scores a double tap once', () => {
    const game = applyActions(answeringGame, [chooseOption(0), chooseOption(0)]);

    expect(getScores(game)).toEqual([150, 0, 0]);
  });

  it('ignores what is heard while the host is reading', () => {
    expect(applyActions(readingGame, [hearAnswer(0)])).toEqual(readingGame);
  });

  it('scores a corrected answer by the time at which it was spoken', () => {
    const heardGame = applyActions(answeringGame, [hearAnswer(3)], 6000);

    const game = applyActions(heardGame, [chooseOption(0), CONTINUE], 50_000);

    expect(getScores(game)).toEqual([140, 0, 0]);
  });

  it('gives the same player another question after a skip', () => {
    const game = applyActions(answeringGame, [SKIP_TURN]);

    expect(getTurnPlayer(game).name).toBe('Ann');
    expect(getPromptText(game)).toBe('Which animal builds dams?');
  });

  it('does not count the time spent paused', () => {
    const pausedGame = applyActions(answeringGame, [{ type: 'pause' }], 10_000);

    const game = applyActions(pausedGame, [{ type: 'resume' }], 500_000);

    expect(game.timer?.deadline).toBe(520_000);
  });

  it('does not count the time for which the app was closed', () => {
    const game = applyActions(answeringGame, [{ type: 'restore' }, { type: 'resume' }], 500_000);

    expect(game.timer?.deadline).toBe(530_000);
  });

  it('ignores an answer while paused', () => {
    expect(applyActions(answeringGame, [{ type: 'pause' }, chooseOption(0)]).phase).toBe(
      'answering',
    );
  });

  it('keeps the timer stopped when a heard answer is resumed', () => {
    const game = applyActions(answeringGame, [
      hearAnswer(0),
      { type: 'pause' },
      { type: 'resume' },
    ]);

    expect(game.timer?.deadline).toBeNull();
  });
});

describe('Would You Rather', () => {
  const handoverGame = applyActions(buildHostGame({ type: 'wyr' }), [CONTINUE, CONTINUE]);

  it('scores 50 for the majority side', () => {
    expect(getScores(applyActions(handoverGame, castVotes(0, 1, 1)))).toEqual([0, 50, 50]);
  });

  it('scores every voter on a tie, and not a player who was skipped', () => {
    const game = applyActions(handoverGame, [...castVotes(0, 1), { type: 'skipVoter' }]);

    expect(getScores(game)).toEqual([50, 50, 0]);
  });

  it('changes no score before the last vote', () => {
    expect(getScores(applyActions(handoverGame, castVotes(0, 0)))).toEqual([0, 0, 0]);
  });

  it('moves to the next voter when the timer expires', () => {
    const game = applyActions(handoverGame, [CONTINUE, EXPIRE_TIMER]);

    expect(game).toMatchObject({ phase: 'voterHandover', voterIndex: 1, votes: {} });
  });
});

describe('Most Likely To', () => {
  it('scores 50 for each vote received', () => {
    const game = applyActions(buildHostGame({ type: 'mostlikely' }), [
      CONTINUE,
      CONTINUE,
      ...castVotes(2, 2, 0),
    ]);

    expect(getScores(game)).toEqual([50, 0, 100]);
  });
});

describe('Two Truths and a Lie', () => {
  const statements = ['I sail', 'I knit', 'I fly'];
  const writingGame = applyActions(buildHostGame({ type: 'twotruths' }), [CONTINUE, CONTINUE]);

  it('scores 100 for finding the lie and 50 for each player fooled', () => {
    const game = applyActions(writingGame, [
      { type: 'editStatements', statements },
      CONTINUE,
      CONTINUE,
      ...castVotes(2, 0),
    ]);

    expect(getScores(game)).toEqual([50, 100, 0]);
  });

  it.each([' ', 'i SAIL'])('does not accept %p as the second statement', (statement) => {
    const game = applyActions(writingGame, [
      { type: 'editStatements', statements: ['I sail', statement, 'I fly'] },
      CONTINUE,
    ]);

    expect(game.phase).toBe('writing');
  });

  it('follows the lie through the shuffle', () => {
    const prompts = [{ text: 'Travel', options: [], statementOrder: [2, 0, 1] }];
    const game = { ...(writingGame as VotingGame), prompts, statements };

    expect(getVotingOptions(game)[getLieOptionIndex(game)]).toBe('I fly');
  });
});

describe('Charades', () => {
  const actingGame = applyActions(buildHostGame({ type: 'charades' }), [CONTINUE, CONTINUE]);

  it('gives the actor 60 seconds', () => {
    expect(actingGame.timer?.deadline).toBe(60_000);
  });

  it('scores 100 for each guessed word and nothing for a skipped one', () => {
    const actions = [markWord(true), markWord(false), markWord(true), EXPIRE_TIMER];

    expect(getScores(applyActions(actingGame, actions))).toEqual([200, 0, 0]);
  });

  it('does not give the next actor the word that was on screen', () => {
    const game = applyActions(actingGame, [EXPIRE_TIMER, CONTINUE, CONTINUE]);

    expect(getPromptText(game)).toBe('Toaster');
  });
});

describe('createHostGame', () => {
  it('draws the chosen topic first', () => {
    expect(getPromptText(buildHostGame({ topic: 'food' }))).toBe('Raisins are dried what?');
  });

  it('draws the prompts of earlier games last', () => {
    const game = buildHostGame({ type: 'charades' }, ['Penguin', 'Toaster']);

    expect(game.prompts.slice(-2)).toEqual([{ text: 'Penguin' }, { text: 'Toaster' }]);
  });

  it('follows the right answer through the shuffle', () => {
    let sortKey = 1;
    const game = createHostGame(
      { type: 'trivia', playerNames: ['Ann'], rounds: 1, topic: 'geography', chatId: null },
      { id: 'game-1', content: HOST_CONTENT, usedPrompts: [], random: () => (sortKey /= 2) },
    );

    expect(game.prompts[0]).toMatchObject({
      options: ['Helsinki', 'Stockholm', 'Bergen', 'Oslo'],
      correctIndex: 3,
    });
  });
});

it('limits Trivia to the rounds that need no repeated question', () => {
  expect(getMaxRounds('trivia', 2, HOST_CONTENT)).toBe(1);
});
