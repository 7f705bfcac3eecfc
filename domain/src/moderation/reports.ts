import { z } from 'zod';

import { idSchema, type Instant, messageTextSchema } from '../common';

export const reportTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['player', 'post', 'comment', 'coach_reply']), id: idSchema }),
  z.object({ type: z.literal('message'), threadId: idSchema, id: idSchema }),
  z.object({ type: z.literal('problem') }),
]);

export type ReportTarget = z.output<typeof reportTargetSchema>;

export const reportFormSchema = z
  .object({
    reason: z.enum(['abuse', 'spam', 'false_results', 'bad_advice', 'other'], 'Choose a reason.'),
    details: messageTextSchema,
  })
  .refine(({ reason, details }) => reason !== 'other' || details !== '', {
    path: ['details'],
    message: 'Tell us what happened.',
  });

export type ReportForm = z.output<typeof reportFormSchema>;

/** Stored at `reports/{id}`, which no client can read. Holds no name and no copy of the reported text. */
export interface Report extends ReportForm {
  id: string;
  reporterId: string;
  target: ReportTarget;
  /** Firestore path of the reported document; null for a problem with the app. */
  targetPath: string | null;
  /** The reported player or the author of the reported content, if there is one. */
  reportedUserId: string | null;
  isEmailPending: boolean;
  createdAt: Instant;
}
