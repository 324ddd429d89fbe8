import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useRetryReply, useStreamedText } from '../../hooks/assistant/useReply';
import { useChatQuery } from '../../hooks/thread/useChatQuery';
import { useMemberName } from '../../hooks/thread/useMemberName';
import { translateServerKey } from '../../i18n';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { createStyles } from '../../theme';
import { HostAvatar } from '../Avatar';
import { IconButton } from '../IconButton';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { FoldedContent } from '../thread/FoldedContent';
import { AssistantMarkdown } from './AssistantMarkdown';
import { RetryNotice } from './RetryNotice';

interface MessageProps {
  message: Message;
}

/** A message of the AI host: a label above full-width markdown, with no bubble. */
export function AssistantRow({ message }: MessageProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AssistantLabel message={message} />
      {/* The list recycles rows, and the key keeps one reply's state out of the next. */}
      <ReplyContent key={message.id} message={message} />
    </View>
  );
}

export function AssistantLabel({ message }: MessageProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const styles = useStyles();
  const userId = useCurrentUserId();
  const getName = useMemberName(message.chatId);

  const getCaption = () => {
    if (message.requestedById === null) return t('row.label');
    if (message.requestedById === userId) return t('row.askedByYou');
    return t('row.askedBy', { name: getName(message.requestedById) });
  };
  const copyText = () =>
    setStringAsync(message.text).then(() => showToast(t('common:copied')), showErrorToast);

  return (
    <View style={styles.label}>
      <HostAvatar />
      <Text variant="label" weight="semibold">
        {t('row.name')}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.fill}>
        {getCaption()}
      </Text>
      {message.text !== '' && (
        <IconButton
          icon="copy-outline"
          iconSize={16}
          color="textMuted"
          label={t('row.copy')}
          onPress={copyText}
          style={styles.copyButton}
        />
      )}
    </View>
  );
}

function ReplyContent({ message }: MessageProps) {
  // A reply that the user watched stream must not fold when it completes.
  const [wasStreamed] = useState(message.status !== 'complete');
  if (message.status === 'pending') return <PendingReply message={message} />;
  if (message.status === 'failed') return <FailedReply message={message} />;
  if (message.text === '') return null;
  return (
    <FoldedContent initiallyExpanded={wasStreamed}>
      <AssistantMarkdown text={message.text} />
    </FoldedContent>
  );
}

function translateStatus({ systemEvent }: Message): string | null {
  return systemEvent && translateServerKey(`systemEvents.${systemEvent.code}`);
}

function PendingReply({ message }: MessageProps) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const text = useStreamedText(message.id);
  if (text !== '') return <AssistantMarkdown text={text} />;
  const delayNotice = translateStatus(message);
  return (
    <View accessible role="progressbar" aria-label={t('row.thinking')} style={styles.placeholder}>
      {delayNotice ? (
        <Text variant="secondary" color="textMuted">
          {delayNotice}
        </Text>
      ) : (
        <Skeleton width="82%" height={12} />
      )}
      <Skeleton width="48%" height={12} />
    </View>
  );
}

function FailedReply({ message }: MessageProps) {
  const { t } = useTranslation('assistant');
  const { data: chat } = useChatQuery(message.chatId);
  const retry = useRetryReply(message);
  return (
    <RetryNotice
      reason={translateStatus(message) ?? t('systemEvents.assistant_failed')}
      onRetry={chat?.isReadOnly ? undefined : () => retry.mutate()}
      isRetrying={retry.isPending}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { gap: 6 },
  fill: { flex: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The margins keep the 44-point target from enlarging the label.
  copyButton: { marginVertical: -10, marginEnd: -spacing.md },
  placeholder: { gap: 10, paddingVertical: 5 },
}));
