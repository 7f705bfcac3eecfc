import { removeLadderPlayer } from '@crosscourt/domain';

import { updateLadder } from './ladderStore';
import type { ServerContext } from '../core/context';

/** Removes `userId` and their pair invitations from every ladder of `groupId`. Safe to repeat. */
export async function removeFromLadders(
  context: ServerContext,
  groupId: string,
  userId: string,
): Promise<void> {
  const snapshot = await context.collections.ladders.where('groupId', '==', groupId).select().get();

  for (const { id: ladderId } of snapshot.docs) {
    await updateLadder(context, ladderId, (ladder) =>
      removeLadderPlayer(ladder, { userId, now: context.now }),
    );
  }
}
