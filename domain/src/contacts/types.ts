/** Stored at `users/{id}/private/connections`, as one document so that Home reads it once. */
export interface Connections {
  contactIds: string[];
  /** Players whose contact request awaits the owner's answer. */
  incomingRequestIds: string[];
  outgoingRequestIds: string[];
  /** Players whom the owner has blocked. */
  blockedIds: string[];
}

export const EMPTY_CONNECTIONS: Connections = {
  contactIds: [],
  incomingRequestIds: [],
  outgoingRequestIds: [],
  blockedIds: [],
};
