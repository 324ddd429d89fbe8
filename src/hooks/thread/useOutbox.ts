import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Outbox, OutboxEntry } from '../../messaging/outbox';
import { useMessaging } from './useMessaging';

export function useOutbox(): Outbox {
  return useMessaging().outbox;
}

/** The unsent messages of `chatId`, or of every chat, oldest first. */
export function useOutboxEntries(chatId?: string): OutboxEntry[] {
  return useStore(
    useOutbox().store,
    useShallow(({ entries }) => entries.filter((entry) => !chatId || entry.chatId === chatId)),
  );
}
