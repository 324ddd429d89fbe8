import type { RouteTable } from '../types';

export type MediaParamList = {
  MediaViewer: { chatId: string; messageId: string };
};

export const mediaRoutes: RouteTable<MediaParamList> = {
  MediaViewer: {
    path: 'chats/:chatId/media/:messageId',
    presentation: 'fullScreen',
    load: async () => (await import('../../screens/secondaryScreens')).MediaViewerScreen,
  },
};
