import {
  DomainError,
  getMembershipId,
  type Group,
  type GroupRole,
  type Membership,
  type User,
} from '@crosscourt/domain';

import type { CommandContext, TransactionContext } from '../core/context';
import { getDocument, getDocumentsById, getRequiredDocument, queryDocuments } from '../core/documents';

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

/** Returns the group, or throws if the caller is not one of its admins. */
export async function getAdministeredGroup(
  context: CommandContext & TransactionContext,
  groupId: string,
): Promise<Group> {
  await assertGroupAdmin(context, groupId, context.userId);
  return getRequiredDocument(context.transaction, context.collections.groups.doc(groupId));
}

/** Returns the membership of a player whom the caller has named, or throws if they have none. */
export async function getTargetMembership(
  context: TransactionContext,
  groupId: string,
  userId: string,
): Promise<Membership> {
  const membership = await getMembership(context, groupId, userId);
  if (membership) return membership;
  throw new DomainError('group_member_not_found', `userId ${userId} not found in group ${groupId}`);
}

export function createMembership(
  { transaction, collections, now }: TransactionContext,
  groupId: string,
  { id: userId, searchPrefixes }: User,
  role: GroupRole,
): void {
  const id = getMembershipId(groupId, userId);
  transaction.create(collections.memberships.doc(id), {
    id,
    groupId,
    userId,
    role,
    joinedAt: now,
    searchPrefixes,
  });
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

export function getUserMemberships(
  { transaction, collections }: TransactionContext,
  userId: string,
): Promise<Membership[]> {
  return queryDocuments(transaction, collections.memberships.where('userId', '==', userId));
}

export async function hasSharedGroup(
  context: TransactionContext,
  userId: string,
  otherId: string,
): Promise<boolean> {
  const { transaction, collections } = context;
  const ownMemberships = await getUserMemberships(context, userId);
  const candidateIds = ownMemberships.map(({ groupId }) => getMembershipId(groupId, otherId));
  const sharedMemberships = await getDocumentsById(transaction, collections.memberships, candidateIds);
  return sharedMemberships.length > 0;
}
