import { type CommandInput, DomainError, type InvitePreview } from '@crosscourt/domain';

import { getInviteCodes, type InviteOwner } from './inviteStore';
import { connectCallerToPlayer } from '../contacts/addContact';
import { type CommandContext, runTransaction } from '../core/context';
import { checkDailyLimit } from '../core/dailyLimits';
import { getDocument } from '../core/documents';
import { addCallerToGroup } from '../groups/joinGroup';

/**
 * Returns the owner of `code`. A wrong code is counted in a transaction that commits before the error is
 * thrown. Past the daily limit a correct code is refused too, or guessing could simply continue.
 */
async function resolveInviteCode(commandContext: CommandContext, code: string): Promise<InviteOwner> {
  const owner = await runTransaction(commandContext, async (context) => {
    const recordWrongCode = await checkDailyLimit(context, context.userId, 'wrong_invite_code');
    const storedOwner = await getDocument(context.transaction, getInviteCodes(context).doc(code));

    if (storedOwner === null) recordWrongCode();
    return storedOwner;
  });

  if (owner === null) {
    throw new DomainError('wrong_invite_code', `user ${commandContext.userId} sent an unknown invite code`);
  }
  return owner;
}

export async function previewInvite(
  context: CommandContext,
  { code }: CommandInput<'previewInvite'>,
): Promise<InvitePreview> {
  const { type, id } = await resolveInviteCode(context, code);
  if (type === 'player') return { type, userId: id };

  const group = (await context.collections.groups.doc(id).get()).data();
  if (!group) throw new DomainError('wrong_invite_code', `group ${id} has been deleted`);
  return { type, group };
}

export async function acceptInvite(
  commandContext: CommandContext,
  { code }: CommandInput<'acceptInvite'>,
): Promise<void> {
  const { type, id } = await resolveInviteCode(commandContext, code);

  await runTransaction(commandContext, (context) =>
    type === 'group'
      ? addCallerToGroup(context, id, { hasInviteCode: true })
      : connectCallerToPlayer(context, id, { hasInviteCode: true }),
  );
}
