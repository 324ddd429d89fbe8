import type { PlaceCategory } from '../../api/places';
import type { Appearance } from '../../theme';

export const categoryAppearances: Record<PlaceCategory, Appearance> = {
  restaurant: { icon: 'restaurant-outline', tint: 'coral' },
  cafe: { icon: 'cafe-outline', tint: 'amber' },
  bar: { icon: 'wine-outline', tint: 'rose' },
  dessert: { icon: 'ice-cream-outline', tint: 'rose' },
  park: { icon: 'leaf-outline', tint: 'sage' },
  sports: { icon: 'basketball-outline', tint: 'sage' },
  music: { icon: 'musical-notes-outline', tint: 'lilac' },
  cinema: { icon: 'film-outline', tint: 'sky' },
  theatre: { icon: 'ticket-outline', tint: 'coral' },
  museum: { icon: 'color-palette-outline', tint: 'sky' },
  books: { icon: 'book-outline', tint: 'amber' },
  games: { icon: 'dice-outline', tint: 'lilac' },
  nightclub: { icon: 'disc-outline', tint: 'lilac' },
  shopping: { icon: 'bag-handle-outline', tint: 'sky' },
};
