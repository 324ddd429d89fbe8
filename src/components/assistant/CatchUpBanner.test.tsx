import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '../../testing/apiMock';
import { CHAT_ID } from '../../testing/messages';
import { renderWithProviders } from '../../testing/render';
import { CatchUpBanner } from './CatchUpBanner';

const CATCH_UP_URL = `/api/v1/chats/${CHAT_ID}/catch-up`;
const CATCH_UP = {
  summary: 'Noor planned dinner.',
  decisions: [{ text: 'Dinner is on Friday.', messageId: 'message-3' }],
  requests: [],
  messageCount: 20,
};

function renderBanner(unreadCount = 20) {
  const onShowMessage = jest.fn();
  const props = { chatId: CHAT_ID, afterSequenceNumber: 0, unreadCount, onShowMessage };
  renderWithProviders(<CatchUpBanner {...props} />);
  return onShowMessage;
}

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

describe('CatchUpBanner', () => {
  it('is hidden below 20 unread messages', () => {
    renderBanner(19);

    expect(screen.queryByRole('button', { name: 'Catch me up' })).toBeNull();
  });

  it('shows the message that an item cites', async () => {
    apiMock.onPost(CATCH_UP_URL).reply(200, CATCH_UP);
    const onShowMessage = renderBanner();

    await pressButton('Catch me up');
    await pressButton('Dinner is on Friday.');

    expect(onShowMessage).toHaveBeenCalledWith('message-3');
  });

  it('requests one summary however often it is opened', async () => {
    apiMock.onPost(CATCH_UP_URL).reply(200, CATCH_UP);
    renderBanner();

    await pressButton('Catch me up');
    await pressButton('Dinner is on Friday.');
    await pressButton('Catch me up');

    await screen.findByText('Noor planned dinner.');
    expect(apiMock.history.post).toHaveLength(1);
  });

  it('offers Retry after a failure', async () => {
    apiMock.onPost(CATCH_UP_URL).replyOnce(503, { code: 'catch_up_failed' });
    apiMock.onPost(CATCH_UP_URL).reply(200, CATCH_UP);
    renderBanner();

    await pressButton('Catch me up');
    await pressButton('Retry');

    expect(await screen.findByText('Noor planned dinner.')).toBeOnTheScreen();
  });
});
