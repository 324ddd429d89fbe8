import type { RouteTable } from '../types';

export type GameNightParamList = {
  GameNight: undefined;
  HostSetup: { chatId: string };
  HostGame: undefined;
};

export const gameNightRoutes: RouteTable<GameNightParamList> = {
  GameNight: {
    path: 'game-night',
    load: async () => (await import('../../screens/secondaryScreens')).GameNightScreen,
  },
  HostSetup: {
    path: 'chats/:chatId/host-mode',
    presentation: 'modal',
    load: async () => (await import('../../screens/secondaryScreens')).HostSetupScreen,
  },
  HostGame: {
    path: 'game-night/play',
    presentation: 'fullScreen',
    load: async () => (await import('../../screens/secondaryScreens')).HostGameScreen,
  },
};
