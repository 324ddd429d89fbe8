import type { FetchStatus } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createStyles, radii } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';

interface CardPlaceholderProps {
  query: { fetchStatus: FetchStatus; refetch: () => unknown };
  height: number;
  errorText: string;
}

/** Stands in for a thread card whose query has no data yet. */
export function CardPlaceholder({ query, height, errorText }: CardPlaceholderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (query.fetchStatus === 'fetching') return <Skeleton height={height} radius={radii.md} />;
  return (
    <Card style={styles.card}>
      <Text variant="secondary" color="textMuted" style={styles.text}>
        {errorText}
      </Text>
      <Button
        label={t('actions.retry')}
        variant="secondary"
        size="small"
        onPress={() => query.refetch()}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
