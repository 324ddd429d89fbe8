import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useGameSession } from '../../../hooks/games/useGameSession';
import { createStyles, tints } from '../../../theme';
import { Badge } from '../../Badge';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { GAME_CATALOG } from '../catalog';
import { Appear } from '../scoreboard/Appear';
import { StageText } from '../StageText';
import { RoundScreen } from './RoundScreen';

interface RoundIntroProps extends PropsWithChildren {
  caption?: string;
  /** The prompt. `children` can replace it with a styled version. */
  text: string;
}

/** The prompt phase: a few seconds to read before the clock starts. */
export function RoundIntro({ caption, text, children }: RoundIntroProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { game } = useGameSession();
  const { icon, tint } = GAME_CATALOG[game.type];
  const getRoundLabel = () => {
    if (game.rounds === 1) return t('round.only');
    return game.round === game.rounds ? t('round.last') : t('round.number', { round: game.round });
  };
  return (
    <RoundScreen>
      <Appear style={[styles.stage, { backgroundColor: tints[tint] }]}>
        <Appear effect="pop" delayMs={100}>
          <Icon name={icon} size={52} color="onTint" />
        </Appear>
        <Badge label={getRoundLabel()} tone="inverse" />
        <Appear delayMs={300} style={styles.texts}>
          {caption ? (
            <Text variant="label" color="onTint" align="center">
              {caption}
            </Text>
          ) : null}
          <StageText aria-live="polite" size={30} text={text} color="onTint">
            {children}
          </StageText>
        </Appear>
      </Appear>
    </RoundScreen>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.xxl,
  },
  texts: { gap: spacing.sm, maxWidth: '100%' },
}));
