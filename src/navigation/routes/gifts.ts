import type { RouteTable } from '../types';

const GIFT_TABS = ['ideas', 'wishlists', 'splits'] as const;

export type GiftTab = (typeof GIFT_TABS)[number];

export type GiftsParamList = {
  Gifts: { chatId: string; tab?: GiftTab };
  GiftIdeaForm: { chatId: string; ideaId?: string };
  WishForm: { chatId: string; wishId?: string };
  /** `itemId` is the idea or wish that prefills a new split. */
  GiftSplitForm: { chatId: string; splitId?: string; itemId?: string };
  GiftSuggestions: { chatId: string };
};

export const giftsRoutes: RouteTable<GiftsParamList> = {
  Gifts: {
    path: 'chats/:chatId/gifts',
    parse: { tab: (value: string) => GIFT_TABS.find((tab) => tab === value) },
    load: async () => (await import('../../screens/secondaryScreens')).GiftsScreen,
  },
  GiftIdeaForm: {
    path: 'chats/:chatId/gifts/idea',
    load: async () => (await import('../../screens/secondaryScreens')).GiftIdeaFormScreen,
  },
  WishForm: {
    path: 'chats/:chatId/gifts/wish',
    load: async () => (await import('../../screens/secondaryScreens')).WishFormScreen,
  },
  GiftSplitForm: {
    path: 'chats/:chatId/gifts/split',
    load: async () => (await import('../../screens/secondaryScreens')).GiftSplitFormScreen,
  },
  GiftSuggestions: {
    path: 'chats/:chatId/gifts/suggestions',
    load: async () => (await import('../../screens/secondaryScreens')).GiftSuggestionsScreen,
  },
};
