import { type CommandInput, DomainError, getMembershipId } from '@crosscourt/domain';

import { getMembership } from './memberships';
import { type CommandContext, runTransaction } from '../core/context';
import { getRequiredDocument } from '../core/documents';

export async function joinGroup(
  commandContext: CommandContext,
  { groupId }: CommandInput<'joinGroup'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const { transaction, collections, userId, now } = context;
    const groupRef = collections.groups.doc(groupId);
    const [group, membership] = await Promise.all([
      getRequiredDocument(transaction, groupRef),
      getMembership(context, groupId, userId),
    ]);

    if (membership) return;
    if (!group.isListed) throw new DomainError('permission_denied', `group ${groupId} is invite-only`);

    const membershipId = getMembershipId(groupId, userId);
    transaction.update(groupRef, { memberCount: group.memberCount + 1 });
    transaction.create(collections.memberships.doc(membershipId), {
      id: membershipId,
      groupId,
      userId,
      role: 'member',
      joinedAt: now,
    });
  });
}
