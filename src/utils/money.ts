import { getLocale } from './dates';
import { convertDigitsToAscii } from './digits';

/** The server's limit, in minor units. */
export const MAX_AMOUNT = 10 ** 12 - 1;

interface CurrencyUnit {
  code: string;
  fractionDigits: number;
}

export type AmountError = 'missing' | 'invalid' | 'ambiguous' | 'tooPrecise' | 'zero' | 'tooLarge';
export type ParsedAmount =
  { amount: number; error?: never } | { amount?: never; error: AmountError };

// A separator before exactly three digits can mark either thousands or decimals.
const TWO_READINGS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const UNGROUPED = /^(?<whole>\d*)(?:[.,](?<fraction>\d*))?$/;
// Groups of two are the Indian system's. The decimal separator differs from the group separator.
const GROUPED =
  /^(?<whole>[1-9]\d{0,2}(?<separator>[., ])(?:\d{2,3}\k<separator>)*\d{3})(?:(?!\k<separator>)[.,](?<fraction>\d*))?$/;

export function formatMoney(amount: number, currency: CurrencyUnit, locale = getLocale()): string {
  return (amount / 10 ** currency.fractionDigits).toLocaleString(locale, {
    style: 'currency',
    currency: currency.code,
    minimumFractionDigits: currency.fractionDigits,
    maximumFractionDigits: currency.fractionDigits,
  });
}

/** Formats `amount` for an input, in a form that `parseAmount` reads back exactly. */
export function formatAmountInput(amount: number, fractionDigits: number, locale = getLocale()) {
  const text = (amount / 10 ** fractionDigits).toFixed(fractionDigits);
  return text.replace('.', getSeparators(locale).decimal);
}

/** Converts typed text to minor units. Text that could mean two amounts is an error. */
export function parseAmount(
  input: string,
  fractionDigits: number,
  locale = getLocale(),
): ParsedAmount {
  const text = normalizeNumerals(input);
  if (text === '') return { error: 'missing' };

  const separator = TWO_READINGS.exec(text)?.[1];
  if (separator) {
    // Accepted only when the locale and the currency point to the same reading.
    const { decimal, group } = getSeparators(locale);
    const digits = text.replace(separator, '');
    if (fractionDigits === 3 && separator === decimal) return { amount: Number(digits) };
    if (fractionDigits < 3 && separator === group) return buildAmount(digits, '', fractionDigits);
    return { error: 'ambiguous' };
  }

  const groups = (UNGROUPED.exec(text) ?? GROUPED.exec(text))?.groups;
  if (!groups || !/\d/.test(text)) return { error: 'invalid' };
  const { whole = '', fraction = '' } = groups;
  return buildAmount(whole.replace(/\D/g, ''), fraction, fractionDigits);
}

function buildAmount(whole: string, fraction: string, fractionDigits: number): ParsedAmount {
  if (fraction.length > fractionDigits) return { error: 'tooPrecise' };
  const amount = Number(whole + fraction.padEnd(fractionDigits, '0'));
  if (amount === 0) return { error: 'zero' };
  return amount > MAX_AMOUNT ? { error: 'tooLarge' } : { amount };
}

function getSeparators(locale: string) {
  // Hermes has no `formatToParts` on iOS.
  const separators = normalizeNumerals((1234567.8).toLocaleString(locale)).replace(/\d/g, '');
  return { group: separators.charAt(0), decimal: separators.slice(-1) };
}

/** Leaves ASCII digits, and a point, comma or space as each separator. */
function normalizeNumerals(text: string): string {
  return convertDigitsToAscii(text)
    .trim()
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',')
    .replace(/['’]/g, ' ');
}
