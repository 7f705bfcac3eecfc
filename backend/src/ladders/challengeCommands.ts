import {
  acceptLadderChallenge,
  type Challenge,
  type CommandInput,
  declineLadderChallenge,
  DomainError,
  extendChallengeDeadline,
  getOpenChallenge,
  issueLadderChallenge,
  type Ladder,
  type LadderUpdate,
  withdrawLadderChallenge,
} from '@crosscourt/domain';

import { loadLadder, updateLadder } from './ladderStore';
import { assertNotBlocked } from '../contacts/connections';
import { type CommandContext, runTransaction, type TransactionContext } from '../core/context';
import { getDocument, getRequiredDocument } from '../core/documents';
import { assertGroupAdmin } from '../groups/memberships';

export function sendChallenge(
  commandContext: CommandContext,
  input: CommandInput<'sendChallenge'>,
): Promise<void> {
  return updateLadder(commandContext, input.ladderId, async (ladder, context) => {
    const challengeRef = context.collections.challenges.doc(input.challengeId);
    const existingChallenge = await getDocument(context.transaction, challengeRef);
    if (existingChallenge?.challengerPlayerIds.includes(commandContext.userId))
      return { ladder, effects: [] };
    if (existingChallenge)
      throw new DomainError('permission_denied', `challengeId ${input.challengeId} is in use`);

    const update = issueLadderChallenge(ladder, input, commandContext);
    const { challengerPlayerIds, challengedPlayerIds } = getOpenChallenge(update.ladder, input.challengeId);
    for (const playerId of challengerPlayerIds)
      await assertNotBlocked(context, playerId, challengedPlayerIds);
    return update;
  });
}

function updateChallenge(
  commandContext: CommandContext,
  challengeId: string,
  operation: (
    ladder: Ladder,
    storedChallenge: Challenge,
    context: TransactionContext,
  ) => LadderUpdate | Promise<LadderUpdate>,
): Promise<void> {
  return runTransaction(commandContext, async (context) => {
    const challenge = await getRequiredDocument(
      context.transaction,
      context.collections.challenges.doc(challengeId),
    );
    const { ladder, commitUpdate } = await loadLadder(context, challenge.ladderId);
    commitUpdate(await operation(ladder, challenge, context));
  });
}

export function acceptChallenge(
  context: CommandContext,
  { challengeId }: CommandInput<'acceptChallenge'>,
): Promise<void> {
  return updateChallenge(context, challengeId, (ladder) =>
    acceptLadderChallenge(ladder, challengeId, context),
  );
}

export function declineChallenge(
  context: CommandContext,
  { challengeId }: CommandInput<'declineChallenge'>,
): Promise<void> {
  return updateChallenge(context, challengeId, (ladder, { state, rules }) => {
    const isRepeat = state === (rules.hasStrictForfeits ? 'forfeited' : 'declined');
    return isRepeat ? { ladder, effects: [] } : declineLadderChallenge(ladder, challengeId, context);
  });
}

export function withdrawChallenge(
  context: CommandContext,
  { challengeId }: CommandInput<'withdrawChallenge'>,
): Promise<void> {
  return updateChallenge(context, challengeId, (ladder, { state }) =>
    state === 'cancelled' ? { ladder, effects: [] } : withdrawLadderChallenge(ladder, challengeId, context),
  );
}

export function extendChallenge(
  commandContext: CommandContext,
  input: CommandInput<'extendChallenge'>,
): Promise<void> {
  return updateChallenge(commandContext, input.challengeId, async (ladder, { groupId }, context) => {
    await assertGroupAdmin(context, groupId, commandContext.userId);
    return extendChallengeDeadline(ladder, input, commandContext);
  });
}
