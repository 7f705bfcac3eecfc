import { type CommandInput, DomainError } from '@crosscourt/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { assertNotBlocked, getConnections } from './connections';
import { type CommandContext, runTransaction, type TransactionContext } from '../core/context';
import { checkDailyLimit } from '../core/dailyLimits';
import { getRequiredDocument } from '../core/documents';
import { createNotifications } from '../notifications/createNotifications';

function writeContact(
  { transaction, collections }: TransactionContext,
  ownerId: string,
  contactId: string,
): void {
  transaction.set(
    collections.getConnectionsRef(ownerId),
    {
      contactIds: FieldValue.arrayUnion(contactId),
      incomingRequestIds: FieldValue.arrayRemove(contactId),
      outgoingRequestIds: FieldValue.arrayRemove(contactId),
    },
    { merge: true },
  );
}

function writeRequest(
  { transaction, collections }: TransactionContext,
  senderId: string,
  recipientId: string,
): void {
  transaction.set(
    collections.getConnectionsRef(senderId),
    { outgoingRequestIds: FieldValue.arrayUnion(recipientId) },
    { merge: true },
  );
  transaction.set(
    collections.getConnectionsRef(recipientId),
    { incomingRequestIds: FieldValue.arrayUnion(senderId) },
    { merge: true },
  );
}

export async function addContact(
  commandContext: CommandContext,
  { userId: otherId }: CommandInput<'addContact'>,
): Promise<void> {
  const { userId } = commandContext;
  if (otherId === userId)
    throw new DomainError('invalid_input', `user ${userId} cannot be their own contact`);

  await runTransaction(commandContext, async (context) => {
    const [connections] = await Promise.all([
      getConnections(context, userId),
      getRequiredDocument(context.transaction, context.collections.users.doc(otherId)),
      assertNotBlocked(context, userId, [otherId]),
    ]);
    if (connections.contactIds.includes(otherId) || connections.outgoingRequestIds.includes(otherId)) return;

    const link = { type: 'profile', id: userId } as const;
    if (connections.incomingRequestIds.includes(otherId)) {
      writeContact(context, userId, otherId);
      writeContact(context, otherId, userId);
      createNotifications(context, [otherId], { kind: 'contact_added', actorId: userId, link });
      return;
    }

    const recordOutreach = await checkDailyLimit(context, userId, 'outreach');
    recordOutreach();
    writeRequest(context, userId, otherId);
    createNotifications(context, [otherId], { kind: 'contact_requested', actorId: userId, link });
  });
}
