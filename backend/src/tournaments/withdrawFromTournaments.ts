import type { Tournament } from '@crosscourt/domain';

import { writeWithdrawal } from './withdrawals';
import { runTransaction, type ServerContext } from '../core/context';
import { getDocument } from '../core/documents';

function hasEntryOrInvitation({ entrants, invitations }: Tournament, userId: string): boolean {
  return (
    entrants.includes(userId) ||
    invitations.some(({ inviterId, partnerId }) => inviterId === userId || partnerId === userId)
  );
}

/** Withdraws `userId` from every unfinished tournament of `groupId` by the ordinary rule. Safe to repeat. */
export async function withdrawFromTournaments(
  serverContext: ServerContext,
  groupId: string,
  userId: string,
): Promise<void> {
  const { docs: snapshots } = await serverContext.collections.tournaments
    .where('groupId', '==', groupId)
    .where('state', 'in', ['draft', 'open', 'running'])
    .get();

  for (const { ref } of snapshots.filter((snapshot) => hasEntryOrInvitation(snapshot.data(), userId))) {
    await runTransaction(serverContext, async (context) => {
      const tournament = await getDocument(context.transaction, ref);
      if (tournament) writeWithdrawal(context, tournament, userId, userId);
    });
  }
}
