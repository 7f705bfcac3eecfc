import {
  getOpponentIds,
  isNameMatch,
  removeDuplicates,
  splitIntoChunks,
  type User,
} from '@crosscourt/domain';

import { FORM_HISTORY_LENGTH, useRecentActivities } from './activities';
import { useOwnMemberships } from './groups';
import { useDebouncedValue } from './useDebouncedValue';
import { type ListState, useLiveList, useLiveLists } from './useLiveQuery';
import { useConnections, useUsers } from './users';
import { getGroupMembersSpec, getMembershipsAmongSpec } from '../api/groups';
import { getUserSearchSpec } from '../api/users';
import { useUserId } from '../context/AccountContext';

/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_FILTER_LENGTH = 30;

/** Returns recent opponents, then recent partners, then contacts, without the viewer or blocked players. */
export function useKnownPlayerIds(): string[] {
  const userId = useUserId();
  const { contactIds, blockedIds } = useConnections();
  const { data: activities = [] } = useRecentActivities(FORM_HISTORY_LENGTH);

  const opponentIds = activities.flatMap(({ match }) => (match ? getOpponentIds(match, userId) : []));
  const participantIds = activities.flatMap((activity) => activity.participantIds);
  return removeDuplicates([...opponentIds, ...participantIds, ...contactIds]).filter(
    (id) => id !== userId && !blockedIds.includes(id),
  );
}

/** Searches every player by name. `data` is undefined while the search text has no word. */
export function usePlayerSearch(searchText: string): ListState<User> {
  const query = useLiveList(getUserSearchSpec(useDebouncedValue(searchText)));
  return { ...query, data: query.data?.filter((user) => isNameMatch(user.name, searchText)) };
}

/** Returns those of `userIds` who belong to at least one of `groupIds`. */
export function useMemberIdsAmong(groupIds: readonly string[], userIds: readonly string[]): string[] {
  const chunks = splitIntoChunks(userIds, MAX_IN_FILTER_LENGTH);
  const { data: memberships = [] } = useLiveLists(
    groupIds.flatMap((groupId) => chunks.map((chunk) => getMembershipsAmongSpec(groupId, chunk))),
  );
  return userIds.filter((userId) => memberships.some((membership) => membership.userId === userId));
}

/**
 * Returns the players matching `searchText` whom the viewer may name in a match: `preferredIds`, known
 * players, then members of the viewer's groups. Offline it still returns the cached ones.
 */
export function useConnectedPlayerIds(
  searchText: string,
  preferredIds: readonly string[],
): { playerIds: string[]; loadMore: () => void } {
  const viewerId = useUserId();
  const { blockedIds } = useConnections();
  const groupIds = useOwnMemberships().data?.map(({ groupId }) => groupId) ?? [];
  const knownUsers = useUsers([...preferredIds, ...useKnownPlayerIds()]);

  const { data: foundUsers = [], loadMore } = usePlayerSearch(searchText);
  const foundMemberIds = useMemberIdsAmong(
    groupIds,
    foundUsers.map((user) => user.id),
  );
  const { data: firstMembers = [] } = useLiveLists(
    searchText.trim() === '' ? groupIds.map(getGroupMembersSpec) : [],
  );

  const playerIds = removeDuplicates([
    ...knownUsers.flatMap((user) => (user && isNameMatch(user.name, searchText) ? [user.id] : [])),
    ...foundMemberIds,
    ...firstMembers.map((membership) => membership.userId),
  ]);
  return { playerIds: playerIds.filter((id) => id !== viewerId && !blockedIds.includes(id)), loadMore };
}

/** Returns the ids of a group's members: all of them in pages, or those matching `searchText`. */
export function useGroupMemberSearch(groupId: string, searchText: string): ListState<string> {
  const isSearching = searchText.trim() !== '';
  const membersQuery = useLiveList(isSearching ? null : getGroupMembersSpec(groupId));
  const searchQuery = usePlayerSearch(searchText);
  const foundMemberIds = useMemberIdsAmong([groupId], searchQuery.data?.map((user) => user.id) ?? []);

  if (isSearching) return { ...searchQuery, data: searchQuery.data && foundMemberIds };
  return { ...membersQuery, data: membersQuery.data?.map((membership) => membership.userId) };
}
