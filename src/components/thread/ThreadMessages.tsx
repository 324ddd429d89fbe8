import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Chat } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useReadMarker } from '../../hooks/thread/useReadMarker';
import type { ThreadPosition } from '../../hooks/thread/useThreadPosition';
import { useUnreadRange } from '../../hooks/thread/useUnreadRange';
import type { OutboxEntry } from '../../messaging/outbox';
import type { ThreadState } from '../../messaging/threadState';
import { CatchUpBanner } from '../assistant/CatchUpBanner';
import { RoomEmptyState } from '../rooms/RoomEmptyState';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageList } from './MessageList';
import { useThreadContext } from './ThreadContext';
import { buildThreadRows, isUnreadBy } from './threadRows';

interface ThreadMessagesProps {
  chat: Chat;
  thread: ThreadState;
  isCaughtUp: boolean;
  entries: OutboxEntry[];
  position: ThreadPosition;
  onJumpToLatest(): void;
}

/** The list of messages with its read state, or the room's empty state. */
export function ThreadMessages(props: ThreadMessagesProps) {
  const { chat, thread, isCaughtUp, entries, position, onJumpToLatest } = props;
  const userId = useCurrentUserId();
  const { jumpToMessage } = useThreadContext();
  const unreadRange = useUnreadRange(chat.id, thread, isCaughtUp);
  const [isListAtEnd, setIsListAtEnd] = useState(true);
  const rows = useMemo(
    () => buildThreadRows(thread, entries, userId, unreadRange),
    [thread, entries, userId, unreadRange],
  );

  // Opening a thread reads what it holds; a later message is read when the list shows it.
  const isAtLatest = isListAtEnd && !thread.hasNewer;
  const lastSeenSequenceNumber = isAtLatest
    ? (thread.messages.at(-1)?.sequenceNumber ?? 0)
    : unreadRange.until;
  // The marker stays until `unreadRange` has its final value.
  useReadMarker(chat, thread.messages, isCaughtUp ? lastSeenSequenceNumber : 0);

  if (rows.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
        {!chat.isReadOnly && <RoomEmptyState chat={chat} />}
      </ScrollView>
    );
  }

  const otherMembers = chat.members.filter((member) => member.id !== userId);
  const lastRead = Math.max(chat.lastReadSequenceNumber, lastSeenSequenceNumber);
  return (
    <View style={styles.fill}>
      {!chat.isReadOnly && (
        <CatchUpBanner
          chatId={chat.id}
          afterSequenceNumber={unreadRange.after}
          unreadCount={unreadRange.count}
          onShowMessage={jumpToMessage}
        />
      )}
      <MessageList
        // A cached thread that gains messages on opening starts again at its divider.
        key={`${position.rangeKey}/${unreadRange.until}`}
        chatId={chat.id}
        thread={thread}
        rows={rows}
        position={position}
        readSequenceNumber={Math.max(0, ...otherMembers.map((item) => item.lastReadSequenceNumber))}
        onIsAtEndChange={setIsListAtEnd}
      />
      {!isAtLatest && (
        <JumpToLatestButton
          unreadCount={thread.messages.filter((item) => isUnreadBy(userId, item, lastRead)).length}
          onPress={onJumpToLatest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, emptyContent: { flexGrow: 1 } });
