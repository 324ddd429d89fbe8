import type { RouteTable } from '../types';

export type GamesParamList = {
  GamePicker: { chatId: string };
  Game: { chatId: string; gameId: string };
  Leaderboard: { chatId: string };
};

export const gamesRoutes: RouteTable<GamesParamList> = {
  GamePicker: {
    path: 'chats/:chatId/games',
    presentation: 'modal',
    load: async () => (await import('../../screens/secondaryScreens')).GamePickerScreen,
  },
  Game: {
    path: 'chats/:chatId/games/:gameId',
    presentation: 'fullScreen',
    load: async () => (await import('../../screens/secondaryScreens')).GameScreen,
  },
  Leaderboard: {
    path: 'chats/:chatId/leaderboard',
    load: async () => (await import('../../screens/secondaryScreens')).LeaderboardScreen,
  },
};
