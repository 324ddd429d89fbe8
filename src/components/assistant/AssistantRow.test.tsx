import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Profiler } from 'react';

import type { Message } from '../../api/messages';
import { apiMock } from '../../testing/apiMock';
import { buildChat, buildMessage, CHAT_ID } from '../../testing/messages';
import { createRealtimeSetup } from '../../testing/messaging';
import { renderWithProviders } from '../../testing/render';
import { AssistantRow } from './AssistantRow';

const PENDING = { status: 'pending', text: '' } as const;

async function renderReply(overrides: Partial<Message>) {
  apiMock.onGet(`/api/v1/chats/${CHAT_ID}`).reply(200, buildChat());
  const { server, renderOptions } = createRealtimeSetup();
  const onRender = jest.fn();
  const hostFields = { isFromAssistant: true, authorId: null, requestedById: 'user-noor' };
  renderWithProviders(
    <Profiler id="row" onRender={onRender}>
      <AssistantRow message={buildMessage(1, { ...hostFields, ...overrides })} />
    </Profiler>,
    renderOptions,
  );
  await screen.findByText('AI · asked by Noor');
  const emitDelta = (text: string, messageId = 'message-1') =>
    act(() => server.emit('message:delta', { chatId: CHAT_ID, messageId, text }));
  return { emitDelta, onRender };
}

describe('AssistantRow', () => {
  it('shows the streamed text of a pending reply', async () => {
    const { emitDelta } = await renderReply(PENDING);

    emitDelta('Hello every');

    expect(screen.getByText('Hello every')).toBeOnTheScreen();
  });

  it('ignores a delta that arrives after a newer one', async () => {
    const { emitDelta } = await renderReply(PENDING);

    emitDelta('Hello everyone');
    emitDelta('Hello');

    expect(screen.getByText('Hello everyone')).toBeOnTheScreen();
  });

  it('does not render for a delta of another reply', async () => {
    const { emitDelta, onRender } = await renderReply(PENDING);
    onRender.mockClear();

    emitDelta('Hello', 'message-2');

    expect(onRender).not.toHaveBeenCalled();
  });

  it('explains a fair-use delay', async () => {
    await renderReply({ ...PENDING, systemEvent: { code: 'assistant_delayed', params: {} } });

    expect(screen.getByText(/Replies are slower after 500/)).toBeOnTheScreen();
  });

  it('retries a failed reply', async () => {
    const retryUrl = `/api/v1/chats/${CHAT_ID}/replies/message-1/retry`;
    apiMock.onPost(retryUrl).reply(200, {});
    await renderReply({ status: 'failed', text: '' });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    await waitFor(() => expect(apiMock.history.post.map(({ url }) => url)).toEqual([retryUrl]));
  });

  it('copies the reply', async () => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
    await renderReply({ text: 'Try **ramen**' });

    fireEvent.press(screen.getByRole('button', { name: 'Copy reply' }));

    await screen.findByText('Copied');
    expect(setString).toHaveBeenCalledWith('Try **ramen**');
  });
});
