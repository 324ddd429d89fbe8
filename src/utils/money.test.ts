import fc from 'fast-check';

import { formatAmountInput, formatMoney, MAX_AMOUNT, parseAmount } from './money';

it.each([
  ['24,50', 'de-DE', 2, 2450],
  ['24.50', 'de-DE', 2, 2450],
  ['24,5', 'en-US', 2, 2450],
  ['.99', 'en-US', 2, 99],
  ['1.234', 'de-DE', 2, 123400],
  ['1,234', 'en-US', 0, 1234],
  ['1.234', 'en-US', 3, 1234],
  ['1.234,56', 'de-DE', 2, 123456],
  ['1\u202f234,56', 'fr-FR', 2, 123456],
  ['1’234.50', 'de-CH', 2, 123450],
  ['1,00,000', 'en-IN', 2, 10000000],
  ['٢٤٫٥٠', 'ar-EG', 2, 2450],
  ['１０００', 'ja-JP', 0, 1000],
])('reads %s in %s with %i decimals as %i minor units', (text, locale, digitCount, amount) => {
  expect(parseAmount(text, digitCount, locale)).toEqual({ amount });
});

it.each([
  ['1,234', 'de-DE', 2, 'ambiguous'],
  ['1.234', 'en-US', 2, 'ambiguous'],
  ['1.234', 'fr-FR', 2, 'ambiguous'],
  ['1,234', 'en-US', 3, 'ambiguous'],
  ['0.125', 'en-US', 2, 'tooPrecise'],
  ['10.5', 'en-US', 0, 'tooPrecise'],
  ['24 50', 'fr-FR', 2, 'invalid'],
  ['1,234,56', 'en-US', 2, 'invalid'],
  ['-5', 'en-US', 2, 'invalid'],
  ['1e3', 'en-US', 2, 'invalid'],
  ['.', 'en-US', 2, 'invalid'],
  ['0,00', 'de-DE', 2, 'zero'],
  ['10000000000', 'en-US', 2, 'tooLarge'],
  [' ', 'en-US', 2, 'missing'],
])('refuses "%s" in %s with %i decimals as %s', (text, locale, digitCount, error) => {
  expect(parseAmount(text, digitCount, locale)).toEqual({ error });
});

it('reads back every amount that it formats for an input', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: MAX_AMOUNT }),
    fc.constantFrom(0, 2, 3),
    fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'fa-IR'),
    (amount, digitCount, locale) => {
      const text = formatAmountInput(amount, digitCount, locale);
      expect(parseAmount(text, digitCount, locale)).toEqual({ amount });
    },
  );
  fc.assert(property, { seed: 1 });
});

it('formats with the currency’s ISO 4217 decimals', () => {
  expect(formatMoney(3334, { code: 'IQD', fractionDigits: 3 }, 'en-US')).toMatch(/^IQD\s3\.334$/);
});
