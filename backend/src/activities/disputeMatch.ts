import {
  assertMatchAnswerable,
  canDisputeMatch,
  type CommandInput,
  DISPUTE_VOID_DELAY_MS,
  DomainError,
} from '@crosscourt/domain';

import { getRequiredMatch, writeActivity } from './activityStore';
import { type CommandContext, runTransaction } from '../core/context';
import { getGroupAdminIds } from '../groups/memberships';
import { createNotifications } from '../notifications/createNotifications';

export async function disputeMatch(
  commandContext: CommandContext,
  input: CommandInput<'disputeMatch'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const { userId, now } = context;
    const activity = await getRequiredMatch(context, input.activityId);

    if (activity.status === 'disputed') return;
    assertMatchAnswerable(activity, input.revision, now);
    if (!canDisputeMatch(activity, userId)) {
      throw new DomainError('permission_denied', `user ${userId} cannot dispute activity ${activity.id}`);
    }
    const adminIds =
      activity.ladderId && activity.groupId ? await getGroupAdminIds(context, activity.groupId) : [];

    writeActivity(context, {
      ...activity,
      status: 'disputed',
      // A ladder match waits for an admin.
      deadline: adminIds.length > 0 ? null : now + DISPUTE_VOID_DELAY_MS,
      match: { ...activity.match, dispute: { userId, reason: input.reason } },
    });

    const link = { type: 'match', id: activity.id } as const;
    createNotifications(context, [activity.ownerId, ...activity.participantIds], {
      kind: 'match_disputed',
      actorId: userId,
      link,
    });
    createNotifications(context, adminIds, {
      kind: 'dispute_needs_admin',
      actorId: userId,
      subject: activity.competitionName ?? '',
      link,
    });
  });
}
