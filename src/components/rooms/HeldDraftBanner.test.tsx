import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useRoomEvents } from '../../hooks/rooms/useRoomEvents';
import { useOutbox } from '../../hooks/thread/useOutbox';
import { apiMock } from '../../testing/apiMock';
import { buildChat, buildMessage, CHAT_ID } from '../../testing/messages';
import { createRealtimeSetup } from '../../testing/messaging';
import { renderWithProviders } from '../../testing/render';
import { Button } from '../Button';
import { HeldDraftBanner } from './HeldDraftBanner';

const CHECK_URL = `/api/v1/chats/${CHAT_ID}/heat-checks`;
const DRAFT = 'you always ruin everything';
const REWRITE = 'Can we talk?';
const NOT_FLAGGED = { isFlagged: false, rewrite: null };

function CoParentingThread() {
  useRoomEvents();
  const outbox = useOutbox();
  const addDraft = () =>
    outbox.add({ chatId: CHAT_ID, status: 'checking', content: { text: DRAFT } });
  return (
    <>
      <HeldDraftBanner chat={buildChat({ roomType: 'coparenting' })} />
      <Button label="Add draft" onPress={addDraft} />
    </>
  );
}

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function sendDraft({ isReachable = true } = {}) {
  const { server, renderOptions } = createRealtimeSetup();
  const onSend = jest.fn(() => buildMessage(1));
  server.handle('message:send', onSend);
  server.setReachable(isReachable);
  renderWithProviders(<CoParentingThread />, renderOptions);
  await pressButton('Add draft');
  const expectSent = (content: object) =>
    waitFor(() =>
      expect(onSend.mock.calls).toEqual([
        [{ chatId: CHAT_ID, clientId: expect.any(String), ...content }],
      ]),
    );
  return { server, onSend, expectSent };
}

describe('a draft that is not flagged', () => {
  it.each([
    ['is calm', () => apiMock.onPost(CHECK_URL).reply(200, NOT_FLAGGED)],
    ['fails', () => apiMock.onPost(CHECK_URL).reply(503)],
    ['times out', () => apiMock.onPost(CHECK_URL).timeout()],
  ])('is sent unchanged when the check %s', async (_outcome, mockCheck) => {
    mockCheck();

    const { expectSent } = await sendDraft();

    await expectSent({ text: DRAFT });
  });
});

describe('a flagged draft', () => {
  beforeEach(() => {
    apiMock.onPost(CHECK_URL).replyOnce(200, { isFlagged: true, rewrite: REWRITE });
    apiMock.onPost(CHECK_URL).reply(200, NOT_FLAGGED);
  });

  it('is replaced by the rewrite with Use', async () => {
    const { expectSent } = await sendDraft();

    await pressButton('Use');

    await expectSent({ text: REWRITE, rewrittenFrom: DRAFT });
  });

  it('is sent unchanged with Send original', async () => {
    const { expectSent } = await sendDraft();

    await pressButton('Send original');

    await expectSent({ text: DRAFT });
  });

  it('is replaced by the edited text with Edit', async () => {
    const { expectSent } = await sendDraft();

    await pressButton('Edit');
    fireEvent.changeText(screen.getByDisplayValue(REWRITE), 'Can we talk tonight?');
    await pressButton('Send');

    await expectSent({ text: 'Can we talk tonight?', rewrittenFrom: DRAFT });
  });

  it('stays held when the sheet is closed', async () => {
    const { onSend } = await sendDraft();

    await pressButton('Close');

    expect(screen.getByText('1 message not sent')).toBeOnTheScreen();
    expect(onSend).not.toHaveBeenCalled();
  });

  it('is checked and held after reconnecting when it was written offline', async () => {
    const { server, onSend } = await sendDraft({ isReachable: false });

    act(() => server.setReachable(true));

    expect(await screen.findByText(REWRITE)).toBeOnTheScreen();
    expect(onSend).not.toHaveBeenCalled();
  });
});

describe('a check that loses the network', () => {
  it('is repeated, so the draft is still held', async () => {
    apiMock.onPost(CHECK_URL).networkErrorOnce();
    apiMock.onPost(CHECK_URL).reply(200, { isFlagged: true, rewrite: REWRITE });

    const { onSend } = await sendDraft();

    expect(await screen.findByText(REWRITE, {}, { timeout: 4000 })).toBeOnTheScreen();
    expect(onSend).not.toHaveBeenCalled();
  });
});
