import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '../../testing/apiMock';
import { buildCase, CASE_URL } from '../../testing/cases';
import { CHAT_ID } from '../../testing/messages';
import { renderScreen } from '../../testing/render';
import { CaseSideScreen } from './CaseSideScreen';

it('asks before leaving deletes the user’s side', async () => {
  apiMock.onGet(CASE_URL).reply(200, buildCase());
  renderScreen(CaseSideScreen, { chatId: CHAT_ID, caseId: 'case-1' });

  fireEvent.press(await screen.findByRole('button', { name: 'Leave me out of this case' }));

  expect(await screen.findByText('What you wrote will be deleted.')).toBeOnTheScreen();
  expect(apiMock.history.delete).toEqual([]);
});
