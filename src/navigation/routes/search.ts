import type { RouteTable } from '../types';

export type SearchParamList = {
  /** `chatId` limits the search to one chat. */
  MessageSearch: { chatId?: string } | undefined;
};

export const searchRoutes: RouteTable<SearchParamList> = {
  MessageSearch: {
    path: 'search',
    load: async () => (await import('../../screens/secondaryScreens')).SearchScreen,
  },
};
