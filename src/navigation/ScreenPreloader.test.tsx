import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { queryClient } from '../api/queryClient';
import { renderWithProviders } from '../testing/render';
import { IDLE_DELAY_MS, ScreenPreloader } from './ScreenPreloader';

const mockLoadScreen = jest.fn();
jest.mock('./routes', () => ({
  routes: { Account: { path: 'account', load: () => mockLoadScreen() } },
}));

const advanceIdleDelay = () => act(() => jest.advanceTimersByTimeAsync(IDLE_DELAY_MS + 100));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('loads the screens when the app is idle', async () => {
  renderWithProviders(<ScreenPreloader />);

  await advanceIdleDelay();

  expect(mockLoadScreen).toHaveBeenCalled();
});

it('loads nothing while a query is fetching', async () => {
  void queryClient.prefetchQuery({ queryKey: ['slow'], queryFn: () => new Promise(() => {}) });
  renderWithProviders(<ScreenPreloader />);

  await advanceIdleDelay();

  expect(mockLoadScreen).not.toHaveBeenCalled();
});

it('loads the screens after the connection returns', async () => {
  onlineManager.setOnline(false);
  renderWithProviders(<ScreenPreloader />);
  await advanceIdleDelay();

  act(() => onlineManager.setOnline(true));
  await advanceIdleDelay();

  expect(mockLoadScreen).toHaveBeenCalledTimes(1);
});
