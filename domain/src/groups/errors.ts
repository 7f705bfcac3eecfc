export type GroupErrorCode =
  | 'group_full'
  | 'group_invite_only'
  | 'group_member_not_found'
  | 'group_needs_admin'
  | 'removed_from_group'
  | 'wrong_invite_code';
