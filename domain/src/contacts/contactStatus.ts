import type { Connections } from './types';

/** `incoming` and `outgoing` are unanswered requests to and from the owner of the connections. */
export type ContactStatus = 'none' | 'incoming' | 'outgoing' | 'contact' | 'blocked';

export function getContactStatus(connections: Connections, otherId: string): ContactStatus {
  if (connections.blockedIds.includes(otherId)) return 'blocked';
  if (connections.contactIds.includes(otherId)) return 'contact';
  if (connections.incomingRequestIds.includes(otherId)) return 'incoming';
  return connections.outgoingRequestIds.includes(otherId) ? 'outgoing' : 'none';
}

/** Returns the owner's contacts and the players with an unanswered request in either direction. */
export function listConnectedIds({
  contactIds,
  incomingRequestIds,
  outgoingRequestIds,
}: Connections): string[] {
  return [...contactIds, ...incomingRequestIds, ...outgoingRequestIds];
}
