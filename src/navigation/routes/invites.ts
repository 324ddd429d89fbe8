import type { RouteTable } from '../types';

export type InvitesParamList = {
  Invite: { chatId: string };
  InviteLinks: { chatId: string };
  InviteContacts: { chatId: string };
  Join: { code: string };
  JoinByCode: undefined;
};

export const invitesRoutes: RouteTable<InvitesParamList> = {
  Invite: {
    path: 'chats/:chatId/invite',
    besideChatList: true,
    load: async () => (await import('../../screens/secondaryScreens')).InviteScreen,
  },
  InviteLinks: {
    path: 'chats/:chatId/invite/links',
    besideChatList: true,
    load: async () => (await import('../../screens/secondaryScreens')).InviteLinksScreen,
  },
  InviteContacts: {
    path: 'chats/:chatId/invite/contacts',
    besideChatList: true,
    load: async () => (await import('../../screens/secondaryScreens')).InviteContactsScreen,
  },
  Join: {
    path: 'join/:code',
    access: 'public',
    load: async () => (await import('../../screens/secondaryScreens')).JoinScreen,
  },
  JoinByCode: {
    path: 'join',
    load: async () => (await import('../../screens/secondaryScreens')).JoinByCodeScreen,
  },
};
