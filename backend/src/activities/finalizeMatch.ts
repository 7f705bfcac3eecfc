import {
  applyRatingChange,
  calculateMatchRatingChanges,
  getUnratedReason,
  type MatchActivity,
  type NotificationKind,
} from '@crosscourt/domain';

import { writeActivity } from './activityStore';
import { notifyParticipants } from './matchNotifications';
import { loadAttachedCompetition } from './matchSources';
import type { TransactionContext } from '../core/context';
import { getDocumentsById } from '../core/documents';

type Confirmer = { type: 'player' | 'admin'; userId: string } | { type: 'deadline'; userId: null };

const NOTIFICATION_KINDS: Record<Confirmer['type'], NotificationKind> = {
  player: 'match_confirmed',
  admin: 'match_resolved',
  deadline: 'match_auto_confirmed',
};

/** The only way that a pending or disputed match becomes confirmed. Reads, so it must precede other writes. */
export async function finalizeMatch(
  context: TransactionContext,
  activity: MatchActivity,
  confirmer: Confirmer,
): Promise<void> {
  const { transaction, collections, now } = context;
  const { match, sport } = activity;
  const [users, competition] = await Promise.all([
    getDocumentsById(transaction, collections.users, activity.participantIds),
    loadAttachedCompetition(context, activity),
  ]);

  const ratingChanges =
    getUnratedReason(match) === null ? calculateMatchRatingChanges(match, users, sport) : {};
  for (const user of users) {
    const sportRating = user.ratings[sport];
    const ratingChange = ratingChanges[user.id];
    if (sportRating && ratingChange) {
      transaction.update(collections.users.doc(user.id), {
        [`ratings.${sport}`]: applyRatingChange(sportRating, ratingChange, now),
      });
    }
  }

  const ladderChanges =
    competition?.applyResult(activity, confirmer.type === 'admin' ? confirmer.userId : null) ?? {};
  const confirmations = confirmer.type === 'player' ? [confirmer.userId] : [];

  writeActivity(context, {
    ...activity,
    status: 'confirmed',
    deadline: null,
    match: { ...match, confirmations, confirmedAt: now, dispute: null, ratingChanges, ladderChanges },
  });
  notifyParticipants(context, activity, NOTIFICATION_KINDS[confirmer.type], confirmer.userId);
}
