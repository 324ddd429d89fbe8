import { areStatementsValid, EMPTY_STATEMENTS } from './statements';
import {
  advanceTurn,
  getCyclicItem,
  getPrompt,
  getTurnPlayer,
  revealTurn,
  startTimer,
} from './turns';
import type { HostAction, HostPlayer, VotingGame } from './types';

const LIE_STATEMENT_INDEX = 2;

export function reduceVoting(game: VotingGame, action: HostAction, now: number): VotingGame {
  switch (action.type) {
    case 'continue':
      return continueTurn(game, now);
    case 'editStatements':
      return game.phase === 'writing' ? { ...game, statements: action.statements } : game;
    case 'chooseOption':
      if (game.phase !== 'voting') return game;
      return advanceVoter({
        ...game,
        votes: { ...game.votes, [getCurrentVoter(game).id]: action.optionIndex },
      });
    case 'expireTimer':
      return game.phase === 'voting' ? advanceVoter(game) : game;
    case 'skipVoter':
      return game.phase === 'voterHandover' ? advanceVoter(game) : game;
    case 'skipTurn':
      if (game.type === 'twotruths') return advanceTurn(game, beginTurn);
      return beginTurn({ ...game, promptIndex: game.promptIndex + 1 });
    default:
      return game;
  }
}

function getVoters(game: VotingGame): HostPlayer[] {
  if (game.type !== 'twotruths') return game.players;
  return game.players.filter((player) => player.id !== getTurnPlayer(game).id);
}

export function getCurrentVoter(game: VotingGame): HostPlayer {
  return getCyclicItem(getVoters(game), game.voterIndex);
}

export function getVotingOptions(game: VotingGame): string[] {
  const { options, statementOrder } = getPrompt(game);
  if (game.type !== 'twotruths') return options;
  return statementOrder.map((index) => getCyclicItem(game.statements, index).trim());
}

export function getLieOptionIndex(game: VotingGame): number {
  return getPrompt(game).statementOrder.indexOf(LIE_STATEMENT_INDEX);
}

export function getOptionVoters(game: VotingGame, optionIndex: number): HostPlayer[] {
  return game.players.filter((player) => game.votes[player.id] === optionIndex);
}

/** Returns the indexes of the options with the most votes, or none if nobody voted. */
export function getLeadingOptionIndexes(game: VotingGame): number[] {
  const voteCounts = getVotingOptions(game).map((_, index) => getOptionVoters(game, index).length);
  const highestCount = Math.max(1, ...voteCounts);
  return voteCounts.flatMap((voteCount, index) => (voteCount === highestCount ? [index] : []));
}

function continueTurn(game: VotingGame, now: number): VotingGame {
  switch (game.phase) {
    case 'rules':
      return beginTurn(game);
    case 'authorHandover':
      return { ...game, phase: 'writing' };
    case 'writing':
      return areStatementsValid(game.statements) ? { ...game, phase: 'reading' } : game;
    case 'reading':
      return { ...game, phase: 'voterHandover' };
    case 'voterHandover':
      return { ...game, phase: 'voting', timer: startTimer(game.scoring.answerSeconds, now) };
    case 'reveal':
      return advanceTurn(game, beginTurn);
    default:
      return game;
  }
}

function beginTurn(game: VotingGame): VotingGame {
  const phase = game.type === 'twotruths' ? 'authorHandover' : 'reading';
  return { ...game, phase, timer: null, statements: EMPTY_STATEMENTS, voterIndex: 0, votes: {} };
}

function advanceVoter(game: VotingGame): VotingGame {
  if (game.voterIndex + 1 === getVoters(game).length) return revealTurn(game, scoreVotes(game));
  return { ...game, phase: 'voterHandover', timer: null, voterIndex: game.voterIndex + 1 };
}

function scoreVotes(game: VotingGame): Record<string, number> {
  const { majorityPoints, pointsPerVote, lieFoundPoints, playerFooledPoints } = game.scoring;
  switch (game.type) {
    case 'wyr': {
      const winners = getLeadingOptionIndexes(game).flatMap((side) => getOptionVoters(game, side));
      return Object.fromEntries(winners.map(({ id }) => [id, majorityPoints]));
    }
    case 'mostlikely':
      return Object.fromEntries(
        game.players.map(({ id }, index) => [
          id,
          pointsPerVote * getOptionVoters(game, index).length,
        ]),
      );
    case 'twotruths': {
      const finders = getOptionVoters(game, getLieOptionIndex(game));
      const fooledCount = Object.keys(game.votes).length - finders.length;
      return {
        ...Object.fromEntries(finders.map(({ id }) => [id, lieFoundPoints])),
        [getTurnPlayer(game).id]: playerFooledPoints * fooledCount,
      };
    }
  }
}
