import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Chat, Message } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { getProfileName } from '../../hooks/thread/useMemberName';
import { useDeleteMessage } from '../../hooks/thread/useMessageMutations';
import { useLoadedMessage } from '../../hooks/thread/useThreadQuery';
import { copyText } from '../../services/clipboard';
import { requestConfirmation } from '../../stores/confirmationStore';
import { createStyles } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { formatNames } from '../../utils/formatNames';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { useQuoteText } from './Quote';
import { groupReactions } from './ReactionBar';
import { ReactionPicker } from './ReactionPicker';
import { useThreadContext } from './ThreadContext';

interface MessageActionsSheetProps {
  chat: Chat;
  message: Message;
  visible: boolean;
  onClose(): void;
  onEdit(message: Message): void;
  onReport(message: Message): void;
}

export function MessageActionsSheet(props: MessageActionsSheetProps) {
  const { chat, visible, onClose, onEdit, onReport } = props;
  const message = useLoadedMessage(chat.id, props.message.id) ?? props.message;
  const { t } = useTranslation(['thread', 'common']);
  const styles = useStyles();
  const { startReply, toggleReaction } = useThreadContext();
  const deleteMessage = useDeleteMessage();
  const isOwn = message.authorId === useCurrentUserId();
  const isRecord = chat.roomType === 'coparenting';
  const canAlter = isOwn && !isRecord && !chat.isReadOnly;

  function closeAndRun(action: () => unknown): void {
    onClose();
    action();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('actions.deleteTitle'),
      message: t('actions.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteMessage.mutate(message);
  }

  return (
    <Sheet visible={visible} onClose={onClose} caption={t('actions.open')} padded={false}>
      <MessageDetails chat={chat} message={message} />
      {!chat.isReadOnly && (
        <>
          <ReactionPicker
            message={message}
            onSelect={(emoji) => closeAndRun(() => toggleReaction(message, emoji))}
          />
          <ListRow
            icon="arrow-undo-outline"
            title={t('actions.reply')}
            onPress={() => closeAndRun(() => startReply(message))}
          />
        </>
      )}
      {message.text !== '' && (
        <ListRow
          icon="copy-outline"
          title={t('common:actions.copy')}
          onPress={() => closeAndRun(() => copyText(message.text))}
        />
      )}
      {canAlter && message.kind === 'text' && !message.card && (
        <ListRow
          icon="pencil-outline"
          title={t('common:actions.edit')}
          onPress={() => closeAndRun(() => onEdit(message))}
        />
      )}
      {canAlter && (
        <ListRow
          destructive
          icon="trash-outline"
          title={t('common:actions.delete')}
          onPress={() => closeAndRun(confirmDeletion)}
        />
      )}
      {!isOwn && (
        <ListRow
          destructive
          icon="flag-outline"
          title={t('actions.report')}
          onPress={() => closeAndRun(() => onReport(message))}
        />
      )}
      {isOwn && isRecord && (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {t('actions.unalterable')}
        </Text>
      )}
    </Sheet>
  );
}

/** The message's author, time and start, who reacted to it and, if it is the user's, who read it. */
function MessageDetails({ chat, message }: { chat: Chat; message: Message }) {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  const userId = useCurrentUserId();
  const { profiles } = useThreadContext();
  const { name, text } = useQuoteText(message);
  const readerNames = chat.members
    .filter((member) => member.id !== userId)
    .filter((member) => member.lastReadSequenceNumber >= message.sequenceNumber)
    .map((member) => member.displayName);
  const notes = groupReactions(message).map(
    ([emoji, userIds]) =>
      `${emoji} ${formatNames(userIds.map((id) => getProfileName(profiles, id)))}`,
  );
  if (message.authorId === userId && readerNames.length > 0) {
    notes.unshift(t('actions.readBy', { names: formatNames(readerNames) }));
  }

  return (
    <View style={styles.details}>
      <Text variant="caption" color="textMuted">
        {`${name} · ${formatDateTime(message.createdAt)}`}
      </Text>
      <Text variant="message" numberOfLines={3}>
        {text}
      </Text>
      {notes.length > 0 && (
        <Text variant="caption" color="textMuted">
          {notes.join('  ·  ')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  details: {
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  note: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
