import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Text } from '../Text';
import { HAND_SIZE, type SpadesView } from './table';

/** The sum of the bids so far, in the middle of the table. */
export function BidTotal({ view }: { view: SpadesView }) {
  const { t } = useTranslation('spades');
  const styles = useStyles();
  const total = view.seats.reduce((sum, { bid }) => sum + (bid ?? 0), 0);
  return (
    <View accessible style={styles.total}>
      <Text variant="display" color="white" maxFontSizeMultiplier={1}>
        {total}
      </Text>
      <Text variant="caption" color="white" align="center">
        {t('bid.total', { trickCount: HAND_SIZE })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({ total: { flex: 1, alignItems: 'center' } }));
