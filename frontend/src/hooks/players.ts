import {
  buildSearchPrefixes,
  getOpponentIds,
  getSearchPrefix,
  isNameMatch,
  type Membership,
  removeDuplicates,
  type User,
} from '@crosscourt/domain';
import { useEffect } from 'react';

import { FORM_HISTORY_LENGTH, useRecentActivities } from './activities';
import { useOwnMemberships } from './groups';
import { useDebouncedValue } from './useDebouncedValue';
import { type ListState, useLiveList, useLiveLists } from './useLiveQuery';
import { useConnections, useUsers } from './users';
import { getGroupMembersSpec, getMemberSearchSpec } from '../api/groups';
import { getUserSearchSpec } from '../api/users';
import { useUserId } from '../context/AccountContext';

/** A member search loads further pages until it has this many matches. */
const MIN_MATCH_COUNT = 20;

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
  const debouncedText = useDebouncedValue(searchText);
  const queryPrefix = getSearchPrefix(debouncedText);
  const query = useLiveLists(
    queryPrefix === null ? [] : groupIds.map((groupId) => getMemberSearchSpec(groupId, queryPrefix)),
  );

  // The query matches only the longest word, so the other words are checked here.
  const requiredPrefixes = buildSearchPrefixes(searchText);
  const matches = query.data?.filter(({ searchPrefixes }) =>
    requiredPrefixes.every((prefix) => searchPrefixes.includes(prefix)),
  );
  useEffect(() => {
    if (matches && matches.length < MIN_MATCH_COUNT) query.loadMore();
  });

  return { ...query, data: queryPrefix === null ? undefined : matches };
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
