import { useMutation } from '@tanstack/react-query';

import { createGiftsApi, type Currency } from '../../api/gifts';

export interface SuggestionRequest {
  recipientId: string | null;
  budget: number;
  currency: Currency;
  hint: string;
}

export function useGiftSuggestions(chatId: string) {
  return useMutation({
    mutationFn: ({ currency, ...body }: SuggestionRequest) =>
      createGiftsApi(chatId).requestSuggestions({ ...body, currencyCode: currency.code }),
    meta: { handlesError: true },
  });
}
