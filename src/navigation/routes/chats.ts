import { UnreadBadge } from '../../components/chats/UnreadBadge';
import type { RouteTable } from '../types';

export type ChatsParamList = {
  Chats: undefined;
  NewChat: undefined;
  ChatSettings: { chatId: string };
};

export const chatsRoutes: RouteTable<ChatsParamList> = {
  Chats: {
    path: '',
    besideChatList: true,
    DrawerBadge: UnreadBadge,
    load: async () => (await import('../../screens/primaryScreens')).ChatsScreen,
  },
  NewChat: {
    path: 'new-chat',
    load: async () => (await import('../../screens/secondaryScreens')).NewChatScreen,
  },
  ChatSettings: {
    path: 'chats/:chatId/settings',
    besideChatList: true,
    load: async () => (await import('../../screens/secondaryScreens')).ChatSettingsScreen,
  },
};
