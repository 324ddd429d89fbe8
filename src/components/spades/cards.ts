import { i18n } from '../../i18n';

export type Suit = 'S' | 'H' | 'C' | 'D';
type FaceRank = 'J' | 'Q' | 'K' | 'A';

export const CARD_ASPECT_RATIO = 1.42;

/** A card is its rank and its suit, as in `QS`. The ten is `T`. */
export function getSuit(card: string): Suit {
  return card.charAt(1) as Suit;
}

export function getRankSymbol(card: string): string {
  return card.startsWith('T') ? '10' : card.charAt(0);
}

export function formatCardName(card: string): string {
  const symbol = getRankSymbol(card);
  return i18n.t('spades:cardName', {
    rank: /\d/.test(symbol) ? symbol : i18n.t(`spades:ranks.${symbol as FaceRank}`),
    suit: i18n.t(`spades:suits.${getSuit(card)}`),
  });
}
