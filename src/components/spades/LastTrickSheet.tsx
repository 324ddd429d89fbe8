import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Badge } from '../Badge';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { formatCardName } from './cards';
import { PlayingCard } from './PlayingCard';
import type { SpadesView } from './table';
import { useSpadesNames } from './useSpadesNames';

interface LastTrickSheetProps {
  view: SpadesView;
  visible: boolean;
  onClose: () => void;
}

export function LastTrickSheet({ view, visible, onClose }: LastTrickSheetProps) {
  const { t } = useTranslation('spades');
  const styles = useStyles();
  const { getSeatName } = useSpadesNames(view);
  const { plays = [], winnerSeat } = view.lastTrick ?? {};
  return (
    <Sheet visible={visible} onClose={onClose} title={t('lastTrick.title')}>
      <View style={styles.plays}>
        {plays.map(({ seat, card }) => (
          <View key={card} style={styles.play}>
            <View
              accessible
              role="img"
              aria-label={t('playedCard', { name: getSeatName(seat), card: formatCardName(card) })}
            >
              <PlayingCard card={card} width={56} isHighlighted={seat === winnerSeat} />
            </View>
            <Text variant="caption" numberOfLines={1}>
              {getSeatName(seat)}
            </Text>
            {seat === winnerSeat && <Badge label={t('lastTrick.winner')} tone="accent" />}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  plays: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.xs },
  play: { flex: 1, alignItems: 'center', gap: spacing.sm },
}));
