import { getMembershipId, type Group } from '@crosscourt/domain';

import { deleteGroupContent } from './deleteGroupContent';
import { getDeletedGroups, getGroupDepartures } from './groupStore';
import type { ServerContext, TransactionContext } from '../core/context';
import { processInPages } from '../core/processInPages';
import { removeFromLadders } from '../ladders/removeFromLadders';
import { withdrawFromTournaments } from '../tournaments/withdrawFromTournaments';

/**
 * Ends the membership of `userId`, and deletes the group if they were its last member. The cleanup does
 * not fit in one transaction, so this records it as pending for `completeDeparture`.
 */
export function startDeparture(context: TransactionContext, group: Group, userId: string): void {
  const { transaction, collections, now } = context;
  const groupRef = collections.groups.doc(group.id);
  const membershipId = getMembershipId(group.id, userId);
  const memberCount = group.memberCount - 1;
  const isGroupDeleted = memberCount === 0;

  transaction.delete(collections.memberships.doc(membershipId));
  transaction.set(getGroupDepartures(context).doc(membershipId), {
    groupId: group.id,
    userId,
    isGroupDeleted,
  });

  if (isGroupDeleted) {
    transaction.delete(groupRef);
    transaction.set(getDeletedGroups(context).doc(group.id), { deletedAt: now });
  } else {
    transaction.update(groupRef, { memberCount });
  }
}

/** Runs the pending cleanup of `membershipId`, if there is one. Safe to repeat. */
export async function completeDeparture(context: ServerContext, membershipId: string): Promise<void> {
  const departureRef = getGroupDepartures(context).doc(membershipId);
  const departure = (await departureRef.get()).data();
  if (!departure) return;

  const { groupId, userId, isGroupDeleted } = departure;
  if (isGroupDeleted) {
    await deleteGroupContent(context, groupId);
  } else {
    await removeFromLadders(context, groupId, userId);
    await withdrawFromTournaments(context, groupId, userId);
  }
  await departureRef.delete();
}

/** Completes every departure whose command was interrupted. */
export function resumeGroupDepartures(context: ServerContext): Promise<void> {
  return processInPages(getGroupDepartures(context), (snapshot) => completeDeparture(context, snapshot.id));
}
