import type { GameBase, HostGame, HostPlayer, Timer } from './types';

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length}.`);
  return item;
}

export function getPrompt<Prompt>(game: { prompts: Prompt[]; promptIndex: number }): Prompt {
  return getCyclicItem(game.prompts, game.promptIndex);
}

/** The player who answers, writes or acts in this turn. */
export function getTurnPlayer(game: GameBase): HostPlayer {
  return getCyclicItem(game.players, game.turnIndex);
}

function getTurnsPerRound(game: HostGame): number {
  return game.type === 'wyr' || game.type === 'mostlikely' ? 1 : game.players.length;
}

export function getRoundNumber(game: HostGame): number {
  return Math.floor(game.turnIndex / getTurnsPerRound(game)) + 1;
}

export function isLastTurn(game: HostGame): boolean {
  return game.turnIndex + 1 >= game.rounds * getTurnsPerRound(game);
}

export function finishGame<Game extends HostGame>(game: Game): Game {
  return { ...game, phase: 'finished', timer: null, isPaused: false };
}

/** Starts the next turn with `beginTurn`, or finishes the game after the last one. */
export function advanceTurn<Game extends HostGame>(
  game: Game,
  beginTurn: (game: Game) => Game,
): Game {
  if (isLastTurn(game)) return finishGame(game);
  return beginTurn({
    ...game,
    turnIndex: game.turnIndex + 1,
    promptIndex: game.promptIndex + 1,
    turnPoints: {},
  });
}

export function revealTurn<Game extends HostGame>(
  game: Game,
  turnPoints: Record<string, number>,
): Game {
  const players = game.players.map((player) => ({
    ...player,
    score: player.score + (turnPoints[player.id] ?? 0),
  }));
  return { ...game, phase: 'reveal', timer: null, players, turnPoints };
}

export function startTimer(seconds: number, now: number): Timer {
  const durationMs = seconds * 1000;
  return { durationMs, remainingMs: durationMs, deadline: now + durationMs };
}

export function updateTimer(timer: Timer | null, now: number): Timer | null {
  if (timer === null || timer.deadline === null) return timer;
  const remainingMs = Math.min(timer.durationMs, Math.max(0, timer.deadline - now));
  return { ...timer, remainingMs };
}

export function stopTimer(timer: Timer | null): Timer | null {
  return timer && { ...timer, deadline: null };
}

export function resumeTimer(timer: Timer | null, now: number): Timer | null {
  return timer && { ...timer, deadline: now + timer.remainingMs };
}

/** Whether the game was started from a chat and has finished with at least one point scored. */
export function hasPostableResult(game: HostGame): game is HostGame & { chatId: string } {
  const hasPoints = game.players.some((player) => player.score > 0);
  return game.phase === 'finished' && game.chatId !== null && hasPoints;
}
