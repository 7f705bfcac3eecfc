import { DAY_MS, hasSameIds, type Instant } from '../common';
import type { ChallengeRestrictionCode } from './errors';
import { findOpenChallenge, getAwayUntil, getLadderPosition } from './selectors';
import type { Ladder, LadderEntry } from './types';

export interface ChallengeRestriction {
  code: ChallengeRestrictionCode;
  /** When the restriction ends, if that is known. */
  until?: Instant;
}

function findCooldownEnd(ladder: Ladder, entryIds: string[], now: Instant): Instant | undefined {
  return ladder.recentMeetings
    .filter((meeting) => hasSameIds(meeting.entryIds, entryIds))
    .map(({ decidedAt }) => decidedAt + ladder.cooldownDays * DAY_MS)
    .find((cooldownEnd) => cooldownEnd > now);
}

export function isInChallengeRange(ladder: Ladder, challenger: LadderEntry, opponent: LadderEntry): boolean {
  const distance = getLadderPosition(ladder, challenger.id) - getLadderPosition(ladder, opponent.id);
  return distance >= 1 && distance <= ladder.range;
}

/** Returns why `challenger` cannot challenge `opponent` at `now`, or null if it can. */
export function getChallengeRestriction(
  ladder: Ladder,
  challenger: LadderEntry,
  opponent: LadderEntry,
  now: Instant,
): ChallengeRestriction | null {
  if (!ladder.active) return { code: 'ladder_closed' };
  if (!isInChallengeRange(ladder, challenger, opponent)) return { code: 'challenge_out_of_range' };

  const opponentAwayUntil = getAwayUntil(opponent, now);
  if (opponentAwayUntil !== null) return { code: 'opponent_away', until: opponentAwayUntil };
  if (getAwayUntil(challenger, now) !== null) return { code: 'challenger_away' };
  if (findOpenChallenge(ladder, challenger.id)) return { code: 'challenger_busy' };
  if (findOpenChallenge(ladder, opponent.id)) return { code: 'opponent_busy' };

  const cooldownEnd = findCooldownEnd(ladder, [challenger.id, opponent.id], now);
  return cooldownEnd === undefined ? null : { code: 'rematch_cooldown', until: cooldownEnd };
}
