import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { GameViews } from '../../../api/games';
import { useCountUp } from '../../../hooks/games/useCountUp';
import { useGameSession } from '../../../hooks/games/useGameSession';
import { createStyles, motion, tints } from '../../../theme';
import { Card } from '../../Card';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { AvatarGroup } from '../AvatarGroup';
import { GamePodium } from '../Results';
import { RevealComment } from '../round/HostLine';
import { RoundIntro } from '../round/RoundIntro';
import { RoundScreen } from '../round/RoundScreen';
import { Appear } from '../scoreboard/Appear';
import { StageText } from '../StageText';

interface WouldYouRatherProps {
  view: GameViews['wyr'];
}

export function WouldYouRatherPlay({ view }: WouldYouRatherProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { game, getNames } = useGameSession();
  const [first, second] = view.options;
  if (!first || !second) return null;
  if (game.state === 'prompt') {
    const question = t('wouldYouRather.question', { first: first.text, second: second.text });
    return <RoundIntro caption={t('wouldYouRather.intro')} text={question} />;
  }

  const getComment = () => {
    const isFirstSmaller = first.playerIds.length < second.playerIds.length;
    const [minority, majority] = isFirstSmaller ? [first, second] : [second, first];
    if (majority.playerIds.length === 0) return t('round.noVotes');
    if (minority.playerIds.length === 0) return t('wouldYouRather.unanimous');
    if (minority.playerIds.length === majority.playerIds.length) return t('wouldYouRather.tie');
    return t('wouldYouRather.minority', { names: getNames(minority.playerIds) });
  };

  return (
    <RoundScreen>
      <StageText role="heading" size={22} text={t('wouldYouRather.intro')} />
      <View style={styles.sides}>
        <Side view={view} index={0} />
        <View style={styles.divider}>
          <Text variant="overline" weight="bold" allowFontScaling={false}>
            {t('wouldYouRather.or')}
          </Text>
        </View>
        <Side view={view} index={1} />
      </View>
      <RevealComment fallback={getComment()} />
    </RoundScreen>
  );
}

/** One of the two options. At the reveal it grows with its share of the players. */
function Side({ view, index }: WouldYouRatherProps & { index: number }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { game, canAct, pendingAction, submitAction, getNames, getPlayer } = useGameSession();
  const { text = '', playerIds = [] } = view.options[index] ?? {};
  const isReveal = game.state === 'reveal';
  const canChoose = canAct && !isReveal;
  const isSelected = (view.myOptionIndex ?? pendingAction?.optionIndex) === index;
  const voteCount = view.options.flatMap((option) => option.playerIds).length;
  const share = voteCount === 0 ? 0 : playerIds.length / voteCount;
  const percent = useCountUp(Math.round(share * 100));
  const growth = useSharedValue(1);

  useEffect(() => {
    growth.set(withTiming(1 + share * 3, { duration: motion.normalMs }));
  }, [growth, share]);
  const growthStyle = useAnimatedStyle(() => ({ flexGrow: growth.get() }));

  const pickedBy = t('round.pickedBy', { names: getNames(playerIds) });
  return (
    <Animated.View style={growthStyle}>
      <Touchable
        role="radio"
        aria-label={playerIds.length > 0 ? `${text}. ${pickedBy}` : text}
        aria-checked={isSelected}
        disabled={!canChoose}
        onPress={() => submitAction({ optionIndex: index })}
        style={[
          styles.side,
          { backgroundColor: index === 0 ? tints.sky : tints.coral },
          !canChoose && styles.readOnly,
          isSelected && styles.selected,
        ]}
      >
        {isReveal && (
          <StageText
            size={36}
            weight="bold"
            color="onTint"
            text={t('wouldYouRather.percent', { percent })}
          />
        )}
        <StageText size={isReveal ? 19 : 27} text={text} color="onTint" inset={72} />
        {playerIds.length > 0 && (
          <Appear effect="pop" delayMs={250}>
            <AvatarGroup people={playerIds.map(getPlayer)} size={32} />
          </Appear>
        )}
        {isSelected && <Icon name="lock-closed" size={18} color="onTint" style={styles.lock} />}
      </Touchable>
    </Animated.View>
  );
}

export function WouldYouRatherResults({ view: { closestMatch } }: WouldYouRatherProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { getNames, getPlayer } = useGameSession();
  return (
    <>
      <GamePodium />
      {closestMatch && (
        <Card tint="sky" style={styles.match}>
          <AvatarGroup people={closestMatch.playerIds.map(getPlayer)} size={40} />
          <View style={styles.matchText}>
            <Text variant="overline" color="onTint">
              {t('wouldYouRather.matchTitle')}
            </Text>
            <Text variant="heading" color="onTint">
              {getNames(closestMatch.playerIds)}
            </Text>
            <Text variant="caption" color="onTint">
              {t('wouldYouRather.match', {
                agreementCount: closestMatch.agreementCount,
                count: closestMatch.roundCount,
              })}
            </Text>
          </View>
        </Card>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  sides: { flexGrow: 1 },
  side: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 20,
    borderWidth: 3,
    borderColor: colors.transparent,
    borderRadius: radii.xxl,
  },
  readOnly: { opacity: 1 },
  selected: { borderColor: colors.text },
  lock: { position: 'absolute', top: spacing.md, end: spacing.md },
  divider: {
    zIndex: 1,
    width: 44,
    height: 44,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -18,
    borderRadius: radii.pill,
    backgroundColor: colors.canvas,
    pointerEvents: 'none',
  },
  match: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  matchText: { flex: 1, minWidth: 160 },
}));
