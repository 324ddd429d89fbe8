import { useTranslation } from 'react-i18next';

import type { Tier } from '../../api/billing';
import { usePricesQuery, usePurchase, useRestorePurchases } from '../../hooks/billing/useBilling';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Billing } from '../../services/billing';
import { Button } from '../Button';
import { Skeleton } from '../Skeleton';
import { BillingNote } from './BillingNote';

export function PurchaseButton({ billing, tier }: { billing: Billing; tier: Tier }) {
  const { t } = useTranslation(['billing', 'common']);
  const isOnline = useIsOnline();
  const pricesQuery = usePricesQuery(billing);
  const purchase = usePurchase(billing);
  const price = pricesQuery.data?.[tier];

  if (price === undefined) {
    if (pricesQuery.isFetching) return <Skeleton height={48} />;
    return (
      <>
        <BillingNote>{t('notices.pricesFailed')}</BillingNote>
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common:actions.retry')}
          onPress={() => void pricesQuery.refetch()}
        />
      </>
    );
  }
  return (
    <>
      <Button
        label={t('purchase', { tier: t(`common:tiers.${tier}`), price })}
        disabled={!isOnline}
        loading={purchase.isPending}
        onPress={() => purchase.mutate(tier)}
      />
      <BillingNote>{t('terms', { store: t(`stores.${billing.store}`) })}</BillingNote>
    </>
  );
}

export function RestoreButton({ billing }: { billing: Billing }) {
  const { t } = useTranslation('billing');
  const restorePurchases = useRestorePurchases(billing);
  return (
    <Button
      variant="ghost"
      label={t('restore.action')}
      loading={restorePurchases.isPending}
      onPress={() => restorePurchases.mutate()}
    />
  );
}
