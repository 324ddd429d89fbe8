import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { chatKeys } from '../../api/chatKeys';
import type { Message } from '../../api/messages';
import { keepLatestMessages } from '../../messaging/threadState';
import type { ThreadSync } from '../../messaging/threadSync';
import { useMessaging } from './useMessaging';

/** How much of a closed thread's history stays in memory. */
const RETAINED_MESSAGE_COUNT = 100;

function buildThreadQueryOptions(sync: ThreadSync, chatId: string) {
  return queryOptions({
    queryKey: chatKeys.thread(chatId),
    queryFn: () => sync.fetchLatest(chatId),
  });
}

/** The current state of a message in the loaded range, for a view that holds an earlier copy. */
export function useLoadedMessage(chatId: string, messageId?: string): Message | undefined {
  return useQuery({
    ...buildThreadQueryOptions(useMessaging().sync, chatId),
    select: ({ messages }) => messages.find((message) => message.id === messageId),
  }).data;
}

/**
 * The loaded range of a chat's messages. A cached range shows at once and then catches up;
 * `isCaughtUp` turns true when that attempt ends, offline too.
 */
export function useThreadQuery(chatId: string) {
  const { sync } = useMessaging();
  const query = useQuery({
    ...buildThreadQueryOptions(sync, chatId),
    // A thread that was closed in the middle of its history opens at its latest messages.
    refetchOnMount: ({ state }) => (state.data?.hasNewer ? 'always' : false),
  });

  const isLoaded = query.data !== undefined && !query.isFetching;
  const [isCaughtUp, setIsCaughtUp] = useState(false);
  useEffect(() => {
    if (isLoaded) void sync.catchUp(chatId).then(() => setIsCaughtUp(true));
  }, [chatId, isLoaded, sync]);

  useEffect(
    () => () =>
      sync.updateThread(chatId, (thread) => keepLatestMessages(thread, RETAINED_MESSAGE_COUNT)),
    [chatId, sync],
  );

  return { query, isCaughtUp };
}
