import { z } from 'zod';

import { LIMITS, nameSchema, SPORTS, sportSchema } from '../common';
import { levelSchema } from '../ratings';

const MAX_PHOTO_BASE64_LENGTH = Math.ceil(LIMITS.photoByteCount / 3) * 4;
const JPEG_SIGNATURE_BASE64 = '/9j/';

const sportLevelSchema = z.object({ sport: sportSchema, level: levelSchema });

export type SportLevel = z.output<typeof sportLevelSchema>;

export const profileSchema = z.object({
  name: nameSchema.min(1, 'Enter your name.'),
  sportLevels: z.array(sportLevelSchema).min(1, 'Choose at least one sport.').max(SPORTS.length),
});

export const userCommands = {
  /** Creates the caller's profile, or replaces its name and sports. */
  saveProfile: { input: profileSchema },
  addSport: { input: sportLevelSchema },
  setPhoto: {
    input: z.object({
      jpegBase64: z
        .string()
        .max(MAX_PHOTO_BASE64_LENGTH, `Choose a photo under ${LIMITS.photoByteCount / 1000} kB.`)
        .startsWith(JPEG_SIGNATURE_BASE64, 'That file isn’t a photo we can use.')
        .nullable(),
    }),
  },
};
