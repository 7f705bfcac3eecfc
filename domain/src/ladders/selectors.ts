import { DAY_MS, type Instant } from '../common';
import { DomainError } from '../errors';
import type { Challenge, Ladder, LadderEntry } from './types';

const RECENT_MOVEMENT_DURATION_MS = 7 * DAY_MS;

export function getLadderEntryId(playerIds: readonly string[]): string {
  return [...playerIds].sort().join('_');
}

export function getLadderOrder({ entries }: Ladder): string[] {
  return entries.map((entry) => entry.id);
}

/** Returns the one-based position of `entryId`, or 0 if it is not on the ladder. */
export function getLadderPosition({ entries }: Ladder, entryId: string): number {
  return entries.findIndex((entry) => entry.id === entryId) + 1;
}

export function findPlayerLadderEntry({ entries }: Ladder, userId: string): LadderEntry | undefined {
  return entries.find((entry) => entry.playerIds.includes(userId));
}

export function getPlayerLadderEntry(ladder: Ladder, userId: string): LadderEntry {
  const entry = findPlayerLadderEntry(ladder, userId);
  if (!entry) throw new DomainError('not_on_ladder', `user ${userId} has no entry in ladder ${ladder.id}`);
  return entry;
}

export function getLadderEntry(ladder: Ladder, entryId: string): LadderEntry {
  const entry = ladder.entries.find(({ id }) => id === entryId);
  if (!entry) {
    throw new DomainError('ladder_entry_missing', `entryId ${entryId} not found in ladder ${ladder.id}`);
  }
  return entry;
}

export function findOpenChallenge({ openChallenges }: Ladder, entryId: string): Challenge | undefined {
  return openChallenges.find(({ challengerId, challengedId }) =>
    [challengerId, challengedId].includes(entryId),
  );
}

export function findPlayerChallenge({ openChallenges }: Ladder, userId: string): Challenge | undefined {
  return openChallenges.find(({ playerIds }) => playerIds.includes(userId));
}

export function getOpenChallenge(ladder: Ladder, challengeId: string): Challenge {
  const challenge = ladder.openChallenges.find(({ id }) => id === challengeId);
  if (!challenge) {
    throw new DomainError('challenge_closed', `challenge ${challengeId} is not open in ladder ${ladder.id}`);
  }
  return challenge;
}

/** Returns `playBy` once the challenge has been accepted, and `respondBy` until then. */
export function getChallengeDeadline({ respondBy, playBy }: Challenge): Instant {
  return playBy ?? respondBy;
}

/** Returns the two sides, with that of `userId` as `teamA`. For anyone else, `teamA` is the challenger. */
export function getChallengeTeams(
  { challengerPlayerIds, challengedPlayerIds }: Challenge,
  userId: string,
): { teamA: string[]; teamB: string[] } {
  return challengedPlayerIds.includes(userId)
    ? { teamA: challengedPlayerIds, teamB: challengerPlayerIds }
    : { teamA: challengerPlayerIds, teamB: challengedPlayerIds };
}

/** Returns when `entry` comes back, or null if it is not away at `now`. */
export function getAwayUntil({ awayUntil }: LadderEntry, now: Instant): Instant | null {
  return awayUntil !== null && awayUntil > now ? awayUntil : null;
}

/** Returns the positions that `entry` gained (positive) or lost in its latest move, or 0 after a week. */
export function getRecentMovement({ movement }: LadderEntry, now: Instant): number {
  return movement && now - movement.movedAt < RECENT_MOVEMENT_DURATION_MS ? movement.offset : 0;
}

export function assertLadderActive(ladder: Ladder): void {
  if (!ladder.active) throw new DomainError('ladder_closed', `ladder ${ladder.id} is closed`);
}
