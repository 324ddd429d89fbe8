import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QUOTAS } from '../../api/account';
import type { Schemas } from '../../api/client';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useTiersQuery } from '../../hooks/account/useUsage';
import { closeUpgradeSheet, useUpgradeSheetStore } from '../../stores/upgradeSheetStore';
import { createStyles } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { QueryState } from '../QueryState';
import { Sheet } from '../Sheet';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';

/** Opens when the server refuses a request with `quota_exceeded`. */
export function UpgradeSheet() {
  const { t } = useTranslation(['account', 'common']);
  const { tier } = useCurrentUser();
  const { isOpen, details } = useUpgradeSheetStore();
  const quota = QUOTAS.find((name) => name === details.quota);
  return (
    <Sheet
      visible={isOpen}
      onClose={closeUpgradeSheet}
      caption={t('upgrade.caption', { tier: t(`common:tiers.${tier}`) })}
      title={quota ? t(`upgrade.titles.${quota}`) : t('common:errors.quota_exceeded')}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('common:actions.notNow')}
            onPress={closeUpgradeSheet}
          />
        </>
      }
    >
      {typeof details.resetsAt === 'string' && (
        <Text variant="message" color="textMuted">
          {t('upgrade.resets', { time: formatDateTime(details.resetsAt) })}
        </Text>
      )}
      <HigherTiers currentTier={tier} />
    </Sheet>
  );
}

function HigherTiers({ currentTier }: { currentTier: Schemas['TierLimits']['tier'] }) {
  return (
    <QueryState query={useTiersQuery()} skeleton={<Skeleton height={220} />}>
      {({ tiers }) =>
        tiers
          .slice(tiers.findIndex(({ tier }) => tier === currentTier) + 1)
          .map((limits) => <TierCard key={limits.tier} limits={limits} />)
      }
    </QueryState>
  );
}

function TierCard({ limits }: { limits: Schemas['TierLimits'] }) {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const benefits = [
    t('upgrade.unlimitedReplies'),
    t('upgrade.images', { count: limits.images }),
    t('upgrade.ideas', { count: limits.weeklyIdeas }),
  ];
  return (
    <Card tint={limits.tier === 'pro' ? 'lilac' : 'amber'} style={styles.card}>
      <Text variant="heading" color="onTint">
        {t(`common:tiers.${limits.tier}`)}
      </Text>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark" size={18} color="onTint" />
          <Text variant="secondary" color="onTint" style={styles.benefitText}>
            {benefit}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.xs },
  benefit: { flexDirection: 'row', gap: spacing.sm },
  benefitText: { flex: 1 },
}));
