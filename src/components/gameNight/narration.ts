import { countGuessedWords } from '../../host-mode/charades';
import { getCyclicItem, getPrompt, getTurnPlayer } from '../../host-mode/turns';
import type { CharadesGame, HostGame, TriviaGame, VotingGame } from '../../host-mode/types';
import {
  getCurrentVoter,
  getLeadingOptionIndexes,
  getLieOptionIndex,
  getOptionVoters,
  getVotingOptions,
} from '../../host-mode/voting';
import { i18n } from '../../i18n';
import { formatPlayerNames, getHostGameName, getHostGameRules, getOptionLetter } from './catalog';

/** Every word of `speech` is on screen, in `caption` or in the prompt. It never holds a secret. */
export interface Narration {
  caption: string;
  speech: string;
}

const t = i18n.getFixedT(null, ['gameNight', 'games']);

export function getNarration(game: HostGame): Narration {
  if (game.phase === 'rules') {
    const welcome = t('rules.welcome', { game: getHostGameName(game.type) });
    return createSpokenNarration(welcome, ...getHostGameRules(game));
  }
  if (game.type === 'trivia') return getTriviaNarration(game);
  return game.type === 'charades' ? getCharadesNarration(game) : getVotingNarration(game);
}

function createSpokenNarration(caption: string, ...promptLines: string[]): Narration {
  return { caption, speech: [caption, ...promptLines].join(' ') };
}

function createSilentNarration(caption: string): Narration {
  return { caption, speech: '' };
}

function createHandoverNarration(name: string, reason: 'vote' | 'write' | 'act'): Narration {
  return { caption: t(`handover.${reason}`), speech: t('handover.speech', { name }) };
}

function formatSpokenOptions(options: string[]): string[] {
  return options.map((text, index) => t('trivia.option', { letter: getOptionLetter(index), text }));
}

function getTriviaNarration(game: TriviaGame): Narration {
  const { text, options, correctIndex } = getPrompt(game);
  const { id, name } = getTurnPlayer(game);
  const answer = getCyclicItem(options, correctIndex);
  switch (game.phase) {
    case 'reading':
      return createSpokenNarration(
        t('trivia.turn', { name }),
        text,
        ...formatSpokenOptions(options),
      );
    case 'answering':
      return createSilentNarration(t('trivia.turn', { name }));
    case 'confirming':
      return createSilentNarration(t('trivia.heard', { transcript: game.transcript }));
    default: {
      const points = game.turnPoints[id];
      if (points) return createSpokenNarration(t('trivia.correct', { answer, name, points }));
      const outcome = game.selectedIndex === null ? 'timeout' : 'wrong';
      return createSpokenNarration(t(`trivia.${outcome}`, { answer, name }));
    }
  }
}

function getCharadesNarration(game: CharadesGame): Narration {
  const { id, name } = getTurnPlayer(game);
  if (game.phase === 'actorHandover') return createHandoverNarration(name, 'act');
  if (game.phase === 'acting') return createSpokenNarration(t('acting.go', { name }));
  return createSpokenNarration(
    t('acting.result', { name, count: countGuessedWords(game), points: game.turnPoints[id] }),
  );
}

function getVotingNarration(game: VotingGame): Narration {
  const { name } = getTurnPlayer(game);
  switch (game.phase) {
    case 'authorHandover':
      return createHandoverNarration(name, 'write');
    case 'writing':
      return createSilentNarration(t('voting.write', { name }));
    case 'reading':
      return getVotingPromptNarration(game);
    case 'voterHandover':
      return createHandoverNarration(getCurrentVoter(game).name, 'vote');
    case 'voting':
      return createSilentNarration(t('voting.yourVote', { name: getCurrentVoter(game).name }));
    default:
      return createSpokenNarration(getRevealComment(game));
  }
}

function getVotingPromptNarration(game: VotingGame): Narration {
  const options = getVotingOptions(game);
  if (game.type === 'twotruths') {
    const question = t('games:twoTruths.question', { name: getTurnPlayer(game).name });
    return createSpokenNarration(t('voting.listen'), question, ...formatSpokenOptions(options));
  }
  const [first, second] = options;
  const promptLines =
    game.type === 'wyr'
      ? [t('games:wouldYouRather.intro'), t('games:wouldYouRather.question', { first, second })]
      : [t('games:mostLikely.intro'), `${getPrompt(game).text}?`];
  return { caption: t('voting.think'), speech: promptLines.join(' ') };
}

function getRevealComment(game: VotingGame): string {
  const leadingIndexes = getLeadingOptionIndexes(game);
  if (leadingIndexes.length === 0) return t('games:round.noVotes');
  const isTie = leadingIndexes.length > 1;

  if (game.type === 'twotruths') {
    const { name } = getTurnPlayer(game);
    const finders = getOptionVoters(game, getLieOptionIndex(game));
    if (finders.length === 0) return t('games:twoTruths.fooledAll', { name });
    return t('games:twoTruths.caught', { name, names: formatPlayerNames(finders) });
  }
  if (game.type === 'mostlikely') {
    const leaders = game.players.filter((_, index) => leadingIndexes.includes(index));
    return t(`games:mostLikely.${isTie ? 'tie' : 'winner'}`, { names: formatPlayerNames(leaders) });
  }
  if (isTie) return t('games:wouldYouRather.tie');
  const minority = getOptionVoters(game, leadingIndexes.includes(0) ? 1 : 0);
  if (minority.length === 0) return t('games:wouldYouRather.unanimous');
  return t('games:wouldYouRather.minority', { names: formatPlayerNames(minority) });
}
