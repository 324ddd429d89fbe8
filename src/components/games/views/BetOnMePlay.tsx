import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GameViews } from '../../../api/games';
import { useGameSession } from '../../../hooks/games/useGameSession';
import { createStyles } from '../../../theme';
import { Avatar } from '../../Avatar';
import { Badge } from '../../Badge';
import { Text } from '../../Text';
import { ChoiceList } from '../round/ChoiceList';
import { HostLine, RevealComment } from '../round/HostLine';
import { getOptionStatus, OptionButton } from '../round/OptionButton';
import { PromptHeading } from '../round/PromptHeading';
import { RoundIntro } from '../round/RoundIntro';
import { RoundScreen } from '../round/RoundScreen';
import { WaitingLine } from '../round/WaitingLine';
import { Appear } from '../scoreboard/Appear';
import { BettingTable } from './BettingTable';
import { PokerChip } from './PokerChip';

interface BetOnMeProps {
  view: GameViews['betonme'];
}

export function BetOnMePlay({ view }: BetOnMeProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { game, me, getName, getPlayer } = useGameSession();
  const isPerformer = view.performerId === me?.id;
  const hotSeatText = isPerformer
    ? t('betOnMe.yourHotSeat')
    : t('betOnMe.hotSeat', { name: getName(view.performerId) });

  if (game.state === 'prompt') return <RoundIntro caption={view.category} text={hotSeatText} />;
  if (game.state === 'reveal') return <Settlement view={view} />;
  if (view.question !== null) {
    return (
      <RoundScreen largeRing>
        <PromptHeading caption={hotSeatText}>{view.question}</PromptHeading>
        <ChoiceList
          options={view.options.map((text) => ({ text, playerIds: [] }))}
          selectedIndex={null}
          correctIndex={null}
        />
      </RoundScreen>
    );
  }

  const hotSeat = (
    <View style={styles.hotSeat}>
      <Avatar person={getPlayer(view.performerId)} size={72} />
      <Text role="heading" variant="title" align="center">
        {hotSeatText}
      </Text>
      <Badge label={t('betOnMe.category', { category: view.category })} tone="soft" />
    </View>
  );
  if (me?.isPending) {
    return (
      <BettingTable chipCount={me.score} increment={view.wagerIncrement}>
        {hotSeat}
      </BettingTable>
    );
  }
  const [myBet] = view.bets;
  return (
    <RoundScreen largeRing>
      {hotSeat}
      {isPerformer && <HostLine text={t('betOnMe.beingBetOn')} />}
      {myBet && (
        <HostLine
          text={t('betOnMe.placed', {
            chips: t('chips', { count: myBet.wager }),
            side: t(myBet.predictsCorrect ? 'betOnMe.right' : 'betOnMe.wrong'),
          })}
        />
      )}
      <WaitingLine />
    </RoundScreen>
  );
}

function Settlement({ view }: BetOnMeProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { getLabel, getName, getPlayer } = useGameSession();
  const { correctIndex, performerOptionIndex } = view;
  const isCorrect = performerOptionIndex === correctIndex;
  const outcome = isCorrect ? 'nailed' : 'missed';
  return (
    <RoundScreen>
      <PromptHeading caption={view.category}>{view.question}</PromptHeading>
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
      {!view.isCancelled && view.bets.length > 0 && (
        <View style={styles.felt}>
          {view.bets.map(({ playerId, wager, predictsCorrect }, index) => {
            const hasWon = predictsCorrect === isCorrect;
            return (
              <Appear key={playerId} delayMs={400 + index * 200} style={styles.bet}>
                <PokerChip label={String(wager)} tint={hasWon ? 'sage' : 'coral'} size={44} />
                <View style={styles.fill}>
                  <Text weight="medium" color="white" numberOfLines={1}>
                    {getLabel(playerId)}
                  </Text>
                  <Text variant="caption" color="white">
                    {view.toppedUpIds.includes(playerId)
                      ? t('betOnMe.toppedUp')
                      : t(predictsCorrect ? 'betOnMe.betRight' : 'betOnMe.betWrong')}
                  </Text>
                </View>
                <Text variant="title" color="white">
                  {hasWon ? `+${wager}` : `−${wager}`}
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
  hotSeat: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  felt: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.felt,
  },
  bet: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
}));
