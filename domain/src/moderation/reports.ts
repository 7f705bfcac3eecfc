import { z } from 'zod';

import { idSchema } from '../common';

export const reportTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['player', 'post', 'comment', 'coach_reply']), id: idSchema }),
  z.object({ type: z.literal('message'), threadId: idSchema, id: idSchema }),
  z.object({ type: z.literal('problem') }),
]);

export type ReportTarget = z.output<typeof reportTargetSchema>;
