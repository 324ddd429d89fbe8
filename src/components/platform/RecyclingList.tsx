/** A long list that reuses its rows. A phone's screen reader orders them by position. */
export { FlashList as RecyclingList } from '@shopify/flash-list';
