import { useTranslation } from 'react-i18next';

import { QUOTAS } from '../../api/account';
import { isHigherTier, type Tier } from '../../api/billing';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useTiersQuery } from '../../hooks/account/useUsage';
import { navigationRef } from '../../navigation/navigationRef';
import { closeUpgradeSheet, useUpgradeSheetStore } from '../../stores/upgradeSheetStore';
import { formatDateTime } from '../../utils/dates';
import { TierCard } from '../billing/TierCard';
import { Button } from '../Button';
import { QueryState } from '../QueryState';
import { Sheet } from '../Sheet';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';

function openPlans(): void {
  closeUpgradeSheet();
  navigationRef.navigate('Upgrade');
}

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
          {tier !== 'pro' && <Button label={t('upgrade.seePlans')} onPress={openPlans} />}
          <Button
            variant="secondary"
            label={t(tier === 'pro' ? 'common:actions.done' : 'common:actions.notNow')}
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

function HigherTiers({ currentTier }: { currentTier: Tier }) {
  return (
    <QueryState query={useTiersQuery()} skeleton={<Skeleton height={220} />}>
      {({ tiers }) =>
        tiers
          .filter(({ tier }) => isHigherTier(tier, currentTier))
          .map((limits) => <TierCard key={limits.tier} limits={limits} />)
      }
    </QueryState>
  );
}
