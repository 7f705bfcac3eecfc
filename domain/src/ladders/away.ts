import { DAY_MS } from '../common';
import { DomainError } from '../errors';
import {
  assertLadderActive,
  findOpenChallenge,
  getAwayUntil,
  getLadderEntry,
  getPlayerLadderEntry,
} from './selectors';
import { replaceEntry } from './standings';
import type { Ladder, LadderActor } from './types';
import { buildNotification, type LadderUpdate } from './updates';

/** Marks the actor's entry as away for `dayCount` days. An entry that is already away keeps its return date. */
export function startAwayMode(ladder: Ladder, dayCount: number, { userId, now }: LadderActor): LadderUpdate {
  assertLadderActive(ladder);
  const entry = getPlayerLadderEntry(ladder, userId);
  if (getAwayUntil(entry, now) !== null) return { ladder, effects: [] };
  if (findOpenChallenge(ladder, entry.id)) {
    throw new DomainError('away_during_challenge', `entry ${entry.id} has an open challenge`);
  }

  return { ladder: replaceEntry(ladder, { ...entry, awayUntil: now + dayCount * DAY_MS }), effects: [] };
}

export function endAwayMode(ladder: Ladder, entryId: string, { userId, now }: LadderActor): LadderUpdate {
  const entry = getLadderEntry(ladder, entryId);
  if (getAwayUntil(entry, now) === null) return { ladder, effects: [] };

  return {
    ladder: replaceEntry(ladder, { ...entry, awayUntil: null }),
    effects: [buildNotification('ladder_away_ended', entry.playerIds, userId)],
  };
}
