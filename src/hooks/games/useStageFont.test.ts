import { computeStageFontSize } from './useStageFont';

const PHONE = { width: 390, height: 844, fontScale: 1 };
const LARGE_TEXT_PHONE = { ...PHONE, fontScale: 2 };

it('keeps the given size on a typical phone', () => {
  expect(computeStageFontSize({ size: 28, text: 'Act this out' }, PHONE)).toBe(28);
});

it('shrinks in a small window', () => {
  const smallPhone = { width: 320, height: 568, fontScale: 1 };

  expect(computeStageFontSize({ size: 28, text: 'Act this out' }, smallPhone)).toBe(22);
});

it('applies the system font scale to small text', () => {
  expect(computeStageFontSize({ size: 16, text: 'Oslo' }, LARGE_TEXT_PHONE)).toBe(32);
});

it('does not scale text that is already large', () => {
  expect(computeStageFontSize({ size: 42, text: 'Oslo' }, LARGE_TEXT_PHONE)).toBe(42);
});

it('shrinks until the longest word fits its column', () => {
  const options = { size: 20, text: 'Michelangelo', inset: 40, columnCount: 2 };

  expect(computeStageFontSize(options, LARGE_TEXT_PHONE)).toBe(21);
});
