import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useGameSession } from '../../../hooks/games/useGameSession';
import { useIsShortScreen } from '../../../hooks/games/useIsShortScreen';
import { useRoundNotice } from '../../../hooks/games/useRoundNotice';
import { playHaptic } from '../../../services/haptics';
import { createStyles } from '../../../theme';
import { Screen } from '../../Screen';
import { GameHeader } from '../GameHeader';
import { CountdownRing } from '../scoreboard/CountdownRing';
import { ScoreStrip } from '../scoreboard/ScoreStrip';
import { toScoredPlayer } from '../scoredPlayers';
import { ReadyButton } from './ReadyButton';
import { RoundNotice } from './RoundNotice';
import { RoundPoints } from './RoundPoints';

interface RoundScreenProps extends PropsWithChildren {
  /** Leads the content with a large ring if the screen has room. The default is in the header. */
  largeRing?: boolean;
  /** A form's input and button. It takes the score strip's position, above the keyboard. */
  controls?: ReactNode;
  /** Set to false when the content scrolls by itself. */
  scroll?: boolean;
}

/** The frame of a party game's round: header, countdown, scores and the button to move on. */
export function RoundScreen({ largeRing, controls, scroll, children }: RoundScreenProps) {
  const styles = useStyles();
  const isShort = useIsShortScreen();
  const { game, me, countdown } = useGameSession();
  const isReveal = game.state === 'reveal';
  const hasLargeRing = largeRing && !isReveal && !isShort;
  // A short screen needs its height for the options, so the scores scroll with the content.
  const hasInlineScores = isShort && !controls;
  const canContinue = isReveal && !!me && (me.isPending || me.hasActed);
  const hasFooter = useRoundNotice() !== null || !hasInlineScores || canContinue;
  const hasScored = isReveal && !!me && me.roundPoints > 0;
  const hasHeaderRing = !hasLargeRing && game.state !== 'prompt';
  // The viewer comes first, because the strip of a large group scrolls.
  const stripPlayers = [...game.players]
    .sort((a, b) => Number(b === me) - Number(a === me))
    .map((player) => ({
      ...toScoredPlayer(player, me?.id),
      hasAnswered: player.hasActed,
      scoreChange: isReveal ? player.roundPoints : 0,
      isAway: player.status === 'left',
    }));

  useEffect(() => {
    if (hasScored) playHaptic('success');
  }, [hasScored]);

  return (
    <Screen
      header={
        <GameHeader
          actions={
            countdown &&
            hasHeaderRing && (
              <CountdownRing key={game.step} {...countdown} size={38} muted={isReveal} />
            )
          }
        />
      }
      footer={
        hasFooter && (
          <>
            <RoundNotice />
            {controls}
            {!controls && !hasInlineScores && <ScoreStrip players={stripPlayers} />}
            {canContinue && (
              <View style={styles.revealControls}>
                {isShort && <RoundPoints player={me} />}
                <View style={styles.readyButton}>
                  <ReadyButton />
                </View>
              </View>
            )}
          </>
        )
      }
      scroll={scroll}
      padded
      contentStyle={styles.content}
    >
      {countdown && hasLargeRing && (
        <View style={styles.ring}>
          <CountdownRing key={game.step} {...countdown} />
        </View>
      )}
      {children}
      {hasInlineScores && (
        <View style={styles.inlineScores}>
          <ScoreStrip players={stripPlayers} />
        </View>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingBottom: spacing.xs },
  ring: { flexGrow: 1, justifyContent: 'flex-end' },
  inlineScores: { marginTop: 'auto', marginBottom: spacing.xs },
  revealControls: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  readyButton: { flex: 1 },
}));
