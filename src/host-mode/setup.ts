import { EMPTY_STATEMENTS } from './statements';
import type { GameBase, HostContent, HostGame, HostGameType, VotingPrompt } from './types';

export const HOST_GAMES = {
  trivia: { minPlayers: 1, defaultRounds: 3 },
  wyr: { minPlayers: 2, defaultRounds: 5 },
  mostlikely: { minPlayers: 3, defaultRounds: 5 },
  charades: { minPlayers: 2, defaultRounds: 2 },
  twotruths: { minPlayers: 2, defaultRounds: 1 },
} as const satisfies Record<HostGameType, { minPlayers: number; defaultRounds: number }>;

export const HOST_GAME_TYPES = Object.keys(HOST_GAMES) as HostGameType[];

export interface HostGameSetup {
  type: HostGameType;
  playerNames: string[];
  rounds: number;
  /** A Trivia topic, or null for a mix. */
  topic: string | null;
  chatId: string | null;
}

interface GameSources {
  id: string;
  content: HostContent;
  /** The texts of prompts from earlier games, oldest first. They are drawn last. */
  usedPrompts: readonly string[];
  /** Returns a number from 0 up to 1, as `Math.random` does. */
  random: () => number;
}

/** Trivia stops short of repeating a question, because each player gets one a round. */
export function getMaxRounds(type: HostGameType, playerCount: number, content: HostContent) {
  const { maxRounds } = content.limits;
  if (type !== 'trivia') return maxRounds;
  return Math.min(maxRounds, Math.floor(content.trivia.length / Math.max(1, playerCount)));
}

export function normalizePlayerName(name: string): string {
  return name.replace(/\s+/g, ' ').trim();
}

export function hasPlayerName(playerNames: readonly string[], name: string): boolean {
  return playerNames.some((playerName) => playerName.toLowerCase() === name.toLowerCase());
}

/** Makes every random choice of a game, so that its reducers are pure. */
export function createHostGame(setup: HostGameSetup, sources: GameSources): HostGame {
  const { type, topic } = setup;
  const { content, random } = sources;
  const base: GameBase & { phase: 'rules' } = {
    id: sources.id,
    chatId: setup.chatId,
    phase: 'rules',
    players: setup.playerNames.map((name) => ({
      id: getPlayerId(name),
      name,
      score: 0,
    })),
    rounds: setup.rounds,
    scoring: content.scoring,
    turnIndex: 0,
    promptIndex: 0,
    turnPoints: {},
    timer: null,
    isPaused: false,
  };

  if (type === 'trivia') {
    const questions = content.trivia.map(({ question, answer, wrongAnswers, topic: ownTopic }) => {
      const options = shuffleItems([answer, ...wrongAnswers], random);
      return { text: question, options, correctIndex: options.indexOf(answer), topic: ownTopic };
    });
    const prompts = orderPrompts(questions, sources).sort(
      (first, second) => Number(second.topic === topic) - Number(first.topic === topic),
    );
    return { ...base, type, topic, prompts, selectedIndex: null, transcript: null };
  }
  if (type === 'charades') {
    const words = content.charades.map((text) => ({ text }));
    return { ...base, type, prompts: orderPrompts(words, sources), playedWords: [] };
  }
  const prompts = orderPrompts(buildVotingPrompts(setup, sources), sources);
  return { ...base, type, prompts, statements: EMPTY_STATEMENTS, voterIndex: 0, votes: {} };
}

/** Names are unique in a game, and an id made from the name keeps a player's tint across games. */
export function getPlayerId(name: string): string {
  return `player:${name}`;
}

export function getUsedPrompts(game: HostGame): string[] {
  return game.prompts.slice(0, game.promptIndex + 1).map((prompt) => prompt.text);
}

function buildVotingPrompts(
  { type, playerNames }: HostGameSetup,
  { content, random }: GameSources,
): VotingPrompt[] {
  if (type === 'wyr') {
    return content.wouldYouRather.map((sides) => ({
      text: sides.join(' / '),
      options: sides,
      statementOrder: [],
    }));
  }
  if (type === 'mostlikely') {
    return content.mostLikely.map((text) => ({ text, options: playerNames, statementOrder: [] }));
  }
  return content.twoTruths.map((text) => ({
    text,
    options: [],
    statementOrder: shuffleItems([0, 1, 2], random),
  }));
}

function orderPrompts<Prompt extends { text: string }>(
  prompts: Prompt[],
  { usedPrompts, random }: GameSources,
): Prompt[] {
  const useIndexes = new Map(usedPrompts.map((text, index) => [text, index]));
  const getUseIndex = (prompt: Prompt) => useIndexes.get(prompt.text) ?? -1;
  return shuffleItems(prompts, random).sort(
    (first, second) => getUseIndex(first) - getUseIndex(second),
  );
}

function shuffleItems<Item>(items: readonly Item[], random: () => number): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
