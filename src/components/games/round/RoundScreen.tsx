import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useGameSession } from '../../../hooks/games/useGameSession';
import { playHaptic } from '../../../services/haptics';
import { createStyles } from '../../../theme';
import { Screen } from '../../Screen';
import { GameHeader } from '../GameHeader';
import { CountdownRing } from '../scoreboard/CountdownRing';
import { ScoreStrip } from '../scoreboard/ScoreStrip';
import { toScoredPlayer } from '../scoredPlayers';
import { ReadyButton } from './ReadyButton';
import { RoundNotice } from './RoundNotice';

const TALL_SCREEN_HEIGHT = 720;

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
  const { height } = useWindowDimensions();
  const { game, me, countdown } = useGameSession();
  const isReveal = game.state === 'reveal';
  const isTall = height >= TALL_SCREEN_HEIGHT;
  const hasLargeRing = largeRing && !isReveal && isTall;
  // A short screen needs its height for the reveal, so the scores scroll with the content.
  const hasInlineScores = isReveal && !isTall;
  const hasScored = isReveal && !!me && me.roundPoints > 0;
  const hasHeaderRing = !hasLargeRing && game.state !== 'prompt';
  const stripPlayers = game.players.map((player) => ({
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
        <>
          <RoundNotice />
          {controls}
          {!controls && !hasInlineScores && <ScoreStrip players={stripPlayers} />}
          {isReveal && <ReadyButton />}
        </>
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
      {hasInlineScores && <ScoreStrip players={stripPlayers} />}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingBottom: spacing.xs },
  ring: { flexGrow: 1, justifyContent: 'flex-end' },
}));
