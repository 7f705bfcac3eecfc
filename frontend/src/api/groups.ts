import type { Group, Membership } from '@crosscourt/domain';

import type { DocumentSpec, ListSpec } from './querySpecs';

export function getGroupSpec(groupId: string): DocumentSpec<Group> {
  return { path: `groups/${groupId}` };
}

export function getOwnMembershipsSpec(userId: string): ListSpec<Membership> {
  return { path: 'memberships', filters: [['userId', '==', userId]], limit: 200 };
}

export function getGroupMembersSpec(groupId: string): ListSpec<Membership> {
  return {
    path: 'memberships',
    filters: [['groupId', '==', groupId]],
    order: [['joinedAt', 'asc']],
    limit: 20,
  };
}

/** `userIds` may hold at most 30 ids. */
export function getMembershipsAmongSpec(groupId: string, userIds: string[]): ListSpec<Membership> {
  return {
    path: 'memberships',
    filters: [
      ['groupId', '==', groupId],
      ['userId', 'in', userIds],
    ],
    limit: userIds.length,
  };
}
