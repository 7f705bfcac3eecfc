import { type Instant, sessionDetailsSchema, sessionWeekCountSchema, type User } from '@crosscourt/domain';
import { addDays } from 'date-fns/addDays';
import { z } from 'zod';

import { getLevelRangeAround } from '../../../components/openPlay/LevelRangeSteppers';
import { openPlayErrorMessages } from '../../../utils/errorMessages/openPlay';

const DEFAULT_START_HOUR = 18;
const DEFAULT_SLOT_COUNT = 4;

export const sessionFormSchema = z.object({
  details: sessionDetailsSchema.refine(({ start }) => start > Date.now(), {
    path: ['start'],
    error: openPlayErrorMessages.session_start_in_past,
  }),
  weekCount: sessionWeekCountSchema,
});

export type SessionFormValues = z.output<typeof sessionFormSchema>;

/** Doubles tomorrow evening, in the viewer's first sport and around their level. */
export function buildDefaultValues(
  { sports: [sport = 'tennis'], ratings }: User,
  now: Instant,
): SessionFormValues {
  return {
    details: {
      ...getLevelRangeAround(ratings[sport]?.rating),
      sport,
      start: addDays(now, 1).setHours(DEFAULT_START_HOUR, 0, 0, 0),
      place: '',
      coordinates: null,
      slots: DEFAULT_SLOT_COUNT,
    },
    weekCount: 1,
  };
}
