import { DAY_MS, HOUR_MS, type Instant } from '../common';
import { DomainError } from '../errors';
import { getPlayerSide, type MatchTeams } from './lineup';
import type { Activity, MatchActivity } from './types';

export const AUTO_CONFIRM_DELAY_MS = 72 * HOUR_MS;
export const DISPUTE_VOID_DELAY_MS = 7 * DAY_MS;

export function isUnconfirmed({ status }: Pick<Activity, 'status'>): boolean {
  return status === 'pending' || status === 'disputed';
}

export function isActivityOverdue({ deadline }: Activity, now: Instant): boolean {
  return deadline !== null && deadline <= now;
}

/**
 * The side opposite the creator confirms. If an organiser recorded the result either side does, until
 * one of them disputes it: the other side cannot then overrule that dispute.
 */
export function canConfirmMatch(activity: MatchActivity, userId: string): boolean {
  const { match, ownerId } = activity;
  const side = getPlayerSide(match, userId);
  if (!isUnconfirmed(activity) || side === null) return false;

  const ownerSide = getPlayerSide(match, ownerId);
  if (ownerSide === null && match.dispute) return side === getPlayerSide(match, match.dispute.userId);
  return side !== ownerSide;
}

export function canDisputeMatch(activity: MatchActivity, userId: string): boolean {
  return (
    activity.status === 'pending' && userId !== activity.ownerId && activity.participantIds.includes(userId)
  );
}

/** Returns true if registered players are on both sides, so that the result needs a confirmation. */
export function hasRegisteredOpponent(match: MatchTeams | null): boolean {
  return match !== null && match.teamA.length > 0 && match.teamB.length > 0;
}

/** Throws unless `activity` is unconfirmed, within its deadline and still at the `revision` that the caller saw. */
export function assertMatchAnswerable(activity: Activity, revision: number, now: Instant): void {
  if (!isUnconfirmed(activity) || isActivityOverdue(activity, now)) {
    throw new DomainError('match_already_settled', `activity ${activity.id} is settled or past its deadline`);
  }
  if (activity.revision !== revision) {
    throw new DomainError(
      'match_revision_outdated',
      `activity ${activity.id} is at revision ${activity.revision}, not ${revision}`,
    );
  }
}
