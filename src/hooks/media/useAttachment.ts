// Signed URLs are fetched when they are needed and are never persisted, so none goes stale.
import { useMutation, useQuery } from '@tanstack/react-query';
import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';

import { fetchAttachmentLinks, LINK_STALE_TIME_MS, type Attachment } from '../../api/attachments';
import { resolveApiUrl } from '../../config';
import { findPendingFileUri, saveRemoteFile } from '../../services/media/localFiles';
import { useCurrentUserId } from '../account/useCurrentUser';

type ImageVariant = 'original' | 'thumbnail';

/** The image cache is keyed by attachment, not by URL, so a picture seen once shows offline. */
async function findImageSource(
  chatId: string,
  attachmentId: string,
  variant: ImageVariant,
): Promise<ImageSource> {
  const cacheKey = `${attachmentId}-${variant}`;
  const cachePath = await Image.getCachePathAsync(cacheKey);
  if (cachePath) return { uri: `file://${cachePath}` };
  const { url, thumbnailUrl } = await fetchAttachmentLinks(chatId, attachmentId);
  return { uri: resolveApiUrl(variant === 'thumbnail' ? (thumbnailUrl ?? url) : url), cacheKey };
}

export function useAttachmentImage(chatId: string, attachmentId: string, variant: ImageVariant) {
  const [failedSource, setFailedSource] = useState<ImageSource>();
  const { data, isError, isPaused, isFetching, refetch } = useQuery({
    queryKey: ['attachments', attachmentId, variant],
    queryFn: () => findImageSource(chatId, attachmentId, variant),
    networkMode: 'offlineFirst',
    staleTime: LINK_STALE_TIME_MS,
    gcTime: LINK_STALE_TIME_MS,
    // A new URL would load a displayed picture again.
    refetchOnWindowFocus: false,
    refetchOnReconnect: ({ state }) => state.status === 'error',
    meta: { persist: false },
  });
  const source = data === failedSource ? undefined : data;
  return {
    source,
    hasFailed: !source && !isFetching && (isError || isPaused || failedSource !== undefined),
    reportFailure: () => setFailedSource(data),
    reloadImage: () => void refetch().then(() => setFailedSource(undefined)),
  };
}

/** A new URL for each player, because a player that is given another one starts over. */
export function useVideoUrlQuery(chatId: string, attachmentId: string) {
  return useQuery({
    queryKey: ['attachments', attachmentId, 'video'],
    queryFn: async ({ signal }) =>
      resolveApiUrl((await fetchAttachmentLinks(chatId, attachmentId, signal)).url),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function usePendingFileUri(clientId: string): string | undefined {
  const userId = useCurrentUserId();
  const { data } = useQuery({
    queryKey: ['attachments', 'pending', clientId],
    queryFn: () => findPendingFileUri(userId, clientId),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
  return data ?? undefined;
}

export function useSaveAttachment(chatId: string) {
  return useMutation({
    mutationFn: async ({ id, fileName, contentType }: Attachment) => {
      const { url } = await fetchAttachmentLinks(chatId, id);
      await saveRemoteFile(resolveApiUrl(url), fileName, contentType);
    },
  });
}
