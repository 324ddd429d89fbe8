import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StoreBillingModule } from '../modules/store-billing';
import { requestConfirmation } from '../src/stores/confirmationStore';

const PROOF_KEY = 'emcee.dev.purchaseProof';

/** A store that charges nothing. server/dev/fake_purchases.py accepts its proofs. */
export const fakeStore: StoreBillingModule = {
  getPrices: async () => ({ 'emcee.plus.monthly': '$4.99', 'emcee.pro.monthly': '$9.99' }),
  purchase: async (productId, accountId) => {
    const isConfirmed = await requestConfirmation({
      title: 'Test purchase',
      message: `This stands in for the store’s payment sheet for ${productId}. Nothing is charged.`,
      confirmLabel: 'Buy',
    });
    if (!isConfirmed) return { status: 'cancelled' };
    const proof = `${productId}/${accountId}`;
    await AsyncStorage.setItem(PROOF_KEY, proof);
    return { status: 'purchased', proof };
  },
  listProofs: async () => {
    const proof = await AsyncStorage.getItem(PROOF_KEY);
    return proof === null ? [] : [proof];
  },
  refreshPurchases: async () => {},
  finishPurchases: async () => {},
};
