import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Attachment } from '../../api/attachments';
import type { Message } from '../../api/messages';
import { useSaveAttachment } from '../../hooks/media/useAttachment';
import { createStyles, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { useThreadContext } from '../thread/ThreadContext';
import { Touchable } from '../Touchable';
import { describeFile, FileCard } from './FileCard';
import { MediaThumbnail } from './MediaThumbnail';
import { VoiceMessage } from './VoiceMessage';

/** The attachment of a stored message, if it has one. */
export function MessageAttachment({ message, isOwn }: { message: Message; isOwn: boolean }) {
  const { openActions } = useThreadContext();
  const { attachment, chatId } = message;
  if (!attachment) return null;
  const props = { attachment, onLongPress: () => openActions(message) };
  // The list recycles rows, and the key keeps one attachment's state out of the next.
  switch (attachment.kind) {
    case 'voice':
      return <VoiceMessage key={attachment.id} chatId={chatId} isOwn={isOwn} {...props} />;
    case 'file':
      return <FileMessage key={attachment.id} chatId={chatId} {...props} />;
    default:
      return <MediaThumbnail key={attachment.id} message={message} {...props} />;
  }
}

interface FileMessageProps {
  chatId: string;
  attachment: Attachment;
  onLongPress(): void;
}

function FileMessage({ chatId, attachment, onLongPress }: FileMessageProps) {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const styles = useStyles();
  const saveAttachment = useSaveAttachment(chatId);
  return (
    <Touchable
      aria-label={t('file.save', { name: attachment.fileName })}
      aria-busy={saveAttachment.isPending}
      onPress={() => !saveAttachment.isPending && saveAttachment.mutate(attachment)}
      onLongPress={onLongPress}
      style={styles.touchable}
    >
      <FileCard
        kind="file"
        title={attachment.fileName}
        detail={describeFile(attachment)}
        trailing={
          saveAttachment.isPending ? (
            <ActivityIndicator color={colors.textMuted} />
          ) : (
            <Icon name="download-outline" size={20} color="textMuted" />
          )
        }
      />
    </Touchable>
  );
}

const useStyles = createStyles(() => ({ touchable: { maxWidth: '100%' } }));
