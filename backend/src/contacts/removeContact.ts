import { type CommandInput, listConnectedIds } from '@crosscourt/domain';

import { getConnections, removeConnection } from './connections';
import { type CommandContext, runTransaction } from '../core/context';

export async function removeContact(
  commandContext: CommandContext,
  { userId: otherId }: CommandInput<'removeContact'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const connections = await getConnections(context, context.userId);
    if (listConnectedIds(connections).includes(otherId)) removeConnection(context, context.userId, otherId);
  });
}
