import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../api/ApiError';
import { renderWithProviders } from '../testing/render';
import { QueryState } from './QueryState';
import { Text } from './Text';

const NETWORK_ERROR = new ApiError({ code: 'network', message: 'Network Error' });

function renderQueryState(overrides: object) {
  const query = {
    data: undefined,
    error: null,
    fetchStatus: 'idle' as const,
    refetch: jest.fn(),
    ...overrides,
  };
  renderWithProviders(
    <QueryState<string> query={query}>{(data) => <Text>{data}</Text>}</QueryState>,
  );
  return query;
}

it('shows a skeleton during the first fetch', () => {
  renderQueryState({ fetchStatus: 'fetching' });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('keeps showing cached data when a refetch fails', () => {
  renderQueryState({ data: 'Friday crew', error: NETWORK_ERROR });

  expect(screen.getByText('Friday crew')).toBeOnTheScreen();
});

it('refetches when Retry is pressed', () => {
  const query = renderQueryState({ error: NETWORK_ERROR });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

it('explains that it is offline when nothing is cached', () => {
  renderQueryState({ fetchStatus: 'paused' });

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});
