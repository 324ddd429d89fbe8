import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { getCurrentRoute, renderWithProviders } from '../../testing/render';
import { buildUser } from '../../testing/users';
import { EditFreeTimesScreen } from './EditFreeTimesScreen';

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const pressCheckbox = (name: string) => fireEvent.press(screen.getByRole('checkbox', { name }));

async function saveChanges() {
  pressButton('Save');
  await waitForElementToBeRemoved(() =>
    screen.queryByText('Save', { includeHiddenElements: true }),
  );
  return getRequestBodies('patch', '/api/v1/me');
}

function renderEditor() {
  apiMock.onPatch('/api/v1/me').reply(200, buildUser());
  renderWithProviders(<EditFreeTimesScreen />);
}

it('saves a grid cell as a day and a time range', async () => {
  renderEditor();
  pressCheckbox('Monday Evening');

  expect(await saveChanges()).toEqual([{ freeTimes: [{ day: 0, start: '18:00', end: '23:00' }] }]);
});

it('saves an exact time that crosses midnight', async () => {
  renderEditor();
  pressButton('Add an exact time');
  pressCheckbox('Sat');
  for (let stepCount = 0; stepCount < 4; stepCount += 1) pressButton('Increase end time');
  pressButton('Add');

  expect(await saveChanges()).toEqual([{ freeTimes: [{ day: 5, start: '20:00', end: '01:00' }] }]);
});

it('asks before it discards a change', async () => {
  renderEditor();
  pressCheckbox('Monday Evening');

  pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('ScreenUnderTest');
});
