import { canConfirmMatch, type MatchActivity, type NotificationKind } from '@crosscourt/domain';

import type { TransactionContext } from '../core/context';
import { createNotifications } from '../notifications/createNotifications';

/** Notifies the participants of `activity`, other than `actorId`. */
export function notifyParticipants(
  context: TransactionContext,
  activity: MatchActivity,
  kind: NotificationKind,
  actorId: string | null,
): void {
  createNotifications(context, activity.participantIds, {
    kind,
    actorId,
    link: { type: 'match', id: activity.id },
  });
}

export function notifyMatchLogged(context: TransactionContext, activity: MatchActivity): void {
  for (const userId of activity.participantIds) {
    createNotifications(context, [userId], {
      kind: canConfirmMatch(activity, userId) ? 'match_logged' : 'match_logged_by_partner',
      actorId: activity.ownerId,
      link: { type: 'match', id: activity.id },
    });
  }
}
