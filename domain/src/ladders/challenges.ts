import { DAY_MS, type Instant } from '../common';
import { DomainError } from '../errors';
import { forfeitChallenge } from './deadlines';
import { getChallengeRestriction } from './restrictions';
import { getLadderEntry, getOpenChallenge, getPlayerLadderEntry } from './selectors';
import type { Challenge, Ladder, LadderActor } from './types';
import { addEffects, buildNotification, type LadderUpdate, saveChallenge } from './updates';

export function issueLadderChallenge(
  ladder: Ladder,
  { challengeId, entryId }: { challengeId: string; entryId: string },
  { userId, now }: LadderActor,
): LadderUpdate {
  const challenger = getPlayerLadderEntry(ladder, userId);
  const opponent = getLadderEntry(ladder, entryId);
  const restriction = getChallengeRestriction(ladder, challenger, opponent, now);
  if (restriction) {
    throw new DomainError(restriction.code, `entry ${challenger.id} cannot challenge entry ${opponent.id}`);
  }

  const { playDays, winPts, lossPts, hasStrictForfeits } = ladder;
  const challenge: Challenge = {
    id: challengeId,
    groupId: ladder.groupId,
    ladderId: ladder.id,
    ladderName: ladder.name,
    sport: ladder.sport,
    challengerId: challenger.id,
    challengedId: opponent.id,
    senderId: userId,
    challengerPlayerIds: challenger.playerIds,
    challengedPlayerIds: opponent.playerIds,
    playerIds: [...challenger.playerIds, ...opponent.playerIds],
    rules: { playDays, winPts, lossPts, hasStrictForfeits },
    state: 'pending',
    createdAt: now,
    respondBy: now + ladder.respondDays * DAY_MS,
    playBy: null,
    closedAt: null,
    activityId: null,
    winnerId: null,
    scoreText: '',
  };
  return addEffects(
    saveChallenge(ladder, challenge),
    buildNotification('challenge_received', opponent.playerIds, userId),
    buildNotification('challenge_sent_by_partner', challenger.playerIds, userId),
  );
}

type ChallengeSide = 'challengerPlayerIds' | 'challengedPlayerIds';

/** Returns the open challenge `challengeId`, provided that `userId` plays on its `side`. */
function getOwnChallenge(
  ladder: Ladder,
  challengeId: string,
  side: ChallengeSide,
  userId: string,
): Challenge {
  const challenge = getOpenChallenge(ladder, challengeId);
  if (!challenge[side].includes(userId)) {
    throw new DomainError(
      'permission_denied',
      `user ${userId} is not in ${side} of challenge ${challengeId}`,
    );
  }
  return challenge;
}

function assertPending({ id, state }: Challenge): void {
  if (state !== 'pending') throw new DomainError('challenge_already_accepted', `challenge ${id} is ${state}`);
}

export function acceptLadderChallenge(
  ladder: Ladder,
  challengeId: string,
  { userId, now }: LadderActor,
): LadderUpdate {
  const challenge = getOwnChallenge(ladder, challengeId, 'challengedPlayerIds', userId);
  if (challenge.state === 'accepted') return { ladder, effects: [] };

  return addEffects(
    saveChallenge(ladder, {
      ...challenge,
      state: 'accepted',
      playBy: now + challenge.rules.playDays * DAY_MS,
    }),
    buildNotification('challenge_accepted', challenge.playerIds, userId),
  );
}

/** Declining changes nothing, unless the challenge was sent under strict forfeits. */
export function declineLadderChallenge(
  ladder: Ladder,
  challengeId: string,
  { userId, now }: LadderActor,
): LadderUpdate {
  const challenge = getOwnChallenge(ladder, challengeId, 'challengedPlayerIds', userId);
  assertPending(challenge);
  if (challenge.rules.hasStrictForfeits) return forfeitChallenge(ladder, challenge, now);

  return addEffects(
    saveChallenge(ladder, { ...challenge, state: 'declined', closedAt: now }),
    buildNotification('challenge_declined', challenge.playerIds, userId),
  );
}

export function withdrawLadderChallenge(
  ladder: Ladder,
  challengeId: string,
  { userId, now }: LadderActor,
): LadderUpdate {
  const challenge = getOwnChallenge(ladder, challengeId, 'challengerPlayerIds', userId);
  assertPending(challenge);

  return addEffects(
    saveChallenge(ladder, { ...challenge, state: 'cancelled', closedAt: now }),
    buildNotification('challenge_withdrawn', challenge.playerIds, userId),
  );
}

/** Closes `challenge` with no points. Clearing `activityId` stops an unconfirmed result from moving the ladder. */
export function cancelLadderChallenge(ladder: Ladder, challenge: Challenge, now: Instant): LadderUpdate {
  return addEffects(
    saveChallenge(ladder, { ...challenge, state: 'cancelled', closedAt: now, activityId: null }),
    buildNotification('challenge_cancelled', challenge.playerIds),
  );
}
