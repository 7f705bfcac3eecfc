import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  instantSchema,
  LIMITS,
  matchFormatSchema,
  nameSchema,
  removeDuplicates,
  sportSchema,
  TEAM_SIZES,
} from '../common';
import { getPlayerIds } from './lineup';
import { getScoreWinner, validatePartialScore, validateScore } from './score';
import {
  type Activity,
  ACTIVITY_TYPES,
  MATCH_COMPLETIONS,
  type MatchLineup,
  type MatchOutcome,
} from './types';

const MAX_DISPUTE_REASON_LENGTH = 500;

export const disputeReasonSchema = createTextSchema(MAX_DISPUTE_REASON_LENGTH);

/** Returns the player-facing reason why `lineup` is invalid, or null. */
export function validateLineup(lineup: MatchLineup): string | null {
  const teamSize = TEAM_SIZES[lineup.format];
  const playerIds = getPlayerIds(lineup);

  if (lineup.teamA.length + lineup.guestsA.length !== teamSize) return 'Choose your partner.';
  if (lineup.teamB.length + lineup.guestsB.length !== teamSize) {
    return teamSize === 1 ? 'Choose your opponent.' : 'Choose both opponents.';
  }
  return removeDuplicates(playerIds).length === playerIds.length ? null : 'A player can only appear once.';
}

function validateOutcome({ sets, completion, winner }: MatchOutcome): string | null {
  if (completion === 'walkover') return sets.length === 0 ? null : 'A walkover has no score.';
  if (completion === 'retired') return validatePartialScore(sets)?.message ?? null;

  const scoreError = validateScore(sets);
  if (scoreError) return scoreError.message;
  return getScoreWinner(sets) === winner ? null : 'The winner must have won more sets.';
}

const outcomeShape = {
  sets: z.array(z.object({ a: z.number(), b: z.number() })),
  completion: z.enum(MATCH_COMPLETIONS),
  winner: z.enum(['A', 'B']),
};

const matchOutcomeSchema = z.object(outcomeShape).superRefine((outcome, context) => {
  const message = validateOutcome(outcome);
  if (message) context.addIssue({ code: 'custom', message });
});

const matchInputSchema = z
  .object({
    ...outcomeShape,
    format: matchFormatSchema,
    teamA: z.array(idSchema).min(1).max(2),
    teamB: z.array(idSchema).max(2),
    guestsA: z.array(nameSchema.min(1)).max(1),
    guestsB: z.array(nameSchema.min(1)).max(2),
    isExcludedFromRating: z.boolean(),
  })
  .superRefine((match, context) => {
    const message = validateLineup(match) ?? validateOutcome(match);
    if (message) context.addIssue({ code: 'custom', message });
  });

const matchSourceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('challenge'), challengeId: idSchema }),
  z.object({ type: z.literal('fixture'), tournamentId: idSchema, fixtureId: idSchema }),
  z.object({ type: z.literal('session'), sessionId: idSchema }),
  z.object({ type: z.literal('proposal'), proposalId: idSchema }),
]);

const DURATION_MESSAGE = 'Choose a duration from 1 minute to 24 hours.';

export const durationSchema = z
  .int(DURATION_MESSAGE)
  .min(1, DURATION_MESSAGE)
  .max(LIMITS.durationMinutes, DURATION_MESSAGE);

const activityInputSchema = z
  .object({
    activityId: idSchema,
    editedAt: instantSchema,
    sport: sportSchema,
    type: z.enum(ACTIVITY_TYPES),
    start: instantSchema,
    durationMin: durationSchema,
    location: nameSchema,
    /** The creator is in `teamA`, unless an organiser records the result. */
    match: matchInputSchema.nullable(),
    source: matchSourceSchema.nullable(),
    /** True once the player has answered "This is a different match". */
    isDistinctMatch: z.boolean(),
  })
  .refine((input) => (input.type === 'match') === (input.match !== null));

export type ActivityInput = z.output<typeof activityInputSchema>;

const matchRevisionSchema = z.object({ activityId: idSchema, revision: z.int() });

export const activityCommands = {
  /** Returns the stored activity, or null if it was deleted in the meantime. */
  saveActivity: { input: activityInputSchema, output: z.custom<Activity | null>() },
  deleteActivity: { input: z.object({ activityId: idSchema }) },
  confirmMatch: { input: matchRevisionSchema },
  disputeMatch: {
    input: matchRevisionSchema.extend({ reason: disputeReasonSchema.default('') }),
  },
  resolveDispute: {
    input: matchRevisionSchema.extend({
      resolution: z.discriminatedUnion('type', [
        z.object({ type: z.literal('uphold') }),
        z.object({ type: z.literal('correct'), outcome: matchOutcomeSchema }),
        z.object({ type: z.literal('void') }),
      ]),
    }),
  },
};
