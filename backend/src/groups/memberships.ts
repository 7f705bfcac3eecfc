import { DomainError, getMembershipId, type Membership } from '@crosscourt/domain';

import type { TransactionContext } from '../core/context';
import { getDocument, getDocumentsById, queryDocuments } from '../core/documents';

export function getMembership(
  { transaction, collections }: TransactionContext,
  groupId: string,
  userId: string,
): Promise<Membership | null> {
  return getDocument(transaction, collections.memberships.doc(getMembershipId(groupId, userId)));
}

export async function assertGroupMember(
  context: TransactionContext,
  groupId: string,
  userId: string,
): Promise<Membership> {
  const membership = await getMembership(context, groupId, userId);
  if (!membership)
    throw new DomainError('not_group_member', `user ${userId} is not a member of group ${groupId}`);
  return membership;
}

export async function assertGroupAdmin(
  context: TransactionContext,
  groupId: string,
  userId: string,
): Promise<void> {
  const membership = await getMembership(context, groupId, userId);
  if (membership?.role !== 'admin') {
    throw new DomainError('not_group_admin', `user ${userId} is not an admin of group ${groupId}`);
  }
}

export async function getGroupAdminIds(
  { transaction, collections }: TransactionContext,
  groupId: string,
): Promise<string[]> {
  const admins = await queryDocuments(
    transaction,
    collections.memberships.where('groupId', '==', groupId).where('role', '==', 'admin'),
  );
  return admins.map((membership) => membership.userId);
}

export async function hasSharedGroup(
  { transaction, collections }: TransactionContext,
  userId: string,
  otherId: string,
): Promise<boolean> {
  const ownMemberships = await queryDocuments(
    transaction,
    collections.memberships.where('userId', '==', userId),
  );
  const candidateIds = ownMemberships.map(({ groupId }) => getMembershipId(groupId, otherId));
  const sharedMemberships = await getDocumentsById(transaction, collections.memberships, candidateIds);
  return sharedMemberships.length > 0;
}
