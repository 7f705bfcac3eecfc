import { acceptLadderChallenge, type Challenge } from '@crosscourt/domain';

import { loadLadder } from './ladderStore';
import type { CommandContext, TransactionContext } from '../core/context';

/**
 * Returns a function that accepts `challenge` if it awaits the caller's answer, to be called once the
 * transaction has finished reading. A player who agrees a time must not forfeit for not answering.
 */
export async function prepareChallengeAcceptance(
  context: CommandContext & TransactionContext,
  challenge: Challenge | null,
): Promise<() => void> {
  if (challenge?.state !== 'pending' || !challenge.challengedPlayerIds.includes(context.userId)) {
    return () => undefined;
  }

  const { ladder, commitUpdate } = await loadLadder(context, challenge.ladderId);
  return () => commitUpdate(acceptLadderChallenge(ladder, challenge.id, context));
}
