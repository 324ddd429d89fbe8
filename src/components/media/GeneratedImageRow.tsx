import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/messages';
import { useRetryImage } from '../../hooks/assistant/useReply';
import { createStyles } from '../../theme';
import { AssistantLabel } from '../assistant/AssistantRow';
import { RetryNotice } from '../assistant/RetryNotice';
import { IconTile } from '../IconTile';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { useThreadContext } from '../thread/ThreadContext';
import { MediaFrame } from './MediaFrame';
import { MessageAttachment } from './MessageAttachment';

/** The host's answer to `/image`, while it is drawn, when it has failed and when it is done. */
export function GeneratedImageRow({ message }: { message: Message }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AssistantLabel message={message} />
      <View style={styles.content}>
        {message.status === 'pending' && <PendingImage />}
        {message.status === 'failed' && <FailedImage key={message.id} message={message} />}
        <MessageAttachment message={message} isOwn={false} />
      </View>
    </View>
  );
}

function PendingImage() {
  const { t } = useTranslation('media');
  const styles = useStyles();
  return (
    <MediaFrame>
      <Skeleton style={[StyleSheet.absoluteFill, styles.skeleton]} />
      <IconTile icon="color-palette-outline" tint="lilac" />
      <Text role="status" variant="secondary" color="textMuted">
        {t('generate.pending')}
      </Text>
    </MediaFrame>
  );
}

function FailedImage({ message }: { message: Message }) {
  const { t } = useTranslation('media');
  const { isReadOnly } = useThreadContext();
  const retryImage = useRetryImage(message);
  const isRefused = message.systemEvent?.code === 'image_refused';
  return (
    <RetryNotice
      reason={t(isRefused ? 'systemEvents.image_refused' : 'systemEvents.image_failed')}
      onRetry={isRefused || isReadOnly ? undefined : () => retryImage.mutate()}
      isRetrying={retryImage.isPending}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { gap: spacing.sm },
  content: { alignItems: 'flex-start' },
  skeleton: { height: '100%' },
}));
