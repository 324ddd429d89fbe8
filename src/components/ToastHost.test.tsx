import { act, screen } from '@testing-library/react-native';

import { showToast } from '../stores/toastStore';
import { renderWithProviders } from '../testing/render';
import { TOAST_DURATION_MS } from './ToastHost';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('hides a toast after its duration', () => {
  renderWithProviders(<></>);
  act(() => showToast('Copied'));
  expect(screen.getByText('Copied')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(TOAST_DURATION_MS));

  expect(screen.queryByText('Copied')).toBeNull();
});
