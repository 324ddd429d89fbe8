import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../../api/attachments';
import type { Message } from '../../api/messages';
import { useAttachmentImage } from '../../hooks/media/useAttachment';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useUploadStore } from '../../stores/uploadStore';
import { createStyles, motion } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MediaFrame } from './MediaFrame';

interface MediaThumbnailProps {
  message: Message;
  attachment: Attachment;
  onLongPress(): void;
}

/** A photo or a video's first frame, which opens the viewer. */
export function MediaThumbnail({ message, attachment, onLongPress }: MediaThumbnailProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { chatId, id: messageId } = message;
  // A GIF's thumbnail does not move.
  const variant = attachment.contentType === 'image/gif' ? 'original' : 'thumbnail';
  const image = useAttachmentImage(chatId, attachment.id, variant);
  const previewUri = useUploadStore(({ previewUris }) => previewUris[message.clientId ?? '']);
  const isVideo = attachment.kind === 'video';
  const showsFailure = image.hasFailed && !previewUri;
  const openViewer = () => navigation.navigate('MediaViewer', { chatId, messageId });

  return (
    <Touchable
      aria-label={t(showsFailure ? 'photo.reload' : isVideo ? 'video.open' : 'photo.open')}
      onPress={showsFailure ? image.reloadImage : openViewer}
      onLongPress={onLongPress}
      style={styles.touchable}
    >
      <MediaFrame width={attachment.width} height={attachment.height}>
        {showsFailure ? (
          <>
            <Icon name="cloud-offline-outline" size={28} color="textMuted" />
            <Text variant="caption" color="textMuted" align="center" style={styles.failureText}>
              {t('photo.reload')}
            </Text>
          </>
        ) : (
          <Image
            accessibilityLabel=""
            source={image.source}
            placeholder={previewUri}
            placeholderContentFit="cover"
            transition={previewUri ? 0 : motion.fastMs}
            onError={image.reportFailure}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isVideo && !showsFailure && <VideoBadges durationMs={attachment.durationMs} />}
      </MediaFrame>
    </Touchable>
  );
}

function VideoBadges({ durationMs }: { durationMs: number | null }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.playDisc}>
        <Icon name="play" size={24} color="white" />
      </View>
      {durationMs !== null && (
        <View style={styles.duration}>
          <Text variant="micro" color="white">
            {formatDuration(Math.round(durationMs / 1000))}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  touchable: { maxWidth: '100%' },
  failureText: { paddingHorizontal: spacing.md },
  playDisc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingStart: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  duration: {
    position: 'absolute',
    start: 10,
    bottom: 10,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.onTint,
  },
}));
