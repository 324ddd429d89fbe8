import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ApiError } from '../../api/ApiError';
import { useSessionStore } from '../../stores/sessionStore';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildFriendOverview } from '../../testing/chats';
import { buildMessage, CHAT_ID } from '../../testing/messages';
import { CHAT_URL, createThreadSetup, pressButton, typeText } from '../../testing/renderThread';

it('shows a message as sending until the connection is back', async () => {
  const { socketServer, renderThread } = createThreadSetup();
  await renderThread();
  act(() => socketServer.setReachable(false));

  typeText('On my way');
  pressButton('Send');
  expect(await screen.findByText('Sending')).toBeOnTheScreen();
  act(() => socketServer.setReachable(true));

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(screen.getAllByText('On my way')).toHaveLength(1);
});

it('sends a refused message again on Retry', async () => {
  const { socketServer, renderThread } = createThreadSetup();
  socketServer.handle('message:send', () => {
    throw new ApiError({ code: 'invalid_input', message: 'Refused' });
  });
  await renderThread();
  typeText('Hello');
  pressButton('Send');
  await screen.findByText(/Not sent/);
  socketServer.handle('message:send', ({ clientId }) =>
    buildMessage(1, { authorId: 'user-sam', clientId }),
  );

  pressButton('Retry');

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
});

it('shows a cached thread without the network', async () => {
  const { socketServer, renderThread } = createThreadSetup([{ text: 'Saved earlier' }]);
  (await renderThread()).unmount();
  apiMock.reset();
  apiMock.onAny().networkError();
  socketServer.setReachable(false);
  onlineManager.setOnline(false);

  await renderThread();

  expect(screen.getByText('Saved earlier')).toBeOnTheScreen();
});

it('restores the draft when the thread opens again', async () => {
  const { renderThread } = createThreadSetup();
  const { unmount } = await renderThread();
  typeText('Half a thought');
  unmount();

  await renderThread();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

it('asks the AI with one message only', async () => {
  const { socketServer, renderThread } = createThreadSetup();
  await renderThread();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Ask AI' }));
  typeText('Who spoke first?');
  pressButton('Send');
  await screen.findByLabelText('Sent');

  expect(socketServer.receivedEvents.at(-1)?.payload).toMatchObject({ asksAssistant: true });
  expect(screen.getByRole('checkbox', { name: 'Ask AI' })).not.toBeChecked();
});

it('keeps a text that is too long and does not send it', async () => {
  await createThreadSetup().renderThread();

  typeText('x'.repeat(8003));

  expect(screen.getByText('3 characters too long')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('completes a mention from its suggestion', async () => {
  await createThreadSetup().renderThread();

  typeText('Ask @thé');
  pressButton('Mention Theo');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Ask @Theo ');
  expect(screen.queryByRole('button', { name: 'Mention Theo' })).toBeNull();
});

it('completes a mention after a backspace', async () => {
  await createThreadSetup().renderThread();
  typeText('@thx');
  const { onChangeText, onSelectionChange } = screen.getByLabelText('Message').props;

  act(() => {
    onChangeText('@th');
    onSelectionChange({ nativeEvent: { selection: { start: 3, end: 3 } } });
  });
  pressButton('Mention Theo');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('@Theo ');
});

it('opens at the first of several pages of unread messages', async () => {
  const { server, renderThread } = createThreadSetup([], { lastReadSequenceNumber: 3 });
  server.postMessages(300);

  await renderThread();

  expect(await screen.findByText('New messages')).toBeOnTheScreen();
  expect(screen.getByText('Message 4')).toBeOnTheScreen();
});

it('puts the divider above the messages that a cached thread has missed', async () => {
  const { socketServer, server, renderThread } = createThreadSetup([{}], {
    lastReadSequenceNumber: 1,
  });
  (await renderThread()).unmount();
  socketServer.setReachable(false);
  server.postMessages(2);

  await renderThread();

  expect(await screen.findByText('New messages')).toBeOnTheScreen();
});

it('opens at the latest message after several pages of own messages', async () => {
  const messages = Array.from({ length: 120 }, () => ({ authorId: 'user-sam' }));

  await createThreadSetup(messages).renderThread();

  expect(await screen.findByText('Message 120')).toBeOnTheScreen();
});

it("opens a member's profile from their avatar", async () => {
  apiMock.onGet('/api/v1/friends').reply(200, buildFriendOverview());
  await createThreadSetup([{}]).renderThread();

  pressButton('Noor’s profile');

  expect(await screen.findByRole('button', { name: 'Add friend' })).toBeOnTheScreen();
});

it('marks the thread read on opening and keeps the unread divider', async () => {
  const { renderThread } = createThreadSetup([{}, {}, {}], { lastReadSequenceNumber: 1 });

  await renderThread();

  await waitFor(() =>
    expect(getRequestBodies('post', `${CHAT_URL}/read`)).toContainEqual({ sequenceNumber: 3 }),
  );
  expect(screen.getByText('New messages')).toBeOnTheScreen();
});

it('shows that another member has read an own message', async () => {
  const { socketServer, renderThread } = createThreadSetup([{ authorId: 'user-sam' }]);
  await renderThread();

  act(() =>
    socketServer.emit('chat:read', {
      chatId: CHAT_ID,
      userId: 'user-noor',
      lastReadSequenceNumber: 1,
    }),
  );

  expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
});

it('shows who is typing until their message arrives', async () => {
  const { socketServer, server, renderThread } = createThreadSetup();
  await renderThread();

  act(() => socketServer.emit('typing:update', { chatId: CHAT_ID, userId: 'user-noor' }));
  expect(screen.getByText('Noor is typing')).toBeOnTheScreen();
  act(() => void server.postMessage({ text: 'Done' }));
  await screen.findByText('Done');

  expect(screen.queryByText('Noor is typing')).toBeNull();
});

it('announces a burst of keystrokes once', async () => {
  const { socketServer, renderThread } = createThreadSetup();
  await renderThread();
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  ['H', 'He', 'Hey'].forEach(typeText);
  now.mockRestore();

  expect(socketServer.receivedEvents).toEqual([
    { name: 'typing:start', payload: { chatId: CHAT_ID } },
  ]);
});

it('names the author of a closed account "Deleted user"', async () => {
  await createThreadSetup([{ authorId: 'user-gone' }]).renderThread();

  expect(screen.getByText('Deleted user')).toBeOnTheScreen();
});

it('opens a link', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await createThreadSetup([{ text: 'Menu: https://nori.example/menu.' }]).renderThread();

  fireEvent.press(screen.getByText('https://nori.example/menu'));

  expect(openUrl).toHaveBeenCalledWith('https://nori.example/menu');
});

it('has no composer in a read-only chat', async () => {
  await createThreadSetup([{}], { isReadOnly: true }).renderThread();

  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('hides the messages when the user is removed', async () => {
  const { socketServer, server, renderThread } = createThreadSetup([{ text: 'Members only' }]);
  await renderThread();

  server.state.isMember = false;
  act(() => socketServer.emit('chat:removed', { chatId: CHAT_ID }));

  expect(await screen.findByText('This chat isn’t available')).toBeOnTheScreen();
  expect(screen.queryByText('Members only')).toBeNull();
});

it('signs out when the server revokes the session', async () => {
  const { socketServer, renderThread } = createThreadSetup();
  await renderThread();

  await act(async () => socketServer.revokeSession());

  expect(useSessionStore.getState().session).toBeNull();
});
