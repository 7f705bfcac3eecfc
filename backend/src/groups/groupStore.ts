import type { Instant, RemovedMember } from '@crosscourt/domain';
import type { CollectionReference } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

/** Stored at `groupDepartures/{membershipId}` from the end of a membership until its cleanup is complete. */
export interface GroupDeparture {
  groupId: string;
  userId: string;
  isGroupDeleted: boolean;
}

export const REMOVED_MEMBERS_COLLECTION_NAME = 'removedMembers';

export function getRemovedMembers(
  { firestore }: ServerContext,
  groupId: string,
): CollectionReference<RemovedMember> {
  return getCollection(firestore, `groups/${groupId}/${REMOVED_MEMBERS_COLLECTION_NAME}`);
}

export function getGroupDepartures({ firestore }: ServerContext): CollectionReference<GroupDeparture> {
  return getCollection(firestore, 'groupDepartures');
}

/** Matches keep their `groupId`, so the admin of a new group with a reused id could read the old group's. */
export function getDeletedGroups({ firestore }: ServerContext): CollectionReference<{ deletedAt: Instant }> {
  return getCollection(firestore, 'deletedGroups');
}
