import { z } from 'zod';

import { TOURNAMENT_FORMATS } from './types';
import { idSchema, LIMITS, matchFormatSchema, nameSchema, sportSchema } from '../common';

const calendarDateSchema = z.iso.date('Choose a date.');

export const tournamentSettingsSchema = z
  .object({
    name: nameSchema.min(1, 'Give the tournament a name.'),
    sport: sportSchema,
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    format: z.enum(TOURNAMENT_FORMATS),
    matchFormat: matchFormatSchema,
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'The last day can’t be before the first.',
  });

/** The user ids of each entry. */
export const tournamentTeamsSchema = z
  .array(z.array(idSchema).min(1).max(2))
  .max(LIMITS.eliminationEntryCount, `A tournament takes at most ${LIMITS.eliminationEntryCount} entries.`);

const tournamentIdSchema = z.object({ tournamentId: idSchema });

export const tournamentCommands = {
  createTournament: {
    input: tournamentIdSchema.extend({
      groupId: idSchema,
      settings: tournamentSettingsSchema,
      teams: tournamentTeamsSchema,
      state: z.enum(['draft', 'open']),
    }),
  },
  updateTournament: { input: tournamentIdSchema.extend({ settings: tournamentSettingsSchema }) },
  openTournament: { input: tournamentIdSchema },
  startTournament: { input: tournamentIdSchema },
  deleteTournament: { input: tournamentIdSchema },
  addTournamentEntries: { input: tournamentIdSchema.extend({ teams: tournamentTeamsSchema }) },
  removeTournamentEntry: { input: tournamentIdSchema.extend({ entryId: idSchema }) },
  moveTournamentSeed: { input: tournamentIdSchema.extend({ entryId: idSchema, seed: z.int().min(1) }) },
  resetTournamentSeeds: { input: tournamentIdSchema },
  /** A null `winnerEntryId` cancels an earlier award. */
  awardWalkover: {
    input: tournamentIdSchema.extend({ fixtureId: idSchema, winnerEntryId: idSchema.nullable() }),
  },

  /** Enters the caller in a singles tournament. */
  enterTournament: { input: tournamentIdSchema },
  inviteTournamentPartner: { input: tournamentIdSchema.extend({ partnerId: idSchema }) },
  answerTournamentInvitation: {
    input: tournamentIdSchema.extend({ inviterId: idSchema, isAccepted: z.boolean() }),
  },
  cancelTournamentInvitation: { input: tournamentIdSchema },
  withdrawFromTournament: { input: tournamentIdSchema },
};
