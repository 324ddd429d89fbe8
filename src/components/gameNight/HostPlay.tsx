import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canSkipTurn } from '../../host-mode/reducer';
import { getTurnPlayer } from '../../host-mode/turns';
import type { HostGame, HostPlayer } from '../../host-mode/types';
import { getCurrentVoter } from '../../host-mode/voting';
import { useHostDispatch } from '../../hooks/gameNight/useHostMode';
import { useNarration } from '../../hooks/gameNight/useNarration';
import { setVoiceEnabled, useHostModeStore } from '../../stores/hostModeStore';
import { createStyles } from '../../theme';
import { HostLine } from '../games/round/HostLine';
import { CountdownRing } from '../games/scoreboard/CountdownRing';
import { ScoreStrip } from '../games/scoreboard/ScoreStrip';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { formatHostProgress, getHostGameName } from './catalog';
import { CharadesTurn } from './CharadesTurn';
import { HandoverControls, HandoverStage } from './Handover';
import { getNarration } from './narration';
import { RulesStage } from './RulesStage';
import { StatementsEditor } from './StatementsEditor';
import { TriviaTurn } from './TriviaTurn';
import { TurnControls } from './TurnControls';
import { VotingTurn } from './VotingTurn';

const RING_SIZE = 60;

/** A running game: the host's caption and voice, the clock, the prompt and the controls. */
export function HostPlay({ game }: { game: HostGame }) {
  const styles = useStyles();
  const dispatch = useHostDispatch();
  const { caption, speech } = getNarration(game);
  const { timer } = game;
  const recipient = getHandoverRecipient(game);
  useNarration(speech, () => dispatch({ type: 'finishReading' }));

  return (
    <Screen
      header={<HostHeader game={game} />}
      hideOfflineBanner
      contentStyle={styles.content}
      footer={
        recipient ? (
          <HandoverControls
            key={recipient.id}
            player={recipient}
            isVoter={game.phase === 'voterHandover'}
          />
        ) : (
          <TurnControls game={game} />
        )
      }
    >
      <View style={styles.hostRow}>
        <View style={styles.caption}>
          <HostLine text={caption} />
        </View>
        {timer?.deadline != null && (
          <CountdownRing endsAt={timer.deadline} durationMs={timer.durationMs} size={RING_SIZE} />
        )}
      </View>
      {recipient ? <HandoverStage player={recipient} /> : <TurnContent game={game} />}
      {game.phase === 'reveal' && (
        <ScoreStrip
          players={game.players.map((player) => ({
            ...player,
            scoreChange: game.turnPoints[player.id],
          }))}
        />
      )}
    </Screen>
  );
}

function getHandoverRecipient(game: HostGame): HostPlayer | null {
  if (game.phase === 'voterHandover') return getCurrentVoter(game);
  const isTurnHandover = game.phase === 'authorHandover' || game.phase === 'actorHandover';
  return isTurnHandover ? getTurnPlayer(game) : null;
}

function TurnContent({ game }: { game: HostGame }) {
  if (game.phase === 'rules') return <RulesStage game={game} />;
  if (game.type === 'trivia') return <TriviaTurn game={game} />;
  if (game.type === 'charades') return <CharadesTurn game={game} />;
  return game.phase === 'writing' ? <StatementsEditor game={game} /> : <VotingTurn game={game} />;
}

function HostHeader({ game }: { game: HostGame }) {
  const { t } = useTranslation(['gameNight', 'games']);
  const dispatch = useHostDispatch();
  const isVoiceEnabled = useHostModeStore((state) => state.isVoiceEnabled);
  const isRules = game.phase === 'rules';
  const skipsPlayer = game.type === 'charades' || game.type === 'twotruths';
  return (
    <StackHeader
      title={getHostGameName(game.type)}
      showsFullTitle
      subtitle={isRules ? t('games:lobby.howToPlay') : formatHostProgress(game)}
      backIcon="down"
      actions={
        <>
          {canSkipTurn(game) && (
            <IconButton
              icon="play-skip-forward-outline"
              label={t(skipsPlayer ? 'controls.skipTurn' : 'controls.skipPrompt')}
              onPress={() => dispatch({ type: 'skipTurn' })}
            />
          )}
          <IconButton
            icon={isVoiceEnabled ? 'volume-high-outline' : 'volume-mute-outline'}
            label={t(isVoiceEnabled ? 'controls.mute' : 'controls.unmute')}
            onPress={() => setVoiceEnabled(!isVoiceEnabled)}
          />
          {!isRules && (
            <IconButton
              icon="pause"
              label={t('controls.pause')}
              onPress={() => dispatch({ type: 'pause' })}
            />
          )}
        </>
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: 0 },
  hostRow: { minHeight: RING_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  caption: { flex: 1 },
}));
