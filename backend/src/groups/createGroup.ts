import { buildSearchPrefixes, type CommandInput } from '@crosscourt/domain';

import { getDeletedGroups } from './groupStore';
import { createMembership } from './memberships';
import { updateGroupFields } from './updateGroup';
import { type CommandContext, runTransaction } from '../core/context';
import { getDocument, getRequiredDocument } from '../core/documents';
import { createInviteCode, getInviteDetailsRef, type InviteOwner } from '../invites/inviteStore';

export async function createGroup(
  commandContext: CommandContext,
  { groupId, ...fields }: CommandInput<'createGroup'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const { transaction, collections, userId } = context;
    const groupRef = collections.groups.doc(groupId);
    const [existingGroup, deletedGroup, user] = await Promise.all([
      getDocument(transaction, groupRef),
      getDocument(transaction, getDeletedGroups(context).doc(groupId)),
      getRequiredDocument(transaction, collections.users.doc(userId)),
    ]);

    // After a lost reply the form is sent again, possibly edited. Anyone but an admin is refused.
    if (existingGroup || deletedGroup) return updateGroupFields(context, { groupId, ...fields });

    transaction.create(groupRef, {
      ...fields,
      id: groupId,
      searchPrefixes: buildSearchPrefixes(fields.name),
      memberCount: 1,
    });
    createMembership(context, groupId, user, 'admin');

    const inviteOwner: InviteOwner = { type: 'group', id: groupId };
    createInviteCode(context, inviteOwner);
    transaction.set(getInviteDetailsRef(context, inviteOwner), { createdBy: userId }, { merge: true });
  });
}
