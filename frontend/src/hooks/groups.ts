import {
  type Group,
  type GroupRole,
  isNameMatch,
  type Membership,
  type RemovedMember,
} from '@crosscourt/domain';
import { useEffect } from 'react';

import { useDebouncedValue } from './useDebouncedValue';
import { type ListState, type QueryState, useLiveDocument, useLiveList } from './useLiveQuery';
import {
  getGroupMembersSpec,
  getGroupSpec,
  getListedGroupsSpec,
  getMembershipSpec,
  getOwnMembershipsSpec,
  getRemovedMembersSpec,
} from '../api/groups';
import { useUserId } from '../context/AccountContext';

const FIRST_MEMBER_COUNT = 3;

export function useGroup(groupId: string): QueryState<Group | null> {
  return useLiveDocument(getGroupSpec(groupId));
}

/** Returns the listed groups that match `searchText`, largest first. */
export function useListedGroups(searchText: string): ListState<Group> {
  const debouncedText = useDebouncedValue(searchText);
  const query = useLiveList(getListedGroupsSpec(debouncedText));
  const groups = query.data?.filter((group) => isNameMatch(group.name, debouncedText));

  // The server filters by one word only, so the first pages can hold no match of all the words.
  const needsNextPage = groups?.length === 0 && query.hasMore;
  useEffect(() => {
    if (needsNextPage) query.loadMore();
  });

  return { ...query, data: groups };
}

export function useOwnMemberships(): QueryState<Membership[]> {
  return useLiveList(getOwnMembershipsSpec(useUserId()));
}

/** `data` is null if the viewer is not a member. */
export function useOwnMembership(groupId: string): QueryState<Membership | null> {
  return useLiveDocument(getMembershipSpec(groupId, useUserId()));
}

/** Returns the viewer's role in the group, or null if they are not known to be a member. */
export function useGroupRole(groupId: string | null): GroupRole | null {
  return useOwnMemberships().data?.find((membership) => membership.groupId === groupId)?.role ?? null;
}

/** Returns the first few members of one of the viewer's groups, admins first. */
export function useFirstGroupMembers(groupId: string): Membership[] {
  return useLiveList({ ...getGroupMembersSpec(groupId), limit: FIRST_MEMBER_COUNT }).data ?? [];
}

export function useRemovedMembers(groupId: string): ListState<RemovedMember> {
  return useLiveList(getRemovedMembersSpec(groupId));
}
