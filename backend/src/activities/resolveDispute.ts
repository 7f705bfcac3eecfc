import { assertMatchAnswerable, type CommandInput, DomainError } from '@crosscourt/domain';

import { getRequiredMatch } from './activityStore';
import { finalizeMatch } from './finalizeMatch';
import { voidMatch } from './voidMatch';
import { type CommandContext, runTransaction } from '../core/context';
import { createSystemPost } from '../feed/createSystemPost';
import { getGroupAdminIds } from '../groups/memberships';

export async function resolveDispute(
  commandContext: CommandContext,
  { activityId, revision, resolution }: CommandInput<'resolveDispute'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const { userId, now } = context;
    const activity = await getRequiredMatch(context, activityId);
    const { groupId, ladderId } = activity;
    if (groupId === null || ladderId === null) {
      throw new DomainError('permission_denied', `activity ${activityId} is not a ladder match`);
    }

    const adminIds = await getGroupAdminIds(context, groupId);
    if (!adminIds.includes(userId)) {
      throw new DomainError('not_group_admin', `user ${userId} is not an admin of group ${groupId}`);
    }
    assertMatchAnswerable(activity, revision, now);
    if (activity.status !== 'disputed') {
      throw new DomainError('permission_denied', `activity ${activityId} has status ${activity.status}`);
    }

    // Admins who played do not count as "another admin", or two of them could never settle their own match.
    const isOwnMatch = activity.participantIds.includes(userId);
    if (isOwnMatch && adminIds.some((adminId) => !activity.participantIds.includes(adminId))) {
      throw new DomainError('dispute_needs_other_admin', `admin ${userId} played in activity ${activityId}`);
    }

    if (resolution.type === 'void') {
      await voidMatch(context, activity, userId);
      if (isOwnMatch) {
        const event = {
          type: 'own_result_voided',
          ladderName: activity.competitionName ?? '',
          adminId: userId,
        } as const;
        createSystemPost(context, groupId, event, [{ type: 'ladder', id: ladderId }]);
      }
      return;
    }

    const match =
      resolution.type === 'correct' ? { ...activity.match, ...resolution.outcome } : activity.match;
    await finalizeMatch(context, { ...activity, match }, { type: 'admin', userId });
  });
}
