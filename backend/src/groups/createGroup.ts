import { buildSearchPrefixes, type CommandInput, getMembershipId } from '@crosscourt/domain';

import { assertGroupAdmin } from './memberships';
import { type CommandContext, runTransaction } from '../core/context';
import { getDocument } from '../core/documents';

export async function createGroup(
  commandContext: CommandContext,
  { groupId, ...fields }: CommandInput<'createGroup'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const { transaction, collections, userId, now } = context;
    const groupRef = collections.groups.doc(groupId);

    const isRepeat = (await getDocument(transaction, groupRef)) !== null;
    if (isRepeat) return assertGroupAdmin(context, groupId, userId);

    const membershipId = getMembershipId(groupId, userId);
    transaction.create(groupRef, {
      ...fields,
      id: groupId,
      searchPrefixes: buildSearchPrefixes(fields.name),
      memberCount: 1,
    });
    transaction.create(collections.memberships.doc(membershipId), {
      id: membershipId,
      groupId,
      userId,
      role: 'admin',
      joinedAt: now,
    });
  });
}
