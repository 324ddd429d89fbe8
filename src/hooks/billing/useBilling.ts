import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { billingKeys, type Tier } from '../../api/billing';
import { api } from '../../api/client';
import type { Billing } from '../../services/billing';
import { playHaptic } from '../../services/haptics';
import { showToast } from '../../stores/toastStore';
import { useRefreshAccount } from '../account/useCurrentUser';

export function useBillingStatusQuery() {
  return useQuery({
    queryKey: billingKeys.status,
    queryFn: ({ signal }) => api.get('/api/v1/me/billing', { signal }),
  });
}

export function usePricesQuery(billing: Billing | null) {
  return useQuery({
    queryKey: billingKeys.prices,
    queryFn: billing?.getPrices ?? skipToken,
    meta: { persist: false },
  });
}

export function usePurchase(billing: Billing) {
  const { t } = useTranslation(['billing', 'common']);
  const refreshAccount = useRefreshAccount();
  return useMutation({
    mutationFn: (tier: Tier) => billing.purchase(tier),
    onSuccess: async (outcome, tier) => {
      if (outcome === 'cancelled') return;
      await refreshAccount();
      if (outcome === 'purchased') playHaptic('success');
      showToast(t(`outcomes.${outcome}`, { tier: t(`common:tiers.${tier}`) }));
    },
  });
}

export function useRestorePurchases(billing: Billing) {
  const { t } = useTranslation(['billing', 'common']);
  const refreshAccount = useRefreshAccount();
  return useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: async (tier) => {
      await refreshAccount();
      showToast(
        tier === 'free'
          ? t('restore.nothing')
          : t('restore.done', { tier: t(`common:tiers.${tier}`) }),
      );
    },
  });
}
