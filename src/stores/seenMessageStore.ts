import { create } from 'zustand';

export interface SeenMessage {
  chatId: string;
  sequenceNumber: number;
}

/** The last message that the thread on screen has shown. The server's read marker can be lower. */
export const useSeenMessageStore = create<{ seenMessage: SeenMessage | null }>(() => ({
  seenMessage: null,
}));

/** Records `seenMessage` and returns the function that removes it. */
export function registerSeenMessage(seenMessage: SeenMessage): () => void {
  useSeenMessageStore.setState({ seenMessage });
  return () =>
    useSeenMessageStore.setState((state) =>
      state.seenMessage === seenMessage ? { seenMessage: null } : state,
    );
}
