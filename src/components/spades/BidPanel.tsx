import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGameSession } from '../../hooks/games/useGameSession';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { Appear } from '../games/scoreboard/Appear';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { HAND_SIZE } from './table';

export function BidPanel({ suggestedBid }: { suggestedBid: number }) {
  const { t } = useTranslation('spades');
  const styles = useStyles();
  const { canAct, pendingAction, submitAction } = useGameSession();
  const [bid, setBid] = useState(suggestedBid);
  const isNil = bid === 0;
  return (
    <Appear style={styles.panel}>
      <Text variant="label" align="center">
        {t(isNil ? 'bid.nilHint' : 'bid.question')}
      </Text>
      <View style={styles.controls}>
        <Stepper
          label={t('bid.label')}
          value={bid}
          valueText={isNil ? t('nil') : undefined}
          min={0}
          max={HAND_SIZE}
          onChange={setBid}
          style={styles.control}
        />
        <Button
          label={isNil ? t('bid.submitNil') : t('bid.submit', { bid })}
          disabled={!canAct}
          loading={!!pendingAction}
          onPress={() => submitAction({ optionIndex: bid })}
          style={styles.control}
        />
      </View>
    </Appear>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  panel: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.canvas,
  },
  controls: { flexDirection: 'row', gap: spacing.sm },
  control: { flex: 1 },
}));
