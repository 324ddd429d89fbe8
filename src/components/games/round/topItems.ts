/** Returns the items with the highest count, or none if every count is zero. */
export function getTopItems<Item>(items: Item[], getCount: (item: Item) => number): Item[] {
  const highestCount = Math.max(1, ...items.map(getCount));
  return items.filter((item) => getCount(item) === highestCount);
}
