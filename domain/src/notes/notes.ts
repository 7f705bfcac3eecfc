import { z } from 'zod';

import { createTextSchema, type Instant, LIMITS, nameSchema } from '../common';

export const noteContentSchema = z.object({
  title: nameSchema,
  body: createTextSchema(LIMITS.noteBodyLength),
  tags: z.array(nameSchema.min(1)).max(LIMITS.noteTagCount, `Use at most ${LIMITS.noteTagCount} tags.`),
  playerId: z.string().nullable(),
  activityId: z.string().nullable(),
});

export type NoteContent = z.output<typeof noteContentSchema>;

/** Stored at `users/{ownerId}/notes/{id}`, and read and written by its owner only. */
export interface Note extends NoteContent {
  id: string;
  ownerId: string;
  updatedAt: Instant;
}
