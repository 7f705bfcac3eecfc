import { getValidationMessage, type NoteContent, noteContentSchema, parseNoteTags } from '@crosscourt/domain';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

/** The content of a note, with its tags typed as one comma-separated text. */
export const noteFormSchema = noteContentSchema
  .extend({ tags: z.string().transform(parseNoteTags).superRefine(validateTags) })
  .refine(({ title, body }) => title !== '' || body !== '', {
    path: ['body'],
    message: 'Write something to save this note.',
  });

/** Reports the error of a single tag on the whole field, which is one input. */
function validateTags(tags: string[], context: z.RefinementCtx): void {
  const message = getValidationMessage(noteContentSchema.shape.tags, tags);
  if (message !== null) context.addIssue(message);
}

export type NoteFormControl = Control<z.input<typeof noteFormSchema>, unknown, NoteContent>;
