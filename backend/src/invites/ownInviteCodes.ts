import type { CommandInput } from '@crosscourt/domain';

import { createInviteCode, findInviteCode, getInviteCodes, type InviteOwner } from './inviteStore';
import { type CommandContext, runTransaction } from '../core/context';
import { assertGroupAdmin, assertGroupMember } from '../groups/memberships';

function getInviteOwner(userId: string, groupId: string | null): InviteOwner {
  return groupId === null ? { type: 'player', id: userId } : { type: 'group', id: groupId };
}

/** Returns the code of one of the caller's groups, or their personal code, which the first call creates. */
export function getInviteCode(
  commandContext: CommandContext,
  { groupId }: CommandInput<'getInviteCode'>,
): Promise<string> {
  return runTransaction(commandContext, async (context) => {
    if (groupId !== null) await assertGroupMember(context, groupId, context.userId);

    const owner = getInviteOwner(context.userId, groupId);
    return (await findInviteCode(context, owner)) ?? createInviteCode(context, owner);
  });
}

export function replaceInviteCode(
  commandContext: CommandContext,
  { groupId }: CommandInput<'replaceInviteCode'>,
): Promise<string> {
  return runTransaction(commandContext, async (context) => {
    if (groupId !== null) await assertGroupAdmin(context, groupId, context.userId);

    const owner = getInviteOwner(context.userId, groupId);
    const previousCode = await findInviteCode(context, owner);

    if (previousCode !== null) context.transaction.delete(getInviteCodes(context).doc(previousCode));
    return createInviteCode(context, owner);
  });
}
