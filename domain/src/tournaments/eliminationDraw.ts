/** Returns the seeds 1 to `seedCount`, a power of two, from top to bottom: [1, 4, 3, 2] for four. */
function getSeedOrder(seedCount: number): number[] {
  if (seedCount === 1) return [1];

  return getSeedOrder(seedCount / 2).flatMap((seed, index) => {
    const opposingSeed = seedCount + 1 - seed;
    return index % 2 === 0 ? [seed, opposingSeed] : [opposingSeed, seed];
  });
}

/**
 * Takes `entryIds` in seed order and returns the first-round slots from top to bottom, with null for a
 * bye. Slots 0 and 1 meet, then slots 2 and 3, and so on; the better seed of each fixture comes first.
 */
export function createEliminationDraw(entryIds: readonly string[]): (string | null)[] {
  if (entryIds.length < 2) {
    throw new RangeError(`entryIds must hold at least 2 ids, received ${entryIds.length}`);
  }

  const slotCount = 2 ** Math.ceil(Math.log2(entryIds.length));
  return getSeedOrder(slotCount / 2)
    .flatMap((seed) => [seed, slotCount + 1 - seed])
    .map((seed) => entryIds[seed - 1] ?? null);
}
