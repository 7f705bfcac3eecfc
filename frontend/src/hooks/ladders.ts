import { type Challenge, type Ladder, type MatchActivity, sortByKey } from '@crosscourt/domain';

import { useOwnMembership } from './groups';
import { type ListState, type QueryState, useLiveDocument, useLiveList } from './useLiveQuery';
import {
  getClosedChallengesSpec,
  getGroupLaddersSpec,
  getLadderDisputesSpec,
  getLadderSpec,
  getOwnLaddersSpec,
} from '../api/ladders';
import { useUserId } from '../context/AccountContext';

export function useLadder(ladderId: string): QueryState<Ladder | null> {
  return useLiveDocument(getLadderSpec(ladderId));
}

export function useGroupLadders(groupId: string): ListState<Ladder> {
  return useLiveList(getGroupLaddersSpec(groupId));
}

/** Returns the open ladders that both the viewer and `otherId` are on. */
export function useSharedLadders(otherId: string): Ladder[] {
  const viewerId = useUserId();
  const { data: ladders = [] } = useLiveList(otherId === viewerId ? null : getOwnLaddersSpec(viewerId));
  return ladders.filter(({ active, playerIds }) => active && playerIds.includes(otherId));
}

/** Reads one membership, so that opening a ladder costs the same for a member of any number of groups. */
export function useIsLadderAdmin({ groupId }: Ladder): boolean {
  return useOwnMembership(groupId).data?.role === 'admin';
}

/** Returns other players' open challenges, then every closed one, each newest first. */
export function useLadderChallenges(ladder: Ladder): ListState<Challenge> {
  const viewerId = useUserId();
  const closedQuery = useLiveList(getClosedChallengesSpec(ladder));

  // The two listeners can report a closing challenge in either order.
  const openChallenges = ladder.openChallenges.filter(
    ({ id, playerIds }) =>
      !playerIds.includes(viewerId) && !closedQuery.data?.some((closed) => closed.id === id),
  );
  if (closedQuery.data === undefined && openChallenges.length === 0) return closedQuery;
  return {
    ...closedQuery,
    data: [...sortByKey(openChallenges, ({ createdAt }) => -createdAt), ...(closedQuery.data ?? [])],
  };
}

/** Returns the ladder's disputed results for an admin, and none for anyone else. */
export function useLadderDisputes(ladder: Ladder): MatchActivity[] {
  const isAdmin = useIsLadderAdmin(ladder);
  return useLiveList(isAdmin ? getLadderDisputesSpec(ladder) : null).data ?? [];
}

/** Reads at most one document, because it runs whenever an admin opens the ladder. */
export function useHasLadderDisputes(ladder: Ladder): boolean {
  const isAdmin = useIsLadderAdmin(ladder);
  const { data: disputes = [] } = useLiveList(
    isAdmin ? { ...getLadderDisputesSpec(ladder), limit: 1 } : null,
  );
  return disputes.length > 0;
}
