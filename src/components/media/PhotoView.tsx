import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Attachment } from '../../api/attachments';
import { useAttachmentImage } from '../../hooks/media/useAttachment';
import { ViewerStatus } from './ViewerStatus';
import { ZoomableView, type SwipeDirection } from './ZoomableView';

interface PhotoViewProps {
  chatId: string;
  attachment: Attachment;
  onSwipe(direction: SwipeDirection): void;
}

/** Shows the thumbnail until the full picture has loaded, and in its place offline. */
export function PhotoView({ chatId, attachment, onSwipe }: PhotoViewProps) {
  const { t } = useTranslation('media');
  const thumbnail = useAttachmentImage(chatId, attachment.id, 'thumbnail');
  const original = useAttachmentImage(chatId, attachment.id, 'original');
  if (!original.source && !thumbnail.source) {
    const message = original.hasFailed ? t('viewer.loadFailed') : undefined;
    return <ViewerStatus message={message} onRetry={original.reloadImage} />;
  }
  const contentSize = { width: attachment.width ?? 1, height: attachment.height ?? 1 };
  return (
    <ZoomableView contentSize={contentSize} onSwipe={onSwipe}>
      <Image
        accessibilityLabel=""
        source={thumbnail.source}
        contentFit="contain"
        onError={thumbnail.reportFailure}
        style={StyleSheet.absoluteFill}
      />
      <Image
        accessibilityLabel={t('photo.label')}
        source={original.source}
        contentFit="contain"
        allowDownscaling={false}
        onError={original.reportFailure}
        style={StyleSheet.absoluteFill}
      />
    </ZoomableView>
  );
}
