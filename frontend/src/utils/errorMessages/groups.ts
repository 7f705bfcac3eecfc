import { formatCount, type GroupErrorCode, LIMITS } from '@crosscourt/domain';

export const groupErrorMessages: Record<GroupErrorCode, string> = {
  group_full: `This group is full. A group can have up to ${formatCount(LIMITS.groupMemberCount, 'member')}.`,
  group_invite_only: 'This group is invite-only. Ask a member for the code.',
  group_member_not_found: 'That player is no longer in the group.',
  group_needs_admin: 'You’re the only organiser. Make someone else an organiser first.',
  removed_from_group: 'You were removed from this group. An organiser has to allow you back.',
  wrong_invite_code: 'That code isn’t right, or it has been replaced. Check it, or ask for a new one.',
};
