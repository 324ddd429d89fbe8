import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { renderWithProviders } from '../../testing/render';
import { ReportSheet } from './ReportSheet';

const REPORTS_URL = '/api/v1/chats/chat-1/messages/message-1/reports';
const DETAILS_LABEL = 'Anything to add? (optional)';

function renderSheet() {
  const onClose = jest.fn();
  const target = { chatId: 'chat-1', messageId: 'message-1' };
  renderWithProviders(<ReportSheet target={target} onClose={onClose} />);
  return onClose;
}

function submitSpamReport() {
  fireEvent.press(screen.getByRole('radio', { name: 'Spam or scam' }));
  fireEvent.changeText(screen.getByLabelText(DETAILS_LABEL), 'Third time');
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

it('sends the reason and the details', async () => {
  apiMock.onPost(REPORTS_URL).reply(204);
  renderSheet();

  submitSpamReport();

  await screen.findByText('Thanks. Your report was sent.');
  expect(getRequestBodies('post', REPORTS_URL)).toMatchObject([
    { reason: 'spam', details: 'Third time' },
  ]);
});

it('stays open with the typed details when sending fails', async () => {
  apiMock.onPost(REPORTS_URL).networkError();
  const onClose = renderSheet();

  submitSpamReport();

  await screen.findByText(/Can’t reach Emcee/);
  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByLabelText(DETAILS_LABEL)).toHaveDisplayValue('Third time');
});

it('points to emergency services when someone may be in danger', () => {
  renderSheet();

  fireEvent.press(screen.getByRole('radio', { name: 'Someone may be in danger' }));

  expect(screen.getByText(/call your local emergency number/)).toBeOnTheScreen();
});
