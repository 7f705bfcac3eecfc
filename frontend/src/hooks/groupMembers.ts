import { getSearchPrefix, type Membership, splitIntoChunks } from '@crosscourt/domain';
import { useEffect } from 'react';

import { usePlayerSearch } from './players';
import { type ListState, useLiveList, useLiveLists } from './useLiveQuery';
import { getGroupMembersSpec, getMembershipsAmongSpec } from '../api/groups';
import { MAX_IN_FILTER_LENGTH } from '../api/querySpecs';

/** A search that has found no member among this many matching players stops reading further pages. */
const MAX_SCANNED_PLAYER_COUNT = 320;

/** Returns a group's memberships: all of them in pages, or those of the players matching `searchText`. */
export function useGroupMemberships(groupId: string, searchText: string): ListState<Membership> {
  const isSearching = getSearchPrefix(searchText) !== null;
  const allMembersQuery = useLiveList(isSearching ? null : getGroupMembersSpec(groupId));

  // Memberships hold no names, so the search finds players first and then their memberships.
  const playersQuery = usePlayerSearch(searchText);
  const playerIds = playersQuery.data?.map((user) => user.id) ?? [];
  const foundMembersQuery = useLiveLists(
    splitIntoChunks(playerIds, MAX_IN_FILTER_LENGTH).map((userIds) =>
      getMembershipsAmongSpec(groupId, userIds),
    ),
  );

  const needsNextPage =
    foundMembersQuery.data?.length === 0 &&
    playersQuery.hasMore &&
    playerIds.length < MAX_SCANNED_PLAYER_COUNT;
  useEffect(() => {
    if (needsNextPage) playersQuery.loadMore();
  });

  if (!isSearching) return allMembersQuery;
  return {
    ...playersQuery,
    data: playersQuery.data && foundMembersQuery.data,
    error: playersQuery.error ?? foundMembersQuery.error,
  };
}
