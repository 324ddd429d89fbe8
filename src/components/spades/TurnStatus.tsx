import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Text } from '../Text';
import { getSuit } from './cards';
import type { SpadesView } from './table';
import { useSpadesNames } from './useSpadesNames';

/** Says whose turn it is and, on the viewer's turn, which cards the rules allow. */
export function TurnStatus({ view }: { view: SpadesView }) {
  const { t } = useTranslation('spades');
  const styles = useStyles();
  const { getSeatName } = useSpadesNames(view);
  const { trick, legalCards, hand } = view;
  const isMyTurn = legalCards.length > 0;

  const getPlayInstruction = () => {
    const [firstPlay] = trick.plays;
    if (!firstPlay)
      return t(legalCards.length < hand.length ? 'status.leadNoSpades' : 'status.lead');
    const ledSuit = getSuit(firstPlay.card);
    const canFollow = legalCards.some((card) => getSuit(card) === ledSuit);
    return canFollow ? t(`status.follow.${ledSuit}`) : t('status.anyCard');
  };
  const getStatusText = () => {
    if (isMyTurn) return getPlayInstruction();
    if (trick.winnerSeat === null) {
      const name = getSeatName(view.turnSeat ?? 0);
      return t(view.stage === 'bidding' ? 'status.bidding' : 'status.playing', { name });
    }
    if (trick.winnerSeat === view.mySeat) return t('status.youWon');
    return t('status.won', { name: getSeatName(trick.winnerSeat) });
  };

  return (
    <View role="status" aria-live="polite" style={[styles.status, isMyTurn && styles.myTurn]}>
      <Text variant="label" weight="semibold" color={isMyTurn ? 'onTint' : 'white'} align="center">
        {getStatusText()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  status: {
    minHeight: 36,
    maxWidth: '100%',
    alignSelf: 'center',
    justifyContent: 'center',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  myTurn: { backgroundColor: colors.accent },
}));
