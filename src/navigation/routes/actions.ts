import type { RouteTable } from '../types';

export type ActionsParamList = {
  NewPoll: { chatId: string };
};

export const actionsRoutes: RouteTable<ActionsParamList> = {
  NewPoll: {
    path: 'chats/:chatId/polls/new',
    presentation: 'modal',
    load: async () => (await import('../../screens/secondaryScreens')).NewPollScreen,
  },
};
