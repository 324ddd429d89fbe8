import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import type { Attachment } from '../../api/attachments';
import { chatKeys } from '../../api/chatKeys';
import type { Message } from '../../api/messages';
import { queryClient } from '../../api/queryClient';
import { apiMock } from '../../testing/apiMock';
import { buildChat, buildMessage, CHAT_ID } from '../../testing/messages';
import { getCurrentRoute, renderScreen } from '../../testing/render';
import { MediaViewerScreen } from './MediaViewerScreen';

function buildMediaMessage(sequenceNumber: number, kind: Attachment['kind']): Message {
  const attachment: Attachment = {
    id: `attachment-${sequenceNumber}`,
    kind,
    fileName: 'upload',
    contentType: 'image/jpeg',
    byteCount: 1,
    width: 400,
    height: 300,
    durationMs: null,
    waveform: [],
  };
  return buildMessage(sequenceNumber, { kind, attachment });
}

function cacheThread(messages: Message[]): void {
  queryClient.setQueryData(chatKeys.thread(CHAT_ID), { messages });
}

function renderViewer(messages: Message[]) {
  jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue(null);
  apiMock.onGet(`/api/v1/chats/${CHAT_ID}`).reply(200, buildChat());
  cacheThread(messages);
  renderScreen(MediaViewerScreen, { chatId: CHAT_ID, messageId: 'message-1' });
}

const serveLinks = () => apiMock.onGet(/links$/).reply(200, { url: '/a', thumbnailUrl: '/b' });

it('pages to the next photo and skips other messages', async () => {
  serveLinks();
  renderViewer([
    buildMediaMessage(1, 'image'),
    buildMediaMessage(2, 'file'),
    buildMediaMessage(3, 'image'),
  ]);
  await screen.findByRole('button', { name: 'Zoom in' });

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(getCurrentRoute().params).toMatchObject({ messageId: 'message-3' });
});

it('stops showing a photo that is deleted meanwhile', async () => {
  serveLinks();
  renderViewer([buildMediaMessage(1, 'image')]);
  await screen.findByRole('button', { name: 'Zoom in' });

  act(() => cacheThread([buildMessage(1, { isDeleted: true })]));

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});

it('loads a photo on Retry after a network error', async () => {
  apiMock.onGet(/links$/).networkError();
  renderViewer([buildMediaMessage(1, 'image')]);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  serveLinks();

  fireEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});
