import type { Group, GroupRole, Membership } from '@crosscourt/domain';

import { type QueryState, useLiveDocument, useLiveList } from './useLiveQuery';
import { getGroupSpec, getOwnMembershipsSpec } from '../api/groups';
import { useUserId } from '../context/AccountContext';

export function useGroup(groupId: string): QueryState<Group | null> {
  return useLiveDocument(getGroupSpec(groupId));
}

export function useOwnMemberships(): QueryState<Membership[]> {
  return useLiveList(getOwnMembershipsSpec(useUserId()));
}

/** Returns the viewer's role in the group, or null if they are not known to be a member. */
export function useGroupRole(groupId: string | null): GroupRole | null {
  return useOwnMemberships().data?.find((membership) => membership.groupId === groupId)?.role ?? null;
}
