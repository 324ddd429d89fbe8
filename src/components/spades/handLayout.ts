/** The width that shows a card's rank and suit. */
const MIN_EXPOSED_WIDTH = 17;
const MAX_EXPOSED_WIDTH = 44;

/**
 * Returns the left edge of each card of a centered fan. Cards that cannot be played overlap more,
 * so that the playable ones get as much of a full touch target as `handWidth` allows.
 */
export function getCardOffsets(
  isPlayableByIndex: boolean[],
  handWidth: number,
  cardWidth: number,
): number[] {
  // The last card is always fully exposed.
  const overlappedCards = isPlayableByIndex.slice(0, -1);
  const playableCount = overlappedCards.filter(Boolean).length;
  const otherCount = overlappedCards.length - playableCount;
  const availableWidth = handWidth - cardWidth;
  const divideWidth = (width: number, cardCount: number) =>
    Math.min(MAX_EXPOSED_WIDTH, width / Math.max(1, cardCount));
  const playableWidth = divideWidth(availableWidth - otherCount * MIN_EXPOSED_WIDTH, playableCount);
  const otherWidth = divideWidth(availableWidth - playableCount * playableWidth, otherCount);

  let offset = (availableWidth - playableCount * playableWidth - otherCount * otherWidth) / 2;
  return isPlayableByIndex.map((isPlayable) => {
    const cardOffset = offset;
    offset += isPlayable ? playableWidth : otherWidth;
    return cardOffset;
  });
}
