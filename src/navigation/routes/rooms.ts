import type { RouteTable } from '../types';

export type RoomsParamList = {
  CaseSide: { chatId: string; caseId: string };
  ChatRecord: { chatId: string };
};

export const roomsRoutes: RouteTable<RoomsParamList> = {
  CaseSide: {
    path: 'chats/:chatId/cases/:caseId',
    presentation: 'modal',
    load: async () => (await import('../../screens/secondaryScreens')).CaseSideScreen,
  },
  ChatRecord: {
    path: 'chats/:chatId/record',
    besideChatList: true,
    load: async () => (await import('../../screens/secondaryScreens')).ChatRecordScreen,
  },
};
