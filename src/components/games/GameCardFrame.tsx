import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';

interface GameCardFrameProps<Data> {
  query: { data: Data | undefined; isLoading: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A game's card in the thread, with its loading and error states. */
export function GameCardFrame<Data>({ query, children }: GameCardFrameProps<Data>) {
  const { t } = useTranslation(['games', 'common']);
  const styles = useStyles();
  const { data, isLoading, refetch } = query;
  return (
    <Card style={styles.card}>
      {data !== undefined && children(data)}
      {isLoading && <Skeleton height={88} />}
      {data === undefined && !isLoading && (
        <View style={styles.error}>
          <Text variant="secondary" color="textMuted" style={styles.errorText}>
            {t('card.unavailable')}
          </Text>
          <Button
            label={t('common:actions.retry')}
            variant="secondary"
            size="small"
            onPress={() => void refetch()}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: 10 },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  errorText: { flex: 1 },
}));
