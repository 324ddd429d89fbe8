import { act, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { queryClient } from '../../api/queryClient';
import { apiMock } from '../../testing/apiMock';
import { renderHookWithProviders } from '../../testing/render';
import { useAttachmentImage } from './useAttachment';

const LINKS_URL = '/api/v1/chats/chat-1/attachments/photo-1/links';

function renderThumbnail(cachePath: string | null = null) {
  jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue(cachePath);
  return renderHookWithProviders(() => useAttachmentImage('chat-1', 'photo-1', 'thumbnail')).result;
}

it('shows a cached picture without a request', async () => {
  const result = renderThumbnail('/cache/photo');

  await waitFor(() => expect(result.current.source).toEqual({ uri: 'file:///cache/photo' }));
  expect(apiMock.history.get).toEqual([]);
});

it('keeps a signed URL out of the persisted cache', async () => {
  apiMock.onGet(LINKS_URL).reply(200, { thumbnailUrl: '/signed' });

  const result = renderThumbnail();

  await waitFor(() => expect(result.current.source?.uri).toMatch(/signed$/));
  const [query] = queryClient.getQueryCache().findAll({ queryKey: ['attachments'] });
  expect(query?.meta).toEqual({ persist: false });
});

it('fetches a new URL when a picture that failed is reloaded', async () => {
  apiMock.onGet(LINKS_URL).replyOnce(200, { thumbnailUrl: '/expired' });
  apiMock.onGet(LINKS_URL).replyOnce(200, { thumbnailUrl: '/fresh' });
  const result = renderThumbnail();
  await waitFor(() => expect(result.current.source).toBeDefined());
  act(() => result.current.reportFailure());
  expect(result.current.hasFailed).toBe(true);

  act(() => result.current.reloadImage());

  await waitFor(() => expect(result.current.source?.uri).toMatch(/fresh$/));
});
