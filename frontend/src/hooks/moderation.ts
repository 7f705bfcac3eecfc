import { type QueryState, useLiveDocument } from './useLiveQuery';
import { getConnectionsSpec } from '../api/users';
import { useUserId } from '../context/AccountContext';

/** Returns the players whom the viewer has blocked, latest first. */
export function useBlockedPlayers(): QueryState<{ id: string }[]> {
  const query = useLiveDocument(getConnectionsSpec(useUserId()));
  if (query.data === undefined) return { ...query, data: undefined };

  const blockedIds = query.data?.blockedIds ?? [];
  return { ...query, data: blockedIds.map((id) => ({ id })).reverse() };
}
