import { useTranslation } from 'react-i18next';

import type { GameViews } from '../../../api/games';
import { useGameSession } from '../../../hooks/games/useGameSession';
import { Button } from '../../Button';
import { Text } from '../../Text';
import { LobbyPlayers } from '../Lobby';
import { ChoiceList } from '../round/ChoiceList';
import { HostLine, RevealComment } from '../round/HostLine';
import { PromptHeading } from '../round/PromptHeading';
import { RoundIntro } from '../round/RoundIntro';
import { RoundScreen } from '../round/RoundScreen';

type TriviaView = GameViews['trivia'];

export function TriviaLobby({ view }: { view: TriviaView }) {
  const { t } = useTranslation('games');
  return (
    <>
      <LobbyPlayers />
      {view.source !== 'pack' && <HostLine text={t(`trivia.source.${view.source}`)} />}
    </>
  );
}

export function TriviaPlay({ view: { round, source } }: { view: TriviaView }) {
  const { t } = useTranslation('games');
  const { game } = useGameSession();
  if (!round) return null;
  const isSubstitute = source === 'fallback' || source === 'writing';
  const caption = isSubstitute ? t('trivia.fromPack') : undefined;
  if (game.state === 'prompt') return <RoundIntro caption={caption} text={round.question} />;
  return (
    <RoundScreen largeRing>
      <PromptHeading caption={caption} text={round.question} />
      {game.state === 'reveal' && <TriviaComment round={round} />}
      <ChoiceList
        options={round.options}
        selectedIndex={round.myOptionIndex}
        correctIndex={round.correctIndex}
        isVoided={round.isVoided}
      />
      {game.state === 'reveal' && !round.isVoided && <VoidVote round={round} />}
    </RoundScreen>
  );
}

interface RoundProps {
  round: NonNullable<TriviaView['round']>;
}

function TriviaComment({ round }: RoundProps) {
  const { t } = useTranslation('games');
  const { game, getNames } = useGameSession();
  if (round.isVoided) return <HostLine text={t('trivia.voided')} />;
  const correctOption = round.options.find((_, index) => index === round.correctIndex);
  const { text: answer = '', playerIds = [] } = correctOption ?? {};
  const getComment = () => {
    if (playerIds.length === 0) return t('trivia.nobody', { answer });
    if (playerIds.length > 1 && playerIds.length === game.players.length) {
      return t('trivia.everybody');
    }
    return t('trivia.some', { names: getNames(playerIds), answer });
  };
  return <RevealComment fallback={getComment()} />;
}

function VoidVote({ round }: RoundProps) {
  const { t } = useTranslation('games');
  const { me, isLive, pendingAction, submitAction } = useGameSession();
  const voteCount = round.voidVoterIds.length;
  const progress = { count: voteCount, needed: round.voidVotesNeeded };
  if (!me?.isPending && !me?.hasActed) return null;
  if (round.voidVoterIds.includes(me.id)) {
    return (
      <Text role="status" variant="secondary" color="textMuted" align="center">
        {t('trivia.voidSent', progress)}
      </Text>
    );
  }
  return (
    <Button
      label={voteCount === 0 ? t('trivia.void') : t('trivia.voidProgress', progress)}
      icon="flag-outline"
      variant={voteCount === 0 ? 'ghost' : 'secondary'}
      size="small"
      disabled={!isLive || !!pendingAction}
      onPress={() => submitAction({ voidsQuestion: true })}
    />
  );
}
