import type { Instant, Sport } from '../common';

/** Stored at `groups/{id}`. Holds only what a non-member may see of a listed group. */
export interface Group {
  id: string;
  name: string;
  searchPrefixes: string[];
  sport: Sport | null;
  isListed: boolean;
  memberCount: number;
}

export const GROUP_ROLES = ['admin', 'member'] as const;
export type GroupRole = (typeof GROUP_ROLES)[number];

/** Stored at `memberships/{groupId}_{userId}`. */
export interface Membership {
  id: string;
  groupId: string;
  userId: string;
  role: GroupRole;
  joinedAt: Instant;
  /** A copy of the player's own, so that a group's members can be searched by name. */
  searchPrefixes: string[];
}

/** Stored at `groups/{groupId}/removedMembers/{id}` until an admin lets the player rejoin. */
export interface RemovedMember {
  /** The player's user id. */
  id: string;
  removedAt: Instant;
}

export function getMembershipId(groupId: string, userId: string): string {
  return `${groupId}_${userId}`;
}
