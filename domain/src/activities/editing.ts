import type { Instant } from '../common';
import { DomainError } from '../errors';
import { AUTO_CONFIRM_DELAY_MS, hasRegisteredOpponent, isActivityOverdue } from './confirmation';
import { hasSameLineup, isMatchActivity } from './lineup';
import type { Activity, MatchActivity } from './types';

/** Returns true if `userId` may edit or delete `activity`. */
export function canEditActivity(activity: Activity, userId: string): boolean {
  const isSettled = activity.status === 'confirmed' || activity.status === 'void';
  return activity.ownerId === userId && !(isSettled && hasRegisteredOpponent(activity.match));
}

export function assertActivityEditable(activity: Activity, userId: string, now: Instant): void {
  if (activity.ownerId !== userId) {
    throw new DomainError('permission_denied', `user ${userId} does not own activity ${activity.id}`);
  }
  if (!canEditActivity(activity, userId) || isActivityOverdue(activity, now)) {
    throw new DomainError('match_already_settled', `activity ${activity.id} is settled or past its deadline`);
  }
}

/** Applies the creator's edit to an unconfirmed match. A pending match gets a new 72 hours. */
export function correctMatch(previous: MatchActivity, draft: Activity, now: Instant): MatchActivity {
  if (
    !isMatchActivity(draft) ||
    draft.sport !== previous.sport ||
    !hasSameLineup(draft.match, previous.match)
  ) {
    throw new DomainError(
      'match_lineup_locked',
      `sport and players of activity ${previous.id} cannot change`,
    );
  }

  const { sets, completion, winner } = draft.match;
  const isExcludedFromRating = previous.groupId === null && draft.match.isExcludedFromRating;

  return {
    ...previous,
    start: draft.start,
    durationMin: draft.durationMin,
    location: draft.location,
    match: { ...previous.match, sets, completion, winner, isExcludedFromRating },
    deadline: previous.status === 'pending' ? now + AUTO_CONFIRM_DELAY_MS : previous.deadline,
    revision: previous.revision + 1,
    editedAt: draft.editedAt,
  };
}
