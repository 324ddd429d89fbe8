import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QUOTAS, type Quota } from '../../api/account';
import type { Schemas } from '../../api/client';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useUsageQuery } from '../../hooks/account/useUsage';
import { createStyles } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { QueryState } from '../QueryState';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';

export function UsageCard({ onOpenPlans }: { onOpenPlans: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const { tier } = useCurrentUser();
  const usageQuery = useUsageQuery();
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Text role="heading" variant="heading" style={styles.label}>
          {t('usage.plan', { tier: t(`common:tiers.${tier}`) })}
        </Text>
        <Button
          size="small"
          variant={tier === 'free' ? 'primary' : 'secondary'}
          label={t(tier === 'free' ? 'usage.upgrade' : 'usage.manage')}
          onPress={onOpenPlans}
        />
      </View>
      <QueryState
        query={usageQuery}
        skeleton={QUOTAS.map((quota) => (
          <Skeleton key={quota} height={52} />
        ))}
      >
        {(usage) =>
          QUOTAS.map((quota) => <QuotaMeter key={quota} quota={quota} status={usage[quota]} />)
        }
      </QueryState>
    </Card>
  );
}

function QuotaMeter({ quota, status }: { quota: Quota; status: Schemas['QuotaStatus'] }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { usedCount: used, limit, resetsAt } = status;
  const label = t(`usage.quotas.${quota}`);
  return (
    <View style={styles.meter}>
      <View style={styles.line}>
        <Text variant="secondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="label">
          {limit === null ? t('usage.unlimited', { used }) : t('usage.used', { used, limit })}
        </Text>
      </View>
      {limit !== null && (
        <>
          <ProgressBar label={label} progress={used / limit} />
          <Text variant="caption" color="textMuted">
            {t('usage.resets', { time: formatDateTime(resetsAt) })}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md, marginHorizontal: spacing.lg, paddingTop: spacing.sm },
  meter: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
}));
