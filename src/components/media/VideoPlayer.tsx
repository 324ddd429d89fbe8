import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useVideoUrlQuery } from '../../hooks/media/useAttachment';
import { createStyles } from '../../theme';
import { ViewerStatus } from './ViewerStatus';

export function VideoPlayer({ chatId, attachmentId }: { chatId: string; attachmentId: string }) {
  const { t } = useTranslation('media');
  const { data: url, isError, isFetching, refetch } = useVideoUrlQuery(chatId, attachmentId);
  const reloadVideo = () => void refetch();
  if (isFetching) return <ViewerStatus />;
  if (isError || !url) {
    return <ViewerStatus message={t('viewer.loadFailed')} onRetry={reloadVideo} />;
  }
  return <LoadedVideo url={url} onRetry={reloadVideo} />;
}

function LoadedVideo({ url, onRetry }: { url: string; onRetry(): void }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  // In a browser, the player has nothing to play until its view has mounted.
  useEffect(() => player.play(), [player]);
  if (status === 'error')
    return <ViewerStatus message={t('viewer.loadFailed')} onRetry={onRetry} />;
  return <VideoView player={player} playsInline contentFit="contain" style={styles.video} />;
}

const useStyles = createStyles(() => ({
  video: { position: 'absolute', width: '100%', height: '100%' },
}));
