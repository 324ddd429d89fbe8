import { getLocales } from 'expo-localization';
import { useState } from 'react';

import type { Currency } from '../../api/gifts';
import { formatAmountInput, parseAmount } from '../../utils/money';
import type { GiftData } from './useGiftData';

const FALLBACK_CURRENCY: Currency = { code: 'USD', name: 'US Dollar', fractionDigits: 2 };

/** The currency that the chat already uses, or else that of the device's region. */
function getDefaultCurrency({ board, currencies }: GiftData): Currency {
  const [entry] = [...board.splits, ...board.ideas, ...board.ownWishes, ...board.otherWishes];
  const deviceCurrency = currencies.find(({ code }) => code === getLocales()[0].currencyCode);
  return entry?.currency ?? deviceCurrency ?? FALLBACK_CURRENCY;
}

/** The state of a `MoneyField`. */
export function useMoneyInput(
  data: GiftData,
  initialAmount?: number | null,
  initialCurrency = getDefaultCurrency(data),
) {
  const [initialText] = useState(
    initialAmount ? formatAmountInput(initialAmount, initialCurrency.fractionDigits) : '',
  );
  const [text, setText] = useState(initialText);
  const [currency, setCurrency] = useState(initialCurrency);
  return {
    ...parseAmount(text, currency.fractionDigits),
    text,
    setText,
    currency,
    setCurrency,
    currencies: data.currencies,
    isDirty: text !== initialText,
  };
}

export type MoneyInput = ReturnType<typeof useMoneyInput>;
