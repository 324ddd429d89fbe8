import { useMutation } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../api/ApiError';
import { apiMock } from '../../testing/apiMock';
import { renderWithProviders } from '../../testing/render';
import { buildUser } from '../../testing/users';
import { Button } from '../Button';
import { UpgradeSheet } from './UpgradeSheet';

const TIERS = [
  { tier: 'free', aiReplies: 30, images: 2, weeklyIdeas: 1 },
  { tier: 'plus', aiReplies: null, images: 20, weeklyIdeas: 3 },
  { tier: 'pro', aiReplies: null, images: 50, weeklyIdeas: 7 },
];

function RefusedRequestButton() {
  const details = { quota: 'images', resetsAt: '2027-02-01T00:00:00Z' };
  const error = new ApiError({ code: 'quota_exceeded', message: 'Limit reached', details }, 403);
  const { mutate } = useMutation({ mutationFn: () => Promise.reject(error) });
  return <Button label="Generate" onPress={() => mutate()} />;
}

async function exceedQuota(tier: 'free' | 'plus') {
  apiMock.onGet('/api/v1/tiers').reply(200, { tiers: TIERS });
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
