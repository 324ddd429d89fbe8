import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { isHigherTier, type BillingStatus, type Store, type Tier } from '../../api/billing';
import { LegalLinks } from '../../components/account/LegalLinks';
import { BillingNote } from '../../components/billing/BillingNote';
import { PurchaseButton, RestoreButton } from '../../components/billing/PurchaseActions';
import { TierCard } from '../../components/billing/TierCard';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useTiersQuery } from '../../hooks/account/useUsage';
import { useBillingStatusQuery, usePricesQuery } from '../../hooks/billing/useBilling';
import { openExternalUrl } from '../../services/externalLinks';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../theme';
import { formatShortDate } from '../../utils/dates';

const MANAGEMENT_URLS: Record<Store, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

/** Returns why this device cannot sell an upgrade, or null if it can. */
function findRestriction({ stores, subscription }: BillingStatus, store: Store | undefined) {
  if (store === undefined) return Platform.OS === 'web' ? 'web' : 'unavailable';
  if (!stores.includes(store)) return 'unavailable';
  // A second store would bill beside the first one instead of replacing it.
  return subscription && subscription.store !== store ? 'otherStore' : null;
}

export function UpgradeScreen() {
  const { t } = useTranslation('billing');
  const statusQuery = useBillingStatusQuery();
  if (statusQuery.data) return <PlanPicker status={statusQuery.data} />;
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <QueryState query={statusQuery} skeleton={<TierSkeletons />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

function PlanPicker({ status }: { status: BillingStatus }) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  const { billing } = useServices();
  const restriction = findRestriction(status, billing?.store);
  const seller = restriction === null ? billing : null;
  const tiersQuery = useTiersQuery();
  const prices = usePricesQuery(seller).data;
  const [pickedTier, setPickedTier] = useState<Tier>();
  const upgrades = status.products
    .map(({ tier }) => tier)
    .filter((tier) => isHigherTier(tier, status.tier));
  const selectedTier = upgrades.find((tier) => tier === pickedTier) ?? upgrades[0];
  const { subscription } = status;

  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={seller && selectedTier && <PurchaseButton billing={seller} tier={selectedTier} />}
      contentStyle={styles.content}
    >
      <View style={styles.intro}>
        <Text role="heading" variant="title">
          {t('heading')}
        </Text>
        <Text variant="message" color="textMuted">
          {t('message')}
        </Text>
      </View>
      {!seller && selectedTier && (
        <Card style={styles.notice}>
          <Icon name="information-circle-outline" color="textMuted" />
          <Text variant="secondary" style={styles.noticeText}>
            {t(`notices.${restriction ?? 'unavailable'}`)}
          </Text>
        </Card>
      )}
      <QueryState query={tiersQuery} skeleton={<TierSkeletons />}>
        {({ tiers, fairUseDailyReplyCount }) => (
          <>
            {tiers.map((limits) => {
              const isPurchasable = seller !== null && upgrades.includes(limits.tier);
              return (
                <TierCard
                  key={limits.tier}
                  limits={limits}
                  price={isPurchasable ? prices?.[limits.tier] : undefined}
                  isCurrent={limits.tier === status.tier}
                  isSelected={isPurchasable && limits.tier === selectedTier}
                  onSelect={isPurchasable ? () => setPickedTier(limits.tier) : undefined}
                />
              );
            })}
            <BillingNote>{t('fairUse', { count: fairUseDailyReplyCount })}</BillingNote>
          </>
        )}
      </QueryState>
      {subscription && (
        <>
          <Button
            variant="secondary"
            icon="open-outline"
            label={t('manage')}
            onPress={() => openExternalUrl(MANAGEMENT_URLS[subscription.store])}
          />
          <BillingNote>
            {t('paidUntil', {
              date: formatShortDate(subscription.expiresAt),
              store: t(`stores.${subscription.store}`),
            })}
          </BillingNote>
        </>
      )}
      {seller && <RestoreButton billing={seller} />}
      <LegalLinks />
    </Screen>
  );
}

function TierSkeletons() {
  return [0, 1, 2].map((index) => <Skeleton key={index} height={136} radius={16} />);
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md },
  intro: { gap: spacing.xs, marginBottom: spacing.xs },
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  noticeText: { flex: 1 },
}));
