export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

/** Returns true if both lists hold the same ids in any order. Neither list may contain duplicates. */
export function hasSameIds(firstIds: readonly string[], secondIds: readonly string[]): boolean {
  return firstIds.length === secondIds.length && firstIds.every((id) => secondIds.includes(id));
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the arithmetic mean of `values`, which must not be empty. */
export function calculateMean(values: readonly number[]): number {
  return calculateSum(values) / values.length;
}

/** Returns a copy of `items` in ascending order of `getKey`. The sort is stable. */
export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => number): Item[] {
  return [...items].sort((first, second) => getKey(first) - getKey(second));
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
