import { z } from 'zod';

import { idSchema, nameSchema, sportSchema } from '../common';

export const groupCommands = {
  createGroup: {
    input: z.object({
      groupId: idSchema,
      name: nameSchema.min(1, 'Give the group a name.'),
      sport: sportSchema.nullable(),
      isListed: z.boolean(),
    }),
  },
  /** Joins a listed group. */
  joinGroup: { input: z.object({ groupId: idSchema }) },
};
