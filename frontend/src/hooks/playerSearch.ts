import { isNameMatch, type User } from '@crosscourt/domain';
import { useEffect } from 'react';

import { useDebouncedValue } from './useDebouncedValue';
import { type ListState, useLiveList } from './useLiveQuery';
import { useConnections } from './users';
import { getPlayerDirectorySpec, type PlayerFilter } from '../api/playerSearch';
import { useUserId } from '../context/AccountContext';

export type { PlayerFilter };

/** Returns the players matching `searchText` and `filter`, without the viewer or those they have blocked. */
export function usePlayerDirectory(searchText: string, filter: PlayerFilter | null): ListState<User> {
  const viewerId = useUserId();
  const { blockedIds } = useConnections();
  const debouncedText = useDebouncedValue(searchText);
  const query = useLiveList(getPlayerDirectorySpec(debouncedText, filter));

  // The query matches one word of the name, and also finds the kept rating of a removed sport.
  const players = query.data
    ?.filter(({ id }) => id !== viewerId && !blockedIds.includes(id))
    .filter(
      ({ name, sports }) => isNameMatch(name, debouncedText) && (!filter || sports.includes(filter.sport)),
    );

  const { loadMore } = query;
  const isPageFilteredOut = players?.length === 0 && query.hasMore;
  useEffect(() => {
    if (isPageFilteredOut) loadMore();
  }, [isPageFilteredOut, loadMore]);

  return { ...query, data: isPageFilteredOut ? undefined : players };
}
