import { useTranslation } from 'react-i18next';

import { getCyclicItem, getPrompt, getTurnPlayer } from '../../host-mode/turns';
import type { VotingGame } from '../../host-mode/types';
import {
  getLeadingOptionIndexes,
  getLieOptionIndex,
  getOptionVoters,
  getVotingOptions,
} from '../../host-mode/voting';
import { useHostDispatch } from '../../hooks/gameNight/useHostMode';
import { getPersonTint, tintNames, type Tint } from '../../theme';
import { AvatarGroup } from '../games/AvatarGroup';
import { Stamp } from '../games/round/Stamp';
import { toAvatarPerson } from '../games/scoreboard/standings';
import { shortenName } from '../games/shortenName';
import { AnswerGrid, AnswerTile } from './AnswerTile';
import { formatPlayerNames, getHostGameAppearance, getOptionLetter } from './catalog';
import { Stage } from './Stage';

const SIDE_TINTS: Tint[] = ['sky', 'coral'];

/** The prompt and its options: while they are read, voted on and revealed. */
export function VotingTurn({ game }: { game: VotingGame }) {
  const { t } = useTranslation('games');
  const options = getVotingOptions(game).map((text, optionIndex) => (
    <VotingOption key={optionIndex} game={game} text={text} optionIndex={optionIndex} />
  ));

  if (game.type === 'mostlikely') {
    const isReading = game.phase === 'reading';
    return (
      <>
        <Stage
          tint={isReading ? getHostGameAppearance(game.type).tint : undefined}
          caption={t('mostLikely.intro')}
          title={t('mostLikely.question', { prompt: getPrompt(game).text })}
        />
        {!isReading && <AnswerGrid>{options}</AnswerGrid>}
      </>
    );
  }
  const name = shortenName(getTurnPlayer(game).name);
  const liePromptKey = game.phase === 'reveal' ? 'twoTruths.revealTitle' : 'twoTruths.question';
  return (
    <>
      <Stage
        isCompact
        title={game.type === 'wyr' ? t('wouldYouRather.intro') : t(liePromptKey, { name })}
      />
      <AnswerGrid>{options}</AnswerGrid>
    </>
  );
}

interface VotingOptionProps {
  game: VotingGame;
  text: string;
  optionIndex: number;
}

function VotingOption({ game, text, optionIndex }: VotingOptionProps) {
  const { t } = useTranslation('games');
  const dispatch = useHostDispatch();
  const { type, phase } = game;
  const tile = {
    text: type === 'mostlikely' ? shortenName(text) : text,
    letter: type === 'twotruths' ? getOptionLetter(optionIndex) : undefined,
    tint: getOptionTint(game, optionIndex),
    isFullWidth: type !== 'mostlikely',
  };
  if (phase !== 'reveal') {
    const castVote = () => dispatch({ type: 'chooseOption', optionIndex });
    return <AnswerTile {...tile} onPress={phase === 'voting' ? castVote : undefined} />;
  }

  const voters = getOptionVoters(game, optionIndex);
  if (type === 'mostlikely' && voters.length === 0) return null;
  const isLie = type === 'twotruths' && optionIndex === getLieOptionIndex(game);
  const isLeading = type !== 'twotruths' && getLeadingOptionIndexes(game).includes(optionIndex);
  const descriptions = [
    isLie && t('twoTruths.stampLie'),
    voters.length > 0 && t('round.pickedBy', { names: formatPlayerNames(voters) }),
  ];
  return (
    <AnswerTile
      {...tile}
      tint={isLie ? 'coral' : tile.tint}
      emphasis={isLie || isLeading ? 'strong' : 'muted'}
      icon={isLeading ? 'trophy' : undefined}
      description={descriptions.filter(Boolean).join(', ')}
    >
      {isLie && <Stamp label={t('twoTruths.stampLie')} color="danger" />}
      {voters.length > 0 && <AvatarGroup people={voters.map(toAvatarPerson)} maxCount={4} />}
    </AnswerTile>
  );
}

function getOptionTint({ type, players }: VotingGame, optionIndex: number): Tint {
  if (type === 'mostlikely') return getPersonTint(getCyclicItem(players, optionIndex).id);
  return getCyclicItem(type === 'wyr' ? SIDE_TINTS : tintNames, optionIndex);
}
