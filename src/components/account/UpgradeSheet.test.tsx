import { useMutation } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../api/ApiError';
import { apiMock } from '../../testing/apiMock';
import { getCurrentRoute, renderWithProviders } from '../../testing/render';
import { TIER_TABLE } from '../../testing/tiers';
import { buildUser } from '../../testing/users';
import { Button } from '../Button';
import { UpgradeSheet } from './UpgradeSheet';

function RefusedRequestButton() {
  const details = { quota: 'images', resetsAt: '2027-02-01T00:00:00Z' };
  const error = new ApiError({ code: 'quota_exceeded', message: 'Limit reached', details }, 403);
  const { mutate } = useMutation({ mutationFn: () => Promise.reject(error) });
  return <Button label="Generate" onPress={() => mutate()} />;
}

async function exceedQuota(tier: 'free' | 'plus') {
  apiMock.onGet('/api/v1/tiers').reply(200, TIER_TABLE);
  renderWithProviders(
    <>
      <RefusedRequestButton />
      <UpgradeSheet />
    </>,
    { user: buildUser({ tier }) },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Generate' }));
  await screen.findByText('50 images a month');
}

it('opens with the quota that a mutation exceeded', async () => {
  await exceedQuota('free');

  expect(screen.getByText('You’ve used this month’s images')).toBeOnTheScreen();
});

it('offers only the tiers above the user’s', async () => {
  await exceedQuota('plus');

  expect(screen.queryByText('20 images a month')).toBeNull();
});

it('leads to the plans', async () => {
  await exceedQuota('free');

  fireEvent.press(screen.getByRole('button', { name: 'See plans' }));

  expect(getCurrentRoute().name).toBe('Upgrade');
});
