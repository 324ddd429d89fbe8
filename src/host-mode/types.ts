import type { Schemas } from '../api/client';

export type HostContent = Schemas['HostModeContent'];
export type HostGameType = Schemas['HostModeResult']['gameType'];

export interface HostPlayer {
  id: string;
  name: string;
  score: number;
}

export interface Timer {
  durationMs: number;
  /** The time that was left when the game last changed. */
  remainingMs: number;
  /** Epoch milliseconds, or null while the timer is stopped. */
  deadline: number | null;
}

export interface GameBase {
  /** Also the client id of the posted result. */
  id: string;
  chatId: string | null;
  players: HostPlayer[];
  rounds: number;
  scoring: HostContent['scoring'];
  turnIndex: number;
  /** Advances on a skip too, and wraps around at the end of `prompts`. */
  promptIndex: number;
  turnPoints: Record<string, number>;
  timer: Timer | null;
  isPaused: boolean;
}

export interface TriviaPrompt {
  text: string;
  options: string[];
  correctIndex: number;
}

export interface TriviaGame extends GameBase {
  type: 'trivia';
  phase: 'rules' | 'reading' | 'answering' | 'confirming' | 'reveal' | 'finished';
  topic: string | null;
  prompts: TriviaPrompt[];
  selectedIndex: number | null;
  transcript: string | null;
}

export interface VotingPrompt {
  text: string;
  /** The sides of Would You Rather, or the players' names. Empty in Two Truths and a Lie. */
  options: string[];
  /** The shuffled order in which an author's three statements are shown. */
  statementOrder: number[];
}

/** The games in which each player votes in secret on the shared phone. */
export interface VotingGame extends GameBase {
  type: 'wyr' | 'mostlikely' | 'twotruths';
  phase:
    | 'rules'
    | 'authorHandover'
    | 'writing'
    | 'reading'
    | 'voterHandover'
    | 'voting'
    | 'reveal'
    | 'finished';
  prompts: VotingPrompt[];
  /** The author's two truths, and then the lie. */
  statements: string[];
  voterIndex: number;
  /** The option index that each player chose, by player id. */
  votes: Record<string, number>;
}

export interface CharadesGame extends GameBase {
  type: 'charades';
  phase: 'rules' | 'actorHandover' | 'acting' | 'reveal' | 'finished';
  prompts: { text: string }[];
  playedWords: { text: string; isCorrect: boolean }[];
}

export type HostGame = TriviaGame | VotingGame | CharadesGame;

export type HostAction =
  | { type: 'continue' }
  | { type: 'finishReading' }
  | { type: 'expireTimer' }
  | { type: 'chooseOption'; optionIndex: number }
  | { type: 'hearAnswer'; optionIndex: number; transcript: string }
  | { type: 'editStatements'; statements: string[] }
  | { type: 'markWord'; isCorrect: boolean }
  | { type: 'skipVoter' }
  | { type: 'skipTurn' }
  | { type: 'pause' }
  /** Pauses a game whose screen went away unnoticed, as when the app is killed. */
  | { type: 'restore' }
  | { type: 'resume' }
  | { type: 'finish' };
