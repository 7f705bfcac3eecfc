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

export type GroupRole = 'admin' | 'member';

/** Stored at `memberships/{groupId}_{userId}`. */
export interface Membership {
  id: string;
  groupId: string;
  userId: string;
  role: GroupRole;
  joinedAt: Instant;
}

export function getMembershipId(groupId: string, userId: string): string {
  return `${groupId}_${userId}`;
}
