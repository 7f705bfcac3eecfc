import { z } from 'zod';

import { durationSchema } from '../activities/commands';
import { idSchema, instantSchema, nameSchema } from '../common';
import { HEALTH_SAMPLE_KINDS, MAX_HEART_RATE_POINT_COUNT, MAX_RECORDING_COUNT_PER_ACTIVITY } from './types';

const MAX_SOURCE_LENGTH = 500;

const valueSchema = z.int().nonnegative();

const measurementSchema = z.object({
  kind: z.enum(HEALTH_SAMPLE_KINDS),
  value: valueSchema,
  start: instantSchema,
  end: instantSchema,
});

const recordingSchema = z.object({
  source: z.string().min(1).max(MAX_SOURCE_LENGTH),
  sourceName: nameSchema,
  samples: z
    .array(measurementSchema)
    .min(1)
    .max(MAX_HEART_RATE_POINT_COUNT + HEALTH_SAMPLE_KINDS.length),
  heartRate: z.object({ average: valueSchema, peak: valueSchema }).nullable(),
});

export const healthCommands = {
  saveHealthRecordings: {
    input: z.object({
      activityId: idSchema,
      /** With `durationMin`, the time that was read. The command does nothing if the activity has moved. */
      start: instantSchema,
      durationMin: durationSchema,
      recordings: z.array(recordingSchema).min(1).max(MAX_RECORDING_COUNT_PER_ACTIVITY),
    }),
  },
};
