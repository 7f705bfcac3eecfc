import { DAY_MS } from '../common';
import { DomainError } from '../errors';
import { acceptLadderChallenge, issueLadderChallenge } from './challenges';
import { DEFAULT_LADDER_RULES } from './commands';
import { appendLadderEntries } from './entries';
import { getLadderOrder } from './selectors';
import { buildLadder } from './settings';
import type { Challenge, Ladder, LadderActor, LadderSettings } from './types';
import type { LadderEffect, LadderUpdate } from './updates';

export function buildActor(userId: string, dayIndex = 0): LadderActor {
  return { userId, now: dayIndex * DAY_MS };
}

/** Returns a ladder with one player for each letter of `order`, from the top down. */
export function buildTestLadder(order: string, overrides: Partial<LadderSettings> = {}): Ladder {
  const settings: LadderSettings = {
    ...DEFAULT_LADDER_RULES,
    name: 'Test',
    sport: 'tennis',
    format: 'singles',
    ...overrides,
  };
  const emptyLadder = buildLadder({ ladderId: 'ladder', groupId: 'group', settings }, 0);
  return appendLadderEntries(
    emptyLadder,
    [...order].map((userId) => [userId]),
    buildActor('admin'),
  ).ladder;
}

/** The id of the challenge is the two user ids joined, such as "db". */
export function addPendingChallenge(ladder: Ladder, userId: string, entryId: string, dayIndex = 0): Ladder {
  return issueLadderChallenge(
    ladder,
    { challengeId: userId + entryId, entryId },
    buildActor(userId, dayIndex),
  ).ladder;
}

export function addAcceptedChallenge(ladder: Ladder, userId: string, entryId: string): Ladder {
  return acceptLadderChallenge(
    addPendingChallenge(ladder, userId, entryId),
    userId + entryId,
    buildActor(entryId),
  ).ladder;
}

export function formatOrder(ladder: Ladder): string {
  return getLadderOrder(ladder).join('');
}

/** Returns each entry's id and points, from the top down: "b3 a1 c0". */
export function formatStandings({ entries }: Ladder): string {
  return entries.map(({ id, points }) => `${id}${points}`).join(' ');
}

export function findEffect({ effects }: LadderUpdate, type: LadderEffect['type']): LadderEffect | undefined {
  return effects.find((effect) => effect.type === type);
}

export function findSavedChallenge({ effects }: LadderUpdate): Challenge | undefined {
  return effects.find((effect) => effect.type === 'challenge')?.challenge;
}

/** Returns the code of the `DomainError` that `operation` throws, or null if it throws none. */
export function catchErrorCode(operation: () => unknown): string | null {
  try {
    operation();
    return null;
  } catch (error) {
    if (error instanceof DomainError) return error.code;
    throw error;
  }
}
