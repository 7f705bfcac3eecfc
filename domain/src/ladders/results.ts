import type { LadderChange } from '../activities/types';
import { HOUR_MS, type Instant } from '../common';
import { cancelLadderChallenge } from './challenges';
import {
  getChallengeDeadline,
  getLadderEntryId,
  getLadderPosition,
  getOpenChallenge,
  getPlayerLadderEntry,
} from './selectors';
import { decideChallenge } from './standings';
import type { Challenge, Ladder } from './types';
import { addEffects, buildNotification, type LadderUpdate, saveChallenge } from './updates';

const MIN_REOPENED_DURATION_MS = 72 * HOUR_MS;

interface ChallengeResult {
  challengeId: string;
  winnerPlayerIds: string[];
  scoreText: string;
  /** The admin who settled a dispute about the match, if they played in it. */
  selfResolvedBy: string | null;
}

export function isChallengeAwaitingResult(challenge: Challenge, now: Instant): boolean {
  return (
    challenge.state === 'accepted' && challenge.activityId === null && getChallengeDeadline(challenge) > now
  );
}

/** Links an unconfirmed match to its challenge, which then no longer expires. */
export function attachChallengeResult(ladder: Ladder, challengeId: string, activityId: string): LadderUpdate {
  return saveChallenge(ladder, { ...getOpenChallenge(ladder, challengeId), activityId });
}

/** Reopens a challenge whose result was deleted or voided. On a closed ladder it is cancelled instead. */
export function releaseChallengeResult(ladder: Ladder, challengeId: string, now: Instant): LadderUpdate {
  const challenge = getOpenChallenge(ladder, challengeId);
  if (!ladder.active) return cancelLadderChallenge(ladder, challenge, now);

  const playBy = Math.max(getChallengeDeadline(challenge), now + MIN_REOPENED_DURATION_MS);
  return addEffects(
    saveChallenge(ladder, { ...challenge, activityId: null, playBy }),
    buildNotification('challenge_reopened', challenge.playerIds),
  );
}

/** Applies a confirmed result to the positions held at `now`. */
export function applyChallengeResult(
  ladder: Ladder,
  { challengeId, winnerPlayerIds, scoreText, selfResolvedBy }: ChallengeResult,
  now: Instant,
): LadderUpdate {
  const challenge = getOpenChallenge(ladder, challengeId);
  const winnerId = getLadderEntryId(winnerPlayerIds);
  return decideChallenge(
    ladder,
    { ...challenge, state: 'played', closedAt: now, winnerId, scoreText },
    selfResolvedBy,
  );
}

/** Returns each of `userIds`' positions in both ladders and the points gained between them, by user id. */
export function calculateLadderChanges(
  before: Ladder,
  after: Ladder,
  userIds: readonly string[],
): Record<string, LadderChange> {
  function calculateChange(userId: string): LadderChange {
    const { id, points } = getPlayerLadderEntry(before, userId);
    return {
      positionBefore: getLadderPosition(before, id),
      positionAfter: getLadderPosition(after, id),
      points: getPlayerLadderEntry(after, userId).points - points,
    };
  }
  return Object.fromEntries(userIds.map((userId) => [userId, calculateChange(userId)]));
}
