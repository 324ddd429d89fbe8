import { getCardOffsets } from './handLayout';

const HAND_WIDTH = 290;
const CARD_WIDTH = 50;

function buildHand(...playableIndexes: number[]): boolean[] {
  return Array.from({ length: 13 }, (_, index) => playableIndexes.includes(index));
}

function getExposedWidths(hand: boolean[]): number[] {
  const offsets = getCardOffsets(hand, HAND_WIDTH, CARD_WIDTH);
  return offsets.slice(1).map((offset, index) => offset - (offsets[index] ?? 0));
}

describe('getCardOffsets on a 320-wide phone', () => {
  it.each([[[]], [[4]], [[3, 4, 5, 6]], [[0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]]])(
    'fits 13 readable cards when the playable indexes are %p',
    (playableIndexes) => {
      const hand = buildHand(...playableIndexes);

      const offsets = getCardOffsets(hand, HAND_WIDTH, CARD_WIDTH);

      expect(Math.min(...offsets)).toBeGreaterThanOrEqual(0);
      expect(Math.max(...offsets) + CARD_WIDTH).toBeLessThanOrEqual(HAND_WIDTH + 0.01);
      expect(Math.min(...getExposedWidths(hand))).toBeGreaterThanOrEqual(16.99);
    },
  );

  it('gives a single playable card a full touch target', () => {
    expect(getExposedWidths(buildHand(4))[4]).toBeCloseTo(44);
  });

  it('centres the last card', () => {
    expect(getCardOffsets([true], HAND_WIDTH, CARD_WIDTH)).toEqual([120]);
  });
});
