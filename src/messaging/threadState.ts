import type { Message, MessagePage } from '../api/messages';

/** A contiguous range of a chat's messages, and the version up to which it is known current. */
export interface ThreadState {
  /** In ascending order of `sequenceNumber`. */
  messages: Message[];
  hasOlder: boolean;
  /** True after a jump into the history, until paging reaches the latest message. */
  hasNewer: boolean;
  version: number;
  syncEpoch: string;
}

export function createThreadState(latestPage: MessagePage): ThreadState {
  const { messages, hasMore, threadVersion, syncEpoch } = latestPage;
  return { messages, hasOlder: hasMore, hasNewer: false, version: threadVersion, syncEpoch };
}

function isInRange({ messages, hasOlder, hasNewer }: ThreadState, message: Message): boolean {
  const isOlder = message.sequenceNumber < (messages[0]?.sequenceNumber ?? 0);
  const isNewer = message.sequenceNumber > (messages.at(-1)?.sequenceNumber ?? 0);
  return !(isOlder && hasOlder) && !(isNewer && hasNewer);
}

/** Keeps the later version of each message, so the order of arrival does not matter. */
function mergeMessages(messages: Message[], additions: Message[]): Message[] {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  for (const addition of additions) {
    const storedVersion = messagesById.get(addition.id)?.threadVersion ?? -1;
    if (addition.threadVersion > storedVersion) messagesById.set(addition.id, addition);
  }
  return [...messagesById.values()].sort((a, b) => a.sequenceNumber - b.sequenceNumber);
}

/** A change to a message does not increment the versions of the replies that quote it. */
function refreshQuotes(messages: Message[], changes: Message[]): Message[] {
  const originalsById = new Map([...changes, ...messages].map((item) => [item.id, item]));
  return messages.map((message) => {
    const quote = message.replyTo;
    const original = quote && originalsById.get(quote.id);
    if (!original || original.threadVersion <= quote.threadVersion) return message;
    const { text, status, isDeleted, authorId, threadVersion } = original;
    return { ...message, replyTo: { ...quote, text, status, isDeleted, authorId, threadVersion } };
  });
}

/** Applies new and changed messages. Unchanged messages keep their identity. */
export function applyChanges(thread: ThreadState, changes: Message[]): ThreadState {
  if (changes.length === 0) return thread;
  const additions = changes.filter((message) => isInRange(thread, message));
  return { ...thread, messages: refreshQuotes(mergeMessages(thread.messages, additions), changes) };
}

/**
 * Extends the range with an adjacent page. A change that arrived while the page was loading was
 * out of range and dropped, so `version` goes back to the page's and the change is fetched again.
 */
export function applyPage(
  thread: ThreadState,
  page: MessagePage,
  direction: 'older' | 'newer',
): ThreadState {
  return {
    ...thread,
    [direction === 'older' ? 'hasOlder' : 'hasNewer']: page.hasMore,
    messages: mergeMessages(thread.messages, page.messages),
    version: Math.min(thread.version, page.threadVersion),
  };
}

export function keepLatestMessages(thread: ThreadState, messageCount: number): ThreadState {
  if (thread.messages.length <= messageCount) return thread;
  return { ...thread, messages: thread.messages.slice(-messageCount), hasOlder: true };
}
