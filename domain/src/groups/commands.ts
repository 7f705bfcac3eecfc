import { z } from 'zod';

import { idSchema, nameSchema, sportSchema } from '../common';
import { inviteCodeSchema, type InvitePreview } from './inviteCodes';
import { GROUP_ROLES } from './types';

export const groupInputSchema = z.object({
  groupId: idSchema,
  name: nameSchema.min(1, 'Give the group a name.'),
  sport: sportSchema.nullable(),
  isListed: z.boolean('Choose who can join.'),
});

export const inviteInputSchema = z.object({ code: inviteCodeSchema });

const groupMemberSchema = z.object({ groupId: idSchema, userId: idSchema });

/** A null `groupId` selects the caller's personal code. */
const inviteOwnerSchema = z.object({ groupId: idSchema.nullable() });

export const groupCommands = {
  createGroup: { input: groupInputSchema },
  updateGroup: { input: groupInputSchema },
  /** Joins a listed group. */
  joinGroup: { input: z.object({ groupId: idSchema }) },
  /** `successorId` is required of the only admin of a group that has other members. */
  leaveGroup: { input: z.object({ groupId: idSchema, successorId: idSchema.nullable().default(null) }) },
  setGroupRole: { input: groupMemberSchema.extend({ role: z.enum(GROUP_ROLES) }) },
  removeGroupMember: { input: groupMemberSchema },
  allowGroupRejoin: { input: groupMemberSchema },

  getInviteCode: { input: inviteOwnerSchema, output: z.string() },
  replaceInviteCode: { input: inviteOwnerSchema, output: z.string() },
  previewInvite: { input: inviteInputSchema, output: z.custom<InvitePreview>() },
  /** Joins the code's group, or becomes a contact of the code's player. */
  acceptInvite: { input: inviteInputSchema },
};
