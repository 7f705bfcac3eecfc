import {
  type Connections,
  type ContactStatus,
  EMPTY_CONNECTIONS,
  getContactStatus,
} from '@crosscourt/domain';

import { type QueryState, useLiveDocument } from './useLiveQuery';
import { getPlayerName, useConnections, useUsers } from './users';
import { getConnectionsSpec } from '../api/users';
import { useUserId } from '../context/AccountContext';

export function useContactStatus(userId: string): ContactStatus {
  return getContactStatus(useConnections(), userId);
}

/** Returns the viewer's connections with their loading state, and with `contactIds` in order of name. */
export function useSortedConnections(): QueryState<Connections> {
  const query = useLiveDocument(getConnectionsSpec(useUserId()));
  const connections = { ...EMPTY_CONNECTIONS, ...query.data };
  const users = useUsers(connections.contactIds);

  const contactIds = connections.contactIds
    .map((id, index) => ({ id, name: getPlayerName(users[index]) }))
    .sort((first, second) => first.name.localeCompare(second.name))
    .map(({ id }) => id);
  return { ...query, data: query.data === undefined ? undefined : { ...connections, contactIds } };
}
