import { createEliminationDraw } from './eliminationDraw';
import type { Fixture, TournamentFormat } from './types';
import { splitIntoChunks } from '../common';

type Pairing = Pick<Fixture, 'entryAId' | 'entryBId'>;

function createEliminationRounds(entryIds: readonly string[]): Pairing[][] {
  const firstRound = splitIntoChunks(createEliminationDraw(entryIds), 2).map(
    ([entryAId = null, entryBId = null]) => ({ entryAId, entryBId }),
  );

  const rounds = [firstRound];
  for (let fixtureCount = firstRound.length / 2; fixtureCount >= 1; fixtureCount /= 2) {
    rounds.push(Array.from({ length: fixtureCount }, () => ({ entryAId: null, entryBId: null })));
  }
  return rounds;
}

/** The circle method: the first slot stays and the others rotate, so that seeds 1 and 2 meet last. */
function createRoundRobinRounds(entryIds: readonly string[]): Pairing[][] {
  // With an odd number of entries, the entry paired with the null slot rests in that round.
  const [fixedSlot = null, ...rotatingSlots] = entryIds.length % 2 === 0 ? entryIds : [...entryIds, null];

  return rotatingSlots.map((_, roundIndex) => {
    const splitIndex = rotatingSlots.length - roundIndex;
    const slots = [fixedSlot, ...rotatingSlots.slice(splitIndex), ...rotatingSlots.slice(0, splitIndex)];

    return slots
      .slice(0, slots.length / 2)
      .map((entryAId, index) => ({ entryAId, entryBId: slots[slots.length - 1 - index] ?? null }))
      .filter(({ entryAId, entryBId }) => entryAId !== null && entryBId !== null);
  });
}

/** Returns every fixture for `entryIds`, which are in seed order, with no result yet. */
export function createFixtures(format: TournamentFormat, entryIds: readonly string[]): Fixture[] {
  const rounds =
    format === 'single_elimination' ? createEliminationRounds(entryIds) : createRoundRobinRounds(entryIds);

  return rounds.flatMap((pairings, roundIndex) =>
    pairings.map((pairing, indexInRound) => ({
      id: `r${roundIndex + 1}-m${indexInRound + 1}`,
      roundIndex,
      indexInRound,
      ...pairing,
      activityId: null,
      result: null,
    })),
  );
}
