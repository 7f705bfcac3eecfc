import { z } from 'zod';

import { instantSchema, nameSchema, sportSchema } from '../common';
import { levelSchema } from '../ratings';
import { SESSION_LIMITS } from './limits';

const { minSlotCount, maxSlotCount, weekCount } = SESSION_LIMITS;

const SLOTS_MESSAGE = `Choose ${minSlotCount} to ${maxSlotCount} players.`;
const WEEK_COUNT_MESSAGE = `A session can repeat for up to ${weekCount} weeks.`;

/** What the creator chooses, and can edit later. */
export const sessionDetailsSchema = z
  .object({
    sport: sportSchema,
    start: instantSchema,
    place: nameSchema.min(1, 'Say where you’re playing.'),
    coordinates: z
      .object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) })
      .nullable(),
    slots: z.number().int(SLOTS_MESSAGE).min(minSlotCount, SLOTS_MESSAGE).max(maxSlotCount, SLOTS_MESSAGE),
    minLevel: levelSchema.multipleOf(0.1),
    maxLevel: levelSchema.multipleOf(0.1),
  })
  .refine(({ minLevel, maxLevel }) => minLevel <= maxLevel, {
    path: ['maxLevel'],
    error: 'The highest level can’t be below the lowest.',
  });

export type SessionDetails = z.output<typeof sessionDetailsSchema>;

/** The number of weekly dates, including the first. */
export const sessionWeekCountSchema = z.number().int().min(1).max(weekCount, WEEK_COUNT_MESSAGE);
