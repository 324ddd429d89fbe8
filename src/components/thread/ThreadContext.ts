import { createContext, use } from 'react';

import type { Profile } from '../../api/chats';
import type { Chat, Message } from '../../api/messages';
import type { ReportTarget } from '../../hooks/moderation/useSendReport';
import type { ProfilesById } from '../../hooks/thread/useMemberName';

/** What the rows share. Every row re-renders when it changes, so it holds nothing volatile. */
export interface ThreadContextValue {
  profiles: ProfilesById;
  roomType: Chat['roomType'];
  isReadOnly: boolean;
  isScreenReaderEnabled: boolean;
  jumpToMessage(messageId: string): void;
  openActions(message: Message): void;
  openProfile(person: Profile): void;
  openReport(target: ReportTarget): void;
  startReply(message: Message): void;
  toggleReaction(message: Message, emoji: string): void;
}

export const ThreadContext = createContext<ThreadContextValue | null>(null);

export function useThreadContext(): ThreadContextValue {
  const value = use(ThreadContext);
  if (!value) throw new Error('useThreadContext requires a ThreadContext provider.');
  return value;
}
