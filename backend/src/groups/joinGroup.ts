import { assertCanJoinGroup, type CommandInput, getMembershipId } from '@crosscourt/domain';

import { getGroupDepartures, getRemovedMembers } from './groupStore';
import { createMembership, getMembership } from './memberships';
import { type CommandContext, runTransaction, type TransactionContext } from '../core/context';
import { getDocument, getRequiredDocument } from '../core/documents';

/** Makes the caller a member of `groupId`, unless they already are one. */
export async function addCallerToGroup(
  context: CommandContext & TransactionContext,
  groupId: string,
  { hasInviteCode }: { hasInviteCode: boolean },
): Promise<void> {
  const { transaction, collections, userId } = context;
  const groupRef = collections.groups.doc(groupId);
  const [group, membership, removal, user] = await Promise.all([
    getRequiredDocument(transaction, groupRef),
    getMembership(context, groupId, userId),
    getDocument(transaction, getRemovedMembers(context, groupId).doc(userId)),
    getRequiredDocument(transaction, collections.users.doc(userId)),
  ]);

  if (membership) return;
  assertCanJoinGroup(group, { hasInviteCode, isRemoved: removal !== null });

  transaction.update(groupRef, { memberCount: group.memberCount + 1 });
  createMembership(context, groupId, user, 'member');
  // Resuming an interrupted departure now would take a current member off their ladders.
  transaction.delete(getGroupDepartures(context).doc(getMembershipId(groupId, userId)));
}

export function joinGroup(
  commandContext: CommandContext,
  { groupId }: CommandInput<'joinGroup'>,
): Promise<void> {
  return runTransaction(commandContext, (context) =>
    addCallerToGroup(context, groupId, { hasInviteCode: false }),
  );
}
