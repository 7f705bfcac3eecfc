import { DAY_MS, type Instant, sortByKey } from '../common';
import { DomainError } from '../errors';
import { LADDER_BOUNDS } from './commands';
import { getChallengeDeadline, getOpenChallenge } from './selectors';
import { decideChallenge } from './standings';
import type { Challenge, Ladder, LadderActor } from './types';
import {
  addEffects,
  buildNotification,
  type LadderUpdate,
  saveChallenge,
  updateEachChallenge,
} from './updates';

/** Decides `challenge` for the challenger without a match. */
export function forfeitChallenge(ladder: Ladder, challenge: Challenge, closedAt: Instant): LadderUpdate {
  return addEffects(
    decideChallenge(ladder, { ...challenge, state: 'forfeited', winnerId: challenge.challengerId, closedAt }),
    buildNotification('challenge_won_by_forfeit', challenge.challengerPlayerIds),
    buildNotification('challenge_lost_by_forfeit', challenge.challengedPlayerIds),
  );
}

function closeOverdueChallenge(ladder: Ladder, challenge: Challenge): LadderUpdate {
  const closedAt = getChallengeDeadline(challenge);
  if (challenge.state === 'pending') return forfeitChallenge(ladder, challenge, closedAt);

  return addEffects(
    saveChallenge(ladder, { ...challenge, state: 'expired', closedAt }),
    buildNotification('challenge_expired', challenge.playerIds),
  );
}

/**
 * Forfeits or expires every overdue challenge that has no result. Each closes as of its deadline and in
 * that order, so the outcome does not depend on how late this runs.
 */
export function applyChallengeDeadlines(ladder: Ladder, now: Instant): LadderUpdate {
  const overdueChallenges = ladder.openChallenges.filter(
    (challenge) => challenge.activityId === null && getChallengeDeadline(challenge) <= now,
  );
  return updateEachChallenge(
    ladder,
    sortByKey(overdueChallenges, getChallengeDeadline),
    closeOverdueChallenge,
  );
}

/** Moves `respondBy` of a pending challenge, or `playBy` of an accepted one, to the later `deadline`. */
export function extendChallengeDeadline(
  ladder: Ladder,
  { challengeId, deadline }: { challengeId: string; deadline: Instant },
  { userId }: LadderActor,
): LadderUpdate {
  const challenge = getOpenChallenge(ladder, challengeId);
  const extensionMs = deadline - getChallengeDeadline(challenge);
  if (extensionMs <= 0) return { ladder, effects: [] };
  if (extensionMs > LADDER_BOUNDS.extensionDays.maximum * DAY_MS) {
    throw new DomainError(
      'challenge_extension_too_long',
      `extension of ${extensionMs} ms exceeds the maximum`,
    );
  }

  const deadlineField = challenge.state === 'pending' ? 'respondBy' : 'playBy';
  return addEffects(
    saveChallenge(ladder, { ...challenge, [deadlineField]: deadline }),
    buildNotification('challenge_extended', challenge.playerIds, userId),
  );
}
