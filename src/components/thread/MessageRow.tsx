import { memo, type ComponentType } from 'react';
import { View } from 'react-native';

import type { Message } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { getProfileName } from '../../hooks/thread/useMemberName';
import type { OutboxEntry } from '../../messaging/outbox';
import { createStyles } from '../../theme';
import { AssistantRow } from '../assistant/AssistantRow';
import { isSafetyNoticeCode, SafetyNotice } from '../assistant/SafetyNotice';
import { GeneratedImageRow } from '../media/GeneratedImageRow';
import { Text } from '../Text';
import { MemberMessage } from './MemberMessage';
import { messageCards } from './messageCards';
import { MessageGestures } from './MessageGestures';
import { formatMessagePreview } from './messageText';
import { ReactionBar } from './ReactionBar';
import { RowHeader } from './RowHeader';
import { useThreadContext } from './ThreadContext';
import { isStoredMessage, type RowLayout } from './threadRows';
import { UnsentMessage } from './UnsentMessage';

const HOST_ROWS: Partial<Record<Message['kind'], ComponentType<{ message: Message }>>> = {
  text: AssistantRow,
  image: GeneratedImageRow,
};

/** Cards that belong to the member who posted them, and so have the message actions. */
const MEMBER_CARD_TYPES = ['poll', 'timeSearch'];

interface MessageRowProps extends RowLayout {
  source: Message | OutboxEntry;
  isRead: boolean;
  isHighlighted: boolean;
}

/** Every prop is a primitive or keeps its identity, so only a changed row re-renders. */
export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { source, isRead, isHighlighted, ...layout } = props;
  const styles = useStyles();
  return (
    <View role="listitem">
      <RowHeader createdAt={source.createdAt} layout={layout} />
      <View style={isHighlighted && styles.highlighted}>
        {isStoredMessage(source) ? (
          <StoredMessage message={source} layout={layout} isRead={isRead} />
        ) : (
          <UnsentMessage entry={source} layout={layout} />
        )}
      </View>
    </View>
  );
});

interface StoredMessageProps {
  message: Message;
  layout: RowLayout;
  isRead: boolean;
}

function StoredMessage({ message, layout, isRead }: StoredMessageProps) {
  const styles = useStyles();
  const isOwn = message.authorId === useCurrentUserId();
  const HostRow = HOST_ROWS[message.kind];
  const eventCode = message.systemEvent?.code;
  const Card = message.card && messageCards[message.card.type];
  // The list recycles rows, and the key keeps one card's state out of the next.
  const card = Card && message.card && (
    <View key={message.id} style={styles.block}>
      <Card chatId={message.chatId} cardId={message.card.id} />
    </View>
  );

  if (message.isFromAssistant && HostRow && !message.isDeleted) {
    return (
      <>
        <MessageGestures message={message} isOwn={false}>
          <View style={styles.assistant}>
            <HostRow message={message} />
          </View>
          <ReactionBar message={message} />
        </MessageGestures>
        {card}
      </>
    );
  }
  if (Card && message.card && MEMBER_CARD_TYPES.includes(message.card.type)) {
    return (
      <MessageGestures message={message} isOwn={false}>
        <View key={message.id} style={styles.memberCard}>
          <Card chatId={message.chatId} cardId={message.card.id} />
        </View>
        <ReactionBar message={message} />
      </MessageGestures>
    );
  }
  if (card) return card;
  if (isSafetyNoticeCode(eventCode)) {
    return (
      <View style={styles.block}>
        <SafetyNotice code={eventCode} />
      </View>
    );
  }
  if (eventCode || message.card || message.isFromAssistant) return <SystemLine message={message} />;
  return (
    <MessageGestures message={message} isOwn={isOwn}>
      <MemberMessage message={message} layout={layout} isOwn={isOwn} isRead={isRead} />
    </MessageGestures>
  );
}

function SystemLine({ message }: { message: Message }) {
  const styles = useStyles();
  const { profiles } = useThreadContext();
  return (
    <Text variant="caption" color="textMuted" align="center" style={styles.systemLine}>
      {formatMessagePreview(message, (userId) => getProfileName(profiles, userId))}
    </Text>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  highlighted: { backgroundColor: colors.accentSoft },
  memberCard: { paddingVertical: spacing.xs },
  assistant: { paddingTop: 6, paddingBottom: 2 },
  block: { paddingHorizontal: spacing.lg, paddingVertical: 2 },
  systemLine: { paddingHorizontal: spacing.xl, paddingVertical: 2 },
}));
