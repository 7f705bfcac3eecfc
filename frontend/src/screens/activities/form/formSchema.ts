import {
  durationSchema,
  getScoreWinner,
  getValidationMessage,
  isStartInFuture,
  type MatchOutcome,
  nameSchema,
  noteContentSchema,
  validateLineup,
  validatePartialScore,
  validateScore,
} from '@crosscourt/domain';
import { z } from 'zod';

import type { ActivityFormValues } from './formValues';
import { getRejectionMessage } from '../../../utils/errorMessages';
import { parseScoreCells } from '../score/scoreCells';

type OutcomeValues = Pick<ActivityFormValues, 'scoreCells' | 'completion' | 'winner'>;

function getScoreError({ scoreCells, completion }: OutcomeValues): string | undefined {
  if (completion === 'walkover') return undefined;
  const validateSets = completion === 'completed' ? validateScore : validatePartialScore;
  return validateSets(parseScoreCells(scoreCells))?.message;
}

/** Returns the outcome that the form describes, or null while it is incomplete or invalid. */
export function getFormOutcome(values: OutcomeValues): MatchOutcome | null {
  if (getScoreError(values)) return null;

  const { completion } = values;
  const sets = completion === 'walkover' ? [] : parseScoreCells(values.scoreCells);
  const winner = completion === 'completed' ? getScoreWinner(sets) : values.winner;
  return winner && { sets, completion, winner };
}

function getFieldErrors(
  values: ActivityFormValues,
): Partial<Record<keyof ActivityFormValues, string | false | null>> {
  const isMatch = values.type === 'match';

  return {
    lineup: isMatch && validateLineup(values.lineup),
    scoreCells: isMatch && getScoreError(values),
    winner: isMatch && values.completion !== 'completed' && values.winner === null && 'Choose who won.',
    start:
      isStartInFuture(values.start, Date.now()) &&
      getRejectionMessage({ code: 'start_in_future', details: {} }),
    durationMin: getValidationMessage(durationSchema, values.durationMin),
    location: getValidationMessage(nameSchema, values.location),
    notes: getValidationMessage(noteContentSchema.shape.body, values.notes),
  };
}

export const activityFormSchema = z.custom<ActivityFormValues>().superRefine((values, context) => {
  for (const [field, message] of Object.entries(getFieldErrors(values))) {
    if (message) context.addIssue({ code: 'custom', path: [field], message });
  }
});
