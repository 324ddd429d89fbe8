import type { RouteTable } from '../types';

export type ThreadParamList = {
  /** `messageId` opens the thread at that message. */
  Thread: { chatId: string; messageId?: string };
};

export const threadRoutes: RouteTable<ThreadParamList> = {
  Thread: {
    path: 'chats/:chatId',
    besideChatList: true,
    load: async () => (await import('../../screens/primaryScreens')).ThreadScreen,
  },
};
