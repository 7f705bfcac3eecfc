import { calculateMean, hasSameIds, sortByKey } from '../common';
import { DomainError } from '../errors';
import { assertLadderActive, getLadderEntry, getLadderOrder } from './selectors';
import { buildRankingPost } from './standings';
import type { Ladder } from './types';
import type { LadderUpdate } from './updates';
import type { User } from '../users/types';

export function hasLadderOrder({ entries }: Ladder, entryIds: readonly string[]): boolean {
  return entries.length === entryIds.length && entries.every(({ id }, index) => id === entryIds[index]);
}

/** Returns the entry ids by descending mean rating. An unrated player counts as 0, and ties keep their order. */
export function getLadderRatingOrder(
  ladder: Ladder,
  users: readonly Pick<User, 'id' | 'ratings'>[],
): string[] {
  const ratings = new Map(users.map((user) => [user.id, user.ratings[ladder.sport]?.rating]));
  return sortByKey(
    ladder.entries,
    ({ playerIds }) => -calculateMean(playerIds.map((id) => ratings.get(id) ?? 0)),
  ).map((entry) => entry.id);
}

/** Puts the entries in the order `entryIds`, provided that the ladder is still in the order `previousEntryIds`. */
export function applyLadderOrder(
  ladder: Ladder,
  { previousEntryIds, entryIds }: { previousEntryIds: string[]; entryIds: string[] },
): LadderUpdate {
  if (hasLadderOrder(ladder, entryIds)) return { ladder, effects: [] };
  assertLadderActive(ladder);
  if (!hasLadderOrder(ladder, previousEntryIds)) {
    throw new DomainError(
      'ladder_order_outdated',
      `previousEntryIds is not the order of ladder ${ladder.id}`,
    );
  }
  if (!hasSameIds(getLadderOrder(ladder), entryIds)) {
    throw new DomainError(
      'invalid_input',
      `entryIds is not a permutation of the entries of ladder ${ladder.id}`,
    );
  }

  const entries = entryIds.map((entryId, index) => {
    const entry = getLadderEntry(ladder, entryId);
    return previousEntryIds[index] === entryId ? entry : { ...entry, movement: null };
  });
  const reorderedLadder = { ...ladder, entries };
  return {
    ladder: reorderedLadder,
    effects: [buildRankingPost(ladder, reorderedLadder, { cause: 'reorder' })],
  };
}
