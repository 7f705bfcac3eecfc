import {
  appendLadderEntries,
  applyLadderOrder,
  applyLadderSettings,
  buildLadder,
  closeLadder,
  type CommandInput,
  deleteLadderEntry,
  DomainError,
  getLadderRatingOrder,
  getMembershipId,
  removeDuplicates,
  reopenLadder,
} from '@crosscourt/domain';

import { updateLadderAsAdmin } from './ladderStore';
import { type CommandContext, runTransaction } from '../core/context';
import { getDocument, getDocumentsById } from '../core/documents';
import { assertGroupAdmin } from '../groups/memberships';

export function createLadder(
  commandContext: CommandContext,
  input: CommandInput<'createLadder'>,
): Promise<void> {
  return runTransaction(commandContext, async (context) => {
    const ladderRef = context.collections.ladders.doc(input.ladderId);
    await assertGroupAdmin(context, input.groupId, context.userId);
    const existingLadder = await getDocument(context.transaction, ladderRef);

    if (!existingLadder) {
      context.transaction.create(ladderRef, buildLadder(input, context.now));
    } else if (existingLadder.groupId !== input.groupId) {
      throw new DomainError('permission_denied', `ladderId ${input.ladderId} belongs to another group`);
    }
  });
}

export function editLadder(context: CommandContext, input: CommandInput<'editLadder'>): Promise<void> {
  return updateLadderAsAdmin(context, input.ladderId, (ladder) =>
    applyLadderSettings(ladder, input.settings),
  );
}

export function setLadderActive(
  context: CommandContext,
  input: CommandInput<'setLadderActive'>,
): Promise<void> {
  return updateLadderAsAdmin(context, input.ladderId, (ladder) =>
    input.active ? reopenLadder(ladder) : closeLadder(ladder, context.now),
  );
}

export function addLadderEntries(
  context: CommandContext,
  { ladderId, teams }: CommandInput<'addLadderEntries'>,
): Promise<void> {
  return updateLadderAsAdmin(context, ladderId, async (ladder, { transaction, collections }) => {
    const membershipIds = removeDuplicates(teams.flat()).map((userId) =>
      getMembershipId(ladder.groupId, userId),
    );
    const memberships = await getDocumentsById(transaction, collections.memberships, membershipIds);
    if (memberships.length < membershipIds.length) {
      throw new DomainError('not_group_member', `teams names a user outside group ${ladder.groupId}`);
    }
    return appendLadderEntries(ladder, teams, context);
  });
}

export function removeLadderEntry(
  context: CommandContext,
  input: CommandInput<'removeLadderEntry'>,
): Promise<void> {
  return updateLadderAsAdmin(context, input.ladderId, (ladder) =>
    deleteLadderEntry(ladder, input.entryId, context),
  );
}

export function reorderLadder(context: CommandContext, input: CommandInput<'reorderLadder'>): Promise<void> {
  return updateLadderAsAdmin(context, input.ladderId, (ladder) => applyLadderOrder(ladder, input));
}

export function orderLadderByRating(
  context: CommandContext,
  { ladderId, previousEntryIds }: CommandInput<'orderLadderByRating'>,
): Promise<void> {
  return updateLadderAsAdmin(context, ladderId, async (ladder, { transaction, collections }) => {
    const users = await getDocumentsById(transaction, collections.users, ladder.playerIds);
    return applyLadderOrder(ladder, { previousEntryIds, entryIds: getLadderRatingOrder(ladder, users) });
  });
}
