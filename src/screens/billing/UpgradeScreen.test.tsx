import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { StoreBillingModule } from '../../../modules/store-billing';
import type { BillingStatus } from '../../api/billing';
import { createStoreBilling } from '../../services/billing';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { renderWithProviders } from '../../testing/render';
import { TIER_TABLE } from '../../testing/tiers';
import { UpgradeScreen } from './UpgradeScreen';

const PURCHASES_URL = '/api/v1/me/purchases';
const PLUS_BUTTON = 'Get Plus · €4.99 a month';

function renderUpgradeScreen(
  statusOverrides: Partial<BillingStatus> = {},
  storeOverrides: Partial<StoreBillingModule> = {},
) {
  const status: BillingStatus = {
    tier: 'free',
    subscription: null,
    stores: ['appStore'],
    products: [
      { tier: 'plus', productId: 'plus-id' },
      { tier: 'pro', productId: 'pro-id' },
    ],
    ...statusOverrides,
  };
  const store: StoreBillingModule = {
    getPrices: async () => ({ 'plus-id': '€4.99', 'pro-id': '€9.99' }),
    purchase: jest.fn(async () => ({ status: 'purchased' as const, proof: 'new-proof' })),
    listProofs: async () => [],
    refreshPurchases: async () => {},
    finishPurchases: jest.fn(async () => {}),
    ...storeOverrides,
  };
  apiMock.onGet('/api/v1/tiers').reply(200, TIER_TABLE);
  apiMock.onGet('/api/v1/me/billing').reply(() => [200, status]);
  apiMock.onPost(PURCHASES_URL).reply(() => [200, Object.assign(status, { tier: 'plus' })]);
  renderWithProviders(<UpgradeScreen />, {
    services: { billing: createStoreBilling('appStore', store) },
  });
  return store;
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByText(name));
}

it('buys the selected tier for the signed-in account', async () => {
  const store = renderUpgradeScreen();
  await pressButton('Pro');

  await pressButton('Get Pro · €9.99 a month');

  await screen.findByText('Welcome to Pro!');
  expect(store.purchase).toHaveBeenCalledWith('pro-id', 'user-sam');
});

it('offers the next tier after the server has verified a purchase', async () => {
  renderUpgradeScreen();

  await pressButton(PLUS_BUTTON);

  expect(await screen.findByText('Get Pro · €9.99 a month')).toBeOnTheScreen();
  expect(getRequestBodies('post', PURCHASES_URL)).toEqual([
    { store: 'appStore', proof: 'new-proof' },
  ]);
});

it('changes nothing when the user cancels', async () => {
  const store = renderUpgradeScreen(
    {},
    { purchase: jest.fn(async () => ({ status: 'cancelled' as const })) },
  );

  await pressButton(PLUS_BUTTON);

  await waitFor(() => expect(store.purchase).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByLabelText(PLUS_BUTTON)).toBeEnabled());
  expect(getRequestBodies('post', PURCHASES_URL)).toEqual([]);
});

it('says that the plan is unchanged when the store refuses', async () => {
  renderUpgradeScreen({}, { purchase: () => Promise.reject(new Error('Card declined')) });

  await pressButton(PLUS_BUTTON);

  expect(await screen.findByText(/Your plan hasn’t changed/)).toBeOnTheScreen();
});

it('explains a payment that waits for approval', async () => {
  renderUpgradeScreen({}, { purchase: async () => ({ status: 'pending' }) });

  await pressButton(PLUS_BUTTON);

  expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();
});

it('leaves a paid transaction unfinished when the server is unreachable', async () => {
  const store = renderUpgradeScreen();
  apiMock.onPost(PURCHASES_URL).networkError();

  await pressButton(PLUS_BUTTON);

  await screen.findByText(/as soon as Emcee can confirm it/);
  expect(store.finishPurchases).not.toHaveBeenCalled();
});

it('restores the store account’s subscription', async () => {
  renderUpgradeScreen({}, { listProofs: async () => ['old-proof'] });

  await pressButton('Restore purchases');

  expect(await screen.findByText('You’re on Plus.')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  renderUpgradeScreen();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

it('offers Retry when the prices fail to load', async () => {
  renderUpgradeScreen({}, { getPrices: () => Promise.reject(new Error('No store')) });

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
});

it('sells nothing that the server cannot verify', async () => {
  renderUpgradeScreen({ stores: [] });

  expect(await screen.findByText('Upgrades aren’t available right now.')).toBeOnTheScreen();
});

it('sells no second subscription to a subscriber of the other store', async () => {
  renderUpgradeScreen({
    tier: 'plus',
    subscription: { store: 'googlePlay', expiresAt: '2027-02-01T00:00:00Z' },
  });

  expect(await screen.findByText(/use the phone you subscribed on/)).toBeOnTheScreen();
});
