import {
  getOpponentIds,
  getSearchPrefix,
  isNameMatch,
  type Membership,
  removeDuplicates,
  splitIntoChunks,
  type User,
} from '@crosscourt/domain';
import { useEffect } from 'react';

import { FORM_HISTORY_LENGTH, useRecentActivities } from './activities';
import { useOwnMemberships } from './groups';
import { useDebouncedValue } from './useDebouncedValue';
import { type ListState, useLiveList, useLiveLists } from './useLiveQuery';
import { useConnections, useUsers } from './users';
import { getGroupMembersSpec, getMembershipsAmongSpec } from '../api/groups';
import { MAX_IN_FILTER_LENGTH } from '../api/querySpecs';
import { getUserSearchSpec } from '../api/users';
import { useUserId } from '../context/AccountContext';

/** A search that has found no member among this many matching players stops reading further pages. */
const MAX_SCANNED_PLAYER_COUNT = 320;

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

/** Returns the memberships of `groupIds` whose player matches `searchText`. */
function useMemberSearch(groupIds: readonly string[], searchText: string): ListState<Membership> {
  // Memberships hold no names, so the search finds players first and then their memberships.
  const playersQuery = usePlayerSearch(groupIds.length > 0 ? searchText : '');
  const playerIds = playersQuery.data?.map((user) => user.id) ?? [];
  const chunks = splitIntoChunks(playerIds, MAX_IN_FILTER_LENGTH);
  const membershipsQuery = useLiveLists(
    groupIds.flatMap((groupId) => chunks.map((chunk) => getMembershipsAmongSpec(groupId, chunk))),
  );

  const needsNextPage = membershipsQuery.data?.length === 0 && playerIds.length < MAX_SCANNED_PLAYER_COUNT;
  useEffect(() => {
    if (needsNextPage) playersQuery.loadMore();
  });

  return {
    ...playersQuery,
    data: playersQuery.data && membershipsQuery.data,
    error: playersQuery.error ?? membershipsQuery.error,
  };
}

/** Returns a group's memberships: all of them in pages, or those of the players matching `searchText`. */
export function useGroupMemberships(groupId: string, searchText: string): ListState<Membership> {
  const isSearching = getSearchPrefix(searchText) !== null;
  const allMembersQuery = useLiveList(isSearching ? null : getGroupMembersSpec(groupId));
  const foundMembersQuery = useMemberSearch([groupId], searchText);
  return isSearching ? foundMembersQuery : allMembersQuery;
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

  const { data: foundMembers = [], loadMore } = useMemberSearch(groupIds, searchText);
  const { data: firstMembers = [] } = useLiveLists(
    searchText.trim() === '' ? groupIds.map(getGroupMembersSpec) : [],
  );

  const playerIds = removeDuplicates([
    ...knownUsers.flatMap((user) => (user && isNameMatch(user.name, searchText) ? [user.id] : [])),
    ...[...foundMembers, ...firstMembers].map((membership) => membership.userId),
  ]);
  return { playerIds: playerIds.filter((id) => id !== viewerId && !blockedIds.includes(id)), loadMore };
}
