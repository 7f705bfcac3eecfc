import { LIMITS } from '../common';
import { DomainError } from '../errors';
import type { Group } from './types';

interface GroupApplicant {
  hasInviteCode: boolean;
  isRemoved: boolean;
}

export function assertCanJoinGroup(group: Group, { hasInviteCode, isRemoved }: GroupApplicant): void {
  if (!group.isListed && !hasInviteCode) {
    throw new DomainError('group_invite_only', `group ${group.id} is invite-only`);
  }
  if (isRemoved) throw new DomainError('removed_from_group', `applicant was removed from group ${group.id}`);
  if (group.memberCount >= LIMITS.groupMemberCount) {
    throw new DomainError('group_full', `group ${group.id} has ${group.memberCount} members`);
  }
}

export function isSoleGroupAdmin(adminIds: readonly string[], userId: string): boolean {
  return adminIds.length === 1 && adminIds[0] === userId;
}

/** What the departure of one member means for the group. */
export type GroupDepartureEffect = 'none' | 'needs_successor' | 'deletes_group';

export function getGroupDepartureEffect(
  group: Group,
  adminIds: readonly string[],
  userId: string,
): GroupDepartureEffect {
  if (group.memberCount === 1) return 'deletes_group';
  return isSoleGroupAdmin(adminIds, userId) ? 'needs_successor' : 'none';
}
