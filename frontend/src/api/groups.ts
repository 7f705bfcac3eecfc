import {
  getMembershipId,
  getSearchPrefix,
  type Group,
  type Membership,
  type RemovedMember,
} from '@crosscourt/domain';

import type { DocumentSpec, ListSpec } from './querySpecs';

export function getGroupSpec(groupId: string): DocumentSpec<Group> {
  return { path: `groups/${groupId}` };
}

/** Listed groups, largest first: those matching the longest word of `searchText`, or all if it has none. */
export function getListedGroupsSpec(searchText: string): ListSpec<Group> {
  const prefix = getSearchPrefix(searchText);
  const filters: ListSpec<Group>['filters'] = [['isListed', '==', true]];
  if (prefix !== null) filters.push(['searchPrefixes', 'array-contains', prefix]);

  return { path: 'groups', filters, order: [['memberCount', 'desc']], limit: 20 };
}

export function getMembershipSpec(groupId: string, userId: string): DocumentSpec<Membership> {
  return { path: `memberships/${getMembershipId(groupId, userId)}` };
}

export function getOwnMembershipsSpec(userId: string): ListSpec<Membership> {
  return { path: 'memberships', filters: [['userId', '==', userId]], limit: 200 };
}

/** Admins first, because `admin` sorts before `member`, and then in order of joining. */
export function getGroupMembersSpec(groupId: string): ListSpec<Membership> {
  return {
    path: 'memberships',
    filters: [['groupId', '==', groupId]],
    order: [
      ['role', 'asc'],
      ['joinedAt', 'asc'],
    ],
    limit: 20,
  };
}

export function getMemberSearchSpec(groupId: string, searchPrefix: string): ListSpec<Membership> {
  return {
    path: 'memberships',
    filters: [
      ['groupId', '==', groupId],
      ['searchPrefixes', 'array-contains', searchPrefix],
    ],
    limit: 20,
  };
}

export function getRemovedMembersSpec(groupId: string): ListSpec<RemovedMember> {
  return { path: `groups/${groupId}/removedMembers`, order: [['removedAt', 'desc']], limit: 20 };
}
