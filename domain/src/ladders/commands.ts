import { z } from 'zod';

import { idSchema, instantSchema, LIMITS, matchFormatSchema, nameSchema, sportSchema } from '../common';
import type { LadderRules } from './types';

export const DEFAULT_LADDER_RULES: LadderRules = {
  range: 3,
  respondDays: 3,
  playDays: 7,
  winPts: 3,
  lossPts: 1,
  cooldownDays: 0,
  hasStrictForfeits: false,
};

export const LADDER_BOUNDS = {
  range: { minimum: 1, maximum: 20 },
  respondDays: { minimum: 1, maximum: 14 },
  playDays: { minimum: 1, maximum: 60 },
  winPts: { minimum: 0, maximum: 20 },
  lossPts: { minimum: 0, maximum: 20 },
  cooldownDays: { minimum: 0, maximum: 60 },
  awayDays: { minimum: 1, maximum: 30 },
  extensionDays: { minimum: 1, maximum: 14 },
} as const;

function createBoundedSchema(name: keyof typeof LADDER_BOUNDS): z.ZodInt {
  const { minimum, maximum } = LADDER_BOUNDS[name];
  const message = `Choose a number from ${minimum} to ${maximum}.`;
  return z.int(message).min(minimum, message).max(maximum, message);
}

export const ladderSettingsSchema = z
  .object({
    name: nameSchema.min(1, 'Give the ladder a name.'),
    sport: sportSchema,
    format: matchFormatSchema,
    range: createBoundedSchema('range'),
    respondDays: createBoundedSchema('respondDays'),
    playDays: createBoundedSchema('playDays'),
    winPts: createBoundedSchema('winPts'),
    lossPts: createBoundedSchema('lossPts'),
    cooldownDays: createBoundedSchema('cooldownDays'),
    hasStrictForfeits: z.boolean(),
  })
  .refine(({ winPts, lossPts }) => lossPts <= winPts, {
    path: ['lossPts'],
    message: 'A loss can’t earn more points than a win.',
  });

const ladderIdSchema = z.object({ ladderId: idSchema });
const entryIdSchema = ladderIdSchema.extend({ entryId: idSchema });
const partnerIdSchema = ladderIdSchema.extend({ partnerId: idSchema });
const challengeIdSchema = z.object({ challengeId: idSchema });
const orderSchema = z.array(idSchema).max(LIMITS.ladderEntryCount);
const teamsSchema = z
  .array(z.array(idSchema).min(1).max(2))
  .min(1)
  .max(LIMITS.ladderEntryCount, `A ladder holds at most ${LIMITS.ladderEntryCount} entries.`);

export const ladderCommands = {
  createLadder: { input: ladderIdSchema.extend({ groupId: idSchema, settings: ladderSettingsSchema }) },
  editLadder: { input: ladderIdSchema.extend({ settings: ladderSettingsSchema }) },
  setLadderActive: { input: ladderIdSchema.extend({ active: z.boolean() }) },
  /** Each of `teams` holds the user ids of one new entry. */
  addLadderEntries: { input: ladderIdSchema.extend({ teams: teamsSchema }) },
  removeLadderEntry: { input: entryIdSchema },
  /** `previousEntryIds` is the order that the admin saw. */
  reorderLadder: { input: ladderIdSchema.extend({ previousEntryIds: orderSchema, entryIds: orderSchema }) },
  orderLadderByRating: { input: ladderIdSchema.extend({ previousEntryIds: orderSchema }) },

  joinLadder: { input: ladderIdSchema },
  leaveLadder: { input: ladderIdSchema },
  inviteLadderPartner: { input: partnerIdSchema },
  acceptLadderPartner: { input: partnerIdSchema },
  /** Declines an invitation from `partnerId`, or withdraws one sent to them. */
  cancelLadderInvitation: { input: partnerIdSchema },
  startLadderAway: { input: ladderIdSchema.extend({ dayCount: createBoundedSchema('awayDays') }) },
  endLadderAway: { input: entryIdSchema },

  /** `entryId` is the challenged entry. */
  sendChallenge: { input: entryIdSchema.extend({ challengeId: idSchema }) },
  acceptChallenge: { input: challengeIdSchema },
  declineChallenge: { input: challengeIdSchema },
  withdrawChallenge: { input: challengeIdSchema },
  extendChallenge: { input: challengeIdSchema.extend({ deadline: instantSchema }) },
};
