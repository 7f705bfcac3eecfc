import {
  acceptLadderInvitation,
  addLadderInvitation,
  appendLadderEntries,
  type CommandInput,
  endAwayMode,
  findPlayerLadderEntry,
  hasLadderInvitation,
  removeLadderInvitation,
  removeLadderPlayer,
  startAwayMode,
} from '@crosscourt/domain';

import { updateLadder } from './ladderStore';
import { assertNotBlocked } from '../contacts/connections';
import type { CommandContext, TransactionContext } from '../core/context';
import { checkDailyLimit } from '../core/dailyLimits';
import { assertGroupAdmin, assertGroupMember } from '../groups/memberships';

export function joinLadder(
  commandContext: CommandContext,
  { ladderId }: CommandInput<'joinLadder'>,
): Promise<void> {
  const { userId } = commandContext;
  return updateLadder(commandContext, ladderId, async (ladder, context) => {
    await assertGroupMember(context, ladder.groupId, userId);
    return appendLadderEntries(ladder, [[userId]], commandContext);
  });
}

export function leaveLadder(
  context: CommandContext,
  { ladderId }: CommandInput<'leaveLadder'>,
): Promise<void> {
  return updateLadder(context, ladderId, (ladder) => removeLadderPlayer(ladder, context));
}

async function assertPairAllowed(
  context: TransactionContext,
  groupId: string,
  userId: string,
  partnerId: string,
): Promise<void> {
  await assertGroupMember(context, groupId, userId);
  await assertGroupMember(context, groupId, partnerId);
  await assertNotBlocked(context, userId, [partnerId]);
}

export function inviteLadderPartner(
  commandContext: CommandContext,
  { ladderId, partnerId }: CommandInput<'inviteLadderPartner'>,
): Promise<void> {
  const { userId } = commandContext;
  return updateLadder(commandContext, ladderId, async (ladder, context) => {
    if (hasLadderInvitation(ladder, userId, partnerId)) return { ladder, effects: [] };

    await assertPairAllowed(context, ladder.groupId, userId, partnerId);
    const recordUsage = await checkDailyLimit(context, userId, 'outreach');
    recordUsage();
    return addLadderInvitation(ladder, partnerId, commandContext);
  });
}

export function acceptLadderPartner(
  commandContext: CommandContext,
  { ladderId, partnerId }: CommandInput<'acceptLadderPartner'>,
): Promise<void> {
  return updateLadder(commandContext, ladderId, async (ladder, context) => {
    const update = acceptLadderInvitation(ladder, partnerId, commandContext);
    await assertPairAllowed(context, ladder.groupId, commandContext.userId, partnerId);
    return update;
  });
}

export function cancelLadderInvitation(
  context: CommandContext,
  { ladderId, partnerId }: CommandInput<'cancelLadderInvitation'>,
): Promise<void> {
  return updateLadder(context, ladderId, (ladder) => removeLadderInvitation(ladder, partnerId, context));
}

export function startLadderAway(
  context: CommandContext,
  input: CommandInput<'startLadderAway'>,
): Promise<void> {
  return updateLadder(context, input.ladderId, (ladder) => startAwayMode(ladder, input.dayCount, context));
}

export function endLadderAway(
  commandContext: CommandContext,
  { ladderId, entryId }: CommandInput<'endLadderAway'>,
): Promise<void> {
  const { userId } = commandContext;
  return updateLadder(commandContext, ladderId, async (ladder, context) => {
    const isOwnEntry = findPlayerLadderEntry(ladder, userId)?.id === entryId;
    if (!isOwnEntry) await assertGroupAdmin(context, ladder.groupId, userId);
    return endAwayMode(ladder, entryId, commandContext);
  });
}
