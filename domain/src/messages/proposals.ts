import { DAY_MS, type Instant } from '../common';
import { DomainError } from '../errors';
import type { Proposal, ProposalAnswer } from './types';
import type { Challenge } from '../ladders/types';

export const MAX_PROPOSAL_LEAD_DAYS = 365;

/** The stored state, refined by the time and by what has happened to the match since. */
export type ProposalStatus = Proposal['state'] | 'expired' | 'awaiting_score' | 'played';

/** Returns true if `challenge` has no result and its current deadline has not passed. */
function isChallengeSchedulable({ state, respondBy, playBy, activityId }: Challenge, now: Instant): boolean {
  return (state === 'pending' || state === 'accepted') && activityId === null && now < (playBy ?? respondBy);
}

/** Returns true if a proposal between the two `userIds` may schedule `challenge`. */
export function canScheduleChallenge(
  challenge: Challenge,
  userIds: readonly string[],
  now: Instant,
): boolean {
  const sides = [challenge.challengerPlayerIds, challenge.challengedPlayerIds];
  const areOpponents = sides.every((playerIds) => userIds.some((userId) => playerIds.includes(userId)));
  return areOpponents && isChallengeSchedulable(challenge, now);
}

/** Throws unless `proposal` can still be played. `challenge` is the document that its `challengeId` names. */
export function assertProposalPlayable(proposal: Proposal, challenge: Challenge | null, now: Instant): void {
  const { id, proposerId, recipientId, sport, start, challengeId } = proposal;
  if (start <= now)
    throw new DomainError('proposal_start_passed', `start ${start} of proposal ${id} has passed`);
  if (start > now + MAX_PROPOSAL_LEAD_DAYS * DAY_MS) {
    throw new DomainError(
      'proposal_start_too_late',
      `start ${start} of proposal ${id} exceeds the lead time`,
    );
  }

  if (challengeId === null) return;
  if (challenge?.sport !== sport || !canScheduleChallenge(challenge, [proposerId, recipientId], now)) {
    throw new DomainError(
      'proposal_challenge_closed',
      `proposal ${id} cannot schedule challenge ${challengeId}`,
    );
  }
  if (start > (challenge.playBy ?? now + challenge.rules.playDays * DAY_MS)) {
    throw new DomainError(
      'proposal_after_play_by',
      `start ${start} is after playBy of challenge ${challengeId}`,
    );
  }
}

/** Returns the answers that `userId` may give to `proposal` in its current state. */
export function getAllowedProposalAnswers(proposal: Proposal, userId: string): ProposalAnswer[] {
  const { proposerId, recipientId, state, activityId } = proposal;
  if (userId !== proposerId && userId !== recipientId) return [];
  if (state === 'pending') return userId === recipientId ? ['accepted', 'declined'] : ['cancelled'];
  return state === 'accepted' && activityId === null ? ['cancelled'] : [];
}

/** Returns true if `proposal` is pending, or accepted with no match logged for it. */
export function isProposalOpen({ state, activityId }: Proposal): boolean {
  return state === 'pending' || (state === 'accepted' && activityId === null);
}

/** A block stops friendly matches, but leaves a challenge and the time agreed for it. */
export function isProposalCancelledByBlock(proposal: Proposal): boolean {
  return isProposalOpen(proposal) && (proposal.state === 'pending' || proposal.challengeId === null);
}

/** `challenge` is the challenge that `proposal` schedules, or null for a friendly match. */
export function getProposalStatus(
  proposal: Proposal,
  challenge: Challenge | null,
  now: Instant,
): ProposalStatus {
  const { state, start, activityId } = proposal;
  if (state === 'declined' || state === 'cancelled') return state;
  if (state === 'accepted' && (activityId ?? challenge?.activityId)) return 'played';
  if (challenge && !isChallengeSchedulable(challenge, now)) return 'expired';
  if (start > now) return state;
  return state === 'accepted' ? 'awaiting_score' : 'expired';
}
