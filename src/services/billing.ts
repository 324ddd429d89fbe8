import type { StoreBillingModule } from '../../modules/store-billing';
import { ApiError, hasErrorCode } from '../api/ApiError';
import type { Store, Tier } from '../api/billing';
import { api } from '../api/client';
import { useSessionStore } from '../stores/sessionStore';

/** `pending` awaits a parent's approval or a slow payment; `unconfirmed` is paid but unverified. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'unconfirmed';

/** Subscriptions sold by a phone's store. The server verifies them and sets the tier. */
export interface Billing {
  store: Store;
  getTier: () => Promise<Tier>;
  getPrices: () => Promise<Partial<Record<Tier, string>>>;
  purchase: (tier: Tier) => Promise<PurchaseOutcome>;
  /** Restores the store account's purchases, which can show the store's sign-in prompt. */
  restore: () => Promise<Tier>;
  /** Submits the device's purchases without a prompt. */
  submitPurchases: () => Promise<void>;
}

function throwStoreError(error: unknown): never {
  throw new ApiError({ code: 'store_failed', message: String(error) });
}

export function createStoreBilling(store: Store, storeModule: StoreBillingModule): Billing {
  const fetchStatus = () => api.get('/api/v1/me/billing');
  const getTier = async () => (await fetchStatus()).tier;

  async function submitProofs(proofs: string[]): Promise<void> {
    for (const proof of proofs) await api.post('/api/v1/me/purchases', { body: { store, proof } });
    await storeModule.finishPurchases().catch(throwStoreError);
  }

  async function submitPurchases(): Promise<void> {
    await submitProofs(await storeModule.listProofs().catch(throwStoreError));
  }

  async function getPrices() {
    const { products } = await fetchStatus();
    const prices = await storeModule
      .getPrices(products.map(({ productId }) => productId))
      .catch(throwStoreError);
    return Object.fromEntries(products.map(({ tier, productId }) => [tier, prices[productId]]));
  }

  async function purchase(tier: Tier): Promise<PurchaseOutcome> {
    const { products, stores } = await fetchStatus();
    const product = products.find((item) => item.tier === tier);
    const { session } = useSessionStore.getState();
    // The store must not charge for a purchase that the server cannot verify.
    if (!product || !session || !stores.includes(store)) {
      throw new ApiError({ code: 'store_unavailable', message: `${store} cannot sell ${tier}` });
    }
    const result = await storeModule
      .purchase(product.productId, session.userId)
      .catch(throwStoreError);
    if (result.status !== 'purchased') return result.status;
    try {
      await submitProofs([result.proof]);
      return 'purchased';
    } catch (error) {
      if (hasErrorCode(error, 'purchase_invalid') || hasErrorCode(error, 'purchase_in_use'))
        throw error;
      return 'unconfirmed';
    }
  }

  async function restore(): Promise<Tier> {
    await storeModule.refreshPurchases().catch(throwStoreError);
    await submitPurchases();
    return getTier();
  }

  return { store, getTier, getPrices, purchase, restore, submitPurchases };
}
