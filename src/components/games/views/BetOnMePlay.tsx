import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GameViews } from '../../../api/games';
import { useGameSession } from '../../../hooks/games/useGameSession';
import { useIsShortScreen } from '../../../hooks/games/useIsShortScreen';
import { createStyles } from '../../../theme';
import { Avatar } from '../../Avatar';
import { Badge } from '../../Badge';
import { Card } from '../../Card';
import { Text } from '../../Text';
import { ChoiceList } from '../round/ChoiceList';
import { HostLine, RevealComment } from '../round/HostLine';
import { getOptionStatus, OptionButton } from '../round/OptionButton';
import { PromptHeading } from '../round/PromptHeading';
import { RoundIntro } from '../round/RoundIntro';
import { RoundScreen } from '../round/RoundScreen';
import { WaitingLine } from '../round/WaitingLine';
import { Appear } from '../scoreboard/Appear';
import { formatScoreChange } from '../scoreboard/formatScoreChange';
import { StageText } from '../StageText';
import { BettingTable } from './BettingTable';
import { PokerChip } from './PokerChip';

interface BetOnMeProps {
  view: GameViews['betonme'];
}

export function BetOnMePlay({ view }: BetOnMeProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { game, me, getName, getPlayer } = useGameSession();
  const isShort = useIsShortScreen();
  const isPerformer = view.performerId === me?.id;
  const performerText = isPerformer
    ? t('betOnMe.yourHotSeat')
    : t('betOnMe.hotSeat', { name: getName(view.performerId) });

  if (game.state === 'prompt') return <RoundIntro caption={view.category} text={performerText} />;
  if (game.state === 'reveal') return <BetResults view={view} />;

  // Before the reveal, the view holds no bet but the viewer's.
  const [myBet] = view.bets;
  const betReminder = myBet && (
    <HostLine
      text={t(myBet.predictsCorrect ? 'betOnMe.placedRight' : 'betOnMe.placedWrong', {
        count: myBet.wager,
        name: getName(view.performerId),
      })}
    />
  );
  if (view.question !== null) {
    return (
      <RoundScreen largeRing={isPerformer}>
        <PromptHeading caption={performerText} text={view.question} />
        {isPerformer ? (
          <ChoiceList
            options={view.options.map((text) => ({ text, playerIds: [] }))}
            selectedIndex={null}
            correctIndex={null}
          />
        ) : (
          view.options.map((text, index) => (
            <OptionButton key={text} index={index} text={text} status="muted" />
          ))
        )}
        {betReminder}
      </RoundScreen>
    );
  }

  const performerCard = (
    <Card tint="sage" style={styles.performerCard}>
      <Avatar
        person={getPlayer(view.performerId)}
        size={isShort ? 56 : 96}
        style={styles.performer}
      />
      <StageText role="heading" size={25} text={performerText} color="onTint" />
      <Badge label={t('betOnMe.category', { category: view.category })} tone="inverse" />
    </Card>
  );
  if (me?.isPending) {
    return (
      <BettingTable chipCount={me.score} increment={view.wagerIncrement}>
        {performerCard}
      </BettingTable>
    );
  }
  return (
    <RoundScreen>
      {performerCard}
      {isPerformer && <HostLine text={t('betOnMe.beingBetOn')} />}
      {betReminder}
      <WaitingLine />
    </RoundScreen>
  );
}

function BetResults({ view }: BetOnMeProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { me, getLabel, getName, getPlayer } = useGameSession();
  const { correctIndex, performerOptionIndex } = view;
  const isCorrect = performerOptionIndex === correctIndex;
  const outcome = isCorrect ? 'nailed' : 'missed';
  const bets = [...view.bets].sort(
    (a, b) => Number(b.playerId === me?.id) - Number(a.playerId === me?.id),
  );
  return (
    <RoundScreen>
      <PromptHeading caption={view.category} text={view.question ?? ''} />
      {view.options.map((text, index) => {
        const status = getOptionStatus(index, performerOptionIndex, correctIndex);
        return (
          status !== 'muted' && (
            <OptionButton key={text} index={index} text={text} status={status}>
              {index === performerOptionIndex && (
                <Avatar person={getPlayer(view.performerId)} size={28} />
              )}
            </OptionButton>
          )
        );
      })}
      <RevealComment
        fallback={t(`betOnMe.${view.isCancelled ? 'cancelled' : outcome}`, {
          name: getName(view.performerId),
        })}
      />
      {!view.isCancelled && bets.length > 0 && (
        <View style={styles.felt}>
          {bets.map(({ playerId, wager, predictsCorrect }, index) => {
            const hasWon = predictsCorrect === isCorrect;
            return (
              <Appear key={playerId} delayMs={400 + index * 200} style={styles.bet}>
                <PokerChip label={String(wager)} tint={hasWon ? 'sage' : 'coral'} size={44} />
                <View style={styles.fill}>
                  <Text weight="medium" color="white" align="left" numberOfLines={1}>
                    {getLabel(playerId)}
                  </Text>
                  <Text variant="caption" color="white">
                    {view.toppedUpIds.includes(playerId)
                      ? t('betOnMe.toppedUp')
                      : t(predictsCorrect ? 'betOnMe.betRight' : 'betOnMe.betWrong')}
                  </Text>
                </View>
                <Text variant="title" color="white">
                  {formatScoreChange(hasWon ? wager : -wager)}
                </Text>
              </Appear>
            );
          })}
        </View>
      )}
    </RoundScreen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  performerCard: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.xxl,
  },
  performer: { borderWidth: 4, borderColor: colors.white },
  felt: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.felt,
  },
  bet: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
}));
