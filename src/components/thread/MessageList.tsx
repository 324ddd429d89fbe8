import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Platform,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { useThreadPaging, type ThreadPaging } from '../../hooks/thread/useThreadPaging';
import type { ThreadPosition } from '../../hooks/thread/useThreadPosition';
import type { ThreadState } from '../../messaging/threadState';
import { createStyles, useTheme } from '../../theme';
import { Chip } from '../Chip';
import { RecyclingList } from '../platform/RecyclingList';
import { MessageRow } from './MessageRow';
import { isStoredMessage, type ThreadRow } from './threadRows';

const HIGHLIGHT_DURATION_MS = 2000;
/** Within this fraction of the list's height from its end, the list follows new messages. */
const END_THRESHOLD = 0.25;
/** Within this distance from its end, the list also follows a row that grows. */
const PINNED_DISTANCE = 8;
/** A browser's smooth scroll from the end starts with an event that pins the list there again. */
const JUMP_OPTIONS = { viewPosition: 0.25, animated: Platform.select({ web: false }) };

interface MessageListProps {
  chatId: string;
  thread: ThreadState;
  rows: ThreadRow[];
  position: ThreadPosition;
  /** The highest sequence number that another member has read. */
  readSequenceNumber: number;
  onIsAtEndChange(isAtEnd: boolean): void;
}

/** Returns -1 for the end of the list. */
function findTargetIndex(rows: ThreadRow[], { target }: ThreadPosition): number {
  if (target === 'latest') return -1;
  if (target === 'firstUnread') return rows.findIndex((row) => row.startsUnread);
  return rows.findIndex(({ source }) => isStoredMessage(source) && source.id === target.messageId);
}

function getRowType({ source }: ThreadRow): string {
  if (!isStoredMessage(source)) return 'text';
  return source.isFromAssistant ? 'assistant' : (source.card?.type ?? source.kind);
}

export function MessageList(props: MessageListProps) {
  const { chatId, thread, rows, position, readSequenceNumber, onIsAtEndChange } = props;
  const { t } = useTranslation('thread');
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const olderPaging = useThreadPaging(chatId, 'older', thread.hasOlder);
  const newerPaging = useThreadPaging(chatId, 'newer', thread.hasNewer);
  const [initialIndex] = useState(() => findTargetIndex(rows, position));
  const [isLoaded, setIsLoaded] = useState(false);
  const isPinnedToEnd = useRef(initialIndex < 0 && !thread.hasNewer);
  const lastOffset = useRef(0);
  const heights = useRef({ list: 0, content: 0 });
  const highlightedMessageId = useHighlightedMessageId(position);

  // A list that opens at its top and stays there sends no scroll event.
  function reportUnscrolledPosition(): void {
    if (lastOffset.current > 0 || isPinnedToEnd.current) return;
    const { list, content } = heights.current;
    onIsAtEndChange(content - list <= list * END_THRESHOLD);
  }

  const scrollToPosition = useEffectEvent(() => {
    const index = findTargetIndex(rows, position);
    if (index >= 0) isPinnedToEnd.current = false;
    if (position.target === 'latest') listRef.current?.scrollToEnd({ animated: false });
    else if (index >= 0) void listRef.current?.scrollToIndex({ index, ...JUMP_OPTIONS });
    if (index === 0) reportUnscrolledPosition();
  });
  useEffect(() => {
    if (isLoaded) scrollToPosition();
  }, [isLoaded, position]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    onIsAtEndChange(distanceToEnd <= layoutMeasurement.height * END_THRESHOLD);
    // Growing content also leaves a distance, so only a move up unpins the list.
    if (distanceToEnd <= PINNED_DISTANCE) isPinnedToEnd.current = !thread.hasNewer;
    else if (contentOffset.y < lastOffset.current) isPinnedToEnd.current = false;
    lastOffset.current = contentOffset.y;
  }

  // FlashList does not follow a row that grows within 100 ms of a scroll, as a loading card does.
  function keepEndVisible(): void {
    if (!isPinnedToEnd.current) return;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function updateHeights(changes: Partial<typeof heights.current>): void {
    Object.assign(heights.current, changes);
    keepEndVisible();
    if (isLoaded) reportUnscrolledPosition();
  }

  return (
    <View
      role="list"
      aria-label={t('list.label')}
      onLayout={({ nativeEvent }) => updateHeights({ list: nativeEvent.layout.height })}
      style={styles.fill}
    >
      <RecyclingList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={getRowType}
        initialScrollIndex={initialIndex >= 0 ? initialIndex : undefined}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: thread.hasNewer ? undefined : END_THRESHOLD,
          animateAutoScrollToBottom: false,
        }}
        keyboardDismissMode={Platform.select({ ios: 'interactive', android: 'on-drag' })}
        keyboardShouldPersistTaps="handled"
        onLoad={() => setIsLoaded(true)}
        onScroll={handleScroll}
        onContentSizeChange={(_width, content) => updateHeights({ content })}
        onStartReached={olderPaging.loadPage}
        onStartReachedThreshold={1}
        onEndReached={newerPaging.loadPage}
        ListHeaderComponent={
          thread.hasOlder ? <PagingRow paging={olderPaging} label={t('list.loadEarlier')} /> : null
        }
        ListFooterComponent={
          thread.hasNewer ? <PagingRow paging={newerPaging} label={t('list.loadLater')} /> : null
        }
        renderItem={({ item: { key: _key, ...row } }) => {
          const message = isStoredMessage(row.source) ? row.source : null;
          return (
            <MessageRow
              {...row}
              isRead={message !== null && message.sequenceNumber <= readSequenceNumber}
              isHighlighted={message?.id === highlightedMessageId}
            />
          );
        }}
      />
    </View>
  );
}

/** The message that `position` targets, for a moment after the jump. */
function useHighlightedMessageId(position: ThreadPosition): string | null {
  const [expiredPosition, setExpiredPosition] = useState<ThreadPosition | null>(null);
  const messageId = typeof position.target === 'object' ? position.target.messageId : null;
  useEffect(() => {
    if (messageId === null) return;
    const timer = setTimeout(() => setExpiredPosition(position), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [messageId, position]);
  return position === expiredPosition ? null : messageId;
}

function PagingRow({ paging, label }: { paging: ThreadPaging; label: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="listitem" style={styles.pagingRow}>
      {paging.hasFailed ? (
        <Chip icon="refresh" label={label} onPress={paging.retryPage} />
      ) : (
        <ActivityIndicator aria-label={t('loading')} color={colors.textMuted} />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  fill: { flex: 1 },
  pagingRow: { minHeight: 56, alignItems: 'center', justifyContent: 'center' },
}));
