import { listConnectedIds } from '@crosscourt/domain';

import { getConnections, removeConnection } from './connections';
import { runTransaction, type ServerContext, type TransactionContext } from '../core/context';
import { deleteInvite } from '../invites/inviteStore';

const BATCH_SIZE = 50;

/** Removes up to `BATCH_SIZE` connections of `userId`, and returns true if more remain. */
async function removeConnectionBatch(context: TransactionContext, userId: string): Promise<boolean> {
  const connectedIds = listConnectedIds(await getConnections(context, userId));

  for (const otherId of connectedIds.slice(0, BATCH_SIZE)) removeConnection(context, userId, otherId);
  return connectedIds.length > BATCH_SIZE;
}

/** Deletes the personal code of `userId`, and their contacts and requests on both sides. Safe to repeat. */
export async function deleteContactData(serverContext: ServerContext, userId: string): Promise<void> {
  await runTransaction(serverContext, (context) => deleteInvite(context, { type: 'player', id: userId }));

  let hasMore = true;
  while (hasMore)
    hasMore = await runTransaction(serverContext, (context) => removeConnectionBatch(context, userId));
}
