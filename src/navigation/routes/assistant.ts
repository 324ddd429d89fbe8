import type { RouteTable } from '../types';

export type AssistantParamList = {
  SharedNotes: { chatId: string };
};

export const assistantRoutes: RouteTable<AssistantParamList> = {
  SharedNotes: {
    path: 'chats/:chatId/notes',
    besideChatList: true,
    load: async () => (await import('../../screens/secondaryScreens')).SharedNotesScreen,
  },
};
