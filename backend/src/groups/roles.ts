import {
  type CommandInput,
  DomainError,
  type Group,
  type GroupRole,
  isSoleGroupAdmin,
  type Membership,
} from '@crosscourt/domain';

import { getAdministeredGroup, getGroupAdminIds, getTargetMembership } from './memberships';
import { type CommandContext, runTransaction, type TransactionContext } from '../core/context';
import { createNotifications } from '../notifications/createNotifications';

/** Changes the role of `membership` and notifies its player, unless they are `actorId`. */
export function updateRole(
  context: TransactionContext,
  group: Group,
  membership: Membership,
  { role, actorId }: { role: GroupRole; actorId: string },
): void {
  context.transaction.update(context.collections.memberships.doc(membership.id), { role });
  createNotifications(context, [membership.userId], {
    kind: role === 'admin' ? 'group_admin_granted' : 'group_admin_revoked',
    actorId,
    subject: group.name,
    link: { type: 'group', id: group.id },
  });
}

export async function setGroupRole(
  commandContext: CommandContext,
  { groupId, userId, role }: CommandInput<'setGroupRole'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const group = await getAdministeredGroup(context, groupId);
    const membership = await getTargetMembership(context, groupId, userId);
    if (membership.role === role) return;

    if (isSoleGroupAdmin(await getGroupAdminIds(context, groupId), userId)) {
      throw new DomainError('group_needs_admin', `user ${userId} is the only admin of group ${groupId}`);
    }
    updateRole(context, group, membership, { role, actorId: context.userId });
  });
}
