import { api, type Schemas } from './client';

export type GiftBoard = Schemas['GiftBoard'];
export type GiftItem = Schemas['GiftItem'];
export type GiftIdea = Schemas['GiftIdea'];
export type ClaimableWish = Schemas['ClaimableWish'];
export type GiftSplit = Schemas['GiftSplit'];
export type GiftShare = Schemas['GiftShare'];
export type GiftSuggestion = Schemas['GiftSuggestion'];
export type Currency = Schemas['Currency'];

export const MAX_GIFT_TITLE_LENGTH = 80;
export const MAX_GIFT_URL_LENGTH = 2000;
export const MAX_GIFT_HINT_LENGTH = 200;

export const giftKeys = {
  boards: ['gifts', 'board'],
  board: (chatId: string) => ['gifts', 'board', chatId],
  currencies: ['gifts', 'currencies'],
} as const;

/** The requests for one chat's gifts. */
export function createGiftsApi(chatId: string) {
  const path = { chat_id: chatId };
  return {
    fetchBoard: (signal: AbortSignal) => api.get('/api/v1/chats/{chat_id}/gifts', { path, signal }),
    fetchCurrencies: () => api.get('/api/v1/chats/{chat_id}/gifts/currencies', { path }),
    requestSuggestions: (body: Schemas['GiftSuggestionRequest']) =>
      api.post('/api/v1/chats/{chat_id}/gifts/suggestions', { path, body }),

    addIdea: (body: Schemas['NewGiftIdea']) =>
      api.post('/api/v1/chats/{chat_id}/gifts/ideas', { path, body }),
    editIdea: (ideaId: string, body: Schemas['GiftItemInput']) =>
      api.put('/api/v1/chats/{chat_id}/gifts/ideas/{gift_idea_id}', {
        path: { ...path, gift_idea_id: ideaId },
        body,
      }),
    deleteIdea: (ideaId: string) =>
      api.delete('/api/v1/chats/{chat_id}/gifts/ideas/{gift_idea_id}', {
        path: { ...path, gift_idea_id: ideaId },
      }),
    setVote: (ideaId: string, hasVoted: boolean) => {
      const url = '/api/v1/chats/{chat_id}/gifts/ideas/{gift_idea_id}/vote';
      const options = { path: { ...path, gift_idea_id: ideaId } };
      return hasVoted ? api.put(url, options) : api.delete(url, options);
    },

    addWish: (body: Schemas['NewWish']) =>
      api.post('/api/v1/chats/{chat_id}/gifts/wishes', { path, body }),
    editWish: (wishId: string, body: Schemas['GiftItemInput']) =>
      api.put('/api/v1/chats/{chat_id}/gifts/wishes/{wish_id}', {
        path: { ...path, wish_id: wishId },
        body,
      }),
    deleteWish: (wishId: string) =>
      api.delete('/api/v1/chats/{chat_id}/gifts/wishes/{wish_id}', {
        path: { ...path, wish_id: wishId },
      }),
    setClaim: (wishId: string, isClaimed: boolean) => {
      const url = '/api/v1/chats/{chat_id}/gifts/wishes/{wish_id}/claim';
      const options = { path: { ...path, wish_id: wishId } };
      return isClaimed ? api.put(url, options) : api.delete(url, options);
    },

    addSplit: (body: Schemas['NewGiftSplit']) =>
      api.post('/api/v1/chats/{chat_id}/gifts/splits', { path, body }),
    editSplit: (splitId: string, body: Schemas['GiftSplitInput']) =>
      api.put('/api/v1/chats/{chat_id}/gifts/splits/{split_id}', {
        path: { ...path, split_id: splitId },
        body,
      }),
    deleteSplit: (splitId: string) =>
      api.delete('/api/v1/chats/{chat_id}/gifts/splits/{split_id}', {
        path: { ...path, split_id: splitId },
      }),
    recordPayment: (splitId: string, shareId: string, paidAmount: number) =>
      api.put('/api/v1/chats/{chat_id}/gifts/splits/{split_id}/shares/{share_id}/payment', {
        path: { ...path, split_id: splitId, share_id: shareId },
        body: { paidAmount },
      }),
  };
}

export type GiftsApi = ReturnType<typeof createGiftsApi>;
