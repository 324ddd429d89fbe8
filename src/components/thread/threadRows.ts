import type { Message } from '../../api/messages';
import type { OutboxEntry } from '../../messaging/outbox';
import type { ThreadState } from '../../messaging/threadState';

export interface RowLayout {
  startsDay: boolean;
  startsUnread: boolean;
  /** A group is a run of one member's messages, close in time, under one name and avatar. */
  startsGroup: boolean;
  endsGroup: boolean;
}

export interface ThreadRow extends RowLayout {
  /** The same before and after the server acknowledges a message, so its row stays mounted. */
  key: string;
  source: Message | OutboxEntry;
}

/** The sequence numbers that were unread when the thread opened: above `after`, up to `until`. */
export interface UnreadRange {
  after: number;
  until: number;
  count: number;
}

type SequenceRange = Pick<UnreadRange, 'after' | 'until'>;

const GROUP_INTERVAL_MS = 5 * 60_000;

export function isStoredMessage(source: Message | OutboxEntry): source is Message {
  return 'id' in source;
}

export function isUnreadBy(userId: string, message: Message, lastRead: number): boolean {
  return message.sequenceNumber > lastRead && message.authorId !== userId && !message.systemEvent;
}

function findFirstUnread(thread: ThreadState, userId: string, range: SequenceRange) {
  const isStartLoaded =
    !thread.hasOlder || (thread.messages[0]?.sequenceNumber ?? 0) <= range.after + 1;
  const message = thread.messages.find((item) => isUnreadBy(userId, item, range.after));
  return isStartLoaded && message && message.sequenceNumber <= range.until ? message : undefined;
}

/** Returns null for a message that never joins a group. */
function getGroupAuthorId(source: Message | OutboxEntry, userId: string): string | null {
  if (!isStoredMessage(source)) return userId;
  return source.systemEvent || source.card ? null : source.authorId;
}

/** Lays out the stored messages, followed by the user's unsent ones. */
export function buildThreadRows(
  thread: ThreadState,
  entries: OutboxEntry[],
  userId: string,
  unreadRange: SequenceRange,
): ThreadRow[] {
  const firstUnread = findFirstUnread(thread, userId, unreadRange);
  const rows: ThreadRow[] = [];
  const keys = new Set<string>();
  let previous = { timeMs: 0, dayMs: 0, authorId: null as string | null };

  for (const source of thread.hasNewer ? thread.messages : [...thread.messages, ...entries]) {
    const key = isStoredMessage(source)
      ? (source.authorId === userId && source.clientId) || source.id
      : source.clientId;
    if (keys.has(key)) continue;
    keys.add(key);

    const date = new Date(source.createdAt);
    // An unsent message can be older than the stored ones above it.
    const timeMs = isStoredMessage(source)
      ? date.getTime()
      : date.setTime(Math.max(date.getTime(), previous.timeMs));
    const dayMs = date.setHours(0, 0, 0, 0);
    const authorId = getGroupAuthorId(source, userId);
    const startsDay = dayMs !== previous.dayMs;
    const startsUnread = source === firstUnread;
    const startsGroup =
      startsDay ||
      startsUnread ||
      authorId === null ||
      authorId !== previous.authorId ||
      timeMs - previous.timeMs > GROUP_INTERVAL_MS;

    const previousRow = rows.at(-1);
    if (previousRow) previousRow.endsGroup = startsGroup;
    rows.push({ key, source, startsDay, startsUnread, startsGroup, endsGroup: true });
    previous = { timeMs, dayMs, authorId };
  }
  return rows;
}
