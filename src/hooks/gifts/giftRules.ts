import type { GiftIdea, GiftSplit } from '../../api/gifts';

/** Groups entries by key, in the order in which each key first appears. */
export function groupEntries<Entry, Key>(entries: Entry[], getKey: (entry: Entry) => Key) {
  return [...new Set(entries.map(getKey))].map((key) => ({
    key,
    entries: entries.filter((entry) => getKey(entry) === key),
  }));
}

export function sortByVoteCount(ideas: GiftIdea[]): GiftIdea[] {
  return [...ideas].sort((first, second) => second.voterIds.length - first.voterIds.length);
}

export function isSplitSettled(split: GiftSplit): boolean {
  return split.shares.every((share) => share.owedAmount === 0);
}

/** Excludes overpayments, which go back to their payers. */
export function getCollectedAmount(split: GiftSplit): number {
  return split.shares.reduce((sum, share) => sum + Math.min(share.paidAmount, share.amount), 0);
}

export function getPayerIds(split: GiftSplit): string[] {
  return split.shares.flatMap(({ isPayer, userId }) => (isPayer && userId ? [userId] : []));
}
