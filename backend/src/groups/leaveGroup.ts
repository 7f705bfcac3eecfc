import {
  type CommandInput,
  DomainError,
  getGroupDepartureEffect,
  getMembershipId,
  type Membership,
} from '@crosscourt/domain';

import { completeDeparture, startDeparture } from './departures';
import { getGroupAdminIds, getMembership, getTargetMembership } from './memberships';
import { updateRole } from './roles';
import { type CommandContext, runTransaction, type TransactionContext } from '../core/context';
import { getRequiredDocument } from '../core/documents';

/** Starts the departure of a member. If they are the only admin, their role passes to `successorId`. */
export async function resignMembership(
  context: TransactionContext,
  { groupId, userId }: Pick<Membership, 'groupId' | 'userId'>,
  successorId: string | null,
): Promise<void> {
  if (!(await getMembership(context, groupId, userId))) return;

  const [group, adminIds] = await Promise.all([
    getRequiredDocument(context.transaction, context.collections.groups.doc(groupId)),
    getGroupAdminIds(context, groupId),
  ]);

  if (getGroupDepartureEffect(group, adminIds, userId) === 'needs_successor') {
    if (successorId === null || successorId === userId) {
      throw new DomainError('group_needs_admin', `successorId must name another member of group ${groupId}`);
    }
    const successor = await getTargetMembership(context, groupId, successorId);
    updateRole(context, group, successor, { role: 'admin', actorId: userId });
  }
  startDeparture(context, group, userId);
}

export async function leaveGroup(
  commandContext: CommandContext,
  { groupId, successorId }: CommandInput<'leaveGroup'>,
): Promise<void> {
  const { userId } = commandContext;

  await runTransaction(commandContext, (context) =>
    resignMembership(context, { groupId, userId }, successorId),
  );
  await completeDeparture(commandContext, getMembershipId(groupId, userId));
}
