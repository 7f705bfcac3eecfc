import { type CommandInput, DomainError, getMembershipId } from '@crosscourt/domain';

import { completeDeparture, startDeparture } from './departures';
import { getRemovedMembers } from './groupStore';
import { getAdministeredGroup, getMembership } from './memberships';
import { type CommandContext, runTransaction } from '../core/context';
import { getDocument } from '../core/documents';
import { createNotifications } from '../notifications/createNotifications';

export async function removeGroupMember(
  commandContext: CommandContext,
  { groupId, userId }: CommandInput<'removeGroupMember'>,
): Promise<void> {
  if (userId === commandContext.userId) {
    throw new DomainError('invalid_input', `userId ${userId} is the caller, who must use leaveGroup`);
  }

  await runTransaction(commandContext, async (context) => {
    const group = await getAdministeredGroup(context, groupId);
    if (!(await getMembership(context, groupId, userId))) return;

    startDeparture(context, group, userId);
    context.transaction.set(getRemovedMembers(context, groupId).doc(userId), {
      id: userId,
      removedAt: context.now,
    });
    createNotifications(context, [userId], { kind: 'group_member_removed', subject: group.name, link: null });
  });
  await completeDeparture(commandContext, getMembershipId(groupId, userId));
}

export async function allowGroupRejoin(
  commandContext: CommandContext,
  { groupId, userId }: CommandInput<'allowGroupRejoin'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const group = await getAdministeredGroup(context, groupId);
    const removalRef = getRemovedMembers(context, groupId).doc(userId);
    if (!(await getDocument(context.transaction, removalRef))) return;

    context.transaction.delete(removalRef);
    createNotifications(context, [userId], {
      kind: 'group_rejoin_allowed',
      subject: group.name,
      link: { type: 'group', id: groupId },
    });
  });
}
