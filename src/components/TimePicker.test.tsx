import { fireEvent, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { renderWithProviders } from '../testing/render';
import { TimePicker } from './TimePicker';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

it.each([
  ['an afternoon hour', false, ['Hour 8'], '20:30'],
  ['noon', false, ['Hour 12'], '12:30'],
  ['midnight', false, ['Hour 12', 'AM'], '00:30'],
  ['a minute', false, ['Minute 05'], '19:05'],
  ['an hour of the 24-hour clock', true, ['Hour 8'], '08:30'],
])('selects %s', (_description, uses24hourClock, controlNames, expectedTime) => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }] as never);
  const onChange = jest.fn();
  renderWithProviders(
    <TimePicker title="Pick a time" value="19:30" onChange={onChange} onClose={jest.fn()} />,
  );

  for (const name of controlNames) fireEvent.press(screen.getByRole(/radio|tab/, { name }));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith(expectedTime);
});
