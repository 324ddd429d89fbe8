export const chatKeys = {
  all: ['chats'],
  list: ['chats', 'list'],
  detail: (chatId: string) => ['chats', 'detail', chatId] as const,
  // Outside the `chats` prefix: invalidating a thread discards the history that was paged in.
  threads: ['threads'],
  thread: (chatId: string) => ['threads', chatId] as const,
} as const;
