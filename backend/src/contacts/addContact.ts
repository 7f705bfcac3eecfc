import { type CommandInput, DomainError, getContactStatus } from '@crosscourt/domain';

import { assertNotBlocked, createContact, createContactRequest, getConnections } from './connections';
import { type CommandContext, runTransaction, type TransactionContext } from '../core/context';
import { checkDailyLimit } from '../core/dailyLimits';
import { getRequiredDocument } from '../core/documents';
import { createNotifications } from '../notifications/createNotifications';

/**
 * Makes the caller and `otherId` contacts if `otherId` has agreed, by a request of their own or by
 * sharing their invite code. Otherwise sends them a request.
 */
export async function connectCallerToPlayer(
  context: CommandContext & TransactionContext,
  otherId: string,
  { hasInviteCode }: { hasInviteCode: boolean },
): Promise<void> {
  const { transaction, collections, userId } = context;
  if (otherId === userId)
    throw new DomainError('contact_is_self', `user ${userId} cannot be their own contact`);

  const [connections] = await Promise.all([
    getConnections(context, userId),
    getRequiredDocument(transaction, collections.users.doc(userId)),
    getRequiredDocument(transaction, collections.users.doc(otherId)),
    assertNotBlocked(context, userId, [otherId]),
  ]);
  const status = getContactStatus(connections, otherId);
  if (status === 'contact') return;

  // One id per sender, so that cancelling and resending a request does not fill the recipient's inbox.
  const notification = {
    id: `contact_${userId}`,
    actorId: userId,
    link: { type: 'profile', id: userId },
  } as const;

  if (hasInviteCode || status === 'incoming') {
    createContact(context, userId, otherId);
    createNotifications(context, [otherId], { ...notification, kind: 'contact_added' });
  } else if (status === 'none') {
    const recordOutreach = await checkDailyLimit(context, userId, 'outreach');
    recordOutreach();
    createContactRequest(context, userId, otherId);
    createNotifications(context, [otherId], { ...notification, kind: 'contact_requested' });
  }
}

export function addContact(
  commandContext: CommandContext,
  { userId }: CommandInput<'addContact'>,
): Promise<void> {
  return runTransaction(commandContext, (context) =>
    connectCallerToPlayer(context, userId, { hasInviteCode: false }),
  );
}
