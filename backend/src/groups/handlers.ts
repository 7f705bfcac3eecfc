import { createGroup } from './createGroup';
import { joinGroup } from './joinGroup';
import { leaveGroup } from './leaveGroup';
import { allowGroupRejoin, removeGroupMember } from './removals';
import { setGroupRole } from './roles';
import { updateGroup } from './updateGroup';
import { getInviteCode, replaceInviteCode } from '../invites/ownInviteCodes';
import { acceptInvite, previewInvite } from '../invites/receivedInvites';

export const groupHandlers = {
  createGroup,
  updateGroup,
  joinGroup,
  leaveGroup,
  setGroupRole,
  removeGroupMember,
  allowGroupRejoin,
  getInviteCode,
  replaceInviteCode,
  previewInvite,
  acceptInvite,
};
